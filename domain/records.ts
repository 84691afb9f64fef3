import { z } from 'zod';
import { defaultToNull, idSchema, instantSchema, shiftSchema } from './fields';

const authorshipFields = {
  actionId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  /** The author's device time. */
  at: instantSchema,
};

const entrySchema = z.object({
  ...authorshipFields,
  /** Server time of receipt; null in an optimistic entry whose action is still queued. */
  receivedAt: defaultToNull(instantSchema),
  clockSkewMs: defaultToNull(z.number()),
  revert: defaultToNull(z.object({ ...authorshipFields, reason: z.string() })),
});
export type Entry = z.infer<typeof entrySchema>;

const recordFields = {
  id: z.string(),
  version: z.int().positive(),
  eventId: idSchema,
  siteId: idSchema,
  shift: shiftSchema,
};

const staffRecordFields = {
  ...recordFields,
  assignmentId: idSchema,
  staffId: idSchema,
  supervisorId: defaultToNull(idSchema),
};

const checkInSourceSchema = z.enum(['self', 'supervisor']);

/** `staffId` on an entry is the assignment's holder at the time, which may have changed since. */
const checkInEntrySchema = entrySchema.extend({
  staffId: idSchema,
  source: checkInSourceSchema,
  scannedCode: z.string(),
});
export type CheckInEntry = z.infer<typeof checkInEntrySchema>;

/** `at`, `source` and `scannedCode` are null when no entry is effective. */
export const checkInSchema = z.object({
  ...staffRecordFields,
  at: defaultToNull(instantSchema),
  source: defaultToNull(checkInSourceSchema),
  scannedCode: defaultToNull(z.string()),
  entries: z.array(checkInEntrySchema),
});
export type CheckIn = z.infer<typeof checkInSchema>;

const workEntrySchema = entrySchema.extend({ staffId: idSchema, kind: z.enum(['start', 'end']) });
export type WorkEntry = z.infer<typeof workEntrySchema>;

export const workLogSchema = z.object({
  ...staffRecordFields,
  startAt: defaultToNull(instantSchema),
  endAt: defaultToNull(instantSchema),
  recordedBy: defaultToNull(idSchema),
  entries: z.array(workEntrySchema),
});
export type WorkLog = z.infer<typeof workLogSchema>;

/** Entries are submissions. The codes of a superseded submission remain in the action log. */
export const absenceReportSchema = z.object({
  ...recordFields,
  roomId: idSchema,
  declaredCount: z.int().nonnegative(),
  codes: z.array(z.string()),
  status: z.enum(['draft', 'submitted']),
  submittedBy: defaultToNull(idSchema),
  submittedAt: defaultToNull(instantSchema),
  revision: z.int().nonnegative(),
  draftActionId: defaultToNull(z.string()),
  reopenedAt: defaultToNull(instantSchema),
  entries: z.array(entrySchema.extend({ declaredCount: z.int().nonnegative() })),
});
export type AbsenceReport = z.infer<typeof absenceReportSchema>;

const receiptEntrySchema = entrySchema.extend({
  envelopeCount: z.int(),
  deliveredBy: z.string(),
  deliveredById: defaultToNull(idSchema),
  discrepancy: z.boolean(),
  notes: defaultToNull(z.string()),
});
export type ReceiptEntry = z.infer<typeof receiptEntrySchema>;

/** The fields from `envelopeCount` to `at` are null when no entry is effective. */
export const envelopeReceiptSchema = z.object({
  ...recordFields,
  roomId: idSchema,
  envelopeCount: defaultToNull(z.int()),
  deliveredBy: defaultToNull(z.string()),
  deliveredById: defaultToNull(idSchema),
  discrepancy: defaultToNull(z.boolean()),
  notes: defaultToNull(z.string()),
  receivedBy: defaultToNull(idSchema),
  at: defaultToNull(instantSchema),
  entries: z.array(receiptEntrySchema),
});
export type EnvelopeReceipt = z.infer<typeof envelopeReceiptSchema>;

export const recordSetSchema = z.object({
  checkIns: z.array(checkInSchema),
  workLogs: z.array(workLogSchema),
  absenceReports: z.array(absenceReportSchema),
  envelopeReceipts: z.array(envelopeReceiptSchema),
});
/** Records grouped by collection name. */
export type RecordSet = z.infer<typeof recordSetSchema>;
export type RecordCollection = keyof RecordSet;
export const RECORD_COLLECTIONS = recordSetSchema.keyof().options;

/** The id of a room's absence report and of its envelope receipt. */
export function getRoomRecordId({ roomId, shift }: { roomId: string; shift: string }): string {
  return `${roomId}_${shift}`;
}

/** The id of the records that an action with this payload changes. */
export function getRecordId(
  payload: { assignmentId: string } | { roomId: string; shift: string },
): string {
  return 'assignmentId' in payload ? payload.assignmentId : getRoomRecordId(payload);
}
