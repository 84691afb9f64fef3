import { delay } from 'es-toolkit';

type WaitOptions = { description?: string; timeoutMs?: number; intervalMs?: number };
type Falsy = false | null | undefined;

/** Polls `getValue` and resolves with its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  { description = getValue.toString(), timeoutMs = 45_000, intervalMs = 100 }: WaitOptions = {},
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(intervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
}
