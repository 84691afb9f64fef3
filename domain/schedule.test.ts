import { expect, test } from 'vitest';
import { buildAssignment, createDomainScope, toInstant } from '../test/fixtures/domainScope';
import { buildScheduleItem, findCurrentItem, isPastItem, listOwnAssignments } from './schedule';

function buildSchedule() {
  const { data } = createDomainScope();
  data.events.set('next', { ...data.events.get('event'), id: 'next', date: '2027-03-21' });
  const extraAssignments = [
    buildAssignment('proctor', {
      id: 'next-week',
      eventId: 'next',
      arrivalTime: '2027-03-21T09:30:00Z',
    }),
    buildAssignment('proctor', { id: 'cancelled', status: 'cancelled' }),
  ];
  const assignments = new Map([
    ...extraAssignments.map((item) => [item.id, item]),
    ...data.assignments,
  ]);
  return listOwnAssignments(assignments, 'proctor').map((assignment) =>
    buildScheduleItem(assignment, data),
  );
}

test("lists the user's confirmed assignments, soonest first", () => {
  expect(buildSchedule().map(({ assignment }) => assignment.id)).toEqual([
    'proctor-morning',
    'proctor-afternoon',
    'next-week',
  ]);
});

test.each([
  ['2027-03-10T12:00:00.000Z', 'proctor-morning'],
  [toInstant('15:00'), 'proctor-morning'],
  [toInstant('15:01'), 'proctor-afternoon'],
  [toInstant('21:30'), 'proctor-afternoon'],
  ['2027-03-15T12:00:00.000Z', 'next-week'],
  ['2027-03-30T12:00:00.000Z', 'next-week'],
])('the current item at %s is %s', (now, expectedId) => {
  expect(findCurrentItem(buildSchedule(), now).assignment.id).toBe(expectedId);
});

test('an assignment becomes past at midnight at the site', () => {
  const [item] = buildSchedule();
  expect(isPastItem(item, '2027-03-15T02:59:59.000Z')).toBe(false);
  expect(isPastItem(item, '2027-03-15T03:00:00.000Z')).toBe(true);
});
