import { expect, test } from 'vitest';
import { buildRoom, createDomainScope } from '../test/fixtures/domainScope';
import { buildCountAction, createCountFormSchema, getExpectedCandidates } from './absenceDraft';

const target = { roomId: 'room1', shift: 'morning' } as const;

test.each([
  ['0', undefined],
  [' 40 ', undefined],
  ['41', 'count_over_capacity'],
  ['', 'count_required'],
  ['-1', 'count_required'],
  ['1,5', 'count_required'],
])('the count %j gives the error %s', (count, expected) => {
  expect(
    createCountFormSchema(buildRoom('room')).safeParse({ count }).error?.issues[0].message,
  ).toBe(expected);
});

test('a count of 0 is submitted directly, unless that would discard scanned codes', () => {
  const scope = createDomainScope();
  expect(buildCountAction(scope.data, target, 0).type).toBe('submitAbsenceReport');
  scope.apply(
    'roomSupervisor',
    'saveAbsenceDraft',
    { ...target, declaredCount: 2, codes: ['A'], revision: 4 },
    '08:00',
  );
  expect(buildCountAction(scope.data, target, 0)).toEqual({
    type: 'saveAbsenceDraft',
    payload: { ...target, declaredCount: 0, codes: ['A'], revision: 5 },
  });
});

test("a shift's expected count overrides the room's, also when it is 0", () => {
  const room = buildRoom('room', { expectedCandidatesByShift: { afternoon: 0 } });
  expect([
    getExpectedCandidates(room, 'morning'),
    getExpectedCandidates(room, 'afternoon'),
  ]).toEqual([30, 0]);
});
