import { useTranslation } from 'react-i18next';
import type { AbsenceReport } from '../../../domain/records';
import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = { report: AbsenceReport; onDark?: boolean };

export function AbsenceProgress({ report, onDark }: Props) {
  const { t } = useTranslation();
  const progress = { value: report.codes.length, total: report.declaredCount };
  return (
    <Column gap="xs">
      <Text
        variant="counter"
        color={onDark ? 'onFill' : 'text'}
        maxFontSizeMultiplier={1.2}
        centered
      >
        {t('absences.progress', progress)}
      </Text>
      <ProgressBar label={t('absences.scannedCodes')} onDark={onDark} {...progress} />
    </Column>
  );
}
