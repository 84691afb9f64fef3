import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RoomShiftData } from '../../hooks/useRoomShift';
import { UserXIcon } from '../../theme/icons';
import { Button } from '../ui/Button';

type Props = { roomShift: RoomShiftData };

/** Shown to the room supervisor until the report is submitted. */
export function ReportAbsencesButton({ roomShift: { room, shift, report, canReport } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!canReport || report?.status === 'submitted') return null;
  return (
    <Button
      icon={UserXIcon}
      label={t(report ? 'absences.resume' : 'absences.start')}
      onPress={() => navigation.navigate('Absences', { roomId: room.id, shift })}
    />
  );
}
