import { addHours } from 'date-fns/addHours';
import type { Assignment, ExamEvent, Site } from './documents';
import type { Shift } from './fields';
import { parseSiteTime } from './siteTime';

const CHECK_IN_LEAD_HOURS = 3;
const DEFAULT_SHIFT_END_TIMES: Record<Shift, string> = { morning: '13:00', afternoon: '19:00' };

/** Both bounds are inclusive. */
export type CheckInWindow = { opensAt: string; closesAt: string };

export function getShiftEnd(event: ExamEvent, site: Site, shift: Shift): string {
  return (
    event.shiftEndsAt?.[shift] ??
    parseSiteTime(event.date, DEFAULT_SHIFT_END_TIMES[shift], site.utcOffsetMinutes)
  );
}

export function getCheckInWindow(
  assignment: Assignment,
  event: ExamEvent,
  site: Site,
): CheckInWindow {
  return {
    opensAt: addHours(assignment.arrivalTime, -CHECK_IN_LEAD_HOURS).toISOString(),
    closesAt: getShiftEnd(event, site, assignment.shift),
  };
}

export function getWindowStatus(
  window: CheckInWindow,
  instant: string,
): 'upcoming' | 'open' | 'closed' {
  if (instant > window.closesAt) return 'closed';
  return instant < window.opensAt ? 'upcoming' : 'open';
}
