import { MAX_ENTRIES_PER_RECORD } from '../limits';
import type { Entry } from '../records';
import { acceptAction, rejectAction, type ActionContext, type ActionOutcome } from './outcome';
import type { Action, ActionOf } from './schemas';

export function getNextVersion(record: { version: number } | undefined): number {
  return (record?.version ?? 0) + 1;
}

function getAuthorship(action: Action, { grant, authorName }: ActionContext) {
  return { actionId: action.id, authorId: grant.staffId, authorName, at: action.createdAt };
}

export function createEntry(action: Action, context: ActionContext): Entry {
  return {
    ...getAuthorship(action, context),
    receivedAt: context.clockSkewMs === null ? null : context.now,
    clockSkewMs: context.clockSkewMs,
    revert: null,
  };
}

/**
 * Passes `entries` plus `entry` to `buildOutcome`, within the entry limit. An entry that is already
 * present changes nothing: a listener can deliver a record before the reply dequeues its action.
 */
export function appendEntry<Item extends Entry>(
  entries: readonly Item[],
  entry: Item,
  buildOutcome: (entries: readonly Item[]) => ActionOutcome,
): ActionOutcome {
  const existing = entries.find(({ actionId }) => actionId === entry.actionId);
  if (existing) {
    return existing.authorId === entry.authorId
      ? { ...buildOutcome(entries), records: {} }
      : rejectAction('invalid_action');
  }
  if (entries.length >= MAX_ENTRIES_PER_RECORD) return rejectAction('too_many_entries');
  return buildOutcome([...entries, entry]);
}

/** Passes `entries`, with the entry that `action` names marked as reverted, to `buildOutcome`. */
export function revertEntry<Item extends Entry>(
  entries: readonly Item[],
  action: ActionOf<'revertWorkEntry' | 'revertEnvelopeReceipt'>,
  context: ActionContext,
  buildOutcome: (entries: readonly Item[], reverted: Item) => ActionOutcome,
): ActionOutcome {
  const target = entries.find(({ actionId }) => actionId === action.payload.actionId);
  if (!target) return rejectAction('entry_not_found');
  if (target.revert) return acceptAction(target.revert.actionId === action.id);
  const revert = { ...getAuthorship(action, context), reason: action.payload.reason };
  const reverted = { ...target, revert };
  return buildOutcome(
    entries.map((entry) => (entry === target ? reverted : entry)),
    reverted,
  );
}
