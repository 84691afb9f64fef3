import { randomUUID } from 'node:crypto';
import { reopenAbsenceReport } from '../../domain/actions/absenceActions';
import type { Shift } from '../../domain/fields';
import { absenceReportSchema, getRoomRecordId } from '../../domain/records';
import { writeActionLogEntry } from '../firestore/actionLog';
import { parseSnapshot } from '../firestore/parseSnapshot';
import { serializeDocument } from '../firestore/serializeDocument';
import type { CommandContext } from './commandContext';
import { loadLocations, requireEvent } from './eventData';
import { InputError } from './inputError';
import { formatRoom, formatSite } from './labels';
import { selectSingleRoom, selectSingleSite } from './selectLocations';

const AUTHOR = { authorId: 'back-office', authorName: 'Organização' };

type ReopenOptions = { event: string; school: string; room: string; shift: Shift; reason: string };

/** Returns a submitted absence report to draft and logs it, in one transaction. */
export async function reopenReport(context: CommandContext, options: ReopenOptions): Promise<void> {
  const { database, output, onMalformed } = context;
  const { shift, reason } = options;
  const event = await requireEvent(context, options.event);
  const { sites, rooms } = await loadLocations(context, event.id);
  const site = selectSingleSite(sites.values(), options.school);
  const siteRooms = [...rooms.values()].filter(({ siteId }) => siteId === site.id);
  const room = selectSingleRoom(siteRooms, options.room);
  const target = { roomId: room.id, shift };
  const description = `${shift} absence report of ${formatRoom(room)} at ${formatSite(site)}`;

  await database.runTransaction(async (transaction) => {
    const reference = database.collection('absenceReports').doc(getRoomRecordId(target));
    const report = parseSnapshot(
      absenceReportSchema,
      await transaction.get(reference),
      onMalformed,
    );
    if (report?.status !== 'submitted')
      throw new InputError(`There is no submitted ${description}`);

    const revert = { ...AUTHOR, actionId: randomUUID(), at: new Date().toISOString(), reason };
    transaction.update(reference, serializeDocument(reopenAbsenceReport(report, revert)));
    writeActionLogEntry(database, transaction, {
      staffId: revert.authorId,
      staffName: revert.authorName,
      actionId: revert.actionId,
      type: 'reopenAbsenceReport',
      payload: { ...target, reason },
      createdAt: revert.at,
      receivedAt: revert.at,
      clockSkewMs: null,
      status: 'applied',
      errorCode: null,
      eventId: event.id,
      siteId: site.id,
      shift,
    });
  });
  output.log(`Reopened the ${description}`);
}
