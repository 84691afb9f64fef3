import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMinutes } from 'date-fns/addMinutes';
import { lightFormat } from 'date-fns/lightFormat';

/** Formats an instant as wall-clock time at the site, whatever the time zone of this process. */
export function formatSiteTime(
  instant: string,
  utcOffsetMinutes: number,
  pattern = 'HH:mm',
): string {
  return lightFormat(addMinutes(new UTCDateMini(instant), utcOffsetMinutes), pattern);
}

/** The `YYYY-MM-DD` date at the site, comparable with `ExamEvent.date`. */
export function getSiteDate(instant: string, utcOffsetMinutes: number): string {
  return formatSiteTime(instant, utcOffsetMinutes, 'yyyy-MM-dd');
}

/** Converts a `YYYY-MM-DD` date and an `HH:mm` wall-clock time at the site to an instant. */
export function parseSiteTime(date: string, time: string, utcOffsetMinutes: number): string {
  return addMinutes(`${date}T${time}:00Z`, -utcOffsetMinutes).toISOString();
}
