import type { Room, StaffGrant } from './documents';
import type { Shift } from './fields';
import { canReadRecord } from './permissions';
import type { ScopeData } from './scopeData';

const naturalOrder = new Intl.Collator('pt-BR', { numeric: true });

/** The rooms whose records the user may read on one shift, by building and then label. */
export function listRoomsInScope(
  rooms: ScopeData['rooms'],
  grant: StaffGrant,
  { siteId, shift }: { siteId: string; shift: Shift },
  now: string,
): Room[] {
  return [...rooms.values()]
    .filter(
      (room) =>
        room.siteId === siteId && canReadRecord(grant, { siteId, shift, roomId: room.id }, now),
    )
    .sort(
      (left, right) =>
        naturalOrder.compare(left.building, right.building) ||
        naturalOrder.compare(left.label, right.label),
    );
}
