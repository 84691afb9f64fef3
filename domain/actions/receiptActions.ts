import { findEffectiveEntry, sortEntries } from '../entries';
import { canReceiveEnvelopes } from '../permissions';
import type { ReceiptEntry } from '../records';
import type { ScopeData } from '../scopeData';
import { appendEntry, createEntry, getNextVersion, revertEntry } from './entryOperations';
import { acceptAction, rejectAction, type ActionContext, type ActionOutcome } from './outcome';
import { findRoomScope } from './roomScope';
import type { ActionOf } from './schemas';

function deriveReceiptFields(entries: readonly ReceiptEntry[]) {
  const effective = findEffectiveEntry(entries);
  return {
    envelopeCount: effective?.envelopeCount ?? null,
    deliveredBy: effective?.deliveredBy ?? null,
    deliveredById: effective?.deliveredById ?? null,
    discrepancy: effective?.discrepancy ?? null,
    notes: effective?.notes ?? null,
    receivedBy: effective?.authorId ?? null,
    at: effective?.at ?? null,
    entries: sortEntries(entries),
  };
}

export function applyReceiptAction(
  action: ActionOf<'recordEnvelopeReceipt' | 'revertEnvelopeReceipt'>,
  data: ScopeData,
  context: ActionContext,
): ActionOutcome {
  const scope = findRoomScope(data, action.payload);
  if (!scope) return rejectAction('not_found');
  if (!canReceiveEnvelopes(context.grant, scope.fields, context.now)) {
    return rejectAction('not_authorized');
  }

  const stored = data.envelopeReceipts.get(scope.fields.id);
  const buildRecords = (entries: readonly ReceiptEntry[]) => ({
    envelopeReceipts: [
      { ...scope.fields, version: getNextVersion(stored), ...deriveReceiptFields(entries) },
    ],
  });
  if (action.type === 'revertEnvelopeReceipt') {
    return revertEntry(stored?.entries ?? [], action, context, (entries) =>
      acceptAction(true, buildRecords(entries)),
    );
  }

  const { envelopeCount, deliveredBy, deliveredById, discrepancy, notes } = action.payload;
  const entry: ReceiptEntry = {
    ...createEntry(action, context),
    envelopeCount,
    deliveredBy,
    deliveredById,
    discrepancy,
    notes: notes || null,
  };
  return appendEntry(stored?.entries ?? [], entry, (entries) =>
    acceptAction(findEffectiveEntry(entries)?.actionId === action.id, buildRecords(entries)),
  );
}
