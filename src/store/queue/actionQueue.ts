import { difference } from 'es-toolkit/array/difference';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { noop } from 'es-toolkit/function/noop';
import type { Action } from '../../../domain/actions/schemas';
import { getRoomRecordId } from '../../../domain/records';
import type { EncryptedStorage } from '../../lib/services';
import {
  DISMISSED_QUARANTINE_KEY,
  dismissedQuarantineSchema,
  pendingActionSchema,
  QUEUE_PREFIX,
  readEntry,
  SETTLED_PREFIX,
  settledActionSchema,
} from '../storageFormat';
import type { PendingAction, SettledAction } from '../types';
import { openJournal } from './journal';

export const MAX_HISTORY_LENGTH = 200;

export type ActionQueue = Awaited<ReturnType<typeof openActionQueue>>;

function getId({ id }: Action): string {
  return id;
}

/** All drafts of one report share a key; any other action has its own. */
function getReplacementKey(action: Action): string {
  return action.type === 'saveAbsenceDraft'
    ? `draft/${getRoomRecordId(action.payload)}`
    : action.id;
}

/** The durable lists of pending and settled actions. */
export async function openActionQueue(storage: EncryptedStorage) {
  const [pendingJournal, settledJournal, dismissedKeys = []] = await Promise.all([
    openJournal<PendingAction>(storage, QUEUE_PREFIX, pendingActionSchema),
    openJournal<SettledAction>(storage, SETTLED_PREFIX, settledActionSchema),
    readEntry(storage, DISMISSED_QUARANTINE_KEY, dismissedQuarantineSchema),
  ]);
  const quarantinedKeys = pendingJournal.unreadableKeys;
  let hasUnseenQuarantine = difference(quarantinedKeys, dismissedKeys).length > 0;
  let settled = settledJournal.restoredItems.reverse();
  let pending = differenceBy(pendingJournal.restoredItems, settled, getId);
  /** Actions that have left the queue, but whose entries a kill or a failure left in storage. */
  let obsolete = differenceBy(pendingJournal.restoredItems, pending, getId);

  function dropPending(actions: readonly PendingAction[]) {
    pending = differenceBy(pending, actions, getId);
    obsolete = [...obsolete, ...actions];
  }

  /** The history is trimmed last, because it is what marks an obsolete entry after a restart. */
  async function compact(isInScope: (action: SettledAction) => boolean = () => true) {
    const removed = obsolete;
    await pendingJournal.remove(removed);
    obsolete = differenceBy(obsolete, removed, getId);

    const history = settled.filter(({ requiresAttention }) => !requiresAttention);
    const retained = uniqBy(history.filter(isInScope), getReplacementKey).slice(
      0,
      MAX_HISTORY_LENGTH,
    );
    const expired = differenceBy(history, retained, getId);
    if (expired.length === 0) return;
    await settledJournal.remove(expired);
    settled = differenceBy(settled, expired, getId);
  }

  return {
    getQuarantineStatus: () => ({ quarantinedCount: quarantinedKeys.length, hasUnseenQuarantine }),
    getPending: (): readonly PendingAction[] => pending,
    getSettled: (): readonly SettledAction[] => settled,

    /** Stores all of `actions` or rejects, then drops the drafts that they replace. */
    async append(actions: readonly PendingAction[]) {
      await pendingJournal.append(actions);
      const keys = new Set(actions.map(getReplacementKey));
      const replaced = pending.filter((action) => keys.has(getReplacementKey(action)));
      // A replaced draft that survives in storage is harmless: it loses to the higher revision.
      await pendingJournal.remove(replaced).catch(noop);
      if (replaced.length > 0) dropPending(replaced);
      pending = [...pending, ...actions];
    },

    /** The count is informational, so it is not written to storage. */
    countFailedAttempt(actions: readonly Action[]) {
      if (actions.length === 0) return;
      const ids = new Set(actions.map(getId));
      pending = pending.map((action) =>
        ids.has(action.id) ? { ...action, attempts: action.attempts + 1 } : action,
      );
    },

    /** Dequeues `actions`. Storing their results is the commit point. */
    async settle(actions: readonly SettledAction[]) {
      if (actions.length === 0) return;
      await settledJournal.append(actions);
      settled = [...[...actions].reverse(), ...settled];
      dropPending(actions);
      // The next call repeats a failed compaction.
      await compact().catch(noop);
    },

    /** The history names other people. Items that require attention stay until dismissed. */
    purgeHistory: (isInScope: (action: SettledAction) => boolean) => compact(isInScope).catch(noop),

    async dismissQuarantine() {
      hasUnseenQuarantine = false;
      await storage.write(DISMISSED_QUARANTINE_KEY, quarantinedKeys).catch(noop);
    },

    async dismissSettled(actionId: string) {
      const action = settled.find(({ id }) => id === actionId);
      if (!action) return;
      const dismissed = { ...action, requiresAttention: false };
      settled = settled.map((item) => (item === action ? dismissed : item));
      // After a failed write the item requires attention again at the next start.
      await settledJournal.replace(dismissed).catch(noop);
    },
  };
}
