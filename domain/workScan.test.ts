import { expect, test } from 'vitest';
import { buildAssignment, toInstant } from '../test/fixtures/domainScope';
import { findOpenOtherShift, isEarlyEnd, matchBadge } from './workScan';

const team = [
  buildAssignment('ana'),
  buildAssignment('ana', { shift: 'afternoon' }),
  buildAssignment('bruno'),
];

test.each([
  ['SNT-ana', { shift: 'afternoon' }, 'match', 'ana-afternoon'],
  ['SNT-ana', { shift: 'afternoon', assignmentId: 'ana-afternoon' }, 'match', 'ana-afternoon'],
  ['SNT-bruno', { shift: 'morning', assignmentId: 'ana-morning' }, 'otherPerson', 'bruno-morning'],
  ['SNT-bruno', { shift: 'afternoon' }, 'otherShift', 'bruno-morning'],
  ['SNT-carla', { shift: 'morning' }, 'otherTeam', undefined],
  ['https://example.com', { shift: 'morning' }, 'unknown', undefined],
])('matchBadge(%s, %j) is %s', (code, target, expectedType, expectedId) => {
  const match = matchBadge(code, team, target);
  expect([match.type, match.assignment?.id]).toEqual([expectedType, expectedId]);
});

test('findOpenOtherShift finds only a shift with a start and no end', () => {
  const findId = (workLog) =>
    findOpenOtherShift(team, new Map([['ana-morning', workLog]]), {
      staffId: 'ana',
      shift: 'afternoon',
    })?.id;
  expect(findId({ startAt: toInstant('06:00'), endAt: null })).toBe('ana-morning');
  expect(findId({ startAt: toInstant('06:00'), endAt: toInstant('12:00') })).toBeUndefined();
  expect(findId(undefined)).toBeUndefined();
});

test.each([
  ['05:59', false],
  ['06:30', true],
  ['06:31', false],
])('an end at %s after a 06:00 start is early: %s', (time, expected) => {
  expect(
    isEarlyEnd({ startAt: toInstant('06:00'), endAt: null }, Date.parse(toInstant(time))),
  ).toBe(expected);
});
