import { useTranslation } from 'react-i18next';
import { findEffectiveCheckIn } from '../../domain/entries';
import type { ScheduleItem } from '../../domain/schedule';
import { formatAuthorship } from '../i18n/format';
import { useAppStore } from './useAppStore';
import { useScanFeedback } from './useScanFeedback';

export function useCheckInScanner({ assignment, site }: ScheduleItem, onCheckedIn: () => void) {
  const { t } = useTranslation();
  const store = useAppStore();
  const feedback = useScanFeedback();

  async function handleScan(scannedCode: string) {
    const result = await store.enqueueActions(() => [
      { type: 'recordCheckIn', payload: { assignmentId: assignment.id, scannedCode } },
    ]);
    if (result.status === 'queued') {
      feedback.showFeedback({ tone: 'success', title: t('assignments.checkInSaved'), detail: '' });
      return onCheckedIn();
    }
    if (result.errorCode === 'badge_mismatch') {
      return feedback.showFeedback({
        tone: 'error',
        title: t('assignments.wrongBadge'),
        detail: t('assignments.wrongBadgeDetail'),
      });
    }

    const entries = store.state.getState().data.checkIns.get(assignment.id)?.entries ?? [];
    const existing = findEffectiveCheckIn(entries, assignment.staffId);
    if (!existing) return feedback.showRefusal(result.errorCode);
    feedback.showFeedback({
      tone: 'warning',
      title: t('assignments.alreadyCheckedIn'),
      detail: formatAuthorship(t, existing, site),
    });
  }

  return { feedback, handleScan };
}
