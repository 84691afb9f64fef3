import { shallow } from 'zustand/vanilla/shallow';
import type { DatabaseQuery } from '../../src/lib/queries';
import type { QueryObserver, RawDocument } from '../../src/lib/services';
import type { FakeBackend } from './fakeBackend';

const SDK_BACKOFF_MS = 60_000;

type Listener = {
  query: DatabaseQuery;
  observer: QueryObserver;
  lastResult?: RawDocument[];
};

type DatabaseConditions = {
  isReachable: boolean;
  /** Results of these queries are computed on time, but wait for `deliverResults`. */
  isQueryDelayed(query: DatabaseQuery): boolean;
  isQueryDenied(query: DatabaseQuery): boolean;
};

/** One process's listeners on `backend`. A lost stream resumes after a backoff, or on `reconnect`. */
export function createFakeDatabase(
  backend: FakeBackend,
  conditions: DatabaseConditions,
  signal: AbortSignal,
) {
  const listeners = new Set<Listener>();
  const deliveries = new Set<{ listener: Listener; deliver(): void }>();
  let isStreamOpen = false;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;

  function deliverResults() {
    for (const delivery of deliveries) {
      if (conditions.isQueryDelayed(delivery.listener.query)) continue;
      deliveries.delete(delivery);
      if (listeners.has(delivery.listener) && !signal.aborted) delivery.deliver();
    }
  }

  function scheduleDelivery(listener: Listener, deliver: () => void) {
    deliveries.add({ listener, deliver });
    void Promise.resolve().then(deliverResults);
  }

  function updateListener(listener: Listener) {
    const { query, observer, lastResult } = listener;
    if (!isStreamOpen) return;
    if (conditions.isQueryDenied(query)) {
      scheduleDelivery(listener, () => {
        listeners.delete(listener);
        observer.onError(new Error('permission-denied'));
      });
      return;
    }
    const result = backend.runQuery(query);
    listener.lastResult = result;
    if (!shallow(result, lastResult)) scheduleDelivery(listener, () => observer.onResult(result));
  }

  function openStream() {
    clearTimeout(backoffTimer);
    isStreamOpen = conditions.isReachable;
    if (isStreamOpen) listeners.forEach(updateListener);
    else closeStream();
  }

  function closeStream() {
    clearTimeout(backoffTimer);
    backoffTimer = setTimeout(openStream, SDK_BACKOFF_MS);
    isStreamOpen = false;
    deliveries.clear();
    for (const listener of listeners) {
      if (listener.lastResult) scheduleDelivery(listener, listener.observer.onStale);
      listener.lastResult = undefined;
    }
  }

  openStream();
  signal.addEventListener(
    'abort',
    backend.subscribe(() => listeners.forEach(updateListener)),
  );

  return {
    closeStream,
    deliverResults,
    getOpenQueries: () => [...listeners].map(({ query }) => query),

    subscribe(query: DatabaseQuery, observer: QueryObserver) {
      const listener = { query, observer };
      listeners.add(listener);
      if (isStreamOpen) updateListener(listener);
      else scheduleDelivery(listener, observer.onStale);
      return () => void listeners.delete(listener);
    },

    async reconnect() {
      closeStream();
      openStream();
    },
  };
}
