import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { actionErrorCodeSchema, actionResultSchema } from '../../domain/actions/results';
import { defaultToNull, instantSchema, shiftSchema } from '../../domain/fields';
import type { Writer } from './optimisticWrites';
import { serializeDocument } from './serializeDocument';

export const actionLogEntrySchema = z.object({
  /** The author. */
  staffId: z.string(),
  staffName: z.string(),
  actionId: z.string(),
  /** `type`, `payload` and `createdAt` hold what could be parsed of a malformed action. */
  type: defaultToNull(z.string()),
  payload: z.record(z.string(), z.unknown()),
  createdAt: defaultToNull(instantSchema),
  /** The truncated JSON text of a malformed action. */
  rawAction: z.string().optional(),
  receivedAt: instantSchema,
  clockSkewMs: defaultToNull(z.number()),
  status: actionResultSchema.shape.status,
  errorCode: defaultToNull(actionErrorCodeSchema),
  /** The scope of the action's target; null when the target is unknown. */
  eventId: defaultToNull(z.string()),
  siteId: defaultToNull(z.string()),
  shift: defaultToNull(shiftSchema),
});
export type ActionLogEntry = z.infer<typeof actionLogEntrySchema>;

export function getActionLogReference(database: Firestore, staffId: string, actionId: string) {
  return database.collection('actionLog').doc(`${staffId}_${actionId}`);
}

/** Adds `entry` to a transaction or batch, whose commit fails if the action is already logged. */
export function writeActionLogEntry(
  database: Firestore,
  writer: Writer,
  entry: ActionLogEntry,
): void {
  const reference = getActionLogReference(database, entry.staffId, entry.actionId);
  writer.create(reference, serializeDocument(entry));
}
