import type { ScopeCollection, ScopeData, ScopeDocuments } from '../../../domain/scopeData';
import type { DatabaseQuery } from '../../lib/queries';

export type ScopeDocument = ScopeDocuments[ScopeCollection];

/** `document` is undefined for a removal. */
export type DocumentChange = {
  collection: ScopeCollection;
  id: string;
  document: ScopeDocument | undefined;
};

export function listDocuments(data: ScopeData, collection: ScopeCollection): ScopeDocument[] {
  return [...data[collection].values()];
}

/** Documents other than records have no version and count as 0, so the latest delivery wins. */
export function getVersion(document: ScopeDocument | undefined): number {
  return document && 'version' in document ? document.version : 0;
}

export function getQueryKey({ collection, filters }: DatabaseQuery): string {
  return JSON.stringify([collection, filters]);
}

export function createQueryPredicate({ filters }: DatabaseQuery) {
  const conditions = Object.entries(filters);
  return (document: Record<string, unknown>): boolean =>
    conditions.every(([field, expected]) =>
      Array.isArray(expected) ? expected.includes(document[field]) : document[field] === expected,
    );
}
