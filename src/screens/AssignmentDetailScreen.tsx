import { useTranslation } from 'react-i18next';
import type { ScheduleItem } from '../../domain/schedule';
import { formatSiteTime } from '../../domain/siteTime';
import { CheckInButton } from '../components/assignments/CheckInButton';
import { CheckInSummary } from '../components/assignments/CheckInSummary';
import { CheckInTag } from '../components/assignments/CheckInTag';
import { OwnWorkSection } from '../components/assignments/OwnWorkSection';
import { Screen } from '../components/layout/Screen';
import { UnavailableScreen } from '../components/layout/UnavailableScreen';
import { PendingUploadsNotice } from '../components/sync/PendingUploadsNotice';
import { ListRow } from '../components/ui/ListRow';
import { ListSection } from '../components/ui/Section';
import { useLocale } from '../hooks/useLocale';
import { useScheduleItem } from '../hooks/useSchedule';
import { useCheckInEntry } from '../hooks/useStaffRecords';
import {
  formatEventDate,
  formatRole,
  formatRoomLabel,
  formatRoomLocation,
  joinParts,
} from '../i18n/format';
import {
  CalendarDaysIcon,
  DoorOpenIcon,
  IdCardIcon,
  SchoolIcon,
  UserCheckIcon,
} from '../theme/icons';
import type { ScreenProps } from './types';

function AssignmentDetail({ item }: { item: ScheduleItem }) {
  const { assignment, event, site, room } = item;
  const { t } = useTranslation();
  const locale = useLocale();
  const checkIn = useCheckInEntry(assignment);
  const arrivalTime = formatSiteTime(assignment.arrivalTime, site.utcOffsetMinutes);
  return (
    <Screen title={event.title} footer={!checkIn && <CheckInButton item={item} />}>
      {checkIn ? <CheckInSummary entry={checkIn} site={site} /> : <CheckInTag item={item} />}
      <PendingUploadsNotice />
      <ListSection title={t('assignments.when')}>
        <ListRow
          icon={CalendarDaysIcon}
          overline={joinParts([
            formatEventDate(event.date, locale),
            t(`common.shifts.${assignment.shift}`),
          ])}
          title={`${t('assignments.facts.arrival')} ${arrivalTime}`}
        />
      </ListSection>
      <ListSection title={t('assignments.where')}>
        <ListRow
          icon={SchoolIcon}
          overline={joinParts([site.address, site.city])}
          title={site.school}
        />
        {room && (
          <ListRow
            icon={DoorOpenIcon}
            overline={formatRoomLocation(t, room)}
            title={formatRoomLabel(t, room.label)}
          />
        )}
      </ListSection>
      <ListSection title={t('assignments.role')}>
        <ListRow
          icon={IdCardIcon}
          overline={t('assignments.yourRole')}
          title={formatRole(t, assignment)}
        />
        {assignment.supervisorName !== null && (
          <ListRow
            icon={UserCheckIcon}
            overline={t('assignments.supervisor')}
            title={assignment.supervisorName}
          />
        )}
      </ListSection>
      <OwnWorkSection item={item} />
    </Screen>
  );
}

export function AssignmentDetailScreen({ route }: ScreenProps<'AssignmentDetail'>) {
  const { t } = useTranslation();
  const item = useScheduleItem(route.params.assignmentId);
  return item ? (
    <AssignmentDetail item={item} />
  ) : (
    <UnavailableScreen title={t('assignments.title')} />
  );
}
