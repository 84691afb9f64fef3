import { hasStaffBadgePrefix } from '../badgeCode';
import type { Room } from '../documents';
import { findEffectiveEntry, sortEntries } from '../entries';
import { canReportAbsences } from '../permissions';
import type { AbsenceReport, Entry } from '../records';
import type { ScopeData } from '../scopeData';
import { appendEntry, createEntry, getNextVersion } from './entryOperations';
import { acceptAction, rejectAction, type ActionContext, type ActionOutcome } from './outcome';
import type { ActionErrorCode } from './results';
import { findRoomScope } from './roomScope';
import type { ActionOf } from './schemas';

type AbsenceAction = ActionOf<'saveAbsenceDraft' | 'submitAbsenceReport'>;

function findContentError(
  { type, payload: { codes, declaredCount } }: AbsenceAction,
  room: Room,
  { ownBadgeCodes }: ActionContext,
): ActionErrorCode | undefined {
  if (declaredCount > room.capacity) return 'count_over_capacity';
  if (new Set(codes).size !== codes.length) return 'duplicate_code';
  if (codes.some((code) => hasStaffBadgePrefix(code) || ownBadgeCodes.includes(code))) {
    return 'staff_badge';
  }
  const isIncomplete = type === 'submitAbsenceReport' && codes.length !== declaredCount;
  return isIncomplete ? 'count_mismatch' : undefined;
}

function applyDraft(action: ActionOf<'saveAbsenceDraft'>, report: AbsenceReport): ActionOutcome {
  if (report.status === 'submitted') return acceptAction(false, {}, 'already_submitted');
  if (report.draftActionId === action.id) return acceptAction(true);

  const { declaredCount, codes, revision } = action.payload;
  const isLatest =
    report.draftActionId === null ||
    revision > report.revision ||
    (revision === report.revision && action.id < report.draftActionId);
  if (!isLatest) return acceptAction(false);
  return acceptAction(true, {
    absenceReports: [{ ...report, declaredCount, codes, revision, draftActionId: action.id }],
  });
}

function applySubmission(
  action: ActionOf<'submitAbsenceReport'>,
  report: AbsenceReport,
  context: ActionContext,
): ActionOutcome {
  const { declaredCount, codes } = action.payload;
  const entry = { ...createEntry(action, context), declaredCount };
  const submitted: AbsenceReport = {
    ...report,
    declaredCount,
    codes,
    status: 'submitted',
    submittedBy: entry.authorId,
    submittedAt: entry.at,
  };
  return appendEntry(report.entries, entry, (entries) => {
    const isEffective = findEffectiveEntry(entries)?.actionId === action.id;
    const updated = { ...(isEffective ? submitted : report), entries: sortEntries(entries) };
    return acceptAction(isEffective, { absenceReports: [updated] }, 'already_submitted');
  });
}

export function applyAbsenceAction(
  action: AbsenceAction,
  data: ScopeData,
  context: ActionContext,
): ActionOutcome {
  const scope = findRoomScope(data, action.payload);
  if (!scope) return rejectAction('not_found');
  if (!canReportAbsences(context.grant, scope.fields, context.now)) {
    return rejectAction('not_authorized');
  }
  const contentError = findContentError(action, scope.room, context);
  if (contentError) return rejectAction(contentError);

  const stored = data.absenceReports.get(scope.fields.id);
  if (stored?.reopenedAt && action.createdAt < stored.reopenedAt) {
    return rejectAction('report_reopened');
  }
  const report: AbsenceReport = {
    declaredCount: 0,
    codes: [],
    status: 'draft',
    submittedBy: null,
    submittedAt: null,
    revision: 0,
    draftActionId: null,
    reopenedAt: null,
    entries: [],
    ...stored,
    ...scope.fields,
    version: getNextVersion(stored),
  };
  return action.type === 'saveAbsenceDraft'
    ? applyDraft(action, report)
    : applySubmission(action, report, context);
}

/** Returns a submitted report to draft with its codes, and marks its submissions as reverted. */
export function reopenAbsenceReport(
  report: AbsenceReport,
  revert: NonNullable<Entry['revert']>,
): AbsenceReport {
  return {
    ...report,
    version: getNextVersion(report),
    status: 'draft',
    submittedBy: null,
    submittedAt: null,
    reopenedAt: revert.at,
    entries: report.entries.map((entry) => ({ ...entry, revert: entry.revert ?? revert })),
  };
}
