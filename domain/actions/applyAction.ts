import { RECORD_COLLECTIONS, type RecordCollection } from '../records';
import type { ScopeData, ScopeDocuments } from '../scopeData';
import { applyAbsenceAction } from './absenceActions';
import type { ActionContext, ActionOutcome } from './outcome';
import { applyReceiptAction } from './receiptActions';
import type { ActionResult } from './results';
import type { Action } from './schemas';
import { applyCheckIn, applyWorkEntry, applyWorkRevert } from './staffActions';

/**
 * The only implementation of the business rules. It is pure: the phone runs it for validation and
 * optimistic updates, and the server runs it in a transaction as the authority.
 */
export function applyAction(
  action: Action,
  data: ScopeData,
  context: ActionContext,
): ActionOutcome {
  switch (action.type) {
    case 'recordCheckIn':
      return applyCheckIn(action, data, context);
    case 'recordWorkStart':
    case 'recordWorkEnd':
      return applyWorkEntry(action, data, context);
    case 'revertWorkEntry':
      return applyWorkRevert(action, data, context);
    case 'saveAbsenceDraft':
    case 'submitAbsenceReport':
      return applyAbsenceAction(action, data, context);
    case 'recordEnvelopeReceipt':
    case 'revertEnvelopeReceipt':
      return applyReceiptAction(action, data, context);
  }
}

/**
 * Applies `actions` in order, each seeing the effects of those before it. In the returned `data`,
 * unchanged collections and records keep their identity, and each changed collection is copied once.
 */
export function applyActions(
  actions: readonly Action[],
  initialData: ScopeData,
  context: ActionContext,
): { results: ActionResult[]; data: ScopeData } {
  let data = initialData;
  const copies: Partial<Record<RecordCollection, Map<string, unknown>>> = {};

  const storeRecord = (name: RecordCollection, record: ScopeDocuments[RecordCollection]) => {
    const copy = (copies[name] ??= new Map<string, unknown>(initialData[name]));
    data = { ...data, [name]: copy.set(record.id, record) };
  };

  const results = actions.map((action) => {
    const { records, ...result } = applyAction(action, data, context);
    for (const name of RECORD_COLLECTIONS) {
      records[name]?.forEach((record) => storeRecord(name, record));
    }
    return { id: action.id, ...result };
  });
  return { results, data };
}
