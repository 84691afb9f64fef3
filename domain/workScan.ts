import type { ActionInput } from './actions/schemas';
import { hasStaffBadgePrefix } from './badgeCode';
import type { Assignment } from './documents';
import type { Shift } from './fields';
import type { WorkEntry, WorkLog } from './records';
import type { ScopeData } from './scopeData';
import { getWorkStatus } from './team';

const EARLY_END_THRESHOLD_MS = 30 * 60_000;

export const WORK_REVERT_REASONS = ['wrong_person', 'wrong_kind', 'wrong_shift', 'other'] as const;

export type WorkKind = WorkEntry['kind'];
export const WORK_KINDS: readonly WorkKind[] = ['start', 'end'];

export type BadgeMatch =
  | { type: 'match'; assignment: Assignment }
  | { type: 'otherPerson' | 'otherShift'; assignment: Assignment }
  | { type: 'otherTeam' | 'unknown' };

/**
 * Finds whose badge `code` is among the assignments in the user's scope. With `assignmentId` only
 * that assignment matches; without it, any assignment of `shift` does.
 */
export function matchBadge(
  code: string,
  team: readonly Assignment[],
  { shift, assignmentId }: { shift: Shift; assignmentId?: string },
): BadgeMatch {
  const holders = team.filter(({ badgeCode }) => badgeCode === code);
  const [firstHolder] = holders;
  if (!firstHolder) return { type: hasStaffBadgePrefix(code) ? 'otherTeam' : 'unknown' };

  const assignment = holders.find((holder) =>
    assignmentId === undefined ? holder.shift === shift : holder.id === assignmentId,
  );
  if (assignment) return { type: 'match', assignment };
  return {
    type: assignmentId === undefined ? 'otherShift' : 'otherPerson',
    assignment: firstHolder,
  };
}

/** The person's assignment outside `shift` that has a start and no end. */
export function findOpenOtherShift(
  team: readonly Assignment[],
  workLogs: ScopeData['workLogs'],
  { staffId, shift }: { staffId: string; shift: Shift },
): Assignment | undefined {
  return team.find(
    (assignment) =>
      assignment.staffId === staffId &&
      assignment.shift !== shift &&
      getWorkStatus(workLogs.get(assignment.id)) === 'working',
  );
}

/** An end this soon after its start suggests that the reader was left in the wrong mode. */
export function isEarlyEnd(workLog: WorkLog, nowMs: number): boolean {
  if (!workLog.startAt || workLog.endAt) return false;
  const elapsedMs = nowMs - Date.parse(workLog.startAt);
  return elapsedMs > 0 && elapsedMs <= EARLY_END_THRESHOLD_MS;
}

/** Builds the action for an assignment whose holder's badge was scanned. */
export function buildWorkAction(
  kind: WorkKind,
  { id, badgeCode, staffId }: Assignment,
): ActionInput {
  return {
    type: kind === 'start' ? 'recordWorkStart' : 'recordWorkEnd',
    payload: { assignmentId: id, scannedCode: badgeCode, expectedStaffId: staffId },
  };
}
