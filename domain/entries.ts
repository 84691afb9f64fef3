import type { ExamEvent, Site } from './documents';
import { MAX_CLOCK_SKEW_MS } from './limits';
import type { CheckInEntry, Entry, WorkEntry } from './records';
import { getSiteDate } from './siteTime';

/** Orders by device time, then by action id, so that arrival order never affects a record. */
export function sortEntries<Item extends Entry>(entries: readonly Item[]): Item[] {
  const getSortKey = (entry: Entry) => entry.at + entry.actionId;
  return [...entries].sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

export function findEffectiveEntry<Item extends Entry>(entries: readonly Item[]): Item | undefined {
  return sortEntries(entries).find((entry) => entry.revert === null);
}

export function findEffectiveCheckIn(entries: readonly CheckInEntry[], staffId: string) {
  return findEffectiveEntry(entries.filter((entry) => entry.staffId === staffId));
}

/** The effective start and end of one person. Entries of an earlier holder never count. */
export function findEffectiveWork(entries: readonly WorkEntry[], staffId: string) {
  const ownEntries = entries.filter((entry) => entry.staffId === staffId);
  const start = findEffectiveEntry(ownEntries.filter(({ kind }) => kind === 'start'));
  const end =
    start &&
    findEffectiveEntry(ownEntries.filter(({ kind, at }) => kind === 'end' && at > start.at));
  return { start, end };
}

export function isSelfRecorded(entry: WorkEntry): boolean {
  return entry.authorId === entry.staffId;
}

export function isClockSkewExcessive(clockSkewMs: number | null): boolean {
  return Math.abs(clockSkewMs ?? 0) > MAX_CLOCK_SKEW_MS;
}

/**
 * Whether an entry's device time needs review: the clock was off, or the entry is dated after its
 * receipt or outside the event's day. The receipt comparison corrects for a tolerated fast clock.
 */
export function hasUnreliableTime(entry: Entry, event: ExamEvent, site: Site): boolean {
  const correctedTime = Date.parse(entry.at) + Math.min(entry.clockSkewMs ?? 0, 0);
  return (
    isClockSkewExcessive(entry.clockSkewMs) ||
    (entry.receivedAt !== null && correctedTime > Date.parse(entry.receivedAt)) ||
    getSiteDate(entry.at, site.utcOffsetMinutes) !== event.date
  );
}
