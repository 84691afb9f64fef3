import { randomInt, randomUUID } from 'node:crypto';
import { omit, pick } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { extractDigits } from '../../../domain/cpf';
import {
  convertToRows,
  editRecords,
  getRecord,
  ROSTER_RECORDS,
  SUBSTITUTE,
} from '../../../test/fixtures/roster';
import { parseRoster } from '../roster/parseRoster';
import { IMPORTED_COLLECTIONS, planImport } from './planImport';

const OPTIONS = { eventId: 'exam', title: 'Concurso', date: '2030-03-10', shiftEndsAt: {} };
const REQUIRED_TITLES = ['NOME', 'CPF', 'E-MAIL', 'FUNÇÃO', 'CIDADE', 'ESCOLA', 'TURNO', 'CHEGADA'];

let stored;

function clearStoredState() {
  stored = Object.fromEntries(IMPORTED_COLLECTIONS.map((name) => [name, new Map()]));
}

function planRecords(records, options = {}, randomSource = {}) {
  const plan = planImport(
    parseRoster({ rows: convertToRows(records), headerIndex: 0 }),
    { ...stored, event: stored.events.get('exam') },
    { ...OPTIONS, ...options },
    { generateId: randomUUID, randomInt, ...randomSource },
  );
  const writes = IMPORTED_COLLECTIONS.flatMap((name) =>
    plan.changes[name].map((change) => ({ name, ...change })),
  );
  return { ...plan, writes, writtenFields: writes.map(({ fields }) => fields) };
}

function applyWrite({ name, id, fields }) {
  stored[name].set(id, { ...stored[name].get(id), id, ...fields });
}

function importRecords(records, options?, randomSource?) {
  const plan = planRecords(records, options, randomSource);
  expect(plan.errors).toEqual([]);
  plan.writes.forEach(applyWrite);
  return plan;
}

function findStored(name, field, value) {
  return [...stored[name].values()].filter((document) => document[field] === value);
}

const getStaffId = (givenName) =>
  findStored('staffUsers', 'cpf', extractDigits(getRecord(givenName).CPF))[0].id;
const getAssignments = (givenName) => findStored('assignments', 'staffId', getStaffId(givenName));
const getRoom = (label) => findStored('rooms', 'label', label)[0];
const countBadgeCodes = () =>
  new Set([...stored.assignments.values()].map(({ badgeCode }) => badgeCode)).size;

beforeEach(clearStoredState);

