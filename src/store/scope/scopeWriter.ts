import { RECORD_COLLECTIONS, type RecordSet } from '../../../domain/records';
import type { ScopeCollection } from '../../../domain/scopeData';
import type { ScopeQuery } from '../../lib/queries';
import type { RawDocument } from '../../lib/services';
import { SCOPE_COLLECTIONS } from '../storageFormat';
import {
  createQueryPredicate,
  getQueryKey,
  getVersion,
  listDocuments,
  type DocumentChange,
  type ScopeDocument,
} from './documents';
import { trackQueryResult, type QueryResult } from './queryResult';
import type { ScopeCache } from './scopeCache';

/** A record that only a reply delivered is in no query result, so it leaves with its assignment. */
function cascadeRemoval(change: DocumentChange): DocumentChange[] {
  return change.collection === 'assignments' && !change.document
    ? [change, { ...change, collection: 'checkIns' }, { ...change, collection: 'workLogs' }]
    : [change];
}

/** Decides what enters and leaves the cache. A document stays while a permitted query matches it. */
export function createScopeWriter(cache: ScopeCache) {
  let permittedQueries: readonly ScopeQuery[] = [];
  let results = new Map<string, QueryResult>();

  function createScopePredicate(collection: ScopeCollection) {
    const predicates = permittedQueries
      .filter((query) => query.collection === collection)
      .map(createQueryPredicate);
    return (document: ScopeDocument) => predicates.some((matches) => matches(document));
  }

  function listOutOfScope(collection: ScopeCollection): DocumentChange[] {
    const isInScope = createScopePredicate(collection);
    return listDocuments(cache.getData(), collection)
      .filter((document) => !isInScope(document))
      .map(({ id }) => ({ collection, id, document: undefined }));
  }

  return {
    getResults: (): ReadonlyMap<string, QueryResult> => results,

    /** `subscribed` is the subset of `permitted` that is about to have listeners. */
    setQueries(permitted: readonly ScopeQuery[], subscribed: readonly ScopeQuery[]) {
      permittedQueries = permitted;
      cache.applyChanges(SCOPE_COLLECTIONS.flatMap(listOutOfScope));
      results = new Map(
        subscribed.map((query) => {
          const key = getQueryKey(query);
          return [key, results.get(key) ?? trackQueryResult(query, cache.getData())];
        }),
      );
    },

    applyResult(query: ScopeQuery, documents: readonly RawDocument[]) {
      const changes = results.get(getQueryKey(query))?.computeChanges(documents, cache.getData());
      const isInAnyResult = (change: DocumentChange) =>
        [...results.values()].some((result) => result.includes(change));
      cache.applyChanges(
        (changes ?? [])
          .flatMap(cascadeRemoval)
          .filter((change) => change.document || !isInAnyResult(change)),
      );
    },

    /** A reply can arrive after its record has left the scope or has a higher version. */
    applyReplyRecords(records: RecordSet) {
      const data = cache.getData();
      const changes = RECORD_COLLECTIONS.flatMap((collection) =>
        [...records[collection]]
          .filter(createScopePredicate(collection))
          .filter((record) => 'roomId' in record || data.assignments.has(record.id))
          .filter((record) => record.version > getVersion(data[collection].get(record.id)))
          .map((document) => ({ collection, id: document.id, document })),
      );
      cache.applyChanges(changes);
    },
  };
}
