import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Assignment } from '../../../domain/documents';
import { createScopeData, type ScopeCollection, type ScopeData } from '../../../domain/scopeData';
import type { EncryptedStorage } from '../../lib/services';
import { createTimer, getBackoffMs } from '../concurrency';
import type { CacheMetadata } from '../storageFormat';
import { createCacheStorage } from './cacheStorage';
import type { DocumentChange, ScopeDocument } from './documents';

/** Batches the snapshots that arrive together into one write. */
const FLUSH_DELAY_MS = 100;

type Options = {
  storage: EncryptedStorage;
  queryClient: QueryClient;
  staffId: string;
  signal: AbortSignal;
  /** The result of `getStoredQueryKeys` may have changed. */
  onFlush(): void;
};

export type ScopeCache = Awaited<ReturnType<typeof openScopeCache>>;

/** The server's documents, held in `queryClient`. It resolves once the user's own are restored. */
export async function openScopeCache({ storage, queryClient, staffId, signal, onFlush }: Options) {
  const queryKey = ['scope', staffId];
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity, structuralSharing: false });
  const emptyData = createScopeData();
  const getData = () => queryClient.getQueryData<ScopeData>(queryKey) ?? emptyData;

  const cacheStorage = createCacheStorage(storage, staffId);
  const flushTimer = createTimer(signal);
  let failedFlushCount = 0;
  let ownAssignments: readonly Assignment[] = [];

  function updateData(changes: readonly DocumentChange[], previous: ScopeData) {
    const copies: Partial<Record<ScopeCollection, Map<string, ScopeDocument>>> = {};
    for (const { collection, id, document } of changes) {
      const copy = (copies[collection] ??= new Map<string, ScopeDocument>(previous[collection]));
      if (document) copy.set(id, document);
      else copy.delete(id);
    }
    const data = { ...previous, ...copies } as ScopeData;
    if (!signal.aborted) queryClient.setQueryData(queryKey, data);
    if (copies.assignments) {
      ownAssignments = [...data.assignments.values()].filter((item) => item.staffId === staffId);
    }
  }

  updateData(await cacheStorage.restoreOwnPartition(), emptyData);
  let metadata = cacheStorage.getStoredMetadata();

  function scheduleFlush(delayMs = FLUSH_DELAY_MS) {
    flushTimer.schedule(() => void flush().catch(noop), delayMs);
  }

  async function flush() {
    flushTimer.cancel();
    try {
      await cacheStorage.flush(metadata);
      failedFlushCount = 0;
    } catch (error) {
      scheduleFlush(getBackoffMs(++failedFlushCount));
      throw error;
    } finally {
      onFlush();
    }
  }

  /** Runs `write`, and once more after an eviction if it fails: the queue has priority for space. */
  async function runWithEviction(write: () => Promise<void>) {
    try {
      await write();
    } catch {
      flushTimer.cancel();
      await cacheStorage.evictShards().catch(noop);
      await write().finally(scheduleFlush);
    }
  }

  return {
    getData,
    getOwnAssignments: () => ownAssignments,
    getMetadata: () => metadata,
    getStoredQueryKeys: () =>
      failedFlushCount === 0 ? cacheStorage.getStoredMetadata().cachedQueryKeys : [],
    runWithEviction,

    /** Must complete before any change is applied. */
    async restoreSites() {
      updateData(await cacheStorage.restoreShards(), getData());
      metadata = cacheStorage.getStoredMetadata();
    },

    applyChanges(changes: readonly DocumentChange[]) {
      if (changes.length === 0) return;
      const data = getData();
      const getPrevious = ({ collection, id }: DocumentChange) => data[collection].get(id);
      const effective = changes.filter((change) => !isEqual(getPrevious(change), change.document));
      if (effective.length === 0) return;
      effective.forEach((change) => cacheStorage.stageChange(change, getPrevious(change)));
      updateData(effective, data);
      scheduleFlush();
    },

    updateMetadata(patch: Partial<CacheMetadata>) {
      const previous = metadata;
      metadata = replaceEqualDeep(previous, { ...previous, ...patch });
      if (metadata !== previous) scheduleFlush();
    },

    /**
     * Resolves once a restart can no longer restore a document older than the one in memory. A
     * cache that repeatedly fails to fit is evicted, so that it cannot keep the queue from draining.
     */
    async commit() {
      try {
        await flush();
      } catch (error) {
        if (failedFlushCount === 1) throw error;
        await cacheStorage.evictShards();
      }
    },
  };
}