describe('a first import', () => {
  it('builds assignments in site time, with one badge code per person', () => {
    expect(importRecords(ROSTER_RECORDS).warnings).toEqual([]);
    expect(getAssignments('Érico')).toMatchObject([
      {
        role: 'proctor',
        roomId: getRoom('07').id,
        supervisorId: getStaffId('Wágner'),
        arrivalTime: '2030-03-10T09:45:00.000Z',
        badgeCode: expect.stringMatching(/^SNT-\w{4}-\w{4}$/),
      },
    ]);
    expect(getAssignments('Yara')[0].arrivalTime).toBe('2030-03-10T09:00:00.000Z');
    const [morning, afternoon] = getAssignments('Teresa');
    expect(afternoon).toEqual({ ...morning, id: afternoon.id, shift: 'afternoon' });
    expect(countBadgeCodes()).toBe(9);
  });

  it('draws again when a generated badge code is taken', () => {
    let drawCount = 0;
    importRecords(ROSTER_RECORDS, {}, { randomInt: (max) => Math.floor(drawCount++ / 16) % max });
    expect(countBadgeCodes()).toBe(9);
  });

  it("prefers a shift's own candidate count to that of an Integral row", () => {
    importRecords(editRecords('Érico', { TURNO: 'Integral', INSCRITOS: '10' }));
    expect(getRoom('07').expectedCandidatesByShift).toEqual({ morning: 32, afternoon: 10 });
  });

  it.each([
    ['Érico', { CPF: '123' }, 'Row 6, column CPF, value "123"'],
    [
      'Érico',
      { 'E-MAIL': 'livia@example.org' },
      'Row 6, column E-MAIL, value "livia@example.org": row 4',
    ],
    [
      'Érico',
      { 'CPF DO SUPERVISOR': SUBSTITUTE.CPF },
      `Row 6, column CPF DO SUPERVISOR, value "${SUBSTITUTE.CPF}"`,
    ],
    ['Érico', { 'CPF DO SUPERVISOR': getRecord('Yara').CPF }, 'Row 6, column CPF DO SUPERVISOR'],
    ['Érico', { 'CPF DO SUPERVISOR': getRecord('Lívia').CPF }, 'Row 6, column CPF DO SUPERVISOR'],
    ['Érico', { CAPACIDADE: '50' }, 'Row 6, column CAPACIDADE, value "50": row 4 gives "36"'],
    ['Érico', { CHEGADA: '13:00' }, 'Row 6, column CHEGADA, value "13:00"'],
    ['Érico', { UF: 'AC' }, 'Row 6, column UF, value "AC"'],
    ['Ubiratã', { SALA: '-' }, 'Row 11, column SALA, value "": a room supervisor needs a room'],
    ['Ubiratã', { CAPACIDADE: '' }, 'Row 11, column CAPACIDADE, value ""'],
    ['Ubiratã', { INSCRITOS: '41' }, 'Row 11, column INSCRITOS, value "41"'],
    ['Ubiratã', pick(getRecord('Érico'), ['NOME', 'CPF', 'E-MAIL']), 'Row 11, column ESCOLA'],
    ['Wágner', { CHEGADA: 'cedo' }, 'Row 3, column CHEGADA, value "cedo"'],
  ])('reports one error for %s with %j', (givenName, changes, message) => {
    expect(planRecords(editRecords(givenName, changes)).errors).toEqual([
      expect.stringContaining(message),
    ]);
  });

  it('completes an import that stopped after any write', () => {
    const { writes } = planRecords(ROSTER_RECORDS);
    for (let writeCount = 0; writeCount <= writes.length; writeCount++) {
      clearStoredState();
      writes.slice(0, writeCount).forEach(applyWrite);
      const plan = importRecords(ROSTER_RECORDS);
      expect(plan.writes).toHaveLength(writes.length - writeCount);
      expect(plan.affectedStaffIds).toHaveLength(9);
      expect(countBadgeCodes()).toBe(9);
    }
  });
});

