import { z } from 'zod';
import type { RoomShift } from './absenceDraft';
import {
  reasonSchema,
  receiptFields,
  requireDiscrepancyNotes,
  type ActionInput,
} from './actions/schemas';
import { typedIntegerSchema } from './fields';
import type { ReceiptEntry } from './records';

export function createReceiptFormSchema(isCorrection: boolean) {
  return z
    .object({
      ...receiptFields,
      envelopeCount: typedIntegerSchema.pipe(receiptFields.envelopeCount),
      reason: isCorrection ? reasonSchema : z.string(),
    })
    .check(requireDiscrepancyNotes);
}

/**
 * Builds the actions that save a receipt form. A correction passes the receipt's entries, and
 * reverts every unreverted one: a superseded entry would otherwise become effective in its place.
 */
export function buildReceiptActions(
  { roomId, shift }: RoomShift,
  { reason, ...details }: z.infer<ReturnType<typeof createReceiptFormSchema>>,
  correctedEntries: readonly ReceiptEntry[],
): ActionInput[] {
  const reverts = correctedEntries
    .filter((entry) => entry.revert === null)
    .map(({ actionId }): ActionInput => ({
      type: 'revertEnvelopeReceipt',
      payload: { roomId, shift, actionId, reason },
    }));
  return [...reverts, { type: 'recordEnvelopeReceipt', payload: { roomId, shift, ...details } }];
}
