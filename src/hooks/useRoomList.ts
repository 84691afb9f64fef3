import { useMemo } from 'react';
import { getInstant } from '../../domain/clock';
import type { Shift } from '../../domain/fields';
import { getRoomRecordId } from '../../domain/records';
import { listRoomsInScope } from '../../domain/rooms';
import { useAppState, useServices } from './useAppStore';

/** The rooms in the user's scope on one shift, and how many have each record. */
export function useRoomList(siteId: string | undefined, shift: Shift) {
  const { clock } = useServices();
  const grant = useAppState((state) => state.grant);
  const allRooms = useAppState((state) => state.data.rooms);
  const reports = useAppState((state) => state.data.absenceReports);
  const receipts = useAppState((state) => state.data.envelopeReceipts);

  const rooms = useMemo(
    () =>
      grant && siteId
        ? listRoomsInScope(allRooms, grant, { siteId, shift }, getInstant(clock))
        : [],
    [allRooms, grant, siteId, shift, clock],
  );
  const recordIds = rooms.map((room) => getRoomRecordId({ roomId: room.id, shift }));
  return {
    rooms,
    reportedCount: recordIds.filter((id) => reports.get(id)?.status === 'submitted').length,
    receivedCount: recordIds.filter((id) => receipts.get(id)?.at).length,
  };
}
