import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../domain/documents';
import type { RecordedScan } from '../../hooks/useWorkScanner';
import { describeRecordedEntry } from '../../hooks/workFeedback';
import { HistoryRow } from '../reader/HistoryRow';

type Props = { scan: RecordedScan; site: Site; onUndo: (scan: RecordedScan) => void };

export const RecentScanRow = memo(function RecentScanRow({ scan, site, onUndo }: Props) {
  const { t } = useTranslation();
  const { title, detail } = describeRecordedEntry(t, scan.assignment, scan.entry, site);
  const action = { label: t('team.undo.button'), onPress: () => onUndo(scan) };
  return <HistoryRow title={title} detail={detail} action={action} />;
});
