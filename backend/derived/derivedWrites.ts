import { isEqual } from 'es-toolkit';
import type { CollectionReference, Firestore, WriteBatch } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { getNextVersion } from '../../domain/actions/entryOperations';
import type { Assignment, StaffUser } from '../../domain/documents';
import { checkInSchema, workLogSchema, type CheckIn, type WorkLog } from '../../domain/records';
import { buildCheckIn, buildWorkLog } from '../../domain/staffRecords';
import { writeIfUnchanged } from '../firestore/optimisticWrites';
import { parseSnapshot, type MalformedDocumentHandler } from '../firestore/parseSnapshot';
import { findDocumentsByField } from '../firestore/readDocuments';
import { serializeDocument } from '../firestore/serializeDocument';
import { buildStoredGrant, storedGrantSchema } from './storedGrant';

export type SourceData = {
  database: Firestore;
  onMalformed?: MalformedDocumentHandler;
  staffIds: ReadonlySet<string>;
  /** The users of `staffIds`, at most one for each `authId`. */
  accountOwners: readonly StaffUser[];
  /** The users of `staffIds` and their supervisors, by id. */
  staffUsers: ReadonlyMap<string, StaffUser>;
  /** Every assignment that one of `staffIds` holds or supervises, by id. */
  assignments: ReadonlyMap<string, Assignment>;
};

export type PlannedWrite = (batch: WriteBatch) => void;

function planAssignmentWrites({ database, staffIds, staffUsers, assignments }: SourceData) {
  return [...assignments.values()].flatMap((assignment): PlannedWrite[] => {
    const { id, staffId, supervisorId } = assignment;
    const holder = staffUsers.get(staffId);
    const fields = {
      supervisorName: (supervisorId && staffUsers.get(supervisorId)?.name) ?? null,
      ...(staffIds.has(staffId) && {
        staffName: holder?.name ?? null,
        staffCpf: holder?.cpf ?? null,
      }),
    };
    if (isEqual(assignment, { ...assignment, ...fields })) return [];
    return [(batch) => batch.update(database.collection('assignments').doc(id), fields)];
  });
}

function indexByParticipant(assignments: Iterable<Assignment>, staffIds: Iterable<string>) {
  const index = new Map<string | null, Assignment[]>(Array.from(staffIds, (id) => [id, []]));
  for (const assignment of assignments) {
    index.get(assignment.staffId)?.push(assignment);
    index.get(assignment.supervisorId)?.push(assignment);
  }
  return index;
}

async function planGrantWrites(source: SourceData) {
  const collection = source.database.collection('staffGrants');
  const storedGrants = await findDocumentsByField(
    collection,
    ['staffId'],
    source.staffIds,
    (snapshot) => parseSnapshot(storedGrantSchema, snapshot, source.onMalformed) ?? null,
  );
  const assignmentsByStaffId = indexByParticipant(source.assignments.values(), source.staffIds);
  const obsoleteAuthIds = new Set(storedGrants.keys());
  const writes: PlannedWrite[] = [];

  for (const { id, authId } of source.accountOwners) {
    obsoleteAuthIds.delete(authId);
    const grant = buildStoredGrant(id, assignmentsByStaffId.get(id) ?? []);
    if (!isEqual(grant, storedGrants.get(authId))) {
      writes.push((batch) => batch.set(collection.doc(authId), serializeDocument(grant)));
    }
  }
  for (const authId of obsoleteAuthIds)
    writes.push((batch) => batch.delete(collection.doc(authId)));
  return writes;
}

async function planRecordWrites<StaffRecord extends CheckIn | WorkLog>(
  { staffIds, assignments, onMalformed }: SourceData,
  collection: CollectionReference,
  schema: z.ZodType<StaffRecord>,
  buildRecord: (
    assignment: Assignment,
    entries: StaffRecord['entries'],
    version: number,
  ) => StaffRecord,
) {
  const ownAssignments = [...assignments.values()].filter(({ staffId }) => staffIds.has(staffId));
  const writes = await findDocumentsByField(
    collection,
    ['assignmentId'],
    new Set(ownAssignments.map(({ id }) => id)),
    (snapshot): PlannedWrite | undefined => {
      const assignment = assignments.get(snapshot.id);
      const stored = parseSnapshot(schema, snapshot, onMalformed);
      if (!assignment || !stored) return undefined;
      const record = buildRecord(assignment, stored.entries, stored.version);
      if (isEqual(record, stored)) return undefined;
      return (batch) =>
        writeIfUnchanged(batch, snapshot, { ...record, version: getNextVersion(stored) });
    },
  );
  return [...writes.values()];
}

/** Plans one write for each grant, assignment and record that differs from its derived value. */
export async function planDerivedWrites(source: SourceData): Promise<PlannedWrite[]> {
  const { database } = source;
  const writes = await Promise.all([
    planGrantWrites(source),
    planAssignmentWrites(source),
    planRecordWrites(source, database.collection('checkIns'), checkInSchema, buildCheckIn),
    planRecordWrites(source, database.collection('workLogs'), workLogSchema, buildWorkLog),
  ]);
  return writes.flat();
}
