import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPastItem } from '../../domain/schedule';
import { ScheduleList } from '../components/assignments/ScheduleList';
import { Screen } from '../components/layout/Screen';
import { MalformedDataNotice, OfflineReadiness } from '../components/sync/CacheStatus';
import { MissingDataState } from '../components/sync/MissingDataState';
import { PendingUploadsNotice } from '../components/sync/PendingUploadsNotice';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { Column, Row } from '../components/ui/Stack';
import { Text } from '../components/ui/Text';
import { useAppState, useStaffUser } from '../hooks/useAppStore';
import { useNow } from '../hooks/useClock';
import { useRefresh } from '../hooks/useRefresh';
import { useSchedule } from '../hooks/useSchedule';
import { CalendarDaysIcon } from '../theme/icons';

export function AssignmentsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const refresh = useRefresh();
  const [firstName] = useStaffUser().name.trim().split(' ');
  const isLoaded = useAppState((state) => state.scopeStatus.hasOwnAssignments);
  const { items, unresolved } = useSchedule();
  const [isPastVisible, setIsPastVisible] = useState(false);

  const currentItems = items.filter((item) => !isPastItem(item, now));
  const pastItems = items.filter((item) => isPastItem(item, now)).reverse();
  const [nextItem] = currentItems;

  return (
    <Screen refresh={refresh}>
      <Row wrap spaceBetween>
        <Column>
          <Text variant="caption" color="neutral">
            {t('assignments.greeting', { name: firstName })}
          </Text>
          <Text variant="title" headingLevel={1}>
            {t('assignments.title')}
          </Text>
        </Column>
        {nextItem && <OfflineReadiness site={nextItem.site} />}
      </Row>
      <PendingUploadsNotice />
      <MalformedDataNotice />
      <ScheduleList items={currentItems} now={now} />
      {!isLoaded && !nextItem && <MissingDataState />}
      {isLoaded && unresolved.length > 0 && (
        <Notice
          tone="warning"
          message={t('assignments.incomplete', { count: unresolved.length })}
        />
      )}
      {isLoaded && !nextItem && unresolved.length === 0 && (
        <EmptyState
          icon={CalendarDaysIcon}
          title={t('assignments.empty')}
          message={t('assignments.emptyHint')}
        />
      )}
      {isPastVisible && <ScheduleList items={pastItems} now={now} />}
      {!isPastVisible && pastItems.length > 0 && (
        <Button
          variant="text"
          label={t('assignments.showPast')}
          onPress={() => setIsPastVisible(true)}
        />
      )}
    </Screen>
  );
}
