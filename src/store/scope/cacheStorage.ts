import { groupBy } from 'es-toolkit/array/groupBy';
import { noop } from 'es-toolkit/function/noop';
import { mapValues } from 'es-toolkit/object/mapValues';
import type { EncryptedStorage } from '../../lib/services';
import { createSerialExecutor, createTimeSlicer } from '../concurrency';
import {
  CACHE_PREFIX,
  manifestSchema,
  partitionSchema,
  readEntry,
  SCOPE_COLLECTIONS,
  type CacheMetadata,
} from '../storageFormat';
import type { DocumentChange, ScopeDocument } from './documents';

const MANIFEST_KEY = `${CACHE_PREFIX}manifest`;
const OWN_PARTITION_KEY = `${CACHE_PREFIX}own`;
const SHARD_PREFIX = `${CACHE_PREFIX}shard/`;
const SHARD_COUNT = 61;

const NO_SITES_LOADED = { cachedQueryKeys: [], loadedSiteIds: [] };

const EMPTY_METADATA: CacheMetadata = {
  ...NO_SITES_LOADED,
  grant: null,
  hasOwnAssignments: false,
  updatedAt: null,
};

/**
 * The own partition holds what the first screen needs. Other documents are sharded by id, so a
 * changed record rewrites a small entry, and an assignment shares its shard with its records.
 */
function getPartitionKey(document: ScopeDocument, staffId: string): string {
  const isOwn = !('shift' in document) || ('staffId' in document && document.staffId === staffId);
  if (isOwn) return OWN_PARTITION_KEY;
  let shard = 0;
  for (let index = 0; index < document.id.length; index++) {
    shard = (shard * 31 + document.id.charCodeAt(index)) % SHARD_COUNT;
  }
  return SHARD_PREFIX + shard;
}

/** The cache's copy on the device: partitions of documents, and a manifest written after them. */
export function createCacheStorage(storage: EncryptedStorage, staffId: string) {
  const runSerially = createSerialExecutor();
  const partitions = new Map<string, Map<string, DocumentChange>>();
  const dirtyKeys = new Set<string>();
  let storedMetadata = EMPTY_METADATA;
  let expectedKeys: string[] = [];

  function getPartition(key: string) {
    const partition = partitions.get(key) ?? new Map<string, DocumentChange>();
    partitions.set(key, partition);
    return partition;
  }

  async function readPartition(key: string): Promise<DocumentChange[]> {
    const stored = await readEntry(storage, key, partitionSchema);
    if (!stored) return [];
    const partition = getPartition(key);
    for (const collection of SCOPE_COLLECTIONS) {
      for (const document of stored[collection] ?? []) {
        partition.set(`${collection}/${document.id}`, { collection, id: document.id, document });
      }
    }
    return [...partition.values()];
  }

  async function writePartition(key: string) {
    const groups = groupBy([...getPartition(key).values()], ({ collection }) => collection);
    const value = mapValues(groups, (changes) => changes.map(({ document }) => document));
    dirtyKeys.delete(key);
    try {
      await storage.write(key, value);
    } catch (error) {
      dirtyKeys.add(key);
      throw error;
    }
  }

  async function writeManifest(metadata: CacheMetadata, partitionKeys: string[]) {
    await storage.write(MANIFEST_KEY, { metadata, partitionKeys });
    storedMetadata = metadata;
    expectedKeys = partitionKeys;
  }

  return {
    /** What a restart would restore. */
    getStoredMetadata: () => storedMetadata,

    async restoreOwnPartition(): Promise<DocumentChange[]> {
      const [manifest, changes] = await Promise.all([
        readEntry(storage, MANIFEST_KEY, manifestSchema),
        readPartition(OWN_PARTITION_KEY),
      ]);
      expectedKeys = manifest?.partitionKeys ?? [];
      const isIntact =
        partitions.has(OWN_PARTITION_KEY) || !expectedKeys.includes(OWN_PARTITION_KEY);
      storedMetadata =
        manifest && isIntact
          ? manifest.metadata
          : { ...EMPTY_METADATA, grant: manifest?.metadata.grant ?? null };
      return changes;
    },

    /** Yields between shards, so that the first screen renders meanwhile. */
    async restoreShards(): Promise<DocumentChange[]> {
      const changes: DocumentChange[] = [];
      const yieldIfDue = createTimeSlicer();
      for (const key of await storage.listKeys(SHARD_PREFIX).catch(() => [])) {
        changes.push(...(await readPartition(key)));
        await yieldIfDue();
      }
      if (!expectedKeys.every((key) => partitions.has(key))) {
        storedMetadata = { ...storedMetadata, ...NO_SITES_LOADED };
        // Otherwise a partly refetched shard could pass for the complete one after a kill.
        await writeManifest(storedMetadata, [...partitions.keys()]).catch(noop);
      }
      return changes;
    },

    stageChange(change: DocumentChange, previous: ScopeDocument | undefined) {
      const path = `${change.collection}/${change.id}`;
      const markDirty = (document: ScopeDocument) => {
        const key = getPartitionKey(document, staffId);
        dirtyKeys.add(key);
        return getPartition(key);
      };
      if (previous) markDirty(previous).delete(path);
      if (change.document) markDirty(change.document).set(path, change);
    },

    /** Writes every change staged so far, then `metadata`. */
    flush: (metadata: CacheMetadata) =>
      runSerially(async () => {
        const partitionKeys = [...partitions.keys()].sort();
        for (const key of partitionKeys) {
          if (dirtyKeys.has(key)) await writePartition(key);
        }
        if (metadata !== storedMetadata || partitionKeys.length !== expectedKeys.length) {
          await writeManifest(metadata, partitionKeys);
        }
      }),

    /** Frees the space of the shards. They remain in memory, and the next flush writes them. */
    evictShards: () =>
      runSerially(async () => {
        const keys = await storage.listKeys(SHARD_PREFIX);
        keys.forEach((key) => dirtyKeys.add(key));
        storedMetadata = { ...storedMetadata, ...NO_SITES_LOADED };
        await storage.remove(keys);
        if (dirtyKeys.has(OWN_PARTITION_KEY)) await writePartition(OWN_PARTITION_KEY);
      }),
  };
}
