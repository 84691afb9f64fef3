import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsenceCountForm } from '../components/absences/AbsenceCountForm';
import { AbsenceSummary } from '../components/absences/AbsenceSummary';
import { UnavailableScreen } from '../components/layout/UnavailableScreen';
import { useRoomShift } from '../hooks/useRoomShift';
import type { ScreenProps } from './types';

export function AbsencesScreen({ route }: ScreenProps<'Absences'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roomShift = useRoomShift(route.params);
  const [isEditingCount, setIsEditingCount] = useState(false);
  const report = roomShift?.report;
  if (!roomShift || (!report && !roomShift.canReport)) {
    return <UnavailableScreen title={t('absences.title')} />;
  }

  const openReader = () => navigation.navigate('AbsenceReader', route.params);
  if (report && (report.status === 'submitted' || !isEditingCount)) {
    return (
      <AbsenceSummary
        roomShift={roomShift}
        report={report}
        onScan={openReader}
        onEditCount={() => setIsEditingCount(true)}
      />
    );
  }
  return (
    <AbsenceCountForm
      roomShift={roomShift}
      onCancel={() => setIsEditingCount(false)}
      onSaved={(declaredCount) => {
        setIsEditingCount(false);
        if (declaredCount > (report?.codes.length ?? 0)) openReader();
      }}
    />
  );
}
