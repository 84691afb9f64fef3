import { compact, uniq } from 'es-toolkit';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Action, ActionType } from '../../domain/actions/schemas';
import { idSchema, shiftSchema } from '../../domain/fields';
import { getRecordId, type RecordCollection } from '../../domain/records';
import {
  createScopeData,
  SCOPE_SCHEMAS,
  type ScopeCollection,
  type ScopeData,
} from '../../domain/scopeData';
import type { ActionLogEntry } from '../firestore/actionLog';
import { logMalformedDocument, parseSnapshots } from '../firestore/parseSnapshot';
import { getSnapshots } from '../firestore/readDocuments';
import type { ActionTarget, ReceivedAction } from './receivedAction';

/** The records that `applyAction` reads and may change, by action type. */
const RECORD_COLLECTIONS_BY_TYPE: Record<ActionType, RecordCollection[]> = {
  recordCheckIn: ['checkIns'],
  recordWorkStart: ['workLogs', 'checkIns'],
  recordWorkEnd: ['workLogs'],
  revertWorkEntry: ['workLogs', 'checkIns'],
  saveAbsenceDraft: ['absenceReports'],
  submitAbsenceReport: ['absenceReports'],
  recordEnvelopeReceipt: ['envelopeReceipts'],
  revertEnvelopeReceipt: ['envelopeReceipts'],
};

/** Reads the references of a document that may be malformed in other fields. */
const scopeFieldsSchema = z.object({
  eventId: idSchema.nullable().catch(null),
  siteId: idSchema.nullable().catch(null),
  shift: shiftSchema.nullable().catch(null),
});

type SnapshotsByPath = ReadonlyMap<string, DocumentSnapshot>;

export type BatchDocuments = {
  data: ScopeData;
  snapshots: SnapshotsByPath;
  malformedPaths: ReadonlySet<string>;
};

function getTargetPath(target: ActionTarget): string {
  return 'assignmentId' in target ? `assignments/${target.assignmentId}` : `rooms/${target.roomId}`;
}

function getRecordPaths({ type, payload }: Action): string[] {
  const recordId = getRecordId(payload);
  return RECORD_COLLECTIONS_BY_TYPE[type].map((collection) => `${collection}/${recordId}`);
}

export function getTargetScope(
  snapshots: SnapshotsByPath,
  target: ActionTarget | null,
): Pick<ActionLogEntry, 'eventId' | 'siteId' | 'shift'> {
  if (!target) return { eventId: null, siteId: null, shift: null };
  const getScopeFields = (path: string) =>
    scopeFieldsSchema.parse(snapshots.get(path)?.data() ?? {});
  const scope = getScopeFields(getTargetPath(target));
  if ('assignmentId' in target) return scope;
  const eventId = scope.siteId && getScopeFields(`sites/${scope.siteId}`).eventId;
  return { eventId, siteId: scope.siteId, shift: target.shift };
}

/** A room's site names its event, and a self check-in's window needs both site and event. */
function getParentPaths(snapshots: SnapshotsByPath, target: ActionTarget, type: string | null) {
  if ('assignmentId' in target && type !== 'recordCheckIn') return [];
  const { siteId, eventId } = getTargetScope(snapshots, target);
  return compact([
    siteId && `sites/${siteId}`,
    'assignmentId' in target && eventId && `events/${eventId}`,
  ]);
}

export function dependsOnMalformedDocument(documents: BatchDocuments, action: Action): boolean {
  return [
    getTargetPath(action.payload),
    ...getRecordPaths(action),
    ...getParentPaths(documents.snapshots, action.payload, action.type),
  ].some((path) => documents.malformedPaths.has(path));
}

function parseBatchDocuments(snapshots: SnapshotsByPath): BatchDocuments {
  const malformedPaths = new Set<string>();
  const parseCollection = (name: ScopeCollection) =>
    parseSnapshots(
      SCOPE_SCHEMAS[name],
      [...snapshots.values()].filter(({ ref }) => ref.parent.id === name),
      (document) => {
        malformedPaths.add(document.path);
        logMalformedDocument(document);
      },
    );
  const names = Object.keys(SCOPE_SCHEMAS) as ScopeCollection[];
  const data = createScopeData(
    Object.fromEntries(names.map((name) => [name, parseCollection(name)])),
  );
  return { data, snapshots, malformedPaths };
}

/**
 * Reads each document that `batch` needs once, in at most two round trips.
 *
 * Assignments and rooms are read under the transaction's locks, so a record cannot be committed
 * with the scope of an assignment whose change the trigger has already processed. Records are read
 * without locks and must be written with `writeIfUnchanged`.
 */
export async function readBatchDocuments(
  database: Firestore,
  transaction: Transaction,
  batch: readonly ReceivedAction[],
): Promise<BatchDocuments> {
  const snapshots = new Map<string, DocumentSnapshot>();
  const readPaths = async (reader: Firestore | Transaction, paths: string[]) => {
    const references = uniq(paths).map((path) => database.doc(path));
    for (const snapshot of await getSnapshots(reader, references)) {
      snapshots.set(snapshot.ref.path, snapshot);
    }
  };

  const targetPaths = batch.flatMap(({ target }) => (target ? getTargetPath(target) : []));
  const recordPaths = batch.flatMap(({ parsed }) =>
    'action' in parsed ? getRecordPaths(parsed.action) : [],
  );
  await Promise.all([readPaths(transaction, targetPaths), readPaths(database, recordPaths)]);
  const parentPaths = batch.flatMap(({ target, logFields }) =>
    target ? getParentPaths(snapshots, target, logFields.type) : [],
  );
  await readPaths(database, parentPaths);
  return parseBatchDocuments(snapshots);
}
