import {
  disableNetwork,
  enableNetwork,
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { toFirestoreTarget } from './queries';
import type { Database, QueryObserver, RawDocument } from './services';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function toRawDocument(snapshot: DocumentSnapshot): RawDocument {
  return { ...snapshot.data(), id: snapshot.id };
}

function subscribeToDocument(reference: DocumentReference, observer: QueryObserver) {
  return onSnapshot(reference, LISTEN_OPTIONS, {
    next(snapshot) {
      if (snapshot.metadata.fromCache) observer.onStale();
      else observer.onResult(snapshot.exists() ? [toRawDocument(snapshot)] : []);
    },
    error: observer.onError,
  });
}

function subscribeToQuery(query: Query, observer: QueryObserver) {
  const documents = new Map<string, RawDocument>();
  return onSnapshot(query, LISTEN_OPTIONS, {
    next(snapshot) {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') documents.delete(change.doc.id);
        else documents.set(change.doc.id, toRawDocument(change.doc));
      }
      if (snapshot.metadata.fromCache) observer.onStale();
      else observer.onResult([...documents.values()]);
    },
    error: observer.onError,
  });
}

export function createDatabase(firestore: Firestore): Database {
  return {
    subscribe(query, observer) {
      const target = toFirestoreTarget(firestore, query);
      return target.type === 'document'
        ? subscribeToDocument(target, observer)
        : subscribeToQuery(target, observer);
    },
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
