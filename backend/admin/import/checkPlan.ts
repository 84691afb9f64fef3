import { uniq } from 'es-toolkit';
import { getShiftEnd } from '../../../domain/checkInWindow';
import { formatCpf } from '../../../domain/cpf';
import type { Assignment } from '../../../domain/documents';
import { formatSiteTime } from '../../../domain/siteTime';
import { groupToMap } from '../groupToMap';
import { formatRoom, formatSite } from '../labels';
import { createRowError } from '../roster/rowError';
import type { ListedAssignment } from './planAssignments';
import type { PlanContext } from './planContext';

// These checks run on the planned state, so a one-row file is judged together with stored data.

function filterInForce(assignments: ReadonlyMap<string, Assignment>): Assignment[] {
  return [...assignments.values()].filter(({ status }) => status !== 'cancelled');
}

/** Returns a test of whether an assignment's supervisor leads a team at its site and shift. */
function createSupervisorTest({ planned }: PlanContext) {
  const getKey = (staffId: string | null, { siteId, shift }: Assignment) =>
    `${staffId}/${siteId}/${shift}`;
  const supervisorKeys = new Set(
    filterInForce(planned.assignments)
      .filter(({ role }) => role === 'supervisor' || role === 'coordinator')
      .map((assignment) => getKey(assignment.staffId, assignment)),
  );
  return (assignment: Assignment) =>
    supervisorKeys.has(getKey(assignment.supervisorId, assignment));
}

function checkSupervisors(context: PlanContext, listed: readonly ListedAssignment[]): void {
  const hasValidSupervisor = createSupervisorTest(context);
  for (const { row, assignment } of listed) {
    const { supervisorCpf } = row;
    if (!supervisorCpf || supervisorCpf === row.cpf) continue;
    if (hasValidSupervisor(assignment) || context.roster.invalidRowCpfs.has(supervisorCpf))
      continue;
    const message = `is not a supervisor or coordinator of ${formatSite(row)} in the ${assignment.shift} shift`;
    context.errors.push(createRowError(row, 'supervisorCpf', formatCpf(supervisorCpf), message));
  }
}

function checkRoomSupervisors({ errors }: PlanContext, listed: readonly ListedAssignment[]): void {
  for (const { row, assignment } of listed) {
    if (assignment.role === 'room_supervisor' && assignment.roomId === null) {
      errors.push(createRowError(row, 'roomLabel', '', 'a room supervisor needs a room'));
    }
  }
}

function checkArrivalTimes(
  { planned, errors }: PlanContext,
  listed: readonly ListedAssignment[],
): void {
  for (const { row, assignment } of listed) {
    const site = planned.sites.get(assignment.siteId);
    if (!site) continue;
    const shiftEnd = getShiftEnd(planned.event, site, assignment.shift);
    if (assignment.arrivalTime < shiftEnd) continue;
    const endTime = formatSiteTime(shiftEnd, site.utcOffsetMinutes);
    const message = `is not before the end of the ${assignment.shift} shift, ${endTime} at the site`;
    errors.push(createRowError(row, 'arrivalTime', row.arrivalTime, message));
  }
}

function checkBadgeCodes(context: PlanContext, listed: readonly ListedAssignment[]): void {
  const { planned, errors } = context;
  const holdersByCode = groupToMap(filterInForce(planned.assignments), (item) => item.badgeCode);
  for (const { row, assignment } of listed) {
    if (!row.badgeCode) continue;
    const otherId = holdersByCode
      .get(assignment.badgeCode)
      ?.find(({ staffId }) => staffId !== assignment.staffId)?.staffId;
    if (otherId === undefined) continue;
    const message = `is also the badge code of ${planned.staffUsers.get(otherId)?.name ?? otherId}`;
    errors.push(createRowError(row, 'badgeCode', row.badgeCode, message));
  }
}

/** Adds an error to `context` for each listed assignment that could not be worked as planned. */
export function checkAssignments(context: PlanContext, listed: readonly ListedAssignment[]): void {
  const inForce = listed.filter(({ assignment }) => assignment.status !== 'cancelled');
  checkSupervisors(context, inForce);
  checkRoomSupervisors(context, inForce);
  checkArrivalTimes(context, inForce);
  checkBadgeCodes(context, inForce);
}

function findVacatedRoomWarnings({ stored, planned }: PlanContext): string[] {
  const getRoomIds = (assignments: ReadonlyMap<string, Assignment>) =>
    new Set(filterInForce(assignments).map(({ roomId }) => roomId));
  const storedRoomIds = getRoomIds(stored.assignments);
  const plannedRoomIds = getRoomIds(planned.assignments);
  return [...planned.rooms.values()]
    .filter(({ id }) => storedRoomIds.has(id) && !plannedRoomIds.has(id))
    .map((room) => {
      const school = planned.sites.get(room.siteId)?.school;
      return `rooms/${room.id} (${formatRoom(room)}, ${school}) is left without staff`;
    });
}

/** Describes outcomes that are valid, but that the operator may not expect. */
export function findWarnings(context: PlanContext, listed: readonly ListedAssignment[]): string[] {
  const { staffUsers, assignments } = context.planned;
  const hasValidSupervisor = createSupervisorTest(context);
  const getName = (staffId: string) => staffUsers.get(staffId)?.name ?? staffId;
  return uniq([
    ...listed
      .filter(({ assignment }) => staffUsers.get(assignment.staffId)?.active === false)
      .map(({ row }) => `${row.name} (row ${row.rowNumber}) is inactive and cannot sign in`),
    ...listed
      .filter(
        ({ row, assignment }) => row.status === undefined && assignment.status !== 'confirmed',
      )
      .map(
        ({ row, assignment }) =>
          `${row.name} (row ${row.rowNumber}) stays ${assignment.status}: the sheet has no SITUAÇÃO column`,
      ),
    ...filterInForce(assignments)
      .filter((assignment) => assignment.supervisorId && !hasValidSupervisor(assignment))
      .map(
        ({ staffId, shift }) =>
          `The ${shift} supervisor of ${getName(staffId)} no longer supervises at that site`,
      ),
    ...findVacatedRoomWarnings(context),
  ]);
}
