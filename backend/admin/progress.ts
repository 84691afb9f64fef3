import type { Output } from './commandContext';

const PROGRESS_INTERVAL_MS = 2000;

export type ProgressHandler = (doneCount: number, totalCount: number) => void;

/** Prints a line at intervals while `task` runs, so a quick task prints nothing. */
export async function runWithProgress<Result>(
  output: Output,
  label: string,
  task: (onProgress: ProgressHandler) => Promise<Result>,
): Promise<Result> {
  const startTime = performance.now();
  let counts = '';
  const timer = setInterval(() => {
    output.error(`${label}${counts} (${Math.round((performance.now() - startTime) / 1000)} s)`);
  }, PROGRESS_INTERVAL_MS);
  try {
    return await task((doneCount, totalCount) => {
      counts = `: ${doneCount} of ${totalCount}`;
    });
  } finally {
    clearInterval(timer);
  }
}
