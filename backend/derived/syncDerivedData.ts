import { uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { assignmentSchema, staffUserSchema } from '../../domain/documents';
import type { SyncDependencies } from '../dependencies';
import { forEachWriteBatch } from '../firestore/forEachWriteBatch';
import { isWriteConflict } from '../firestore/optimisticWrites';
import { parseSnapshot } from '../firestore/parseSnapshot';
import { findDocumentsByField, readDocumentsById } from '../firestore/readDocuments';
import { logError } from '../logError';
import { syncAuthAccounts, type AccountResult } from './authAccounts';
import { planDerivedWrites, type PlannedWrite, type SourceData } from './derivedWrites';

const MAX_PASSES = 10;

async function readSourceData(
  { database, onMalformed }: SyncDependencies,
  staffIds: ReadonlySet<string>,
): Promise<SourceData> {
  const readStaffUsers = (ids: string[]) =>
    readDocumentsById(database.collection('staffUsers'), staffUserSchema, ids, onMalformed);
  const [users, assignments] = await Promise.all([
    readStaffUsers([...staffIds]),
    findDocumentsByField(
      database.collection('assignments'),
      ['staffId', 'supervisorId'],
      staffIds,
      (snapshot) => parseSnapshot(assignmentSchema, snapshot, onMalformed),
    ),
  ]);
  const supervisors = await readStaffUsers(
    [...assignments.values()]
      .flatMap(({ supervisorId }) => supervisorId ?? [])
      .filter((supervisorId) => !staffIds.has(supervisorId)),
  );
  return {
    database,
    onMalformed,
    staffIds,
    accountOwners: uniqBy(users, ({ authId }) => authId),
    staffUsers: new Map([...users, ...supervisors].map((user) => [user.id, user])),
    assignments,
  };
}

function planPasswordWrites(database: Firestore, accounts: readonly AccountResult[]) {
  return accounts.flatMap(({ staffUser, status }): PlannedWrite[] => {
    const hasPassword = status === 'withPassword';
    if (hasPassword === staffUser.hasPassword) return [];
    const reference = database.collection('staffUsers').doc(staffUser.id);
    return [(batch) => batch.update(reference, { hasPassword })];
  });
}

function reportEmailConflicts(accounts: readonly AccountResult[]): string[] {
  const staffIds = accounts
    .filter(({ status }) => status === 'emailConflict')
    .map(({ staffUser }) => staffUser.id);
  for (const staffId of staffIds) {
    logError('No Auth account created: another staff user has the same email', { staffId });
  }
  return staffIds;
}

/** A batch that loses to a concurrent write is dropped: the next pass plans it from fresh data. */
async function commitWrites(database: Firestore, writes: readonly PlannedWrite[]) {
  const commitBatch = async (batchWrites: PlannedWrite[]) => {
    const batch = database.batch();
    batchWrites.forEach((addWrite) => addWrite(batch));
    try {
      await batch.commit();
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
    }
  };
  await forEachWriteBatch(writes, commitBatch);
}

/**
 * The only writer of derived data: brings the Auth accounts, grants, derived fields and record
 * scopes of `staffIds` in line with the current staff users and assignments.
 *
 * It returns only after a pass that finds no difference. A call that wrote from stale reads
 * therefore corrects itself, and concurrent or unordered calls converge without locks.
 *
 * `emailConflictStaffIds` lists the users left without an account because another staff user's
 * account has their email.
 */
export async function syncDerivedData(
  dependencies: SyncDependencies,
  staffIds: Iterable<string>,
): Promise<{ emailConflictStaffIds: string[] }> {
  const uniqueStaffIds = new Set(staffIds);
  for (let passIndex = 0; passIndex < MAX_PASSES; passIndex++) {
    const source = await readSourceData(dependencies, uniqueStaffIds);
    const [derivedWrites, accounts] = await Promise.all([
      planDerivedWrites(source),
      syncAuthAccounts(dependencies, source.accountOwners),
    ]);
    const writes = [...derivedWrites, ...planPasswordWrites(source.database, accounts)];
    if (writes.length === 0 && accounts.every(({ status }) => status !== 'changed')) {
      return { emailConflictStaffIds: reportEmailConflicts(accounts) };
    }
    await commitWrites(source.database, writes);
  }
  throw new Error(
    `Derived data of ${uniqueStaffIds.size} staff users still differs after ${MAX_PASSES} passes`,
  );
}
