import { expect, test } from 'vitest';
import { createDomainScope, toInstant } from '../../test/fixtures/domainScope';
import { reopenAbsenceReport } from './absenceActions';

const room = { roomId: 'room1', shift: 'morning' };

function createRoomScope() {
  const scope = createDomainScope();
  return {
    scope,
    getReport: () => scope.data.absenceReports.get('room1_morning'),
    saveDraft: (codes, revision, context?) =>
      scope.apply(
        'roomSupervisor',
        'saveAbsenceDraft',
        { ...room, declaredCount: 2, codes, revision },
        '08:00',
        context,
      ),
    submitReport: (codes, time, declaredCount = codes.length) =>
      scope.apply('roomSupervisor', 'submitAbsenceReport', { ...room, declaredCount, codes }, time),
  };
}

test.each(['coordinator', 'supervisor', 'proctor'])('%s may not report absences', (authorId) => {
  const payload = { ...room, declaredCount: 0, codes: [] };
  expect(createDomainScope().apply(authorId, 'submitAbsenceReport', payload, '08:00')).toBe(
    'not_authorized',
  );
});

test.each([{ roomId: 'room2' }, { shift: 'afternoon' }])(
  'a room supervisor may not report for %j',
  (target) => {
    const payload = { ...room, ...target, declaredCount: 0, codes: [] };
    expect(
      createDomainScope().apply('roomSupervisor', 'submitAbsenceReport', payload, '08:00'),
    ).toBe('not_authorized');
  },
);

test.each([
  [[], 0, 'applied'],
  [['https://example.com/?id=1', 'line 1\nline 2'], 2, 'applied'],
  [['A', ' A '], 2, 'duplicate_code'],
  [['A'], 2, 'count_mismatch'],
  [['A', 'B'], 1, 'count_mismatch'],
  [[], 41, 'count_over_capacity'],
  [['SNT-anything'], 1, 'staff_badge'],
  [['LEGACY 77'], 1, 'staff_badge'],
])('submitting %j with count %i is %s', (codes, declaredCount, expected) => {
  expect(createRoomScope().submitReport(codes, '08:00', declaredCount)).toBe(expected);
});

test('the highest revision wins, with ties going to the lower action id', () => {
  const { saveDraft, getReport } = createRoomScope();
  expect(saveDraft(['A', 'B', 'C'], 3, { id: 'm' })).toBe('applied');
  expect(saveDraft(['A'], 2)).toBe('already_recorded');
  expect(saveDraft(['Z'], 3, { id: 'z' })).toBe('already_recorded');
  expect(getReport().codes).toEqual(['A', 'B', 'C']);
  expect(saveDraft(['D'], 3, { id: 'a' })).toBe('applied');
  expect(getReport()).toMatchObject({ status: 'draft', codes: ['D'], version: 2 });
});

test('the earliest submission is held, and no draft replaces it', () => {
  const { saveDraft, submitReport, getReport } = createRoomScope();
  expect(submitReport(['A'], '08:10')).toBe('applied');
  expect(submitReport(['B'], '08:20')).toBe('already_submitted');
  expect(saveDraft(['C'], 99)).toBe('already_submitted');
  expect(getReport()).toMatchObject({
    status: 'submitted',
    codes: ['A'],
    submittedBy: 'roomSupervisor',
  });
  expect(submitReport(['D'], '08:05')).toBe('applied');
  expect(getReport()).toMatchObject({ codes: ['D'], submittedAt: toInstant('08:05') });
});

test('a reopened report refuses earlier actions and takes a new submission', () => {
  const { scope, submitReport, getReport } = createRoomScope();
  submitReport(['A'], '08:10');
  const revert = {
    actionId: 'reopen',
    authorId: 'office',
    authorName: 'Office',
    at: toInstant('09:00'),
    reason: 'Wrong room',
  };
  scope.data = {
    ...scope.data,
    absenceReports: new Map([['room1_morning', reopenAbsenceReport(getReport(), revert)]]),
  };
  expect(getReport()).toMatchObject({
    status: 'draft',
    codes: ['A'],
    submittedAt: null,
    version: 2,
  });
  expect(submitReport(['B'], '08:59')).toBe('report_reopened');
  expect(submitReport(['C'], '09:01')).toBe('applied');
  expect(getReport()).toMatchObject({ status: 'submitted', codes: ['C'] });
});
