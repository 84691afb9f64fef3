import { getCheckInWindow, getWindowStatus } from '../checkInWindow';
import type { Assignment } from '../documents';
import { findEffectiveCheckIn, findEffectiveWork } from '../entries';
import { canRecordWork } from '../permissions';
import type { CheckInEntry, WorkEntry } from '../records';
import type { ScopeData } from '../scopeData';
import { buildCheckIn, buildWorkLog } from '../staffRecords';
import { appendEntry, createEntry, getNextVersion, revertEntry } from './entryOperations';
import { acceptAction, rejectAction, type ActionContext, type ActionOutcome } from './outcome';
import type { ActionErrorCode } from './results';
import type { ActionOf } from './schemas';

type BadgeScanAction = ActionOf<'recordCheckIn' | 'recordWorkStart' | 'recordWorkEnd'>;

function findScanError(
  { payload }: BadgeScanAction,
  assignment: Assignment,
): ActionErrorCode | undefined {
  if (assignment.status !== 'confirmed') return 'assignment_not_confirmed';
  if (payload.expectedStaffId && payload.expectedStaffId !== assignment.staffId) {
    return 'assignment_reassigned';
  }
  return payload.scannedCode === assignment.badgeCode ? undefined : 'badge_mismatch';
}

function appendCheckIn(
  action: BadgeScanAction,
  assignment: Assignment,
  data: ScopeData,
  context: ActionContext,
): ActionOutcome {
  const checkIn = data.checkIns.get(assignment.id);
  const entry: CheckInEntry = {
    ...createEntry(action, context),
    staffId: assignment.staffId,
    source: action.type === 'recordCheckIn' ? 'self' : 'supervisor',
    scannedCode: action.payload.scannedCode,
  };
  return appendEntry(checkIn?.entries ?? [], entry, (entries) =>
    acceptAction(findEffectiveCheckIn(entries, assignment.staffId)?.actionId === action.id, {
      checkIns: [buildCheckIn(assignment, entries, getNextVersion(checkIn))],
    }),
  );
}

export function applyCheckIn(
  action: ActionOf<'recordCheckIn'>,
  data: ScopeData,
  context: ActionContext,
): ActionOutcome {
  const assignment = data.assignments.get(action.payload.assignmentId);
  if (!assignment) return rejectAction('not_found');
  if (assignment.staffId !== context.grant.staffId) return rejectAction('not_authorized');
  const scanError = findScanError(action, assignment);
  if (scanError) return rejectAction(scanError);

  const event = data.events.get(assignment.eventId);
  const site = data.sites.get(assignment.siteId);
  if (!event || !site) return rejectAction('not_found');
  const window = getCheckInWindow(assignment, event, site);
  const deviceStatus = getWindowStatus(window, action.createdAt);
  if (deviceStatus === 'upcoming' || getWindowStatus(window, context.now) === 'upcoming') {
    return rejectAction('check_in_not_open');
  }
  if (deviceStatus === 'closed') return rejectAction('check_in_closed');
  return appendCheckIn(action, assignment, data, context);
}

export function applyWorkEntry(
  action: ActionOf<'recordWorkStart' | 'recordWorkEnd'>,
  data: ScopeData,
  context: ActionContext,
): ActionOutcome {
  const assignment = data.assignments.get(action.payload.assignmentId);
  if (!assignment) return rejectAction('not_found');
  if (!canRecordWork(context.grant, assignment, context.now)) return rejectAction('not_authorized');
  const scanError = findScanError(action, assignment);
  if (scanError) return rejectAction(scanError);

  const workLog = data.workLogs.get(assignment.id);
  const kind = action.type === 'recordWorkStart' ? 'start' : 'end';
  const entry: WorkEntry = { ...createEntry(action, context), staffId: assignment.staffId, kind };
  return appendEntry(workLog?.entries ?? [], entry, (entries) => {
    const effective = findEffectiveWork(entries, assignment.staffId);
    if (kind === 'end') {
      if (!effective.start) return rejectAction('no_start');
      if (entry.at <= effective.start.at) return rejectAction('end_before_start');
    }
    return acceptAction(effective[kind]?.actionId === action.id, {
      // A check-in at its entry limit yields no records here and does not block the work start.
      ...(kind === 'start' && appendCheckIn(action, assignment, data, context).records),
      workLogs: [buildWorkLog(assignment, entries, getNextVersion(workLog))],
    });
  });
}

/** Reverts the check-in entry that a work start added, if there is one. */
function revertLinkedCheckIn(reverted: WorkEntry, assignment: Assignment, data: ScopeData) {
  const checkIn = data.checkIns.get(assignment.id);
  const isLinked = ({ actionId, source }: CheckInEntry) =>
    actionId === reverted.actionId && source === 'supervisor';
  if (!checkIn?.entries.some(isLinked)) return [];
  const entries = checkIn.entries.map((entry) =>
    isLinked(entry) ? { ...entry, revert: reverted.revert } : entry,
  );
  return [buildCheckIn(assignment, entries, getNextVersion(checkIn))];
}

export function applyWorkRevert(
  action: ActionOf<'revertWorkEntry'>,
  data: ScopeData,
  context: ActionContext,
): ActionOutcome {
  const assignment = data.assignments.get(action.payload.assignmentId);
  if (!assignment) return rejectAction('not_found');
  if (!canRecordWork(context.grant, assignment, context.now)) return rejectAction('not_authorized');
  if (assignment.status !== 'confirmed') return rejectAction('assignment_not_confirmed');

  const workLog = data.workLogs.get(assignment.id);
  return revertEntry(workLog?.entries ?? [], action, context, (entries, reverted) =>
    acceptAction(true, {
      checkIns: revertLinkedCheckIn(reverted, assignment, data),
      workLogs: [buildWorkLog(assignment, entries, getNextVersion(workLog))],
    }),
  );
}
