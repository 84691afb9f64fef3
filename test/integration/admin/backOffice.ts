import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { syncActions } from '../../../backend/actions/syncActions';
import { runAdmin } from '../../../backend/admin/runAdmin';
import { extractDigits } from '../../../domain/cpf';
import {
  convertToRows,
  formatCsv,
  getRecord,
  writeTemporaryFile,
  type RosterRecord,
} from '../../fixtures/roster';
import { createIsolatedAdminClients } from '../../support/adminClients';

export const EXAM_DATE = '2024-03-10';

/** Drives the back-office program on the event `exam` of a new, empty project. */
export function createBackOffice() {
  const clients = createIsolatedAdminClients();
  const { database } = clients;

  async function runCommand(command: string, ...args: string[]) {
    const result = { stdout: '', stderr: '' };
    const exitCode = await runAdmin([command, '--event', 'exam', ...args], {
      programName: 'admin',
      defaultProjectId: clients.projectId,
      connect: () => clients,
      output: {
        log: (line) => (result.stdout += `${line}\n`),
        error: (line) => (result.stderr += `${line}\n`),
      },
    });
    return { ...result, exitCode };
  }

  function importRecords(records: RosterRecord[], ...args: string[]) {
    const filePath = writeTemporaryFile(formatCsv(convertToRows(records)));
    return runCommand(
      'import-roster',
      filePath,
      '--title',
      'Concurso',
      '--date',
      EXAM_DATE,
      ...args,
    );
  }

  /** Every document with its update time, by path, so that a rewrite counts as a change. */
  async function readDatabase() {
    const collections = await database.listCollections();
    const snapshots = await Promise.all(collections.map((collection) => collection.get()));
    return Object.fromEntries(
      snapshots.flatMap(({ docs }) =>
        docs.map((item) => [item.ref.path, { ...item.data(), updateTime: item.updateTime }]),
      ),
    );
  }

  async function readPerson(person: string | RosterRecord) {
    const cpf = extractDigits((typeof person === 'string' ? getRecord(person) : person).CPF);
    const [user] = (await database.collection('staffUsers').where('cpf', '==', cpf).get()).docs;
    const query = database
      .collection('assignments')
      .where('staffId', '==', user.id)
      .where('shift', '==', 'morning');
    const [assignment] = (await query.get()).docs;
    return {
      ...user.data(),
      id: user.id,
      assignment: { ...assignment?.data(), id: assignment?.id },
    };
  }

  /** Sends an action through `syncActions`, on the morning assignment or room of `subject`. */
  async function sendAction(
    author,
    type,
    { subject = author, time = '07:00', clockSkewMs = 0, ...payload } = {},
  ) {
    const { authId, email } = await readPerson(author);
    const { id, badgeCode, roomId, shift } = (await readPerson(subject)).assignment;
    const createdAt = `${EXAM_DATE}T${time}:00-03:00`;
    const action = {
      id: randomUUID(),
      type,
      createdAt,
      payload: { assignmentId: id, scannedCode: badgeCode, roomId, shift, ...payload },
    };
    const { results } = await syncActions(
      { ...clients, clock: { now: () => Date.parse(createdAt) + clockSkewMs } },
      {
        auth: { uid: authId, token: { email: email.toLowerCase() } },
        data: { sentAt: createdAt, actions: [action] },
      },
    );
    return results[0];
  }

  async function recordAction(...args: Parameters<typeof sendAction>) {
    const result = await sendAction(...args);
    expect(result).toMatchObject({ status: 'applied' });
    return result.id;
  }

  return {
    ...clients,
    runCommand,
    importRecords,
    readDatabase,
    readPerson,
    sendAction,
    recordAction,
  };
}
