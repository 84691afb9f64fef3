import { chunk } from 'es-toolkit/array/chunk';
import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { uniq } from 'es-toolkit/array/uniq';
import {
  collection,
  doc,
  documentId,
  query,
  where,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { Assignment, ShiftScope, StaffGrant } from '../../domain/documents';
import { SHIFTS, type Shift } from '../../domain/fields';
import { MAX_IN_FILTER_VALUES } from '../../domain/limits';
import { getActiveScope } from '../../domain/permissions';
import type { ScopeCollection } from '../../domain/scopeData';

/** Field name to value (`==`) or values (`in`). The field `id` is the document id. */
type Filters = Record<string, string | boolean | readonly string[]>;

/** Queries are plain data, so that the cache can store them and evaluate them offline. */
export type DatabaseQuery = {
  collection: ScopeCollection | 'staffUsers' | 'staffGrants';
  filters: Filters;
};

export type ScopeQuery = {
  collection: ScopeCollection;
  filters: Filters;
  /** The site whose team and rooms the query loads; null for the user's own assignments. */
  siteId: string | null;
};

type ActiveShift = ShiftScope & { siteId: string; shift: Shift };

export function buildStaffUserQuery(authId: string): DatabaseQuery {
  return { collection: 'staffUsers', filters: { authId, active: true } };
}

export function buildGrantQuery(authId: string): DatabaseQuery {
  return { collection: 'staffGrants', filters: { id: authId } };
}

function chunkIds(ids: readonly string[]): string[][] {
  return chunk(uniq(ids).sort(), MAX_IN_FILTER_VALUES);
}

function buildStaffQueries(filters: Filters) {
  return [
    { collection: 'assignments', filters: { ...filters, status: 'confirmed' } },
    { collection: 'checkIns', filters },
    { collection: 'workLogs', filters },
  ] as const;
}

function buildRoomRecordQueries(filters: Filters) {
  return [
    { collection: 'absenceReports', filters },
    { collection: 'envelopeReceipts', filters },
  ] as const;
}

function buildRoomQueries(siteId: string, roomIds: readonly string[]) {
  return chunkIds(roomIds).map((id) => ({ collection: 'rooms', filters: { siteId, id } }) as const);
}

function buildShiftQueries(staffId: string, { siteId, shift, roles, ...scope }: ActiveShift) {
  const filters = { siteId, shift };
  if (roles.includes('coordinator')) {
    return [...buildStaffQueries(filters), ...buildRoomRecordQueries(filters)];
  }
  const teamFilters = { ...filters, supervisorId: staffId };
  return [
    ...(roles.includes('supervisor') ? buildStaffQueries(teamFilters) : []),
    ...chunkIds(union(scope.ownRoomIds, scope.teamRoomIds)).flatMap((roomId) =>
      buildRoomRecordQueries({ ...filters, roomId }),
    ),
  ];
}

function buildSiteQueries(grant: StaffGrant, siteId: string, ownRoomIds: string[], now: string) {
  const shifts = SHIFTS.flatMap((shift) => {
    const scope = getActiveScope(grant, { siteId, shift }, now);
    return scope ? [{ ...scope, siteId, shift }] : [];
  });
  const scopeRoomIds = shifts.flatMap((scope) => [...scope.ownRoomIds, ...scope.teamRoomIds]);
  const roomQueries = shifts.some(({ roles }) => roles.includes('coordinator'))
    ? [{ collection: 'rooms', filters: { siteId } } as const]
    : buildRoomQueries(siteId, difference(scopeRoomIds, ownRoomIds));
  return [...roomQueries, ...shifts.flatMap((shift) => buildShiftQueries(grant.staffId, shift))];
}

/** Every query that `grant` allows at the ISO 8601 instant `now`, the user's own first. */
export function buildScopeQueries(
  grant: StaffGrant,
  ownAssignments: readonly Assignment[],
  now: string,
): ScopeQuery[] {
  const siteIds = Object.keys(grant.sites);
  const getOwnRoomIds = (siteId: string) =>
    ownAssignments.flatMap((item) => (item.siteId === siteId && item.roomId ? [item.roomId] : []));
  const ownQueries = [
    ...buildStaffQueries({ staffId: grant.staffId }),
    ...grant.eventIds.map((id) => ({ collection: 'events', filters: { id } }) as const),
    ...siteIds.map((id) => ({ collection: 'sites', filters: { id } }) as const),
    ...siteIds.flatMap((siteId) => buildRoomQueries(siteId, getOwnRoomIds(siteId))),
  ];
  return [
    ...ownQueries.map((ownQuery) => ({ ...ownQuery, siteId: null })),
    ...siteIds.flatMap((siteId) =>
      buildSiteQueries(grant, siteId, getOwnRoomIds(siteId), now).map((siteQuery) => ({
        ...siteQuery,
        siteId,
      })),
    ),
  ];
}

export const queryBuilders = { buildStaffUserQuery, buildGrantQuery, buildScopeQueries };
export type QueryBuilders = typeof queryBuilders;

/** A query for a single id becomes a document reference, which the rules treat as `get`. */
export function toFirestoreTarget(
  firestore: Firestore,
  { collection: name, filters }: DatabaseQuery,
): DocumentReference | Query {
  if (typeof filters.id === 'string') return doc(firestore, name, filters.id);
  const constraints = Object.entries(filters).map(([field, value]) =>
    where(field === 'id' ? documentId() : field, Array.isArray(value) ? 'in' : '==', value),
  );
  return query(collection(firestore, name), ...constraints);
}
