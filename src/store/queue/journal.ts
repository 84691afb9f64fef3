import { partition } from 'es-toolkit/array/partition';
import { z } from 'zod';
import type { EncryptedStorage } from '../../lib/services';
import { createSerialExecutor } from '../concurrency';
import { readEntry } from '../storageFormat';

const SEQUENCE_DIGITS = 10;

/**
 * A durable, ordered list. Each `append` is one storage entry, so it is atomic and its cost does not
 * depend on the length of the list. Order comes from a sequence number, never from the clock.
 * An unreadable entry is reported and left in place, where a later start may read it.
 */
export async function openJournal<Item extends { id: string }>(
  storage: EncryptedStorage,
  prefix: string,
  itemSchema: z.ZodType<Item>,
) {
  const entrySchema = z.array(itemSchema);
  const keys = await storage.listKeys(prefix);
  const values = await Promise.all(keys.map((key) => readEntry(storage, key, entrySchema)));
  const entries = new Map<string, readonly Item[]>();
  let lastSequence = 0;
  for (const [index, key] of keys.entries()) {
    if (values[index]) entries.set(key, values[index]);
    lastSequence = Math.max(lastSequence, Number(key.slice(prefix.length)) || 0);
  }
  const runSerially = createSerialExecutor();

  async function append(items: readonly Item[]) {
    lastSequence += 1;
    const key = prefix + String(lastSequence).padStart(SEQUENCE_DIGITS, '0');
    await storage.write(key, items);
    entries.set(key, items);
  }

  /** Replaces each item whose id is in `ids` with the zero or one `replacements`. */
  async function spliceItems(ids: ReadonlySet<string>, replacements: readonly Item[]) {
    const changedEntries = [...entries]
      .filter(([, items]) => items.some(({ id }) => ids.has(id)))
      .map(([key, items]) => ({
        key,
        items: items.flatMap((item) => (ids.has(item.id) ? replacements : [item])),
      }));
    const [emptied, rewritten] = partition(changedEntries, ({ items }) => items.length === 0);
    await storage.remove(emptied.map(({ key }) => key));
    emptied.forEach(({ key }) => entries.delete(key));
    for (const { key, items } of rewritten) {
      await storage.write(key, items);
      entries.set(key, items);
    }
  }

  return {
    restoredItems: [...entries.values()].flat(),
    unreadableKeys: keys.filter((key) => !entries.has(key)),
    append,
    replace: (item: Item) => runSerially(() => spliceItems(new Set([item.id]), [item])),
    async remove(items: readonly Item[]) {
      const ids = new Set(items.map(({ id }) => id));
      if (ids.size > 0) await runSerially(() => spliceItems(ids, []));
    },
  };
}
