import { compact, isEmptyObject, isEqual, mapValues, pickBy, uniq } from 'es-toolkit';
import type { Assignment, ExamEvent } from '../../../domain/documents';
import { SHIFTS } from '../../../domain/fields';
import type { Roster } from '../roster/parseRoster';
import { formatRowErrors } from '../roster/rowError';
import { checkAssignments, findWarnings } from './checkPlan';
import { planAssignments, planMissingAssignments, type ListedAssignment } from './planAssignments';
import type { ImportOptions, PlanContext, RandomSource, StoredState } from './planContext';
import { planLocations } from './planLocations';
import { planStaffUsers } from './planStaffUsers';
import { findRecordConflicts, type RecordConflict } from './recordConflicts';

/** In write order: a document refers only to documents of the collections before its own. */
export const IMPORTED_COLLECTIONS = [
  'events',
  'sites',
  'rooms',
  'staffUsers',
  'assignments',
] as const;
export type ImportedCollection = (typeof IMPORTED_COLLECTIONS)[number];

/** `fields` is the whole document for `create`, and only the changed fields for `update`. */
export type DocumentChange = {
  operation: 'create' | 'update';
  id: string;
  fields: Record<string, unknown>;
};

export type ImportPlan = {
  changes: Record<ImportedCollection, DocumentChange[]>;
  /** Stored assignments that the roster omits and that were not already cancelled. */
  missingCount: number;
  /** The staff whose grants, derived fields and Auth accounts may be out of date after the writes. */
  affectedStaffIds: string[];
  errors: string[];
  recordConflicts: RecordConflict[];
  warnings: string[];
};

function planEvent(roster: Roster, options: ImportOptions, storedEvent?: ExamEvent): ExamEvent {
  const { eventId: id, title, date } = options;
  const dateChangeMs = Date.parse(date) - Date.parse(storedEvent?.date ?? date);
  const shiftEndsAt = {
    ...mapValues(storedEvent?.shiftEndsAt ?? {}, (instant) =>
      instant ? new Date(Date.parse(instant) + dateChangeMs).toISOString() : null,
    ),
    ...options.shiftEndsAt,
  };
  const shifts = SHIFTS.filter(
    (shift) =>
      storedEvent?.shifts.includes(shift) || roster.rows.some((row) => row.shifts.includes(shift)),
  );
  return { id, title, date, shifts, shiftEndsAt: isEmptyObject(shiftEndsAt) ? null : shiftEndsAt };
}

function diffDocuments(
  planned: Iterable<{ id: string } & Record<string, unknown>>,
  findStored: (id: string) => Record<string, unknown> | undefined,
): DocumentChange[] {
  return [...planned].flatMap(({ id, ...document }): DocumentChange[] => {
    const stored = findStored(id);
    if (!stored) return [{ operation: 'create', id, fields: document }];
    const fields = pickBy(document, (value, key) => !isEqual(value, stored[key]));
    return isEmptyObject(fields) ? [] : [{ operation: 'update', id, fields }];
  });
}

/** Includes the staff of unchanged rows, since an interrupted import may have stopped before them. */
function findAffectedStaffIds(
  { stored, planned, options }: PlanContext,
  listed: readonly ListedAssignment[],
  assignmentChanges: readonly DocumentChange[],
): string[] {
  const assignments: (Assignment | undefined)[] = [
    ...(options.cancelMissing
      ? planned.assignments.values()
      : listed.map((item) => item.assignment)),
    ...assignmentChanges.map(({ id }) => stored.assignments.get(id)),
  ];
  const staffIds = assignments.flatMap((item) => [item?.staffId, item?.supervisorId]);
  return uniq(compact(staffIds));
}

/** Validates a roster against the stored state and computes the writes that reconcile the two. */
export function planImport(
  roster: Roster,
  stored: StoredState,
  options: ImportOptions,
  randomSource: RandomSource,
): ImportPlan {
  const planned = {
    event: planEvent(roster, options, stored.event),
    sites: new Map(stored.sites),
    rooms: new Map(stored.rooms),
    staffUsers: new Map(stored.staffUsers),
    assignments: new Map(stored.assignments),
  };
  const context = { ...randomSource, roster, options, stored, planned, errors: [...roster.errors] };

  const listed = planAssignments(context, planLocations(context), planStaffUsers(context));
  const missingCount = planMissingAssignments(context, listed);
  checkAssignments(context, listed);

  const diffCollection = (name: Exclude<ImportedCollection, 'events'>) =>
    diffDocuments(planned[name].values(), (id) => stored[name].get(id));
  const changes = {
    events: diffDocuments([planned.event], () => stored.event),
    sites: diffCollection('sites'),
    rooms: diffCollection('rooms'),
    staffUsers: diffCollection('staffUsers'),
    assignments: diffCollection('assignments'),
  };
  return {
    changes,
    missingCount,
    affectedStaffIds: findAffectedStaffIds(context, listed, changes.assignments),
    errors: formatRowErrors(context.errors),
    recordConflicts: findRecordConflicts(context, listed),
    warnings: findWarnings(context, listed),
  };
}
