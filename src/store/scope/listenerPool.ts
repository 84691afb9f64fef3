import type { DatabaseQuery } from '../../lib/queries';
import type { Database, RawDocument, Unsubscribe } from '../../lib/services';
import { createTimer, getBackoffMs } from '../concurrency';
import { getQueryKey } from './documents';

type ListenerStatus = 'connecting' | 'live' | 'failed';

type Subscription = {
  query: DatabaseQuery;
  onResult(documents: readonly RawDocument[]): void;
};

type Listener = Subscription & {
  status: ListenerStatus;
  unsubscribe?: Unsubscribe;
};

export type ListenerPool = ReturnType<typeof createListenerPool>;

/** Keeps one database listener per query, and reopens with backoff those that end in an error. */
export function createListenerPool(database: Database, signal: AbortSignal, onEvent: () => void) {
  const listeners = new Map<string, Listener>();
  const retryTimer = createTimer(signal);
  let retryCount = 0;

  const hasStatus = (status: ListenerStatus) =>
    [...listeners.values()].some((listener) => listener.status === status);

  function openListener(listener: Listener) {
    // A failed listener keeps that status until it delivers a result.
    const markConnecting = () => {
      if (listener.status !== 'failed') listener.status = 'connecting';
    };
    markConnecting();
    listener.unsubscribe?.();
    listener.unsubscribe = database.subscribe(listener.query, {
      onResult(documents) {
        listener.status = 'live';
        if (!hasStatus('failed')) retryCount = 0;
        listener.onResult(documents);
        onEvent();
      },
      onStale() {
        markConnecting();
        onEvent();
      },
      onError() {
        listener.status = 'failed';
        retryTimer.schedule(retryFailed, getBackoffMs(retryCount + 1));
        onEvent();
      },
    });
  }

  function reopenFailed() {
    [...listeners.values()].filter(({ status }) => status === 'failed').forEach(openListener);
  }

  function retryFailed() {
    retryCount += 1;
    reopenFailed();
  }

  /** Opens the listeners that are missing and closes those that are not in `subscriptions`. */
  function setSubscriptions(subscriptions: readonly Subscription[]) {
    const expected = new Map(subscriptions.map((item) => [getQueryKey(item.query), item]));
    for (const [key, listener] of listeners) {
      if (expected.has(key)) continue;
      listener.unsubscribe?.();
      listeners.delete(key);
    }
    for (const [key, subscription] of expected) {
      if (listeners.has(key) || signal.aborted) continue;
      const listener: Listener = { ...subscription, status: 'connecting' };
      listeners.set(key, listener);
      openListener(listener);
    }
  }

  signal.addEventListener('abort', () => setSubscriptions([]));

  return {
    setSubscriptions,
    reopenFailed,
    hasStatus,
    getStatus: (queryKey: string) => listeners.get(queryKey)?.status,
    markAllConnecting() {
      for (const listener of listeners.values()) {
        if (listener.status === 'live') listener.status = 'connecting';
      }
    },
  };
}
