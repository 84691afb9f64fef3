import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createDomainScope, toInstant } from '../../test/fixtures/domainScope';
import { isSelfRecorded } from '../entries';

const assignmentId = 'proctor-morning';
const scan = { assignmentId, scannedCode: 'SNT-proctor' };

describe('recordCheckIn', () => {
  test.each([
    ['2027-03-14T06:29:59.999Z', 'check_in_not_open'],
    ['2027-03-14T06:30:00.000Z', 'applied'],
    ['2027-03-14T16:00:00.000Z', 'applied'],
    ['2027-03-14T16:00:00.001Z', 'check_in_closed'],
  ])('at %s, for a 06:30 arrival at UTC-3, is %s', (time, expected) => {
    expect(createDomainScope().apply('proctor', 'recordCheckIn', scan, time)).toBe(expected);
  });

  test.each([
    ['2027-03-14T13:00:00-05:00', 'applied'],
    ['2027-03-15T03:00:00+09:00', 'applied'],
    ['2027-03-14T13:00:01-05:00', 'check_in_closed'],
  ])('at %s, for a site at UTC-5, is %s', (time, expected) => {
    const scope = createDomainScope({ site: { utcOffsetMinutes: -300 } });
    expect(scope.apply('proctor', 'recordCheckIn', scan, time)).toBe(expected);
  });

  test("closes at the event's shiftEndsAt when it is set", () => {
    const scope = createDomainScope({ event: { shiftEndsAt: { morning: toInstant('11:00') } } });
    expect(scope.apply('proctor', 'recordCheckIn', scan, '11:01')).toBe('check_in_closed');
  });

  test('stays closed when only the device clock is inside the window', () => {
    const context = { now: toInstant('01:00') };
    expect(createDomainScope().apply('proctor', 'recordCheckIn', scan, '06:00', context)).toBe(
      'check_in_not_open',
    );
  });

  test('checks in only the chosen assignment of a badge that serves both shifts', () => {
    const scope = createDomainScope();
    scope.apply('proctor', 'recordCheckIn', scan, '10:00');
    expect([...scope.data.checkIns.values()]).toMatchObject([
      {
        assignmentId,
        at: toInstant('10:00'),
        source: 'self',
        scannedCode: 'SNT-proctor',
        version: 1,
      },
    ]);
  });

  test('keeps every entry and makes the earliest effective', () => {
    const scope = createDomainScope();
    const results = ['06:10', '06:20', '06:05'].map((time) =>
      scope.apply('proctor', 'recordCheckIn', scan, time),
    );
    expect(results).toEqual(['applied', 'already_recorded', 'applied']);
    expect(scope.data.checkIns.get(assignmentId)).toMatchObject({
      at: toInstant('06:05'),
      version: 3,
    });
  });

  test.each([
    ['proctor', { ...scan, scannedCode: 'SNT-supervisor' }, {}, 'badge_mismatch'],
    ['supervisor', scan, {}, 'not_authorized'],
    ['proctor', { ...scan, assignmentId: 'missing' }, {}, 'not_found'],
    ['proctor', scan, { status: 'cancelled' }, 'assignment_not_confirmed'],
    ['proctor', scan, { status: 'invited' }, 'assignment_not_confirmed'],
  ])(
    'by %s with %j and assignment fields %j is rejected as %s',
    (authorId, payload, proctor, expected) => {
      const scope = createDomainScope({ proctor });
      expect(scope.apply(authorId, 'recordCheckIn', payload, '06:00')).toBe(expected);
      expect(scope.data.checkIns.size).toBe(0);
    },
  );
});

