import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { getCheckInWindow, getWindowStatus } from '../../domain/checkInWindow';
import { roleSchema } from '../../domain/fields';
import { getSiteDate } from '../../domain/siteTime';
import { buildDemoData } from './demoData';

const SITE_MIDNIGHT = new Date('2027-03-14T03:00:00Z');

test('every role can check in at any time of day, and for the next three hours', () => {
  for (const now of range(0, 24 * 60, 10).map((minutes) => addMinutes(SITE_MIDNIGHT, minutes))) {
    const { events, sites, logins } = buildDemoData(now);
    const isOpen = (assignment) =>
      assignment.status === 'confirmed' &&
      assignment.eventId === events[0].id &&
      [now, addHours(now, 3)].every(
        (instant) =>
          getWindowStatus(
            getCheckInWindow(assignment, events[0], sites[0]),
            instant.toISOString(),
          ) === 'open',
      );
    const openRoles = logins
      .filter(({ member }) => member.assignments.some(isOpen))
      .map(({ member }) => member.role);

    expect(events[0].date).toBe(getSiteDate(now.toISOString(), sites[0].utcOffsetMinutes));
    expect(new Set(openRoles), now.toISOString()).toEqual(new Set(roleSchema.options));
  }
});

test('has the special accounts, every assignment status, a second site and an upcoming event', () => {
  const { events, sites, logins } = buildDemoData(SITE_MIDNIGHT);
  const members = Object.fromEntries(logins.map(({ label, member }) => [label, member]));
  const listShiftsToday = ({ assignments }) =>
    assignments
      .filter(({ eventId, status }) => eventId === events[0].id && status === 'confirmed')
      .map(({ shift }) => shift);

  expect(members['No password'].hasPassword).toBe(false);
  expect(members['No assignments'].assignments).toEqual([]);
  expect(members.Inactive.active).toBe(false);
  expect(listShiftsToday(members.Proctor)).toEqual(['morning']);
  expect(listShiftsToday(members['Proctor on both shifts'])).toEqual(['morning', 'afternoon']);
  expect(new Set(members.Proctor.assignments.map(({ status }) => status))).toEqual(
    new Set(['confirmed', 'invited', 'cancelled']),
  );
  expect(sites.filter(({ eventId }) => eventId === events[0].id)).toHaveLength(2);
  expect(events[1].date > events[0].date).toBe(true);
});

test('people and badges do not depend on the time, so the dev panel matches the seeded data', () => {
  const listIdentities = (now) =>
    buildDemoData(now).staff.map(({ id, email, cpf, badgeCode }) => [id, email, cpf, badgeCode]);
  expect(listIdentities(addHours(SITE_MIDNIGHT, 40))).toEqual(listIdentities(SITE_MIDNIGHT));
});
