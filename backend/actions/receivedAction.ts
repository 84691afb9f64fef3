import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { ActionErrorCode } from '../../domain/actions/results';
import { actionIdSchema, parseAction, type Action } from '../../domain/actions/schemas';
import { idSchema, isoInstantSchema, shiftSchema } from '../../domain/fields';
import type { ActionLogEntry } from '../firestore/actionLog';

const MAX_RAW_ACTION_LENGTH = 20_000;

const targetSchema = z.union([
  z.object({ assignmentId: idSchema }),
  z.object({ roomId: idSchema, shift: shiftSchema }),
]);
export type ActionTarget = z.infer<typeof targetSchema>;

/** Recovers the parts of a malformed action that identify it in the reply and the log. */
const partialActionSchema = z
  .object({
    id: z.string().catch(''),
    type: z.string().max(100).nullable().catch(null),
    payload: targetSchema.nullable().catch(null),
    createdAt: isoInstantSchema.nullable().catch(null),
  })
  .catch({ id: '', type: null, payload: null, createdAt: null });

/** One item of a request's `actions`, valid or not. */
export type ReceivedAction = {
  /** The id as it was sent, which the reply repeats. */
  id: string;
  parsed: { action: Action } | { errorCode: ActionErrorCode };
  target: ActionTarget | null;
  logFields: Pick<ActionLogEntry, 'actionId' | 'type' | 'payload' | 'createdAt' | 'rawAction'>;
  byteCount: number;
};

/** An id with a lone surrogate is not a valid document path, and would fail its whole batch. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.toWellFormed() : value;
}

export function receiveAction(input: unknown): ReceivedAction {
  const json = JSON.stringify(input ?? null, replaceLoneSurrogates);
  const byteCount = Buffer.byteLength(json);
  const wellFormedInput: unknown = JSON.parse(json);
  const parsed = parseAction(wellFormedInput);
  if ('action' in parsed) {
    const { id, ...fields } = parsed.action;
    return {
      id,
      parsed,
      target: fields.payload,
      logFields: { actionId: id, ...fields },
      byteCount,
    };
  }

  const { id, type, payload, createdAt } = partialActionSchema.parse(wellFormedInput);
  const logFields = {
    actionId: actionIdSchema.safeParse(id).data ?? createHash('sha256').update(json).digest('hex'),
    type,
    payload: payload ?? {},
    createdAt,
    rawAction: json.slice(0, MAX_RAW_ACTION_LENGTH),
  };
  return { id, parsed, target: payload, logFields, byteCount };
}
