import { applyActions } from '../../../domain/actions/applyAction';
import type { ActionContext } from '../../../domain/actions/outcome';
import type { ActionErrorCode } from '../../../domain/actions/results';
import { parseAction, type Action, type ActionInput } from '../../../domain/actions/schemas';
import type { ScopeData } from '../../../domain/scopeData';

/** Turns `inputs` into actions dated `context.now`, unless one of them would not be applied. */
export function prepareActions(
  inputs: readonly ActionInput[],
  data: ScopeData,
  context: ActionContext,
  generateId: () => string,
): { actions: Action[] } | { errorCode: ActionErrorCode } {
  const actions: Action[] = [];
  for (const input of inputs) {
    const parsed = parseAction({ ...input, id: generateId(), createdAt: context.now });
    if ('errorCode' in parsed) return parsed;
    actions.push(parsed.action);
  }
  const { results } = applyActions(actions, data, context);
  const refusal = results.find(({ status }) => status !== 'applied');
  return refusal ? { errorCode: refusal.errorCode ?? 'invalid_action' } : { actions };
}
