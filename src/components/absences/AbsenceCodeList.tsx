import { useTranslation } from 'react-i18next';
import { buildDraftAction } from '../../../domain/absenceDraft';
import type { AbsenceReport } from '../../../domain/records';
import { useEnqueueCommand } from '../../hooks/useCommand';
import { abbreviateCode } from '../../i18n/format';
import { HistoryRow } from '../reader/HistoryRow';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Column } from '../ui/Stack';

type Props = {
  report: AbsenceReport;
  editable: boolean;
  newestFirst?: boolean;
  onRemoved?: () => void;
};

export function AbsenceCodeList({ report, editable, newestFirst, onRemoved }: Props) {
  const { t } = useTranslation();
  const removal = useEnqueueCommand(onRemoved);

  function removeCode(code: string) {
    removal.run((data) => [
      buildDraftAction(data, report, ({ codes }) => ({
        codes: codes.filter((item) => item !== code),
      })),
    ]);
  }

  const rows = report.codes.map((code, index) => (
    <HistoryRow
      key={code}
      title={`${index + 1}. ${abbreviateCode(code)}`}
      action={
        editable ? { label: t('absences.remove'), onPress: () => removeCode(code) } : undefined
      }
    />
  ));
  return (
    <Column gap={editable ? undefined : 'sm'}>
      <ErrorNotice errorCode={removal.errorCode} />
      {newestFirst ? rows.reverse() : rows}
    </Column>
  );
}
