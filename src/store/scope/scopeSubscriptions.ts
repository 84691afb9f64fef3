import { difference } from 'es-toolkit/array/difference';
import { intersection } from 'es-toolkit/array/intersection';
import { union } from 'es-toolkit/array/union';
import { uniq } from 'es-toolkit/array/uniq';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { getInstant } from '../../../domain/clock';
import { staffGrantSchema, staffUserSchema, type StaffUser } from '../../../domain/documents';
import type { DatabaseQuery, ScopeQuery } from '../../lib/queries';
import type { RawDocument, Services } from '../../lib/services';
import type { ScopeStatus } from '../types';
import { createConnection } from './connection';
import { getQueryKey } from './documents';
import { createListenerPool } from './listenerPool';
import type { ScopeCache } from './scopeCache';
import { createScopeWriter } from './scopeWriter';

/** A site keeps its listeners for this long after the user's last arrival time there. */
const CURRENT_SITE_DURATION_MS = 48 * 3_600_000;

type Options = {
  services: Pick<Services, 'clock' | 'database' | 'queries'>;
  cache: ScopeCache;
  authId: string;
  signal: AbortSignal;
  /** `staffUser` is null once the account has no active staff user. */
  onStaffUser(staffUser: StaffUser | null): void;
  /** The set of permitted queries was first computed, or has changed. */
  onScopeChange(): void;
  onLive(): void;
  onChange(): void;
};

/** Keeps the cache in sync with everything that the user's grant covers. */
export function createScopeSubscriptions({ services, cache, signal, ...options }: Options) {
  const { clock, database, queries } = services;
  const staffUserQuery = queries.buildStaffUserQuery(options.authId);
  const grantQuery = queries.buildGrantQuery(options.authId);
  const requestedSiteIds = new Set<string>();
  const malformedAccountDocuments = { staffUser: false, grant: false };
  let plan: Record<'permitted' | 'current' | 'subscribed', ScopeQuery[]> | null = null;
  let plannedAssignments = cache.getOwnAssignments();

  const writer = createScopeWriter(cache);
  const pool = createListenerPool(database, signal, updateProgress);
  const connection = createConnection({
    services,
    pool,
    signal,
    onHeartbeat: refreshPlan,
    onLive: options.onLive,
    onChange: options.onChange,
  });

  const isCached = (query: DatabaseQuery) =>
    cache.getMetadata().cachedQueryKeys.includes(getQueryKey(query));

  function markCached(query: DatabaseQuery) {
    const { cachedQueryKeys } = cache.getMetadata();
    cache.updateMetadata({ cachedQueryKeys: union(cachedQueryKeys, [getQueryKey(query)]) });
  }

  function applyStaffUser([document]: readonly RawDocument[]) {
    const parsed = staffUserSchema.nullable().safeParse(document ?? null);
    malformedAccountDocuments.staffUser = !parsed.success;
    if (parsed.success) options.onStaffUser(parsed.data);
  }

  function applyGrant([document]: readonly RawDocument[]) {
    const parsed = staffGrantSchema.nullable().safeParse(document ?? null);
    malformedAccountDocuments.grant = !parsed.success;
    markCached(grantQuery);
    if (!parsed.success || isEqual(parsed.data, cache.getMetadata().grant)) return;
    cache.updateMetadata({ grant: parsed.data });
    updatePlan();
    pool.reopenFailed();
  }

  function isCurrentSite(siteId: string): boolean {
    const cutoff = new Date(clock.now() - CURRENT_SITE_DURATION_MS).toISOString();
    return cache
      .getOwnAssignments()
      .some((assignment) => assignment.siteId === siteId && assignment.arrivalTime > cutoff);
  }

  function updatePlan() {
    const { grant, cachedQueryKeys } = cache.getMetadata();
    plannedAssignments = cache.getOwnAssignments();
    const permitted = grant
      ? queries.buildScopeQueries(grant, plannedAssignments, getInstant(clock))
      : [];
    const current = permitted.filter(({ siteId }) => siteId === null || isCurrentSite(siteId));
    const requested = permitted.filter(({ siteId }) => siteId && requestedSiteIds.has(siteId));
    const subscribed = union(current, requested);
    if (isEqual(plan, { permitted, current, subscribed })) return;
    plan = { permitted, current, subscribed };

    const permittedKeys = [grantQuery, ...permitted].map(getQueryKey);
    cache.updateMetadata({ cachedQueryKeys: intersection(cachedQueryKeys, permittedKeys) });
    writer.setQueries(permitted, subscribed);
    options.onScopeChange();
    pool.setSubscriptions([
      { query: staffUserQuery, onResult: applyStaffUser },
      { query: grantQuery, onResult: applyGrant },
      ...subscribed.map((query) => ({
        query,
        onResult(documents: readonly RawDocument[]) {
          writer.applyResult(query, documents);
          markCached(query);
        },
      })),
    ]);
  }

  /** Omits a site where the user has no team or room, and therefore nothing to load. */
  function listQueriedSiteIds(): string[] {
    return uniq(plan?.permitted.flatMap(({ siteId }) => siteId ?? []) ?? []);
  }

  /** An event, site or room that cannot be read does not keep the rest of its group loading. */
  function isGroupLoaded(siteId: string | null): boolean {
    const isUnavailable = (query: ScopeQuery) =>
      'id' in query.filters && pool.getStatus(getQueryKey(query)) === 'failed';
    return (plan?.permitted ?? [])
      .filter((query) => query.siteId === null || query.siteId === siteId)
      .every((query) => isCached(query) || isUnavailable(query));
  }

  /** A loaded group stays loaded, so that a grant change never hides what is already cached. */
  function updateProgress() {
    if (signal.aborted) return;
    if (plannedAssignments !== cache.getOwnAssignments()) updatePlan();
    const { hasOwnAssignments, loadedSiteIds, updatedAt } = cache.getMetadata();
    cache.updateMetadata({
      hasOwnAssignments: hasOwnAssignments || (isCached(grantQuery) && isGroupLoaded(null)),
      loadedSiteIds: listQueriedSiteIds().filter(
        (siteId) => loadedSiteIds.includes(siteId) || isGroupLoaded(siteId),
      ),
      updatedAt: connection.isLive() ? getInstant(clock) : updatedAt,
    });
    connection.updateStatus();
  }

  function refreshPlan() {
    if (!signal.aborted) updatePlan();
    updateProgress();
  }

  function getStatus(): ScopeStatus {
    const { grant, hasOwnAssignments, loadedSiteIds, updatedAt } = cache.getMetadata();
    const grantedSiteIds = grant && plan && hasOwnAssignments ? Object.keys(grant.sites) : [];
    const loadingSiteIds = difference(listQueriedSiteIds(), loadedSiteIds);
    const isStored = (query: DatabaseQuery) =>
      cache.getStoredQueryKeys().includes(getQueryKey(query));
    const malformedPaths = [...writer.getResults().values()].flatMap((result) =>
      result.getMalformedPaths(),
    );
    return {
      hasOwnAssignments,
      loadedSiteIds: difference(grantedSiteIds, loadingSiteIds),
      updatedAt,
      isReadyOffline: plan !== null && [grantQuery, ...plan.current].every(isStored),
      hasError: pool.hasStatus('failed'),
      malformedDocumentCount:
        uniq(malformedPaths).length +
        Object.values(malformedAccountDocuments).filter(Boolean).length,
    };
  }

  return {
    connection,
    getStatus,
    applyReplyRecords: writer.applyReplyRecords,
    loadSite(siteId: string) {
      requestedSiteIds.add(siteId);
      refreshPlan();
    },
  };
}
