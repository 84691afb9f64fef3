import { useTranslation } from 'react-i18next';
import { buildDraftAction, type RoomShift } from '../../domain/absenceDraft';
import { getRoomRecordId } from '../../domain/records';
import { abbreviateCode } from '../i18n/format';
import { CopyXIcon } from '../theme/icons';
import { useAppStore } from './useAppStore';
import { useScanFeedback } from './useScanFeedback';

export function useAbsenceScanner(target: RoomShift) {
  const { t } = useTranslation();
  const store = useAppStore();
  const feedback = useScanFeedback();

  async function handleScan(code: string) {
    const report = store.state.getState().data.absenceReports.get(getRoomRecordId(target));
    if (!report || report.codes.length >= report.declaredCount) return;

    const result = await store.enqueueActions((data) => [
      buildDraftAction(data, target, ({ codes }) => ({ codes: [...codes, code] })),
    ]);
    if (result.status === 'queued') {
      return feedback.showFeedback({
        tone: 'success',
        title: t('absences.scanned', { position: report.codes.length + 1 }),
        detail: abbreviateCode(code),
      });
    }
    if (result.errorCode !== 'duplicate_code') return feedback.showRefusal(result.errorCode);
    feedback.showFeedback({
      tone: 'error',
      icon: CopyXIcon,
      title: t('absences.duplicate'),
      detail: t('absences.duplicateDetail', {
        code: abbreviateCode(code),
        position: report.codes.indexOf(code) + 1,
      }),
    });
  }

  return { feedback, handleScan };
}
