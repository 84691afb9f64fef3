import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildDraftAction, type RoomShift } from '../../../domain/absenceDraft';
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

type RowProps = RoomShift & Pick<Props, 'editable' | 'onRemoved'> & { code: string; index: number };

const CodeRow = memo(function CodeRow({ code, index, editable, onRemoved, ...target }: RowProps) {
  const { t } = useTranslation();
  const removal = useEnqueueCommand(onRemoved);
  const removeCode = () =>
    removal.run((data) => [
      buildDraftAction(data, target, ({ codes }) => ({
        codes: codes.filter((item) => item !== code),
      })),
    ]);
  return (
    <>
      <HistoryRow
        title={`${index + 1}. ${abbreviateCode(code)}`}
        action={editable ? { label: t('absences.remove'), onPress: removeCode } : undefined}
      />
      <ErrorNotice errorCode={removal.errorCode} />
    </>
  );
});

export function AbsenceCodeList({
  report: { roomId, shift, codes },
  newestFirst,
  ...rowProps
}: Props) {
  const rows = codes.map((code, index) => (
    <CodeRow key={code} code={code} index={index} roomId={roomId} shift={shift} {...rowProps} />
  ));
  return (
    <Column gap={rowProps.editable ? undefined : 'sm'}>
      {newestFirst ? rows.reverse() : rows}
    </Column>
  );
}
