import { noop } from 'es-toolkit/function/noop';
import type { Services } from '../../lib/services';
import { createTimer, REQUEST_TIMEOUT_MS } from '../concurrency';
import type { ListenerPool } from './listenerPool';

const HEARTBEAT_INTERVAL_MS = 60_000;

type Options = {
  services: Pick<Services, 'clock' | 'database'>;
  pool: ListenerPool;
  signal: AbortSignal;
  onHeartbeat(): void;
  /** The listeners are in sync with the server again. */
  onLive(): void;
  onChange(): void;
};

/** Tracks whether the listeners are in sync with the server, and reconnects them when needed. */
export function createConnection({ services, pool, signal, ...callbacks }: Options) {
  const { clock, database } = services;
  const heartbeatTimer = createTimer(signal);
  const timeoutTimer = createTimer(signal);
  let lastHeartbeatAt = clock.now();
  let isConnected = true;
  let wasLive = false;
  let hasTimedOut = false;
  let waiters: (() => void)[] = [];

  /** Timers stop while the process is suspended, and its connection may have died unnoticed. */
  const wasSuspended = () => clock.now() - lastHeartbeatAt > 2 * HEARTBEAT_INTERVAL_MS;
  const hasAnswered = () => !pool.hasStatus('connecting');
  const isLive = () => isConnected && !wasSuspended() && hasAnswered() && !pool.hasStatus('failed');

  function resolveWaiters() {
    waiters.forEach((resolve) => resolve());
    waiters = [];
  }

  function handleTimeout() {
    hasTimedOut = true;
    callbacks.onChange();
    resolveWaiters();
  }

  /** Must be called after any listener changes its status. */
  function updateStatus() {
    if (hasAnswered()) {
      timeoutTimer.cancel();
      hasTimedOut = false;
      resolveWaiters();
      if (!wasLive) callbacks.onLive();
    } else {
      timeoutTimer.schedule(handleTimeout, REQUEST_TIMEOUT_MS);
    }
    wasLive = hasAnswered();
    callbacks.onChange();
  }

  function reconnect() {
    lastHeartbeatAt = clock.now();
    pool.markAllConnecting();
    pool.reopenFailed();
    // The SDK keeps retrying on its own schedule if this fails.
    database.reconnect().catch(noop);
    timeoutTimer.cancel();
    updateStatus();
  }

  function reconnectIfStale() {
    if (!wasSuspended() && (pool.hasStatus('live') || hasAnswered())) return;
    reconnect();
  }

  function runHeartbeat() {
    if (wasSuspended()) reconnectIfStale();
    lastHeartbeatAt = clock.now();
    heartbeatTimer.schedule(runHeartbeat, HEARTBEAT_INTERVAL_MS);
    callbacks.onHeartbeat();
  }

  signal.addEventListener('abort', resolveWaiters);

  return {
    start: runHeartbeat,
    isLive,
    isUnreachable: () => hasTimedOut && !pool.hasStatus('live'),
    updateStatus,
    reconnectIfStale,

    setConnected(value: boolean) {
      isConnected = value;
      hasTimedOut = false;
      if (isConnected) reconnect();
    },

    /** Resolves when every listener has answered or timed out; at once if the device is offline. */
    async refresh() {
      reconnect();
      if (isConnected && !hasAnswered())
        await new Promise<void>((resolve) => waiters.push(resolve));
    },
  };
}
