import { noop } from 'es-toolkit';
import type { Services } from '../../lib/services';
import { createTimer, REQUEST_TIMEOUT_MS } from '../concurrency';
import type { ListenerPool } from './listenerPool';

const HEARTBEAT_INTERVAL_MS = 60_000;
/** How long events, sites and rooms may go without a listener after a reconnect. */
const MAX_PAUSE_MS = 3 * 3_600_000;

type Options = {
  services: Pick<Services, 'clock' | 'database'>;
  pool: ListenerPool;
  signal: AbortSignal;
  /** The queries that rarely change, and are not worth reading again at every reconnect. */
  getPausableQueryKeys(): string[];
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
  let pausedAt: number | null = null;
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

  function resumeListeners() {
    pausedAt = null;
    pool.reopen('paused');
  }

  function resumeListenersIfDue() {
    if (pausedAt !== null && Math.abs(clock.now() - pausedAt) > MAX_PAUSE_MS) resumeListeners();
  }

  function pauseListeners() {
    pausedAt ??= lastHeartbeatAt;
    callbacks.getPausableQueryKeys().forEach(pool.pause);
    resumeListenersIfDue();
  }

  function reconnect() {
    lastHeartbeatAt = clock.now();
    pool.markAllConnecting();
    pool.reopen('failed');
    // The SDK keeps retrying on its own schedule if this fails.
    database.reconnect().catch(noop);
    timeoutTimer.cancel();
    updateStatus();
  }

  function reconnectIfStale() {
    if (!wasSuspended() && (pool.hasStatus('live') || hasAnswered())) return;
    pauseListeners();
    reconnect();
  }

  function runHeartbeat() {
    if (wasSuspended()) reconnectIfStale();
    lastHeartbeatAt = clock.now();
    resumeListenersIfDue();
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
      pauseListeners();
      if (isConnected) reconnect();
    },

    /** Resolves when every listener has answered or timed out; at once if the device is offline. */
    async refresh() {
      resumeListeners();
      reconnect();
      if (isConnected && !hasAnswered())
        await new Promise<void>((resolve) => waiters.push(resolve));
    },
  };
}
