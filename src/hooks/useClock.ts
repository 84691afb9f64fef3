import { useSyncExternalStore } from 'react';
import { useServices } from './useAppStore';

const POLL_INTERVAL_MS = 500;
const NOW_RESOLUTION_MS = 10_000;

function subscribeToTicks(listener: () => void) {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Derives a primitive from the clock, so that it is right again after timers were suspended. */
function useClockValue<Value extends string | number>(select: (nowMs: number) => Value): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => select(clock.now()));
}

/** The device time as an ISO 8601 instant, rounded down to 10 seconds. */
export function useNow(): string {
  return useClockValue((nowMs) => new Date(nowMs - (nowMs % NOW_RESOLUTION_MS)).toISOString());
}

/** Whole seconds left until `deadlineMs`, or 0. */
export function useCountdown(deadlineMs: number | null | undefined): number {
  return useClockValue((nowMs) => Math.max(0, Math.ceil(((deadlineMs ?? 0) - nowMs) / 1000)));
}
