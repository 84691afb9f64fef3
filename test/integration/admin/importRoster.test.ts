import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { countBy } from 'es-toolkit';
import { expect, it, vi } from 'vitest';
import { hasPasswordProvider } from '../../../backend/derived/authAccounts';
import { syncDerivedData } from '../../../backend/derived/syncDerivedData';
import {
  editRecords,
  getRecord,
  ROSTER_FILE,
  ROSTER_RECORDS,
  SUBSTITUTE,
} from '../../fixtures/roster';
import { createBackOffice, EXAM_DATE } from './backOffice';

const DOCUMENT_COUNTS = {
  events: 1,
  sites: 2,
  rooms: 3,
  staffUsers: 9,
  staffGrants: 9,
  assignments: 12,
};

async function countDocuments(office) {
  return countBy(Object.keys(await office.readDatabase()), (path) => path.split('/')[0]);
}

it('creates an event with accounts and grants through the dev entry point', async () => {
  const office = createBackOffice();
  const options = `--project ${office.projectId} --event exam --title Concurso --date ${EXAM_DATE} --morning-end 13h30 --afternoon-end 18:00-04:00`;
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import=tsx',
    'dev/admin.ts',
    'import-roster',
    ROSTER_FILE,
    ...options.split(' '),
  ]);

  expect(stdout).toContain('Assignments: 12 created, 0 updated');
  expect(stdout).toContain('Imported as the role "other": Eletricista');
  expect(await countDocuments(office)).toEqual(DOCUMENT_COUNTS);
  const documents = await office.readDatabase();
  const { morning, afternoon } = documents['events/exam'].shiftEndsAt;
  expect(morning.toDate()).toEqual(new Date(`${EXAM_DATE}T16:30Z`));
  expect(afternoon.toDate()).toEqual(new Date(`${EXAM_DATE}T22:00Z`));

  const { authId, assignment } = await office.readPerson('Lívia');
  expect(assignment.arrivalTime.toDate()).toEqual(new Date(`${EXAM_DATE}T09:45Z`));
  expect(assignment.supervisorName).toBe('Wágner Simões');
  expect(documents[`staffGrants/${authId}`].sites[assignment.siteId]).toMatchObject({
    morning: { roles: ['room_supervisor'], ownRoomIds: [assignment.roomId] },
    afternoon: { roles: ['proctor'], ownRoomIds: [] },
  });
  const account = await office.auth.getUser(authId);
  expect([account.email, hasPasswordProvider(account)]).toEqual(['livia@example.org', false]);
});

it('prints the same summary in a dry run, and stores no unknown column', async () => {
  const office = createBackOffice();
  const records = editRecords('', { BANCO: 'conta-4471' });
  const dryRun = await office.importRecords(records, '--dry-run');
  expect(await office.readDatabase()).toEqual({});
  expect((await office.auth.listUsers()).users).toEqual([]);

  expect(await office.importRecords(records)).toMatchObject({ exitCode: 0, stdout: dryRun.stdout });
  expect(dryRun.stdout).toContain('Ignored columns: BANCO');
  expect(JSON.stringify(await office.readDatabase())).not.toContain('conta-4471');
});

it('reports every error and writes nothing', async () => {
  const office = createBackOffice();
  const records = [
    ...editRecords('Érico', { CPF: '123' }),
    getRecord('Lívia', { ...SUBSTITUTE, SALA: '' }),
  ];
  expect(await office.importRecords(records)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(
      /Row 6, column CPF, value "123".*\nRow 12, column SALA.*\nErrors: 2/,
    ),
  });
  expect(await office.readDatabase()).toEqual({});
});

it('completes an import that failed while creating accounts', async () => {
  const office = createBackOffice();
  vi.spyOn(office.auth, 'importUsers').mockRejectedValueOnce(new Error('connection reset'));
  expect((await office.importRecords(ROSTER_RECORDS)).exitCode).toBe(3);

  expect((await office.importRecords(ROSTER_RECORDS)).exitCode).toBe(0);
  expect(await countDocuments(office)).toEqual(DOCUMENT_COUNTS);
  expect((await office.auth.listUsers()).users).toHaveLength(9);
});

it('rewrites nothing for the same file, and keeps the password, badge and records of a moved person', async () => {
  const office = createBackOffice();
  await office.importRecords(ROSTER_RECORDS);
  await office.recordAction('Wágner', 'recordWorkStart', { subject: 'Érico' });
  const initialDocuments = await office.readDatabase();
  await office.importRecords(ROSTER_RECORDS);
  expect(await office.readDatabase()).toEqual(initialDocuments);

  const { authId, assignment } = await office.readPerson('Érico');
  await office.auth.updateUser(authId, { password: 'senha-2468' });
  const changes = { FUNÇÃO: 'Ledor', SALA: '08', 'CPF DO SUPERVISOR': getRecord('Teresa').CPF };
  const { stdout } = await office.importRecords([getRecord('Érico', changes)]);

  expect(stdout).toContain(
    'Assignments: 0 created, 1 updated\nAssignments missing from the file: 11 kept',
  );
  expect((await office.readPerson('Érico')).assignment).toMatchObject({
    id: assignment.id,
    badgeCode: assignment.badgeCode,
    role: 'reader',
  });
  expect(hasPasswordProvider(await office.auth.getUser(authId))).toBe(true);
  expect((await office.readDatabase())[`workLogs/${assignment.id}`]).toMatchObject({
    entries: initialDocuments[`workLogs/${assignment.id}`].entries,
    supervisorId: (await office.readPerson('Teresa')).id,
  });
});

