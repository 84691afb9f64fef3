import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import { getStaffAffectedByAssignment, getStaffAffectedByStaffUser } from './affectedStaff';

describe('getStaffAffectedByAssignment', () => {
  const buildAssignment = (fields = {}) => ({
    staffId: 'ana',
    supervisorId: 'bia',
    arrivalTime: Timestamp.fromMillis(1000),
    ...fields,
  });
  const assignment = buildAssignment();
  const derived = buildAssignment({
    staffName: 'Ana',
    staffCpf: '52998224725',
    supervisorName: null,
  });

  it.each([
    ['a creation', undefined, assignment, ['ana', 'bia']],
    ['a deletion', assignment, undefined, ['ana', 'bia']],
    [
      'a new arrival time',
      assignment,
      buildAssignment({ arrivalTime: Timestamp.fromMillis(2000) }),
      ['ana', 'bia'],
    ],
    [
      'a reassignment',
      assignment,
      buildAssignment({ staffId: 'caio', supervisorId: 'davi' }),
      ['ana', 'bia', 'caio', 'davi'],
    ],
    ['an overwrite that drops derived fields', derived, assignment, ['ana', 'bia']],
    ['a write of derived fields', assignment, derived, []],
    ['invalid ids', undefined, buildAssignment({ staffId: 'a/b', supervisorId: null }), []],
  ])('handles %s', (_description, before, after, expected) => {
    expect(getStaffAffectedByAssignment({ before, after })).toEqual(expected);
  });
});

describe('getStaffAffectedByStaffUser', () => {
  const before = { email: 'ana@example.test', hasPassword: false };

  it.each([
    [{ hasPassword: true }, []],
    [{ email: 'bia@example.test' }, ['ana']],
  ])('handles the change %o', (fields, expected) => {
    expect(getStaffAffectedByStaffUser('ana', { before, after: { ...before, ...fields } })).toEqual(
      expected,
    );
  });
});
