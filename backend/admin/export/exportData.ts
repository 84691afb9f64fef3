import { allKeyed } from 'es-toolkit';
import type { z } from 'zod';
import {
  absenceReportSchema,
  checkInSchema,
  envelopeReceiptSchema,
  workLogSchema,
  type RecordCollection,
} from '../../../domain/records';
import type { ScopeData } from '../../../domain/scopeData';
import { actionLogEntrySchema, type ActionLogEntry } from '../../firestore/actionLog';
import { parseSnapshots } from '../../firestore/parseSnapshot';
import type { CommandContext } from '../commandContext';
import {
  findDocumentsByEvent,
  loadEventDocuments,
  loadStaffUsers,
  requireEvent,
  type EventData,
} from '../eventData';

/** Covers the event's day in any time zone. */
const EVENT_DAY_MARGIN_MS = 24 * 60 * 60_000;

export type ExportData = EventData &
  Pick<ScopeData, RecordCollection> & { rejectedActions: ActionLogEntry[] };

/** An action whose target was deleted has no event: it is attributed to every event of its day. */
async function loadRejectedActions(
  { database, onMalformed }: CommandContext,
  event: EventData['event'],
): Promise<ActionLogEntry[]> {
  const loadByEventId = async (eventId: string | null) => {
    const query = database
      .collection('actionLog')
      .where('eventId', '==', eventId)
      .where('status', '==', 'rejected');
    return parseSnapshots(actionLogEntrySchema, (await query.get()).docs, onMalformed);
  };
  const eventNoon = Date.parse(`${event.date}T12:00:00Z`);
  const unattributed = (await loadByEventId(null)).filter(
    ({ createdAt, receivedAt }) =>
      Math.abs(Date.parse(createdAt ?? receivedAt) - eventNoon) <= EVENT_DAY_MARGIN_MS,
  );
  return [...(await loadByEventId(event.id)), ...unattributed];
}

export async function loadExportData(
  context: CommandContext,
  eventId: string,
): Promise<ExportData> {
  const event = await requireEvent(context, eventId);
  const loadRecords = <Schema extends z.ZodType>(name: RecordCollection, schema: Schema) =>
    findDocumentsByEvent(context, name, schema, eventId);
  const { documents, ...records } = await allKeyed({
    documents: loadEventDocuments(context, eventId),
    checkIns: loadRecords('checkIns', checkInSchema),
    workLogs: loadRecords('workLogs', workLogSchema),
    absenceReports: loadRecords('absenceReports', absenceReportSchema),
    envelopeReceipts: loadRecords('envelopeReceipts', envelopeReceiptSchema),
    rejectedActions: loadRejectedActions(context, event),
  });

  // Entries and actions can name people who no longer hold an assignment in the event.
  const formerStaffIds = [
    ...[...records.checkIns.values(), ...records.workLogs.values()].flatMap(({ entries }) =>
      entries.map(({ staffId }) => staffId),
    ),
    ...records.rejectedActions.flatMap(({ staffId, payload }) => [
      staffId,
      payload.expectedStaffId,
    ]),
  ]
    .filter((staffId) => typeof staffId === 'string')
    .filter((staffId) => !documents.staffUsers.has(staffId));
  const staffUsers = new Map([
    ...documents.staffUsers,
    ...(await loadStaffUsers(context, formerStaffIds)),
  ]);
  return { event, ...documents, ...records, staffUsers };
}
