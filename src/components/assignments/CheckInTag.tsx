import { useTranslation } from 'react-i18next';
import type { ScheduleItem } from '../../../domain/schedule';
import { formatSiteTime } from '../../../domain/siteTime';
import { useCheckInEntry } from '../../hooks/useStaffRecords';
import { CircleCheckIcon, ClockIcon } from '../../theme/icons';
import { StatusTag } from '../ui/StatusTag';

type Props = { item: ScheduleItem };

export function CheckInTag({ item: { assignment, site } }: Props) {
  const { t } = useTranslation();
  const entry = useCheckInEntry(assignment);
  if (!entry) return <StatusTag icon={ClockIcon} label={t('assignments.notCheckedIn')} />;
  const time = formatSiteTime(entry.at, site.utcOffsetMinutes);
  return (
    <StatusTag
      tone="success"
      icon={CircleCheckIcon}
      label={t('assignments.checkedInAt', { time })}
    />
  );
}
