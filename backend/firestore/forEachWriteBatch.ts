import { chunk, forEachAsync } from 'es-toolkit';

const BATCH_SIZE = 500;
const CONCURRENCY = 4;

/** Calls `commitBatch` on each run of `writes` that fits one Firestore batch, a few at a time. */
export function forEachWriteBatch<Write>(
  writes: readonly Write[],
  commitBatch: (writes: Write[]) => Promise<void>,
): Promise<void> {
  return forEachAsync(chunk(writes, BATCH_SIZE), commitBatch, { concurrency: CONCURRENCY });
}
