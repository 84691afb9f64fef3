import { truncateSync } from 'node:fs';
import { omit } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { extractDigits } from '../../../domain/cpf';
import { normalizeText } from '../../../domain/text';
import {
  convertToRows,
  formatCsv,
  getRecord,
  ROSTER_RECORDS,
  ROSTER_TEXT,
  writeTemporaryFile,
} from '../../../test/fixtures/roster';
import { parseRoster } from './parseRoster';
import { MAX_FILE_BYTES, MAX_ROW_COUNT, readSheet } from './readSheet';

const ROWS = convertToRows(ROSTER_RECORDS);
const [TITLES, ...DATA_ROWS] = ROWS;

async function readValues(content: string | Uint8Array, fileName?: string) {
  const { rows, errors } = parseRoster(await readSheet(writeTemporaryFile(content, fileName)));
  expect(errors).toEqual([]);
  return rows.map((row) => omit(row, ['rowNumber']));
}

describe('CSV', () => {
  it.each(
    Object.entries({
      commas: formatCsv(ROWS, ','),
      tabs: formatCsv(ROWS, '\t'),
      'a UTF-8 BOM': `\uFEFF${ROSTER_TEXT}`,
      'UTF-16LE': encode(formatCsv(ROWS, '\t'), 'utf-16le', { addBOM: true }),
      'UTF-16BE': encode(ROSTER_TEXT, 'utf-16be', { addBOM: true }),
      'UTF-16 without a BOM': encode(ROSTER_TEXT, 'utf-16le'),
      'Windows-1252': encode(ROSTER_TEXT.replaceAll("'", '’').replaceAll(';-', ';–'), 'cp1252'),
      'decomposed accents': ROSTER_TEXT.normalize('NFD'),
      'mixed line ends': ROSTER_TEXT.replace('\n', '\r').replace('\n', '\r\n'),
      'title rows': `sep=;\nEscala "final", por nome, CPF e escola\n\n${ROSTER_TEXT}`,
      'empty rows': ROSTER_TEXT.replaceAll('\n', '\n;;;\n \n'),
      'a repeated header': formatCsv(ROWS.toSpliced(5, 0, TITLES)),
      'reversed columns': formatCsv(ROWS.map((cells) => cells.toReversed())),
      'unaccented titles': formatCsv([TITLES.map(normalizeText), ...DATA_ROWS]),
      'quoted cells after spaces': ROWS.map((cells) => `"${cells.join('", "')}"`).join('\n'),
      'quoted cells between tabs': ROWS.map((cells) => `"${cells.join('"\t"')}"`).join('\n'),
      'a quoted empty first column': ROWS.map((cells) => `"","${cells.join('","')}"`).join('\n'),
    }),
  )('reads a file with %s as the clean one', async (_, content) => {
    expect(await readValues(content)).toEqual(await readValues(ROSTER_TEXT));
  });

  it.each(['João', 'Simões', 'Sá', 'ANDRÉ', 'Müller', 'MAÇÃ', 'Conceição'])(
    'reads %s, the only accented value of a one-row Windows-1252 file',
    async (name) => {
      const text = normalizeText(formatCsv(convertToRows([getRecord('Yara', { NOME: '?' })])));
      expect(await readValues(encode(text.replace('?', name), 'cp1252'))).toMatchObject([{ name }]);
    },
  );

  it('reads UTF-8 whose first accent is far into the file', async () => {
    const text = `${normalizeText(ROSTER_TEXT).repeat(200)}Conceição`;
    const { rows } = await readSheet(writeTemporaryFile(text));
    expect(rows.at(-1)).toEqual(['Conceição']);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const text = formatCsv([['Escala\nde março'], [''], TITLES, [''], DATA_ROWS[0]]);
    expect(parseRoster(await readSheet(writeTemporaryFile(text))).rows[0].rowNumber).toBe(5);
  });
});

describe('XLSX', () => {
  function convertToTypedCell(text: string) {
    if (/^\d\d:\d\d$/.test(text)) {
      return {
        value: Date.parse(`1970-01-01T${text}Z`) / 86_400_000,
        type: Number,
        format: 'hh:mm',
      };
    }
    return /^(?:[1-9]\d*|[\d.]{11}-\d\d)$/.test(text) ? Number(extractDigits(text)) : text || null;
  }

  it('reads numeric CPFs and times from the worksheet that has the header', async () => {
    const data = [['Escala'], [], ...ROWS.map((cells) => cells.map(convertToTypedCell))];
    const workbook = writeWorkbook([
      { sheet: 'Capa', data: [['Concurso']] },
      { sheet: 'Escala', data },
    ]);
    expect(await readValues(await workbook.toBuffer(), 'ESCALA.XLSX')).toEqual(
      await readValues(ROSTER_TEXT),
    );
  });

  it('refuses to choose between two rosters', async () => {
    const workbook = writeWorkbook(['Sábado', 'Domingo'].map((sheet) => ({ sheet, data: ROWS })));
    await expect(readValues(await workbook.toBuffer(), 'a.xlsx')).rejects.toThrow(
      '(Sábado, Domingo)',
    );
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', '', 'a.csv', 'no header'],
    [
      'a binary file',
      Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
      'a.xls',
      'save the sheet as',
    ],
    ['text named as a workbook', ROSTER_TEXT, 'a.xlsx', 'Cannot read'],
    ['an unclosed quote', `${ROSTER_TEXT}"Ana;1`, 'a.csv', 'line 12'],
  ])('refuses %s', async (_, content, fileName, message) => {
    await expect(readValues(content, fileName)).rejects.toMatchObject({
      name: 'InputError',
      message: expect.stringContaining(message),
    });
  });

  it('refuses one row over the limit', async () => {
    const text = formatCsv([TITLES]) + 'x\n'.repeat(MAX_ROW_COUNT + 1);
    await expect(readSheet(writeTemporaryFile(text))).rejects.toThrow('more than 500000 rows');
  });

  it('refuses a workbook one row over the limit without parsing it', async () => {
    const worksheet = strToU8('<row><c/></row>'.repeat(MAX_ROW_COUNT + 2));
    const filePath = writeTemporaryFile(
      zipSync({ 'xl/worksheets/sheet1.xml': worksheet }, { level: 0 }),
      'a.xlsx',
    );
    await expect(readSheet(filePath)).rejects.toThrow('more than 500000 rows');
  });

  it('refuses one byte over the limit', async () => {
    const filePath = writeTemporaryFile(ROSTER_TEXT);
    truncateSync(filePath, MAX_FILE_BYTES + 1);
    await expect(readSheet(filePath)).rejects.toThrow('limit of 200 MB');
  });
});
