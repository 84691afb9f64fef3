import type { Shift } from '../fields';
import { getRoomRecordId } from '../records';
import type { ScopeData } from '../scopeData';

/** Finds the room that a payload names, with the id and scope fields of its records. */
export function findRoomScope(
  data: ScopeData,
  { roomId, shift }: { roomId: string; shift: Shift },
) {
  const room = data.rooms.get(roomId);
  const site = room && data.sites.get(room.siteId);
  if (!room || !site) return undefined;
  const id = getRoomRecordId({ roomId, shift });
  return { room, fields: { id, eventId: site.eventId, siteId: site.id, roomId, shift } };
}
