import type { ActionInput, ActionOf } from './actions/schemas';
import type { EnvelopeReceipt } from './records';

/**
 * Builds the actions that replace a receipt. Every unreverted entry is reverted, since a superseded
 * one would otherwise become effective ahead of the correction.
 */
export function buildReceiptCorrection(
  receipt: EnvelopeReceipt,
  payload: ActionOf<'recordEnvelopeReceipt'>['payload'],
  reason: string,
): ActionInput[] {
  const { roomId, shift } = receipt;
  const reverts = receipt.entries
    .filter((entry) => entry.revert === null)
    .map(({ actionId }): ActionInput => ({
      type: 'revertEnvelopeReceipt',
      payload: { roomId, shift, actionId, reason },
    }));
  return [...reverts, { type: 'recordEnvelopeReceipt', payload }];
}
