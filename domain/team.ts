import type { Assignment, StaffGrant } from './documents';
import { SHIFTS } from './fields';
import { canRecordWork } from './permissions';
import type { WorkLog } from './records';
import type { ScopeData } from './scopeData';
import { buildSearchKey, type SearchKey } from './search';

export const WORK_STATUSES = ['notStarted', 'working', 'finished'] as const;
export type WorkStatus = (typeof WORK_STATUSES)[number];

export type TeamMember = { assignment: Assignment; searchKey: SearchKey };

export function getWorkStatus(workLog: WorkLog | undefined): WorkStatus {
  if (!workLog?.startAt) return 'notStarted';
  return workLog.endAt ? 'finished' : 'working';
}

function compareMembers(left: TeamMember, right: TeamMember): number {
  if (left.searchKey.name !== right.searchKey.name) {
    return left.searchKey.name < right.searchKey.name ? -1 : 1;
  }
  return SHIFTS.indexOf(left.assignment.shift) - SHIFTS.indexOf(right.assignment.shift);
}

/** The assignments at a site whose work the user may record, by name and then shift. */
export function listTeamMembers(
  assignments: ScopeData['assignments'],
  grant: StaffGrant,
  siteId: string,
  now: string,
): TeamMember[] {
  return [...assignments.values()]
    .filter(
      (assignment) =>
        assignment.siteId === siteId &&
        assignment.status === 'confirmed' &&
        canRecordWork(grant, assignment, now),
    )
    .map((assignment) => ({
      assignment,
      searchKey: buildSearchKey(assignment.staffName ?? '', assignment.staffCpf ?? ''),
    }))
    .sort(compareMembers);
}

export function countByWorkStatus(
  members: readonly TeamMember[],
  workLogs: ScopeData['workLogs'],
): Record<WorkStatus, number> {
  const counts = { notStarted: 0, working: 0, finished: 0 };
  for (const { assignment } of members) counts[getWorkStatus(workLogs.get(assignment.id))] += 1;
  return counts;
}

/** The supervisors in charge of `members`, by name. */
export function listSupervisors(members: readonly TeamMember[]): { id: string; name: string }[] {
  const namesById = new Map<string, string>();
  for (const { assignment } of members) {
    if (assignment.supervisorId && assignment.supervisorName) {
      namesById.set(assignment.supervisorId, assignment.supervisorName);
    }
  }
  return [...namesById]
    .map(([id, name]) => ({ id, name }))
    .sort((left, right) => left.name.localeCompare(right.name));
}
