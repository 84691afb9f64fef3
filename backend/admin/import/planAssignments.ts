import { maxBy } from 'es-toolkit';
import type { Assignment } from '../../../domain/documents';
import { SHIFTS, type Shift } from '../../../domain/fields';
import { formatSiteTime, parseSiteTime } from '../../../domain/siteTime';
import { groupToMap } from '../groupToMap';
import { formatSite, SHIFT_LABELS } from '../labels';
import { createRowError } from '../roster/rowError';
import type { RosterRow } from '../roster/rowSchema';
import { createBadgeCodeChooser } from './badgeCodes';
import type { PlanContext } from './planContext';
import type { LocatedRow } from './planLocations';

/** An assignment that the roster lists, with the row that lists it. */
export type ListedAssignment = { row: RosterRow; assignment: Assignment };

type AssignmentIdentity = Pick<Assignment, 'staffId' | 'shift' | 'badgeCode'>;

function reportRepeatedShift(
  { errors }: PlanContext,
  first: LocatedRow,
  { row, site }: LocatedRow,
  shift: Shift,
): void {
  const message = `row ${first.row.rowNumber} already assigns this CPF to the ${shift} shift at ${formatSite(first.site)}`;
  const shiftLabel = row.shifts.length > 1 ? 'Integral' : SHIFT_LABELS[shift];
  errors.push(
    site === first.site
      ? createRowError(row, 'shifts', shiftLabel, message)
      : createRowError(row, 'school', row.school, message),
  );
}

/** Direct edits can leave several in one shift: prefers one in force, then one at the same site. */
function findAssignment(assignments: readonly Assignment[], shift: Shift, siteId: string) {
  return maxBy(
    assignments.filter((assignment) => assignment.shift === shift),
    (assignment) =>
      2 * Number(assignment.status !== 'cancelled') + Number(assignment.siteId === siteId),
  );
}

/** Plans one assignment for each person and shift in the roster. */
export function planAssignments(
  context: PlanContext,
  locatedRows: readonly LocatedRow[],
  staffIdsByCpf: ReadonlyMap<string, string>,
): ListedAssignment[] {
  const { stored, planned, options } = context;
  const storedByStaffId = groupToMap(stored.assignments.values(), ({ staffId }) => staffId);
  const rowsByCpf = groupToMap(locatedRows, ({ row }) => row.cpf);
  const chooseBadgeCode = createBadgeCodeChooser(context);
  const listed: ListedAssignment[] = [];

  const buildAssignment = (
    { row, site, room }: LocatedRow,
    identity: AssignmentIdentity,
    previous: Assignment | undefined,
  ): Assignment => {
    // A sheet without a room or supervisor column keeps both, unless the person changes site.
    const retained = previous?.siteId === site.id ? previous : undefined;
    const supervisorId =
      row.supervisorCpf === undefined
        ? retained?.supervisorId
        : staffIdsByCpf.get(row.supervisorCpf ?? '');
    return {
      ...(previous ?? {
        ...identity,
        id: context.generateId(),
        eventId: options.eventId,
        staffName: null,
        staffCpf: null,
        supervisorName: null,
      }),
      ...row.role,
      siteId: site.id,
      roomId: (row.roomLabel === undefined ? retained?.roomId : room?.id) ?? null,
      arrivalTime: parseSiteTime(options.date, row.arrivalTime, site.utcOffsetMinutes),
      // A column filled down with the coordinator's CPF names them on their own row too.
      supervisorId: row.supervisorCpf === row.cpf ? null : (supervisorId ?? null),
      // A sheet without a status column must not restore the access of a cancelled person.
      status: (row.status === undefined ? previous?.status : row.status) ?? 'confirmed',
    };
  };

  const planPerson = (staffId: string, personRows: readonly LocatedRow[]) => {
    let assignments: Assignment[] = storedByStaffId.get(staffId) ?? [];
    const { code: badgeCode, isOverride } = chooseBadgeCode(
      personRows.map(({ row }) => row),
      assignments,
    );
    if (isOverride) {
      assignments = assignments.map((assignment) => ({ ...assignment, badgeCode }));
      assignments.forEach((assignment) => planned.assignments.set(assignment.id, assignment));
    }

    for (const shift of SHIFTS) {
      const [first, ...repeats] = personRows.filter(({ row }) => row.shifts.includes(shift));
      if (!first) continue;
      repeats.forEach((repeat) => reportRepeatedShift(context, first, repeat, shift));
      const previous = findAssignment(assignments, shift, first.site.id);
      const assignment = buildAssignment(first, { staffId, shift, badgeCode }, previous);
      planned.assignments.set(assignment.id, assignment);
      listed.push({ row: first.row, assignment });
    }
  };

  for (const [cpf, staffId] of staffIdsByCpf) {
    const personRows = rowsByCpf.get(cpf);
    if (personRows) planPerson(staffId, personRows);
  }
  return listed.sort((left, right) => left.row.rowNumber - right.row.rowNumber);
}

/** Keeps an arrival at its wall-clock time when the event's date or the site's zone changes. */
function rescheduleArrival({ stored, planned }: PlanContext, { arrivalTime, siteId }: Assignment) {
  const storedOffset = stored.sites.get(siteId)?.utcOffsetMinutes ?? 0;
  const plannedOffset = planned.sites.get(siteId)?.utcOffsetMinutes ?? 0;
  return stored.event?.date === planned.event.date && storedOffset === plannedOffset
    ? arrivalTime
    : parseSiteTime(planned.event.date, formatSiteTime(arrivalTime, storedOffset), plannedOffset);
}

/** Plans the stored assignments that the roster omits. Returns how many were not yet cancelled. */
export function planMissingAssignments(
  context: PlanContext,
  listed: readonly ListedAssignment[],
): number {
  const { planned, options } = context;
  const listedIds = new Set(listed.map(({ assignment }) => assignment.id));
  const missing = [...planned.assignments.values()].filter(({ id }) => !listedIds.has(id));
  for (const assignment of missing) {
    planned.assignments.set(assignment.id, {
      ...assignment,
      arrivalTime: rescheduleArrival(context, assignment),
      status: options.cancelMissing ? 'cancelled' : assignment.status,
    });
  }
  return missing.filter(({ status }) => status !== 'cancelled').length;
}
