import { TimeoutError } from 'es-toolkit/error/TimeoutError';
import { delay } from 'es-toolkit/promise/delay';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { Mutex } from 'es-toolkit/promise/mutex';
import { ServiceError } from '../../domain/serviceError';

export const REQUEST_TIMEOUT_MS = 15_000;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const TIME_SLICE_MS = 5;

/** Bounds the whole request, token refresh included. The server may still complete it. */
export async function runWithDeadline<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(request, REQUEST_TIMEOUT_MS);
  } catch (cause) {
    throw cause instanceof TimeoutError ? new ServiceError('timeout', { cause }) : cause;
  }
}

/** Capped exponential backoff. The jitter spreads the retries of a site's phones. */
export function getBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/** Returns a function that runs its tasks one at a time, in call order. */
export function createSerialExecutor() {
  const mutex = new Mutex();
  return async <Result>(task: () => Promise<Result>): Promise<Result> => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}

/** Returns a function that yields to the event loop once the current time slice is used up. */
export function createTimeSlicer() {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart < TIME_SLICE_MS) return;
    await delay(0);
    sliceStart = Date.now();
  };
}

/** A timer with at most one pending callback. It never fires once `signal` is aborted. */
export function createTimer(signal: AbortSignal) {
  let handle: ReturnType<typeof setTimeout> | undefined;

  function cancel() {
    clearTimeout(handle);
    handle = undefined;
    signal.removeEventListener('abort', cancel);
  }

  /** Does nothing while a callback is pending. */
  function schedule(callback: () => void, delayMs: number) {
    if (signal.aborted || handle !== undefined) return;
    signal.addEventListener('abort', cancel);
    handle = setTimeout(() => {
      cancel();
      callback();
    }, delayMs);
  }

  return { schedule, cancel };
}
