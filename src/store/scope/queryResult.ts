import { SCOPE_SCHEMAS, type ScopeData } from '../../../domain/scopeData';
import type { ScopeQuery } from '../../lib/queries';
import type { RawDocument } from '../../lib/services';
import { createQueryPredicate, getVersion, listDocuments, type DocumentChange } from './documents';

type Member = { raw?: RawDocument; version: number; isMalformed?: boolean };

export type QueryResult = ReturnType<typeof trackQueryResult>;

/**
 * Turns the successive results of one query into cache changes. Each result is compared with the
 * one before it, starting from `initialData`, and not with the cache: a sync reply can put a record
 * in the cache before the listener sees it, and a lagging result must not remove or downgrade it.
 */
export function trackQueryResult(query: ScopeQuery, initialData: ScopeData) {
  const { collection } = query;
  let members = new Map<string, Member>(
    listDocuments(initialData, collection)
      .filter(createQueryPredicate(query))
      .map((document) => [document.id, { version: getVersion(document) }]),
  );
  let malformedPaths: string[] = [];

  /** A malformed document yields no change, so its last valid copy stays in the cache. */
  function computeChanges(documents: readonly RawDocument[], data: ScopeData): DocumentChange[] {
    const previousMembers = members;
    const changes: DocumentChange[] = [];

    function parseMember(raw: RawDocument, previousVersion = 0): Member {
      const document = SCOPE_SCHEMAS[collection].safeParse(raw).data;
      if (!document) return { raw, version: previousVersion, isMalformed: true };
      const version = getVersion(document);
      // A version below `previousVersion` means that the record was deleted and created again.
      if (getVersion(data[collection].get(raw.id)) <= Math.max(version, previousVersion)) {
        changes.push({ collection, id: raw.id, document });
      }
      return { raw, version };
    }

    members = new Map();
    malformedPaths = [];
    for (const raw of documents) {
      const previous = previousMembers.get(raw.id);
      const member = previous?.raw === raw ? previous : parseMember(raw, previous?.version);
      members.set(raw.id, member);
      if (member.isMalformed) malformedPaths.push(`${collection}/${raw.id}`);
    }
    for (const id of previousMembers.keys()) {
      if (!members.has(id)) changes.push({ collection, id, document: undefined });
    }
    return changes;
  }

  return {
    computeChanges,
    includes: (change: DocumentChange) =>
      change.collection === collection && members.has(change.id),
    getMalformedPaths: () => malformedPaths,
  };
}
