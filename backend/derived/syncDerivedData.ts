import { chunk, forEachAsync, uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { assignmentSchema, type StaffUser } from '../../domain/documents';
import type { FirebaseDependencies } from '../dependencies';
import { isWriteConflict } from '../firestore/optimisticWrites';
import { parseSnapshot, type MalformedDocumentHandler } from '../firestore/parseSnapshot';
import { findDocumentsByField, readDocumentsById } from '../firestore/readDocuments';
import { logError } from '../logError';
import {
  accountOwnerSchema,
  hasPasswordProvider,
  MAX_ACCOUNTS_PER_CALL,
  syncAuthAccounts,
} from './authAccounts';
import { planDerivedWrites, type PlannedWrite, type SourceData } from './derivedWrites';

const MAX_PASSES = 10;
const WRITE_BATCH_SIZE = 500;
const WRITE_OPTIONS = { concurrency: 4 };

type SyncDependencies = FirebaseDependencies & {
  onMalformed?: MalformedDocumentHandler;
  /** Receives the number of staff users checked so far in the current pass. */
  onProgress?(checkedCount: number): void;
};

async function readSourceData(
  { database, onMalformed }: SyncDependencies,
  staffIds: ReadonlySet<string>,
): Promise<SourceData> {
  const readStaffUsers = (ids: string[]) =>
    readDocumentsById(database.collection('staffUsers'), accountOwnerSchema, ids, onMalformed);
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

async function syncAccounts(dependencies: SyncDependencies, staffUsers: readonly StaffUser[]) {
  const passwordWrites: PlannedWrite[] = [];
  const staffIdsWithoutAccount: string[] = [];
  let accountChangeCount = 0;

  for (const [pageIndex, page] of chunk(staffUsers, MAX_ACCOUNTS_PER_CALL).entries()) {
    const { accounts, changeCount } = await syncAuthAccounts(dependencies, page);
    accountChangeCount += changeCount;
    dependencies.onProgress?.(pageIndex * MAX_ACCOUNTS_PER_CALL + page.length);
    for (const staffUser of page) {
      const account = accounts.get(staffUser.authId);
      if (!account) staffIdsWithoutAccount.push(staffUser.id);
      const hasPassword = account !== undefined && hasPasswordProvider(account);
      if (hasPassword === staffUser.hasPassword) continue;
      const reference = dependencies.database.collection('staffUsers').doc(staffUser.id);
      passwordWrites.push((batch) => batch.update(reference, { hasPassword }));
    }
  }
  return { passwordWrites, staffIdsWithoutAccount, accountChangeCount };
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
  await forEachAsync(chunk(writes, WRITE_BATCH_SIZE), commitBatch, WRITE_OPTIONS);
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
    const [derivedWrites, { passwordWrites, staffIdsWithoutAccount, accountChangeCount }] =
      await Promise.all([
        planDerivedWrites(source),
        syncAccounts(dependencies, source.accountOwners),
      ]);
    const writes = [...derivedWrites, ...passwordWrites];

    if (writes.length === 0 && accountChangeCount === 0) {
      for (const staffId of staffIdsWithoutAccount) {
        logError('No Auth account created: another staff user has the same email', { staffId });
      }
      return { emailConflictStaffIds: staffIdsWithoutAccount };
    }
    await commitWrites(dependencies.database, writes);
  }
  throw new Error(
    `Derived data of ${uniqueStaffIds.size} staff users still differs after ${MAX_PASSES} passes`,
  );
}
