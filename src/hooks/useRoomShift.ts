import { useShallow } from 'zustand/react/shallow';
import type { RoomShift } from '../../domain/absenceDraft';
import { canReceiveEnvelopes, canReportAbsences } from '../../domain/permissions';
import { getRoomRecordId } from '../../domain/records';
import { useAppState } from './useAppStore';
import { useNow } from './useClock';

export type RoomShiftData = NonNullable<ReturnType<typeof useRoomShift>>;

/** A room on one shift with its records, or undefined when it is not loaded or not in scope. */
export function useRoomShift({ roomId, shift }: RoomShift) {
  const now = useNow();
  return useAppState(
    useShallow(({ data, grant, scopeStatus }) => {
      const room = data.rooms.get(roomId);
      const site = room && data.sites.get(room.siteId);
      if (!room || !site || !grant || !scopeStatus.loadedSiteIds.includes(site.id))
        return undefined;

      const target = { siteId: site.id, roomId, shift };
      const canReport = canReportAbsences(grant, target, now);
      const canReceive = canReceiveEnvelopes(grant, target, now);
      if (!canReport && !canReceive) return undefined;

      const recordId = getRoomRecordId(target);
      const report = data.absenceReports.get(recordId);
      const receipt = data.envelopeReceipts.get(recordId);
      return { room, site, shift, report, receipt, canReport, canReceive };
    }),
  );
}