it('transfers an account and cancels an assignment only on request', async () => {
  const office = createBackOffice();
  await office.importRecords(ROSTER_RECORDS);
  const { authId } = await office.readPerson('Érico');
  await office.auth.updateUser(authId, { password: 'senha-2468' });
  const records = editRecords('Érico', { 'E-MAIL': 'novo@example.org' }).slice(0, -1);
  expect((await office.importRecords(records, '--cancel-missing')).exitCode).toBe(1);
  expect(
    (await office.importRecords(records, '--cancel-missing', '--update-emails')).exitCode,
  ).toBe(0);

  const account = await office.auth.getUser(authId);
  expect([account.email, hasPasswordProvider(account)]).toEqual(['novo@example.org', false]);
  const cancelled = await office.readPerson('Ubiratã');
  expect(cancelled.assignment.status).toBe('cancelled');
  expect((await office.readDatabase())[`staffGrants/${cancelled.authId}`].sites).toEqual({});
});

it('shares staff users, but not badge codes, between two events', async () => {
  const office = createBackOffice();
  await office.importRecords(ROSTER_RECORDS);
  await office.importRecords(
    ROSTER_RECORDS,
    '--event',
    'day-2',
    '--date',
    '2024-03-17',
    '--cancel-missing',
  );

  expect(await countDocuments(office)).toMatchObject({ staffUsers: 9, assignments: 24 });
  const { docs } = await office.database
    .collection('assignments')
    .where('status', '==', 'confirmed')
    .get();
  expect(new Set(docs.map((item) => item.get('badgeCode'))).size).toBe(16);
});

it('refuses a new date, site name or room name only where there are records', async () => {
  const office = createBackOffice();
  await office.importRecords(ROSTER_RECORDS, '--date', '2024-03-03');
  expect((await office.importRecords(ROSTER_RECORDS)).exitCode).toBe(0);
  await office.recordAction('Lívia', 'submitAbsenceReport', { declaredCount: 0, codes: [] });
  const documents = await office.readDatabase();

  for (const [pattern, records, ...args] of [
    [/has records for 2024-03-10/, ROSTER_RECORDS, '--date', '2024-03-17'],
    [/Row 2, column ESCOLA, value "Nova".*orphaned/, editRecords('Londrina', { ESCOLA: 'Nova' })],
    [/Row 4, column SALA, value "70".*orphaned/, editRecords('07', { SALA: '70' })],
  ]) {
    expect(await office.importRecords(records, ...args)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(pattern),
    });
  }
  expect(await office.readDatabase()).toEqual(documents);
  expect((await office.importRecords(editRecords('Manaus', { ESCOLA: 'Nova' }))).exitCode).toBe(0);
});

it('works with a site written directly, with only the required fields and any ids', async () => {
  const office = createBackOffice();
  const documents = {
    'events/exam': { title: 'Concurso', date: EXAM_DATE, shifts: ['morning'] },
    'sites/local 1': {
      eventId: 'exam',
      city: 'LONDRINA',
      school: 'Colegio Estadual Ipe Roxo',
      address: 'Rua dos Sabiás, 310',
    },
    'rooms/sala_7': {
      siteId: 'local 1',
      building: 'A',
      floor: 'Térreo',
      label: 7,
      capacity: 36,
      expectedCandidates: 32,
    },
    'staffUsers/lívia': {
      authId: 'uid-1',
      name: "Lívia Sant'Anna",
      cpf: '70010000356',
      email: 'Livia@example.org',
      hasPassword: false,
      active: true,
    },
    'assignments/x': {
      eventId: 'exam',
      staffId: 'lívia',
      siteId: 'local 1',
      roomId: 'sala_7',
      shift: 'morning',
      role: 'room_supervisor',
      arrivalTime: new Date(`${EXAM_DATE}T09:45Z`),
      supervisorId: '',
      status: 'confirmed',
      badgeCode: 'B-1',
    },
  };
  await Promise.all(
    Object.entries(documents).map(([path, fields]) => office.database.doc(path).set(fields)),
  );
  // An isolated project has no triggers, so this stands in for them.
  await syncDerivedData(office, ['lívia']);
  await office.recordAction('Lívia', 'recordCheckIn');
  await office.recordAction('Lívia', 'submitAbsenceReport', { declaredCount: 0, codes: [] });

  const record = getRecord('Lívia', { 'CPF DO SUPERVISOR': '' });
  const initialDocuments = await office.readDatabase();
  expect((await office.importRecords([record])).exitCode).toBe(0);
  expect(await office.readDatabase()).toEqual(initialDocuments);

  await office.importRecords([{ ...record, ...SUBSTITUTE }]);
  expect(await countDocuments(office)).toMatchObject({
    sites: 1,
    rooms: 1,
    staffUsers: 2,
    assignments: 2,
  });
  await office.recordAction(SUBSTITUTE, 'recordCheckIn');

  await office.database.doc('rooms/sala_7').update({ capacity: 'trinta' });
  expect(await office.importRecords([record])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('rooms/sala_7: capacity'),
  });
});
