import type { Assignment } from './documents';
import { findEffectiveCheckIn, findEffectiveWork, sortEntries } from './entries';
import type { CheckIn, CheckInEntry, WorkEntry, WorkLog } from './records';

function getScopeFields({ id, eventId, siteId, shift, staffId, supervisorId }: Assignment) {
  return { id, assignmentId: id, eventId, siteId, shift, staffId, supervisorId };
}

/** Derives a check-in's scope fields from `assignment` and its effective values from `entries`. */
export function buildCheckIn(
  assignment: Assignment,
  entries: readonly CheckInEntry[],
  version: number,
): CheckIn {
  const effective = findEffectiveCheckIn(entries, assignment.staffId);
  return {
    ...getScopeFields(assignment),
    version,
    at: effective?.at ?? null,
    source: effective?.source ?? null,
    scannedCode: effective?.scannedCode ?? null,
    entries: sortEntries(entries),
  };
}

/** Derives a work log's scope fields from `assignment` and its effective values from `entries`. */
export function buildWorkLog(
  assignment: Assignment,
  entries: readonly WorkEntry[],
  version: number,
): WorkLog {
  const { start, end } = findEffectiveWork(entries, assignment.staffId);
  return {
    ...getScopeFields(assignment),
    version,
    startAt: start?.at ?? null,
    endAt: end?.at ?? null,
    recordedBy: start?.authorId ?? null,
    entries: sortEntries(entries),
  };
}
