import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { beforeEach, expect, it } from 'vitest';
import { sendComplaint } from '../../../backend/complaints/sendComplaint';
import { createTemporaryDirectory, ROSTER_RECORDS } from '../../fixtures/roster';
import { createBackOffice, EXAM_DATE } from './backOffice';

let office: ReturnType<typeof createBackOffice>;

beforeEach(async () => {
  office = createBackOffice();
  await office.importRecords(ROSTER_RECORDS);
});

async function exportFiles(...args: string[]) {
  const directory = path.join(createTemporaryDirectory(), 'export');
  const result = await office.runCommand(
    'export-records',
    '--output-directory',
    directory,
    ...args,
  );
  const files = Object.fromEntries(
    readdirSync(directory).map((name) => [
      name,
      parse(readFileSync(path.join(directory, name)), { bom: true, columns: true, delimiter: ';' }),
    ]),
  );
  const findAttendance = (givenName: string) =>
    files['attendance.csv'].find(({ Nome }) => Nome.startsWith(givenName));
  return { ...result, files, findAttendance };
}

it('exports worked time in site time, with its flags', async () => {
  await office.recordAction('Érico', 'recordCheckIn', { time: '06:40' });
  const actionId = await office.recordAction('Wágner', 'recordWorkStart', {
    subject: 'Érico',
    time: '06:41',
  });
  await office.recordAction('Wágner', 'revertWorkEntry', {
    subject: 'Érico',
    actionId,
    reason: 'Engano',
  });
  await office.recordAction('Wágner', 'recordWorkStart', { subject: 'Érico', time: '07:00' });
  await office.recordAction('Teresa', 'recordWorkEnd', { subject: 'Érico', time: '12:15' });
  await office.recordAction('Yara', 'recordWorkStart', { time: '06:00', clockSkewMs: 600_000 });
  const { exitCode, files, findAttendance } = await exportFiles();

  expect(exitCode).toBe(0);
  expect(Object.keys(files)).toEqual([
    'absences.csv',
    'attendance.csv',
    'envelopes.csv',
    'rejected-actions.csv',
  ]);
  expect(files['attendance.csv']).toHaveLength(11);
  expect(findAttendance('Érico')).toEqual({
    Nome: 'Érico Assunção',
    CPF: '007.001.004-82',
    Cidade: 'Londrina',
    Escola: 'Colégio Estadual Ipê Roxo',
    Bloco: 'A',
    Andar: 'Térreo',
    Sala: "'07",
    Turno: 'Manhã',
    Função: 'Fiscal de sala',
    Situação: 'Confirmado',
    'Check-in': '10/03/2024 06:40:00',
    Entrada: '10/03/2024 07:00:00',
    Saída: '10/03/2024 12:15:00',
    'Minutos trabalhados': '315',
    'Entrada registrada por': 'Wágner Simões',
    'Saída registrada por': 'Teresa Quintão',
    'Registro próprio': 'Não',
    'Relógio divergente': 'Não',
    'Registro desfeito': 'Sim',
    'Sem saída': 'Não',
  });
  expect(findAttendance('Yara')).toMatchObject({
    Entrada: '10/03/2024 05:00:00',
    'Minutos trabalhados': '',
    'Registro próprio': 'Sim',
    'Relógio divergente': 'Sim',
    'Registro desfeito': 'Não',
    'Sem saída': 'Sim',
  });
});

it('credits substituted, cancelled and deleted holders with their own work', async () => {
  const references = {};
  for (const subject of ['Érico', 'Lívia', 'Zacarias']) {
    await office.recordAction('Teresa', 'recordWorkStart', { subject });
    references[subject] = office.database.doc(
      `assignments/${(await office.readPerson(subject)).assignment.id}`,
    );
  }
  await references.Érico.update({ staffId: (await office.readPerson('Glória')).id });
  await references.Lívia.update({ status: 'cancelled' });
  await references.Zacarias.delete();
  await office.recordAction('Teresa', 'recordWorkStart', { subject: 'Glória', time: '09:00' });
  await office.recordAction('Teresa', 'recordWorkEnd', { subject: 'Glória', time: '12:00' });
  const { findAttendance } = await exportFiles();

  const startOnly = { Entrada: '10/03/2024 07:00:00', Saída: '' };
  expect(['Glória', 'Érico', 'Lívia', 'Zacarias'].map(findAttendance)).toMatchObject([
    { Situação: 'Confirmado', 'Check-in': '10/03/2024 09:00:00', 'Minutos trabalhados': '180' },
    { Situação: 'Substituído', ...startOnly },
    { Situação: 'Cancelado', ...startOnly },
    { Situação: 'Escala não encontrada', ...startOnly },
  ]);
});

