import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shift } from '../../domain/fields';
import { ROOM_ROLES } from '../../domain/permissions';
import { LIST_PROPS, Screen } from '../components/layout/Screen';
import { SiteHeader } from '../components/layout/SiteHeader';
import { RoomCard } from '../components/rooms/RoomCard';
import { RoomProgress } from '../components/rooms/RoomProgress';
import { StaleDataNotice } from '../components/sync/CacheStatus';
import { MissingDataState } from '../components/sync/MissingDataState';
import { EmptyState } from '../components/ui/EmptyState';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { Column, Row } from '../components/ui/Stack';
import { useRefresh } from '../hooks/useRefresh';
import { useRoomList } from '../hooks/useRoomList';
import { useSiteSelection } from '../hooks/useSiteSelection';
import { DoorOpenIcon } from '../theme/icons';

export function RoomsScreen() {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const selection = useSiteSelection(ROOM_ROLES);
  const { loadedSite: site, shifts, defaultShift } = selection;
  const [chosenShift, setShift] = useState<Shift>();
  const shift = shifts.find((value) => value === chosenShift) ?? defaultShift;
  const { rooms, reportedCount, receivedCount } = useRoomList(site?.id, shift);

  return (
    <Screen scrollable={false}>
      <FlashList
        {...LIST_PROPS}
        {...refresh}
        data={rooms}
        keyExtractor={(room) => room.id}
        renderItem={({ item }) => <RoomCard roomId={item.id} shift={shift} />}
        ListHeaderComponent={
          <Column gap="sm">
            <SiteHeader title={t('rooms.title')} selection={selection} />
            {site && <StaleDataNotice site={site} />}
            {site && (
              <SegmentedControl
                label={t('common.shift')}
                options={shifts.map((value) => ({ value, label: t(`common.shifts.${value}`) }))}
                value={shift}
                onChange={setShift}
              />
            )}
            {rooms.length > 1 && (
              <Row>
                <RoomProgress
                  label={t('rooms.reported')}
                  value={reportedCount}
                  total={rooms.length}
                />
                <RoomProgress
                  label={t('rooms.received')}
                  value={receivedCount}
                  total={rooms.length}
                />
              </Row>
            )}
          </Column>
        }
        ListEmptyComponent={
          site ? (
            <EmptyState
              icon={DoorOpenIcon}
              title={t('rooms.empty')}
              message={t('rooms.emptyHint')}
            />
          ) : (
            <MissingDataState />
          )
        }
      />
    </Screen>
  );
}
