import { useTranslation } from 'react-i18next';
import type { AbsenceReport } from '../../../domain/records';
import { useEnqueueCommand } from '../../hooks/useCommand';
import { ScanLineIcon, SendIcon } from '../../theme/icons';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Text } from '../ui/Text';

type Props = { report: AbsenceReport; onScan: () => void };

export function DraftActions({ report: { roomId, shift, declaredCount, codes }, onScan }: Props) {
  const { t } = useTranslation();
  const submission = useEnqueueCommand();
  const missingCount = declaredCount - codes.length;

  function getHint() {
    if (missingCount === 0) return t('absences.submitHint');
    return missingCount > 0
      ? t('absences.missingCodes', { count: missingCount })
      : t('absences.extraCodes', { count: -missingCount });
  }

  return (
    <>
      <ErrorNotice errorCode={submission.errorCode} />
      <Text variant="small" color={missingCount < 0 ? 'error' : 'neutral'} centered>
        {getHint()}
      </Text>
      {missingCount > 0 && (
        <Button icon={ScanLineIcon} label={t('absences.continueScanning')} onPress={onScan} />
      )}
      <Button
        icon={SendIcon}
        label={t('absences.submit')}
        disabled={missingCount !== 0}
        loading={submission.isPending}
        onPress={() =>
          submission.run(() => [
            { type: 'submitAbsenceReport', payload: { roomId, shift, declaredCount, codes } },
          ])
        }
      />
    </>
  );
}
