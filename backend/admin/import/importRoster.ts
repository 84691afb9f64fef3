import { randomInt } from 'node:crypto';
import { staffUserSchema } from '../../../domain/documents';
import { RECORD_COLLECTIONS } from '../../../domain/records';
import { syncDerivedData } from '../../derived/syncDerivedData';
import { forEachWriteBatch } from '../../firestore/forEachWriteBatch';
import { serializeDocument } from '../../firestore/serializeDocument';
import type { CommandContext } from '../commandContext';
import { findDocuments, findEvent, loadEventDocuments } from '../eventData';
import { InputError } from '../inputError';
import { runWithProgress } from '../progress';
import { parseRoster, type Roster } from '../roster/parseRoster';
import { readSheet } from '../roster/readSheet';
import { formatSummary } from './formatSummary';
import type { ImportOptions, StoredState } from './planContext';
import { IMPORTED_COLLECTIONS, planImport, type DocumentChange } from './planImport';
import type { RecordConflict } from './recordConflicts';

function assertNoErrors(errors: readonly string[]): void {
  if (errors.length === 0) return;
  throw new InputError([...errors, `Errors: ${errors.length}. Nothing was written.`].join('\n'));
}

/** Refuses malformed documents: skipping one would make the import create its duplicate. */
async function loadStoredState(
  commandContext: CommandContext,
  roster: Roster,
  eventId: string,
): Promise<StoredState> {
  const errors = new Set<string>();
  const context: CommandContext = {
    ...commandContext,
    onMalformed: ({ path, issues }) =>
      errors.add(`Correct the malformed document ${path}: ${issues}`),
  };
  const event = await findEvent(context, eventId);
  const documents = await loadEventDocuments(context, eventId);
  for (const field of ['cpf', 'email'] as const) {
    const values = new Set(roster.rows.map((row) => row[field]));
    documents.staffUsers.forEach((user) => values.delete(user[field]));
    const users = await findDocuments(context, 'staffUsers', staffUserSchema, field, values);
    users.forEach((user) => documents.staffUsers.set(user.id, user));
  }
  assertNoErrors([...errors]);
  return { event, ...documents };
}

async function findRecordErrors(
  { database }: CommandContext,
  eventId: string,
  conflicts: readonly RecordConflict[],
): Promise<string[]> {
  if (conflicts.length === 0) return [];
  const fields = [...new Set(conflicts.map(({ field }) => field))];
  const recordedKeys = new Set<string>();
  for (const name of RECORD_COLLECTIONS) {
    const query = database.collection(name).where('eventId', '==', eventId);
    for (const record of (await query.select(...fields).get()).docs) {
      fields.forEach((field) => recordedKeys.add(`${field}/${record.get(field)}`));
    }
  }
  return conflicts
    .filter(({ field, id }) => recordedKeys.has(`${field}/${id}`))
    .map(({ message }) => message);
}

function writeChanges(
  { database, output }: CommandContext,
  collectionName: string,
  changes: readonly DocumentChange[],
): Promise<void> {
  const collection = database.collection(collectionName);
  return runWithProgress(output, `Writing ${collectionName}`, (onProgress) => {
    let writtenCount = 0;
    const writeBatch = async (batchChanges: DocumentChange[]) => {
      const batch = database.batch();
      for (const { operation, id, fields } of batchChanges) {
        if (operation === 'create')
          batch.create(collection.doc(id), serializeDocument({ id, ...fields }));
        else batch.update(collection.doc(id), serializeDocument(fields));
      }
      await batch.commit();
      writtenCount += batchChanges.length;
      onProgress(writtenCount, changes.length);
    };
    return forEachWriteBatch(changes, writeBatch);
  });
}

type RosterImport = ImportOptions & { filePath: string; dryRun: boolean };

/** Returns neither the roster nor the plan, so that both are freed before derived data is synced. */
async function importDocuments(context: CommandContext, options: RosterImport) {
  const { database, output } = context;
  output.error(`Reading ${options.filePath}`);
  const roster = parseRoster(await readSheet(options.filePath));
  const stored = await runWithProgress(output, 'Reading the stored event', () =>
    loadStoredState(context, roster, options.eventId),
  );
  const generateId = () => database.collection('events').doc().id;
  const plan = planImport(roster, stored, options, { generateId, randomInt });
  const recordErrors = await findRecordErrors(context, options.eventId, plan.recordConflicts);
  assertNoErrors([...plan.errors, ...recordErrors]);

  plan.warnings.forEach((warning) => output.error(`Warning: ${warning}`));
  if (!options.dryRun) {
    for (const name of IMPORTED_COLLECTIONS) await writeChanges(context, name, plan.changes[name]);
  }
  return { summary: formatSummary(roster, plan, options), staffIds: plan.affectedStaffIds };
}

/** Every step is idempotent, so running an interrupted import again completes it. */
export async function importRoster(context: CommandContext, options: RosterImport): Promise<void> {
  const { output } = context;
  const { summary, staffIds } = await importDocuments(context, options);
  if (options.dryRun) {
    output.log(summary);
    output.error('Dry run: nothing was written.');
    return;
  }
  const { emailConflictStaffIds } = await runWithProgress(
    output,
    'Syncing, then verifying, accounts and grants',
    (onProgress) =>
      syncDerivedData(
        { ...context, onProgress: (count) => onProgress(count, staffIds.length) },
        staffIds,
      ),
  );
  output.log(summary);
  if (emailConflictStaffIds.length > 0) {
    const paths = emailConflictStaffIds.map((id) => `staffUsers/${id}`).join(', ');
    throw new Error(`No Auth account was created for ${paths}: another staff user has the email`);
  }
}
