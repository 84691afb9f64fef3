import { addHours } from 'date-fns/addHours';
import { getCheckInWindow, type CheckInWindow } from './checkInWindow';
import type { Assignment, ExamEvent, Room, Site } from './documents';
import { SHIFTS } from './fields';
import type { ScopeData } from './scopeData';
import { getSiteDate } from './siteTime';

/** Work ends and envelope receipts keep arriving for this long after a shift has ended. */
const SHIFT_GRACE_HOURS = 2;

export type ScheduleItem = {
  assignment: Assignment;
  event: ExamEvent;
  site: Site;
  room: Room | undefined;
  window: CheckInWindow;
};

/** A user's confirmed assignments, soonest first. */
export function listOwnAssignments(assignments: ScopeData['assignments'], staffId: string) {
  return [...assignments.values()]
    .filter((assignment) => assignment.staffId === staffId && assignment.status === 'confirmed')
    .sort(
      (left, right) =>
        Date.parse(left.arrivalTime) - Date.parse(right.arrivalTime) ||
        SHIFTS.indexOf(left.shift) - SHIFTS.indexOf(right.shift),
    );
}

/** Returns undefined while the assignment's event or site is missing from `data`. */
export function buildScheduleItem(
  assignment: Assignment,
  data: Pick<ScopeData, 'events' | 'sites' | 'rooms'>,
): ScheduleItem | undefined {
  const event = data.events.get(assignment.eventId);
  const site = data.sites.get(assignment.siteId);
  if (!event || !site) return undefined;
  const room = assignment.roomId === null ? undefined : data.rooms.get(assignment.roomId);
  return { assignment, event, site, room, window: getCheckInWindow(assignment, event, site) };
}

export function isEventToday({ event, site }: ScheduleItem, now: string): boolean {
  return event.date === getSiteDate(now, site.utcOffsetMinutes);
}

/** A finished shift stays current until the end of its day at the site. */
export function isPastItem(item: ScheduleItem, now: string): boolean {
  return now > item.window.closesAt && !isEventToday(item, now);
}

/** Picks from a sorted schedule: the shift under way, else the last of today, the next, or the last. */
export function findCurrentItem(items: readonly ScheduleItem[], now: string) {
  const unfinished = items.find(
    ({ window }) => now <= addHours(window.closesAt, SHIFT_GRACE_HOURS).toISOString(),
  );
  const lastToday = items.filter((item) => isEventToday(item, now)).at(-1);
  const isUnfinishedImminent =
    unfinished && (isEventToday(unfinished, now) || now >= unfinished.window.opensAt);
  return isUnfinishedImminent ? unfinished : (lastToday ?? unfinished ?? items.at(-1));
}