describe('work entries', () => {
  test.each([
    ['supervisor', 'applied'],
    ['coordinator', 'applied'],
    ['otherSupervisor', 'not_authorized'],
    ['roomSupervisor', 'not_authorized'],
    ['proctor', 'not_authorized'],
  ])('a start by %s is %s', (authorId, expected) => {
    expect(createDomainScope().apply(authorId, 'recordWorkStart', scan, '06:00')).toBe(expected);
  });

  test('a role covers only its shift, and expires 30 days after arrival', () => {
    const scope = createDomainScope();
    const afternoonScan = { ...scan, assignmentId: 'proctor-afternoon' };
    expect(scope.apply('coordinator', 'recordWorkStart', afternoonScan, '12:30')).toBe(
      'not_authorized',
    );
    expect(
      scope.apply('coordinator', 'recordWorkStart', scan, '06:00', {
        now: '2027-04-13T09:30:00.000Z',
      }),
    ).toBe('not_authorized');
    expect(
      scope.apply('coordinator', 'recordWorkStart', scan, '06:00', {
        now: '2027-04-13T09:29:59.999Z',
      }),
    ).toBe('applied');
  });

  test('an end needs an earlier start', () => {
    const scope = createDomainScope();
    expect(scope.apply('supervisor', 'recordWorkEnd', scan, '12:00')).toBe('no_start');
    scope.apply('supervisor', 'recordWorkStart', scan, '06:00');
    expect(scope.apply('supervisor', 'recordWorkEnd', scan, '06:00')).toBe('end_before_start');
    expect(scope.apply('supervisor', 'recordWorkEnd', scan, '12:00')).toBe('applied');
    expect(scope.data.workLogs.get(assignmentId)).toMatchObject({
      startAt: toInstant('06:00'),
      endAt: toInstant('12:00'),
      recordedBy: 'supervisor',
    });
  });

  test('a repeated start never becomes an end', () => {
    const scope = createDomainScope();
    scope.apply('supervisor', 'recordWorkStart', scan, '06:00');
    expect(scope.apply('supervisor', 'recordWorkStart', scan, '12:00')).toBe('already_recorded');
    expect(scope.data.workLogs.get(assignmentId)).toMatchObject({
      startAt: toInstant('06:00'),
      endAt: null,
    });
  });

  test('a start adds a check-in, and reverting it leaves only the self check-in', () => {
    const scope = createDomainScope();
    scope.apply('supervisor', 'recordWorkStart', scan, '06:00', { id: 'start' });
    scope.apply('proctor', 'recordCheckIn', scan, '06:10');
    scope.apply('supervisor', 'recordWorkEnd', scan, '12:00');
    expect(scope.data.checkIns.get(assignmentId)).toMatchObject({
      source: 'supervisor',
      at: toInstant('06:00'),
    });

    const revert = { assignmentId, actionId: 'start', reason: 'wrong_person' };
    expect(scope.apply('proctor', 'revertWorkEntry', revert, '12:01')).toBe('not_authorized');
    expect(scope.apply('coordinator', 'revertWorkEntry', revert, '12:01')).toBe('applied');
    expect(scope.apply('supervisor', 'revertWorkEntry', revert, '12:02')).toBe('already_recorded');
    expect(scope.data.checkIns.get(assignmentId)).toMatchObject({
      source: 'self',
      at: toInstant('06:10'),
    });
    expect(scope.data.workLogs.get(assignmentId)).toMatchObject({
      startAt: null,
      endAt: null,
      entries: [{ revert: { authorId: 'coordinator', reason: 'wrong_person' } }, { revert: null }],
    });
  });

  test('a supervisor cannot revert a self check-in', () => {
    const scope = createDomainScope();
    scope.apply('proctor', 'recordCheckIn', scan, '06:10', { id: 'checkIn' });
    const revert = { assignmentId, actionId: 'checkIn', reason: 'other' };
    expect(scope.apply('supervisor', 'revertWorkEntry', revert, '06:11')).toBe('entry_not_found');
  });

  test('only a coordinator records their own entry, and it is flagged', () => {
    const scope = createDomainScope();
    const recordOwnStart = (staffId) =>
      scope.apply(
        staffId,
        'recordWorkStart',
        { assignmentId: `${staffId}-morning`, scannedCode: `SNT-${staffId}` },
        '06:00',
      );
    expect(recordOwnStart('supervisor')).toBe('not_authorized');
    expect(recordOwnStart('coordinator')).toBe('applied');
    expect(scope.data.workLogs.get('coordinator-morning').entries.map(isSelfRecorded)).toEqual([
      true,
    ]);
  });

  test("a substitute gets neither the previous holder's entries nor their queued scans", () => {
    const scope = createDomainScope();
    scope.apply('supervisor', 'recordWorkStart', scan, '06:00');
    scope.updateAssignment(assignmentId, { staffId: 'substitute' });
    const queuedScan = { ...scan, expectedStaffId: 'proctor' };
    expect(scope.apply('coordinator', 'recordWorkStart', queuedScan, '06:01')).toBe(
      'assignment_reassigned',
    );
    expect(scope.apply('supervisor', 'recordWorkEnd', scan, '07:00')).toBe('no_start');
    expect(scope.apply('supervisor', 'recordWorkStart', scan, '08:00')).toBe('applied');
    expect(scope.data.workLogs.get(assignmentId)).toMatchObject({
      staffId: 'substitute',
      startAt: toInstant('08:00'),
    });
  });

  test('a check-in at the entry limit refuses more, and does not block a work start', () => {
    const scope = createDomainScope();
    for (let index = 0; index < 50; index += 1)
      scope.apply('proctor', 'recordCheckIn', scan, '06:00');
    expect(scope.apply('proctor', 'recordCheckIn', scan, '06:00')).toBe('too_many_entries');
    expect(scope.apply('supervisor', 'recordWorkStart', scan, '06:30')).toBe('applied');
    expect(scope.data.checkIns.get(assignmentId).entries).toHaveLength(50);
  });

  test("an action already in the record changes nothing, and another author's use of its id is rejected", () => {
    const scope = createDomainScope();
    scope.apply('supervisor', 'recordWorkStart', scan, '06:00', { id: 'start' });
    const { data } = scope;
    expect(scope.apply('supervisor', 'recordWorkStart', scan, '06:00', { id: 'start' })).toBe(
      'applied',
    );
    expect(scope.apply('coordinator', 'recordWorkStart', scan, '05:00', { id: 'start' })).toBe(
      'invalid_action',
    );
    expect(scope.data).toBe(data);
  });

  test('the arrival order of starts does not change the record', () => {
    const applyStarts = (starts) => {
      const scope = createDomainScope();
      for (const { id, authorId, minute } of starts)
        scope.apply(authorId, 'recordWorkStart', scan, `06:1${minute}`, { id });
      return scope.data.workLogs.get(assignmentId);
    };
    const startArbitrary = fc.record({
      id: fc.uuid(),
      authorId: fc.constantFrom('supervisor', 'coordinator'),
      minute: fc.nat(3),
    });
    fc.assert(
      fc.property(
        fc.uniqueArray(startArbitrary, { minLength: 1, selector: ({ id }) => id }),
        (starts) => {
          const workLog = applyStarts(starts);
          expect(applyStarts(starts.toReversed())).toEqual(workLog);
          expect(workLog.startAt).toBe(
            toInstant(`06:1${Math.min(...starts.map(({ minute }) => minute))}`),
          );
        },
      ),
      { seed: 1 },
    );
  });
});
