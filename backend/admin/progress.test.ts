import { delay } from 'es-toolkit';
import { expect, it, onTestFinished, vi } from 'vitest';
import { runWithProgress } from './progress';

it('reports a long task at intervals, until it ends', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const output = { log: vi.fn(), error: vi.fn() };
  const result = runWithProgress(output, 'Writing', async (onProgress) => {
    await delay(3000);
    onProgress(500, 900);
    await delay(2000);
    return 'done';
  });
  await vi.advanceTimersByTimeAsync(60_000);

  expect(await result).toBe('done');
  expect(output.error.mock.calls.flat()).toEqual(['Writing (2 s)', 'Writing: 500 of 900 (4 s)']);
});