describe('a later import', () => {
  beforeEach(() => void importRecords(ROSTER_RECORDS));

  it('updates only the changed fields of a moved person, and syncs the former supervisor', () => {
    const changes = {
      FUNÇÃO: 'Ledor',
      BLOCO: 'c',
      ANDAR: '1',
      SALA: '114',
      CAPACIDADE: '',
      INSCRITOS: '',
      'CPF DO SUPERVISOR': getRecord('Teresa').CPF,
    };
    const plan = importRecords([getRecord('Érico', changes)]);
    expect(plan.writtenFields).toEqual([
      { role: 'reader', roomId: getRoom('114').id, supervisorId: getStaffId('Teresa') },
    ]);
    expect(plan.affectedStaffIds).toEqual(['Érico', 'Teresa', 'Wágner'].map(getStaffId));
    expect(plan.missingCount).toBe(11);
  });

  it.each([{}, { SALA: '7', ESCOLA: 'colegio estadual ipe roxo' }])(
    'keeps the stored values of omitted columns, given %j',
    (changes) => {
      const record = { ...pick(getRecord('Lívia'), REQUIRED_TITLES), ...changes };
      expect(importRecords([record]).writes).toEqual([]);
    },
  );

  it('keeps a cancellation, with a warning, when the sheet has no status column', () => {
    getAssignments('Lívia').forEach((assignment) => (assignment.status = 'cancelled'));
    expect(importRecords([pick(getRecord('Lívia'), REQUIRED_TITLES)])).toMatchObject({
      writes: [],
      warnings: [expect.stringMatching(/Lívia.*stays cancelled/)],
    });
  });

  it('cancels missing assignments on request, and restores one that returns', () => {
    const plan = importRecords(ROSTER_RECORDS.slice(0, -1), { cancelMissing: true });
    expect(plan).toMatchObject({
      missingCount: 1,
      writtenFields: [{ status: 'cancelled' }],
      warnings: [expect.stringMatching(/Sala 3.*without staff/)],
    });
    expect(importRecords(ROSTER_RECORDS).writtenFields).toEqual([{ status: 'confirmed' }]);
  });

  it("changes an email only on request, and never to another person's", () => {
    const records = [getRecord('Érico', { 'E-MAIL': 'novo@example.org' })];
    expect(planRecords(records).errors).toEqual([expect.stringContaining('--update-emails')]);
    expect(importRecords(records, { updateEmails: true }).writtenFields).toEqual([
      { email: 'novo@example.org' },
    ]);
    const { errors } = planRecords([getRecord('Érico', { 'E-MAIL': 'yara@example.org' })], {
      updateEmails: true,
    });
    expect(errors).toEqual([expect.stringContaining(getRecord('Yara').CPF)]);
  });

  it("applies CRACHÁ to all of a person's shifts, keeps its zeros, and refuses to share it", () => {
    const plan = importRecords([getRecord('Lívia', { CRACHÁ: '0042' })]);
    expect(plan.writtenFields).toEqual([{ badgeCode: '0042' }, { badgeCode: '0042' }]);
    expect(importRecords(editRecords('Lívia', { CRACHÁ: '42' })).writes).toEqual([]);
    expect(planRecords([getRecord('Érico', { CRACHÁ: '0042' })]).errors).toEqual([
      expect.stringContaining('badge code of Lívia'),
    ]);
  });

  it('keeps wall-clock arrivals when FUSO changes the zone, which UF alone then keeps', () => {
    importRecords([getRecord('Yara', { FUSO: '-5' })]);
    expect(getAssignments('Ubiratã')[0].arrivalTime).toBe('2030-03-10T10:45:00.000Z');
    expect(importRecords([getRecord('Ubiratã')]).writes).toEqual([]);
  });

  it('moves omitted arrivals and shift ends with the date, unless the event has records', () => {
    importRecords(ROSTER_RECORDS, { shiftEndsAt: { morning: '2030-03-10T16:30:00.000Z' } });
    const plan = importRecords([getRecord('Yara')], { date: '2030-03-17' });
    expect(plan.recordConflicts).toMatchObject([{ field: 'eventId', id: 'exam' }]);
    expect(getAssignments('Érico')[0].arrivalTime).toBe('2030-03-17T09:45:00.000Z');
    expect(stored.events.get('exam').shiftEndsAt).toEqual({ morning: '2030-03-17T16:30:00.000Z' });
  });

  it.each([
    ['a renamed room', editRecords('114', { SALA: '115' }), ['roomId']],
    [
      'a renamed room with a row omitted',
      editRecords('114', { SALA: '115' }).toSpliced(3, 1),
      ['roomId'],
    ],
    ['a renamed site', editRecords('Manaus', { ESCOLA: 'Nova' }), ['siteId']],
    ['a move to a new room', [getRecord('Érico', { SALA: '8' })], []],
  ])('finds the records that %s could orphan', (_, records, expectedFields) => {
    expect(importRecords(records).recordConflicts.map(({ field }) => field)).toEqual(
      expectedFields,
    );
  });

  it('refuses a room label that needs its building', () => {
    importRecords([getRecord('Érico', { BLOCO: 'B' })]);
    expect(planRecords([omit(getRecord('Érico'), ['BLOCO'])]).errors).toEqual([
      expect.stringMatching(/column SALA.*Bloco A.*Bloco B/),
    ]);
  });

  it('warns of an inactive user and of a team whose supervisor left', () => {
    stored.staffUsers.get(getStaffId('Yara')).active = false;
    expect(importRecords([getRecord('Yara', { FUNÇÃO: 'Apoio' })]).warnings).toEqual([
      expect.stringMatching(/Yara.*inactive/),
      expect.stringContaining('supervisor of Ubiratã'),
    ]);
  });
});
