import { addHours } from 'date-fns/addHours';
import type { Assignment, ShiftScope, StaffGrant } from './documents';
import { SHIFTS } from './fields';

const SCOPE_VALIDITY_HOURS = 30 * 24;

function sortUnique<Value extends string>(values: readonly (Value | null)[]): Value[] {
  return [...new Set(values)].filter((value) => value !== null).sort();
}

function buildShiftScope(own: readonly Assignment[], team: readonly Assignment[]): ShiftScope {
  const supervising = own.filter(({ role }) => role === 'supervisor');
  const overseen = supervising.length > 0 ? [...supervising, ...team] : [];
  const latestArrival = Math.max(...own.map(({ arrivalTime }) => Date.parse(arrivalTime)));
  return {
    roles: sortUnique(own.map(({ role }) => role)),
    ownRoomIds: sortUnique(
      own.filter(({ role }) => role === 'room_supervisor').map(({ roomId }) => roomId),
    ),
    teamRoomIds: sortUnique(overseen.map(({ roomId }) => roomId)),
    expiresAt: addHours(latestArrival, SCOPE_VALIDITY_HOURS).toISOString(),
  };
}

/**
 * Computes a user's role scope. `assignments` must include those held by `staffId` and those it
 * supervises; others and unconfirmed ones are ignored. Equal inputs in any order give equal grants.
 */
export function buildStaffGrant(staffId: string, assignments: readonly Assignment[]): StaffGrant {
  const confirmed = assignments.filter(({ status }) => status === 'confirmed');
  const own = confirmed.filter((assignment) => assignment.staffId === staffId);
  const team = confirmed.filter(({ supervisorId }) => supervisorId === staffId);

  const buildSiteScope = (siteId: string) => {
    const siteScope: StaffGrant['sites'][string] = {};
    for (const shift of SHIFTS) {
      const isInShift = (item: Assignment) => item.siteId === siteId && item.shift === shift;
      if (own.some(isInShift)) {
        siteScope[shift] = buildShiftScope(own.filter(isInShift), team.filter(isInShift));
      }
    }
    return siteScope;
  };

  const siteIds = sortUnique(own.map(({ siteId }) => siteId));
  return {
    staffId,
    eventIds: sortUnique(own.map(({ eventId }) => eventId)),
    sites: Object.fromEntries(siteIds.map((siteId) => [siteId, buildSiteScope(siteId)])),
  };
}
