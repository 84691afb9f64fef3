import { omit } from 'es-toolkit';
import { expect, it } from 'vitest';
import { convertToRows, getRecord, type RosterRecord } from '../../../test/fixtures/roster';
import { findColumn } from './columns';
import { parseRoster } from './parseRoster';

function parseRecord(record: RosterRecord) {
  return parseRoster({ rows: convertToRows([record]), headerIndex: 0 });
}

it.each([
  ['NOME', ' Érico\u00a0\n D’Ávila\0', "Érico D'Ávila"],
  ['CPF', '700100482', '00700100482'],
  ['CPF', '700100482.0', '00700100482'],
  ['CPF', "'00700100482", '00700100482'],
  ['E-MAIL', 'Erico@Example.ORG\u200b', 'erico@example.org'],
  ['FUNÇÃO', 'SUPERVISORA', { role: 'supervisor', roleLabel: null }],
  ['FUNÇÃO', 'Coordenador(a)', { role: 'coordinator', roleLabel: null }],
  ['FUNÇÃO', 'Chefa de Sala', { role: 'room_supervisor', roleLabel: null }],
  ['FUNÇÃO', 'interprete de libras', { role: 'interpreter', roleLabel: null }],
  ['FUNÇÃO', 'Auxiliar de coordenador', { role: 'other', roleLabel: 'Auxiliar de coordenador' }],
  ['UF', 'ac', 'AC'],
  ['FUSO', 'UTC−04:00', -4],
  ['SALA', '—', null],
  ['CAPACIDADE', '40,00', 40],
  ['CAPACIDADE', '4,00E+01', 40],
  ['INSCRITOS', '0', 0],
  ['TURNO', 'integral', ['morning', 'afternoon']],
  ['CHEGADA', '6:30', '06:30'],
  ['CHEGADA', '06h30', '06:30'],
  ['CHEGADA', '6H30min', '06:30'],
  ['CHEGADA', '6h', '06:00'],
  ['CHEGADA', '06:30:00', '06:30'],
  ['CHEGADA', '12:30:00 PM', '12:30'],
  ['CHEGADA', '1:15 PM', '13:15'],
  ['CHEGADA', '0,270833333', '06:30'],
  ['SITUAÇÃO', 'cancelada', 'cancelled'],
  ['CRACHÁ', '000123', '000123'],
])('reads %s %j', (title, text, expected) => {
  const { rows, errors } = parseRecord(getRecord('Érico', { [title]: text }));
  expect(errors).toEqual([]);
  expect(rows[0][findColumn(title)]).toEqual(expected);
});

it.each([
  ['NOME', ''],
  ['NOME', '#N/D'],
  ['NOME', 'Jo\uFFFDo'],
  ['NOME', 'a'.repeat(201)],
  ['CPF', '007.001.004-83'],
  ['CPF', '111.111.111-11'],
  ['CPF', '7,001E+10'],
  ['E-MAIL', 'erico@example'],
  ['FUNÇÃO', '#REF!'],
  ['UF', 'XX'],
  ['FUSO', '3'],
  ['CAPACIDADE', '1.000'],
  ['CAPACIDADE', '30,5'],
  ['INSCRITOS', '-1'],
  ['TURNO', 'Noite'],
  ['CHEGADA', '6.30'],
  ['CHEGADA', '24:00'],
  ['CHEGADA', '6:75'],
  ['SITUAÇÃO', 'Talvez'],
  ['CRACHÁ', '1,23457E+15'],
])('refuses %s %j', (columnTitle, value) => {
  expect(parseRecord(getRecord('Érico', { [columnTitle]: value }))).toMatchObject({
    rows: [],
    errors: [{ rowNumber: 2, columnTitle, value }],
  });
});

it('names unknown columns and keeps none of their values', () => {
  const roster = parseRecord(getRecord('Érico', { Banco: 'conta-4471', Telefone: '99999-0000' }));
  expect(roster.unknownColumnTitles).toEqual(['Banco', 'Telefone']);
  expect(JSON.stringify(roster)).not.toMatch(/conta-4471|99999/);
});

it('refuses a row whose cells were shifted by an unquoted delimiter', () => {
  const [titles, cells] = convertToRows([getRecord('Érico')]);
  const { errors } = parseRoster({ rows: [titles, cells.toSpliced(8, 0, '310')], headerIndex: 0 });
  expect(errors).toMatchObject([{ rowNumber: 2, columnTitle: '18', value: 'Confirmado' }]);
});

it('refuses a header with a missing or repeated column, or with no rows', () => {
  const record = getRecord('Érico');
  expect(() => parseRecord(omit(record, ['CPF', 'TURNO']))).toThrow('required columns: CPF, TURNO');
  expect(() => parseRecord({ ...record, Email: '' })).toThrow('repeats columns: E-MAIL');
  expect(() => parseRoster({ rows: [Object.keys(record)], headerIndex: 0 })).toThrow('no rows');
});
