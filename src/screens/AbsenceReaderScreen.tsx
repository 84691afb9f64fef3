import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsenceCodeList } from '../components/absences/AbsenceCodeList';
import { AbsenceProgress } from '../components/absences/AbsenceProgress';
import { UnavailableScreen } from '../components/layout/UnavailableScreen';
import { BadgeReader } from '../components/reader/BadgeReader';
import { useAbsenceScanner } from '../hooks/useAbsenceScanner';
import { useRoomShift } from '../hooks/useRoomShift';
import { useSchedule } from '../hooks/useSchedule';
import { formatRoomLabel, joinParts } from '../i18n/format';
import type { ScreenProps } from './types';

export function AbsenceReaderScreen({ route: { params } }: ScreenProps<'AbsenceReader'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roomShift = useRoomShift(params);
  const { items } = useSchedule();
  const { feedback, handleScan } = useAbsenceScanner(params);
  const report = roomShift?.report;
  const isComplete = report !== undefined && report.codes.length >= report.declaredCount;

  useEffect(() => {
    if (!isComplete) return;
    navigation.navigate(
      'Main',
      { screen: 'RoomsTab', params: { screen: 'Absences', params, initial: false } },
      { pop: true },
    );
  }, [isComplete, navigation, params]);

  if (!roomShift || !report) return <UnavailableScreen title={t('absences.title')} />;
  return (
    <BadgeReader
      title={joinParts([
        formatRoomLabel(t, roomShift.room.label),
        t(`common.shifts.${params.shift}`),
      ])}
      subtitle={t('absences.title')}
      instruction={t('absences.scanInstruction')}
      feedback={feedback}
      getKnownCodes={() => items.map(({ assignment }) => assignment.badgeCode)}
      onScan={handleScan}
      continuous
      paused={isComplete}
      header={<AbsenceProgress report={report} onDark />}
      history={
        <AbsenceCodeList report={report} editable newestFirst onRemoved={feedback.clearFeedback} />
      }
    />
  );
}
