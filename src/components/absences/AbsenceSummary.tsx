import { useTranslation } from 'react-i18next';
import { getExpectedCandidates } from '../../../domain/absenceDraft';
import { findEffectiveEntry } from '../../../domain/entries';
import type { AbsenceReport } from '../../../domain/records';
import { useAppState } from '../../hooks/useAppStore';
import type { RoomShiftData } from '../../hooks/useRoomShift';
import { formatAuthorship } from '../../i18n/format';
import { PencilIcon } from '../../theme/icons';
import { Screen } from '../layout/Screen';
import { RoomHeading } from '../rooms/RoomHeading';
import { SavedRecordCard } from '../sync/SavedRecordCard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { AbsenceCodeList } from './AbsenceCodeList';
import { AbsenceProgress } from './AbsenceProgress';
import { AttendanceTotals } from './AttendanceTotals';
import { DraftActions } from './DraftActions';

type Props = {
  roomShift: RoomShiftData;
  report: AbsenceReport;
  onScan: () => void;
  onEditCount: () => void;
};

export function AbsenceSummary({ roomShift, report, onScan, onEditCount }: Props) {
  const { room, site, shift, canReport } = roomShift;
  const { t } = useTranslation();
  const submission = findEffectiveEntry(report.entries);
  const isEditable = canReport && !submission;
  const isDraftPending = useAppState((state) =>
    state.pendingActions.some(({ id }) => id === report.draftActionId),
  );
  return (
    <Screen
      title={t('absences.title')}
      footer={isEditable && <DraftActions report={report} onScan={onScan} />}
    >
      <RoomHeading room={room} shift={shift} />
      {submission ? (
        <SavedRecordCard
          title={t('absences.submitted', { count: report.declaredCount })}
          detail={formatAuthorship(t, submission, site)}
          isPending={submission.receivedAt === null}
        />
      ) : (
        <Card>
          <AbsenceProgress report={report} />
          <Text variant="small" color="neutral" centered>
            {t(isDraftPending ? 'absences.draftOnDevice' : 'absences.draftOnServer')}
          </Text>
          {isEditable && (
            <Button
              compact
              variant="tinted"
              icon={PencilIcon}
              label={t('absences.editCount')}
              onPress={onEditCount}
            />
          )}
        </Card>
      )}
      <AttendanceTotals
        absentCount={report.declaredCount}
        expectedCount={getExpectedCandidates(room, shift)}
      />
      {report.codes.length > 0 && (
        <Section title={t('absences.scannedCodes')}>
          <Card>
            <AbsenceCodeList report={report} editable={isEditable} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
