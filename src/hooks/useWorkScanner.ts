import { startTransition, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment, Site } from '../../domain/documents';
import { findEffectiveWork } from '../../domain/entries';
import type { Shift } from '../../domain/fields';
import type { WorkEntry } from '../../domain/records';
import {
  buildWorkAction,
  findOpenOtherShift,
  isEarlyEnd,
  matchBadge,
  type WorkKind,
} from '../../domain/workScan';
import { useAppStore, useServices } from './useAppStore';
import { useScanFeedback, type ScanFeedback } from './useScanFeedback';
import { useTeamMembers } from './useTeamMembers';
import {
  describeMismatch,
  describeMissingStart,
  describeRecordedEntry,
  describeRepeatedEntry,
} from './workFeedback';

const MAX_RECENT_SCANS = 10;

export type RecordedScan = { assignment: Assignment; entry: WorkEntry };
export type WorkScanner = ReturnType<typeof useWorkScanner>;

type Options = {
  site: Site;
  shift: Shift;
  kind: WorkKind;
  /** Restricts the reader to one person. Without it, any badge of the shift is recorded. */
  assignmentId?: string;
};

export function useWorkScanner({ site, shift, kind, assignmentId }: Options) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { clock } = useServices();
  const feedback = useScanFeedback();
  const members = useTeamMembers(site.id);
  const team = useMemo(() => members.map(({ assignment }) => assignment), [members]);
  const [recentScans, setRecentScans] = useState<RecordedScan[]>([]);
  const [earlyEnd, setEarlyEnd] = useState<{ assignment: Assignment; startAt: string }>();

  const getWorkLogs = () => store.state.getState().data.workLogs;

  /** Shows a refusal. If an end was meant, it offers to end the person's other, open shift. */
  function refuseScan(refusal: ScanFeedback, staffId: string | undefined) {
    const openShift =
      kind === 'end' && staffId
        ? findOpenOtherShift(team, getWorkLogs(), { staffId, shift })
        : undefined;
    feedback.showFeedback({
      ...refusal,
      action: openShift && {
        label: t(`team.scan.endOtherShift.${openShift.shift}`),
        onPress: () => void requestEntry('end', openShift),
      },
    });
  }

  async function recordEntry(entryKind: WorkKind, assignment: Assignment) {
    const result = await store.enqueueActions(() => [buildWorkAction(entryKind, assignment)]);
    const entries = getWorkLogs().get(assignment.id)?.entries ?? [];
    const entry = findEffectiveWork(entries, assignment.staffId)[entryKind];

    if (result.status === 'queued') {
      if (!entry) return;
      startTransition(() =>
        setRecentScans((scans) => [{ assignment, entry }, ...scans].slice(0, MAX_RECENT_SCANS)),
      );
      feedback.showFeedback(describeRecordedEntry(t, assignment, entry, site));
    } else if (result.errorCode === 'already_recorded' && entry) {
      feedback.showFeedback(describeRepeatedEntry(t, assignment, entry, site));
    } else if (result.errorCode === 'no_start') {
      refuseScan(describeMissingStart(t, assignment), assignment.staffId);
    } else {
      feedback.showRefusal(result.errorCode);
    }
  }

  async function requestEntry(entryKind: WorkKind, assignment: Assignment) {
    const workLog = getWorkLogs().get(assignment.id);
    if (entryKind === 'end' && workLog?.startAt && isEarlyEnd(workLog, clock.now())) {
      feedback.clearFeedback();
      return setEarlyEnd({ assignment, startAt: workLog.startAt });
    }
    await recordEntry(entryKind, assignment);
  }

  async function handleScan(code: string) {
    const match = matchBadge(code, team, { shift, assignmentId });
    if (match.type === 'match') return requestEntry(kind, match.assignment);
    refuseScan(
      describeMismatch(t, match),
      match.type === 'otherShift' ? match.assignment.staffId : undefined,
    );
  }

  function removeRecentScan(scan: RecordedScan) {
    setRecentScans((scans) => scans.filter((item) => item !== scan));
    feedback.clearFeedback();
  }

  return {
    feedback,
    members,
    getKnownCodes: () => team.map(({ badgeCode }) => badgeCode),
    handleScan,
    recentScans,
    removeRecentScan,
    /** An end that awaits confirmation because it follows its start closely. */
    earlyEnd,
    confirmEarlyEnd: (assignment: Assignment) => void recordEntry('end', assignment),
    dismissEarlyEnd: () => setEarlyEnd(undefined),
  };
}