it('lists every room in use with its record, or with who is responsible', async () => {
  await office.recordAction('Lívia', 'submitAbsenceReport', {
    declaredCount: 2,
    codes: ['0012', '0034'],
  });
  await office.recordAction('Ubiratã', 'saveAbsenceDraft', {
    declaredCount: 3,
    codes: ['0056'],
    revision: 1,
  });
  await office.recordAction('Wágner', 'recordEnvelopeReceipt', {
    subject: 'Lívia',
    envelopeCount: 2,
    deliveredBy: 'Lívia',
    discrepancy: true,
    notes: '=1 lacre; "rompido"',
  });
  const { files } = await exportFiles();

  expect(files['absences.csv']).toMatchObject([
    { Situação: 'Enviado', Ausentes: '2', Presentes: '30', 'Códigos dos ausentes': '0012 | 0034' },
    { Situação: 'Sem registro', Sala: '114', Turno: 'Tarde', Responsável: 'Noêmia Paixão' },
    { Situação: 'Rascunho', Presentes: '', 'Códigos dos ausentes': "'0056" },
  ]);
  expect(files['envelopes.csv']).toMatchObject([
    {
      Situação: 'Recebido',
      Envelopes: '2',
      Divergência: 'Sim',
      Observações: `'=1 lacre; "rompido"`,
    },
    { Situação: 'Sem registro', Responsável: 'Wágner Simões' },
    { Situação: 'Sem registro', Responsável: 'Yara Macêdo' },
  ]);
});

it('lists rejected actions, also those whose target no longer exists', async () => {
  await office.recordAction('Érico', 'recordCheckIn');
  await office.sendAction('Wágner', 'recordWorkEnd', { subject: 'Érico' });
  await office.sendAction('Érico', 'recordCheckIn', { time: '08:00', assignmentId: 'deleted' });

  expect((await exportFiles()).files['rejected-actions.csv']).toMatchObject([
    {
      Ação: 'Saída',
      Motivo: 'Saída sem entrada',
      'Colaborador(a)': 'Érico Assunção',
      'Registrado por': 'Wágner Simões',
    },
    { Ação: 'Check-in', 'Código do erro': 'not_found', 'Registrado em': '10/03/2024 08:00:00' },
  ]);
});

it('exports complaints on request, an anonymous one with no sender or time', async () => {
  const { authId, email } = await office.readPerson('Érico');
  const text = '-A diária ainda não foi depositada.';
  for (const anonymous of [false, true]) {
    await sendComplaint(
      { ...office, clock: { now: () => Date.parse(`${EXAM_DATE}T18:00Z`) } },
      {
        auth: { uid: authId, token: { email } },
        data: { requestId: String(anonymous), category: 'payment', text, anonymous },
      },
    );
  }
  expect((await exportFiles('--complaints')).files['complaints.csv']).toMatchObject([
    { Data: '10/03/2024', Nome: '', CPF: '', 'E-mail': '', Categoria: 'Pagamento' },
    { Data: '10/03/2024 15:00:00', Nome: 'Érico Assunção', Texto: `'${text}` },
  ]);
});

it('exports the rest and exits with 4 when a document is malformed', async () => {
  const assignmentPath = `assignments/${(await office.readPerson('Érico')).assignment.id}`;
  await office.database.doc(assignmentPath).update({ role: 'fiscal' });
  const { exitCode, stderr, files } = await exportFiles();

  expect(exitCode).toBe(4);
  expect(stderr).toContain(`${assignmentPath}: role`);
  expect(files['attendance.csv']).toHaveLength(10);
});
