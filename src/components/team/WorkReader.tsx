import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../domain/documents';
import { formatSiteTime } from '../../../domain/siteTime';
import { useEarlyUseWarning } from '../../hooks/useEarlyUseWarning';
import type { RecordedScan, WorkScanner } from '../../hooks/useWorkScanner';
import { formatStaffName } from '../../i18n/format';
import { CheckIcon } from '../../theme/icons';
import { ConfirmDialog } from '../layout/ConfirmDialog';
import { EarlyUseDialog } from '../layout/EarlyUseDialog';
import { BadgeReader } from '../reader/BadgeReader';
import { Button } from '../ui/Button';
import { RecentScanRow } from './RecentScanRow';
import { UndoDialog } from './UndoDialog';

type Props = {
  scanner: WorkScanner;
  site: Site;
  title: string;
  subtitle: ReactNode;
  instruction: string;
  header?: ReactNode;
  continuous?: boolean;
  /** Stops scanning and offers to leave. */
  isComplete?: boolean;
};

/** The badge reader with the work log's history, undo and early-end confirmation. */
export function WorkReader({ scanner, site, isComplete, ...readerProps }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scanToUndo, setScanToUndo] = useState<RecordedScan>();
  const { earlyEnd } = scanner;
  const earlyUse = useEarlyUseWarning(site);
  return (
    <>
      <BadgeReader
        {...readerProps}
        feedback={scanner.feedback}
        getKnownCodes={scanner.getKnownCodes}
        onScan={scanner.handleScan}
        paused={Boolean(isComplete || earlyUse || earlyEnd || scanToUndo)}
        history={scanner.recentScans.map((scan) => (
          <RecentScanRow key={scan.entry.actionId} scan={scan} site={site} onUndo={setScanToUndo} />
        ))}
        footer={
          isComplete ? (
            <Button icon={CheckIcon} label={t('common.done')} onPress={navigation.goBack} />
          ) : undefined
        }
      />
      {earlyUse && <EarlyUseDialog {...earlyUse} />}
      {scanToUndo && (
        <UndoDialog
          {...scanToUndo}
          site={site}
          onUndone={() => scanner.removeRecentScan(scanToUndo)}
          onClose={() => setScanToUndo(undefined)}
        />
      )}
      {earlyEnd && (
        <ConfirmDialog
          destructive
          title={t('team.earlyEnd.title')}
          message={t('team.earlyEnd.message', {
            name: formatStaffName(t, earlyEnd.assignment),
            time: formatSiteTime(earlyEnd.startAt, site.utcOffsetMinutes),
          })}
          confirmLabel={t('team.earlyEnd.confirm')}
          cancelLabel={t('team.earlyEnd.cancel')}
          onConfirm={() => scanner.confirmEarlyEnd(earlyEnd.assignment)}
          onClose={scanner.dismissEarlyEnd}
        />
      )}
    </>
  );
}
