import { throttle } from 'es-toolkit/function/throttle';
import { pick } from 'es-toolkit/object/pick';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import type { Action } from '../../../domain/actions/schemas';
import type { CallableResponse } from '../../../domain/callables';
import { isClockSkewExcessive } from '../../../domain/entries';
import { MAX_BATCH_SIZE } from '../../../domain/limits';
import { getServiceErrorCode, ServiceError } from '../../../domain/serviceError';
import type { Services } from '../../lib/services';
import { createTimer, getBackoffMs, runWithDeadline } from '../concurrency';
import type { PendingAction } from '../types';
import type { ActionQueue } from './actionQueue';

/** Lets the screen paint the result of a scan before the request is encoded. */
export const UPLOAD_DELAY_MS = 50;
export const DRAFT_UPLOAD_INTERVAL_MS = 15_000;

export type SyncReply = CallableResponse<'syncActions'>;

type Options = {
  services: Pick<Services, 'callFunction' | 'clock'>;
  queue: Pick<ActionQueue, 'getPending' | 'countFailedAttempt'>;
  signal: AbortSignal;
  /** Stores the reply and dequeues its actions. Rejects if device storage fails. */
  commitReply(reply: SyncReply): Promise<void>;
  /** A request succeeded after one that failed. */
  onRecover(): void;
  onChange(): void;
};

/** Uploads the queue in order. No failure removes an action, and there is no attempt limit. */
export function createSyncLoop({ services, queue, signal, ...callbacks }: Options) {
  const retryTimer = createTimer(signal);
  const uploadTimer = createTimer(signal);
  let activeRun: { controller: AbortController; completion: Promise<void> } | null = null;
  let batchSize = MAX_BATCH_SIZE;
  let failedRunCount = 0;
  let hasRequestFailed = false;
  let isFailing = false;
  let clockSample: { deviceTime: number; skewMs: number } | null = null;

  /** An empty batch measures the clock skew. */
  async function sendBatch(batch: readonly PendingAction[]): Promise<SyncReply> {
    const deviceTime = services.clock.now();
    const reply = await runWithDeadline(() =>
      services.callFunction('syncActions', {
        sentAt: new Date(deviceTime).toISOString(),
        actions: batch.map((action) => pick(action, ['id', 'type', 'payload', 'createdAt'])),
      }),
    );
    // Without a result for the first action, the loop would resend it with no backoff.
    if (batch.length > 0 && !reply.results.some(({ id }) => id === batch[0]?.id)) {
      throw new ServiceError('unknown');
    }
    clockSample = { deviceTime, skewMs: Date.parse(reply.serverTime) - deviceTime };
    return reply;
  }

  function recordSuccess() {
    if (hasRequestFailed) callbacks.onRecover();
    hasRequestFailed = isFailing = false;
    batchSize = Math.min(batchSize * 2, MAX_BATCH_SIZE);
  }

  function recordFailure(error: unknown, batch: readonly PendingAction[]) {
    const isTimeout = getServiceErrorCode(error) === 'timeout';
    if (isTimeout && batch.length > 0) batchSize = Math.ceil(batch.length / 2);
    isFailing = hasRequestFailed || isTimeout;
    hasRequestFailed = true;
    queue.countFailedAttempt(batch);
  }

  /** Resolves with whether every action was sent and dequeued. */
  async function drainQueue(runSignal: AbortSignal): Promise<boolean> {
    // Actions whose reply could not be stored remain queued, but do not block those behind them.
    const uncommittedIds = new Set<string>();
    const getNextBatch = () =>
      queue
        .getPending()
        .filter(({ id }) => !uncommittedIds.has(id))
        .slice(0, batchSize);

    let batch = getNextBatch();
    do {
      const [error, reply] = await attemptAsync(() => sendBatch(batch));
      if (runSignal.aborted) return false;
      if (!reply) {
        recordFailure(error, batch);
        return false;
      }
      recordSuccess();
      try {
        await callbacks.commitReply(reply);
        failedRunCount = 0;
      } catch {
        reply.results.forEach(({ id }) => uncommittedIds.add(id));
      }
      callbacks.onChange();
      batch = getNextBatch();
    } while (batch.length > 0 && !runSignal.aborted);
    return uncommittedIds.size === 0;
  }

  function needsClockSample(): boolean {
    // A sample expires once the device clock has moved far enough to hide an excessive jump.
    return (
      clockSample === null ||
      isClockSkewExcessive(clockSample.skewMs) ||
      isClockSkewExcessive(services.clock.now() - clockSample.deviceTime)
    );
  }

  /** Starts a run now, ignoring backoff, or joins the one in progress. Never rejects. */
  function run(): Promise<void> {
    if (signal.aborted) return Promise.resolve();
    if (activeRun) return activeRun.completion;
    retryTimer.cancel();
    const controller = new AbortController();
    const completion = drainQueue(controller.signal).then((isDrained) => {
      if (controller.signal.aborted) return;
      activeRun = null;
      if (!isDrained) retryTimer.schedule(run, getBackoffMs(++failedRunCount));
      callbacks.onChange();
    });
    activeRun = { controller, completion };
    return completion;
  }

  function abortRun() {
    activeRun?.controller.abort();
    activeRun = null;
  }

  const scheduleRun = () => uploadTimer.schedule(() => hasWork() && run(), UPLOAD_DELAY_MS);
  const scheduleDraftRun = throttle(scheduleRun, DRAFT_UPLOAD_INTERVAL_MS, { signal });
  const hasWork = () => queue.getPending().length > 0 || hasRequestFailed || clockSample === null;
  signal.addEventListener('abort', abortRun);

  return {
    run,
    getStatus: () => ({
      isFailing,
      clockSkewMs: clockSample?.skewMs ?? null,
    }),
    /** Drafts are already durable and replace each other, so their uploads are coalesced. */
    scheduleUpload(actions: readonly Action[]) {
      if (actions.every(({ type }) => type === 'saveAbsenceDraft')) scheduleDraftRun();
      else scheduleRun();
    },
    retryNow() {
      if (hasRequestFailed) void run();
    },
    /** A request sent over the previous connection may hang until its deadline, so it is dropped. */
    handleReconnect() {
      if (!hasWork()) return;
      isFailing = false;
      abortRun();
      void run();
    },
    handleLifecycleChange(isForeground: boolean) {
      if (hasWork() || (isForeground && needsClockSample())) void run();
    },
  };
}
