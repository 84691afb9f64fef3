import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ScheduleItem } from '../../domain/schedule';
import { UnavailableScreen } from '../components/layout/UnavailableScreen';
import { BadgeReader } from '../components/reader/BadgeReader';
import { useCheckInScanner } from '../hooks/useCheckInScanner';
import { useScheduleItem } from '../hooks/useSchedule';
import { joinParts } from '../i18n/format';
import type { ScreenProps } from './types';

function CheckInReader({ item }: { item: ScheduleItem }) {
  const { assignment, event } = item;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { feedback, handleScan } = useCheckInScanner(item, () =>
    navigation.navigate(
      'Main',
      {
        screen: 'AssignmentsTab',
        params: {
          screen: 'AssignmentDetail',
          params: { assignmentId: assignment.id },
          initial: false,
        },
      },
      { pop: true },
    ),
  );
  return (
    <BadgeReader
      title={joinParts([t('assignments.checkInTitle'), t(`common.shifts.${assignment.shift}`)])}
      subtitle={event.title}
      instruction={t('assignments.scanInstruction')}
      feedback={feedback}
      getKnownCodes={() => [assignment.badgeCode]}
      onScan={handleScan}
    />
  );
}

export function CheckInReaderScreen({ route }: ScreenProps<'CheckInReader'>) {
  const { t } = useTranslation();
  const item = useScheduleItem(route.params.assignmentId);
  return item ? (
    <CheckInReader item={item} />
  ) : (
    <UnavailableScreen title={t('assignments.checkInTitle')} />
  );
}
