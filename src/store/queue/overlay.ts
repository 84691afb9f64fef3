import { isEqual } from 'es-toolkit/predicate/isEqual';
import { shallow } from 'zustand/vanilla/shallow';
import { applyActions } from '../../../domain/actions/applyAction';
import type { ActionContext } from '../../../domain/actions/outcome';
import type { Action } from '../../../domain/actions/schemas';
import { createScopeData, type ScopeData } from '../../../domain/scopeData';

/** Returns `next`, reusing each equal document of `previous`, or `previous` if all are equal. */
function shareStructure<Document>(
  previous: ReadonlyMap<string, Document>,
  next: ReadonlyMap<string, Document>,
): ReadonlyMap<string, Document> {
  if (previous === next) return previous;
  const shared = new Map(next);
  let hasChanged = previous.size !== next.size;
  for (const [id, document] of next) {
    const previousDocument = previous.get(id);
    if (previousDocument === document) continue;
    if (previousDocument && isEqual(previousDocument, document)) shared.set(id, previousDocument);
    else hasChanged = true;
  }
  return hasChanged ? shared : previous;
}

/** The cache with the pending actions applied. `getContext` is null while there is no grant. */
export function createOverlay(getContext: () => ActionContext | null) {
  let data = createScopeData();

  function applyOptimistically(actions: readonly Action[], base: ScopeData): ScopeData {
    const context = getContext();
    return context ? applyActions(actions, base, context).data : base;
  }

  return {
    getData: () => data,

    /** Applies only `actions`, so the cost is independent of the length of the queue. */
    extend(actions: readonly Action[]) {
      data = applyOptimistically(actions, data);
    },

    rebuild(cachedData: ScopeData, pendingActions: readonly Action[]) {
      const next = applyOptimistically(pendingActions, cachedData);
      const shared = {
        ...next,
        checkIns: shareStructure(data.checkIns, next.checkIns),
        workLogs: shareStructure(data.workLogs, next.workLogs),
        absenceReports: shareStructure(data.absenceReports, next.absenceReports),
        envelopeReceipts: shareStructure(data.envelopeReceipts, next.envelopeReceipts),
      };
      if (!shallow(data, shared)) data = shared;
    },
  };
}
