import type { ActionResult } from '../../../domain/actions/results';
import type { Action } from '../../../domain/actions/schemas';
import { DEFAULT_UTC_OFFSET_MINUTES } from '../../../domain/documents';
import {
  findEffectiveCheckIn,
  findEffectiveEntry,
  findEffectiveWork,
} from '../../../domain/entries';
import { getRecordId, type Entry, type RecordSet } from '../../../domain/records';
import type { ScopeData } from '../../../domain/scopeData';
import type { ActionSubject, PendingAction, SettledAction } from '../types';

function findTarget({ payload }: Action, data: ScopeData) {
  if ('roomId' in payload) {
    const room = data.rooms.get(payload.roomId);
    return room && { ...room, shift: payload.shift };
  }
  const assignment = data.assignments.get(payload.assignmentId);
  return assignment && { ...assignment, label: assignment.staffName ?? assignment.badgeCode };
}

/** `action` must have been accepted against `data`. */
export function describeSubject(action: Action, data: ScopeData): ActionSubject {
  const target = findTarget(action, data);
  if (!target) throw new Error(`The target of action ${action.id} is not in data`);
  const site = data.sites.get(target.siteId);
  return {
    label: target.label,
    siteId: target.siteId,
    shift: target.shift,
    utcOffsetMinutes: site?.utcOffsetMinutes ?? DEFAULT_UTC_OFFSET_MINUTES,
  };
}

function findSupersedingEntry(action: Action, records: RecordSet): Entry | undefined {
  const isTarget = ({ id }: { id: string }) => id === getRecordId(action.payload);
  switch (action.type) {
    case 'recordCheckIn': {
      const checkIn = records.checkIns.find(isTarget);
      return checkIn && findEffectiveCheckIn(checkIn.entries, checkIn.staffId);
    }
    case 'recordWorkStart':
    case 'recordWorkEnd': {
      const workLog = records.workLogs.find(isTarget);
      const work = workLog && findEffectiveWork(workLog.entries, workLog.staffId);
      return action.type === 'recordWorkStart' ? work?.start : work?.end;
    }
    case 'saveAbsenceDraft':
    case 'submitAbsenceReport':
      return findEffectiveEntry(records.absenceReports.find(isTarget)?.entries ?? []);
    case 'recordEnvelopeReceipt':
      return findEffectiveEntry(records.envelopeReceipts.find(isTarget)?.entries ?? []);
    case 'revertWorkEntry':
    case 'revertEnvelopeReceipt':
      return undefined;
  }
}

export function toSettledAction(
  action: PendingAction,
  { status, errorCode }: ActionResult,
  records: RecordSet,
): SettledAction {
  const entry = status === 'superseded' ? findSupersedingEntry(action, records) : undefined;
  const hasContent =
    action.type === 'submitAbsenceReport' || action.type === 'recordEnvelopeReceipt';
  return {
    ...action,
    status,
    errorCode: errorCode ?? null,
    effective: entry ? { at: entry.at, authorName: entry.authorName } : null,
    requiresAttention: status === 'rejected' || (status === 'superseded' && hasContent),
  };
}
