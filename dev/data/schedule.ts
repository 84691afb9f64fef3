import { addHours } from 'date-fns/addHours';
import type { Shift } from '../../domain/fields';
import { getSiteDate, parseSiteTime } from '../../domain/siteTime';

const SHIFT_HOURS = 6;
const HOUR_MS = 3_600_000;

type ShiftTimes = { shift: Shift; arrivalTime: string; endsAt: string };
export type Schedule = { date: string; shifts: ShiftTimes[] };

/** Consecutive six-hour shifts, the first of which starts at `firstArrival`. */
export function buildConsecutiveSchedule(
  shifts: readonly Shift[],
  firstArrival: Date,
  utcOffsetMinutes: number,
): Schedule {
  return {
    date: getSiteDate(firstArrival.toISOString(), utcOffsetMinutes),
    shifts: shifts.map((shift, index) => ({
      shift,
      arrivalTime: addHours(firstArrival, index * SHIFT_HOURS).toISOString(),
      endsAt: addHours(firstArrival, (index + 1) * SHIFT_HOURS).toISOString(),
    })),
  };
}

/** The usual hours of an exam on the site's calendar day that contains `instant`. */
export function buildStandardSchedule(instant: Date, utcOffsetMinutes: number): Schedule {
  const date = getSiteDate(instant.toISOString(), utcOffsetMinutes);
  const parseTime = (time: string) => parseSiteTime(date, time, utcOffsetMinutes);
  return {
    date,
    shifts: [
      { shift: 'morning', arrivalTime: parseTime('06:30'), endsAt: parseTime('12:00') },
      { shift: 'afternoon', arrivalTime: parseTime('12:30'), endsAt: parseTime('19:00') },
    ],
  };
}

/**
 * Today's standard schedule, with `openShift` widened where needed so that its check-in window
 * contains `now` and at least the next three hours.
 */
export function buildOpenSchedule(
  now: Date,
  utcOffsetMinutes: number,
): Schedule & { openShift: Shift } {
  const { date, shifts } = buildStandardSchedule(now, utcOffsetMinutes);
  const openShift = shifts.find(({ endsAt }) => now.toISOString() < endsAt)?.shift ?? 'afternoon';
  const hourStart = Math.floor(now.getTime() / HOUR_MS) * HOUR_MS;
  const widenShift = ({ shift, arrivalTime, endsAt }: ShiftTimes): ShiftTimes => ({
    shift,
    arrivalTime: new Date(Math.min(Date.parse(arrivalTime), hourStart + 2 * HOUR_MS)).toISOString(),
    endsAt: new Date(Math.max(Date.parse(endsAt), hourStart + 4 * HOUR_MS)).toISOString(),
  });
  return {
    date,
    openShift,
    shifts: shifts.map((times) => (times.shift === openShift ? widenShift(times) : times)),
  };
}
