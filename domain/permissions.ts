import type { ShiftScope, StaffGrant } from './documents';
import { SHIFTS, type Role, type Shift } from './fields';

// The read predicates mirror backend/firestore.rules. `now` is an ISO 8601 instant.

type ShiftTarget = { siteId: string; shift: Shift };
type StaffTarget = ShiftTarget & { staffId: string; supervisorId: string | null };
type RoomTarget = ShiftTarget & { roomId: string };

export function getActiveScope(
  grant: StaffGrant,
  { siteId, shift }: ShiftTarget,
  now: string,
): ShiftScope | undefined {
  const scope = grant.sites[siteId]?.[shift];
  return scope && now < scope.expiresAt ? scope : undefined;
}

export const TEAM_ROLES: readonly Role[] = ['coordinator', 'supervisor'];
export const ROOM_ROLES: readonly Role[] = [...TEAM_ROLES, 'room_supervisor'];

export function hasActiveRole(
  grant: StaffGrant,
  target: ShiftTarget,
  roles: readonly Role[],
  now: string,
): boolean {
  return getActiveScope(grant, target, now)?.roles.some((role) => roles.includes(role)) ?? false;
}

export function hasActiveRoleAtAnySite(
  grant: StaffGrant,
  roles: readonly Role[],
  now: string,
): boolean {
  return Object.keys(grant.sites).some((siteId) =>
    SHIFTS.some((shift) => hasActiveRole(grant, { siteId, shift }, roles, now)),
  );
}

export function canRecordWork(grant: StaffGrant, target: StaffTarget, now: string): boolean {
  const roles = getActiveScope(grant, target, now)?.roles ?? [];
  return (
    roles.includes('coordinator') ||
    (roles.includes('supervisor') && target.supervisorId === grant.staffId)
  );
}

export function canReportAbsences(grant: StaffGrant, target: RoomTarget, now: string): boolean {
  return getActiveScope(grant, target, now)?.ownRoomIds.includes(target.roomId) ?? false;
}

export function canReceiveEnvelopes(grant: StaffGrant, target: RoomTarget, now: string): boolean {
  const scope = getActiveScope(grant, target, now);
  if (!scope) return false;
  return scope.roles.includes('coordinator') || scope.teamRoomIds.includes(target.roomId);
}

/** Whether the user may read a check-in, work log, absence report or envelope receipt. */
export function canReadRecord(
  grant: StaffGrant,
  target: StaffTarget | RoomTarget,
  now: string,
): boolean {
  return 'staffId' in target
    ? target.staffId === grant.staffId || canRecordWork(grant, target, now)
    : canReportAbsences(grant, target, now) || canReceiveEnvelopes(grant, target, now);
}
