import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getWindowStatus } from '../../../domain/checkInWindow';
import type { ScheduleItem } from '../../../domain/schedule';
import { useNow } from '../../hooks/useClock';
import { formatDayAndTime } from '../../i18n/format';
import { ClockIcon, ScanLineIcon } from '../../theme/icons';
import { Button } from '../ui/Button';

type Props = { item: ScheduleItem; variant?: 'primary' | 'inverse' };

/** Opens the reader during the check-in window, and otherwise says why it is disabled. */
export function CheckInButton({ item: { assignment, site, window }, variant }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const status = getWindowStatus(window, now);
  const isOpen = status === 'open';
  return (
    <Button
      variant={variant}
      icon={isOpen ? ScanLineIcon : ClockIcon}
      label={t(`assignments.checkIn.${status}`, {
        when: formatDayAndTime(t, window.opensAt, now, site),
      })}
      compact={!isOpen}
      disabled={!isOpen}
      onPress={() => navigation.navigate('CheckInReader', { assignmentId: assignment.id })}
    />
  );
}
