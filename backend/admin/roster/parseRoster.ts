import { difference, isEqual, uniq } from 'es-toolkit';
import { InputError } from '../inputError';
import { COLUMN_TITLES, findColumn, REQUIRED_COLUMNS, type Column } from './columns';
import type { Sheet } from './readSheet';
import { createRowError, type RowError } from './rowError';
import { parseCpf, rowSchema, type RosterRow } from './rowSchema';

export type Roster = {
  /** The rows whose every cell is valid. */
  rows: RosterRow[];
  errors: RowError[];
  /** CPFs of the other rows, so that a reference to one is not reported as a second error. */
  invalidRowCpfs: Set<string>;
  unknownColumnTitles: string[];
};

/** Undoes what word processors, web pages and fixed-width exports add to a value. */
function cleanCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .replace(/^-+$/, '');
}

function parseHeader(titles: readonly string[]): (Column | undefined)[] {
  const columns = titles.map(findColumn);
  const knownColumns = columns.filter((column) => column !== undefined);
  const formatTitles = (items: Column[]) => items.map((item) => COLUMN_TITLES[item]).join(', ');

  const missingColumns = difference(REQUIRED_COLUMNS, knownColumns);
  if (missingColumns.length > 0) {
    throw new InputError(`The header lacks required columns: ${formatTitles(missingColumns)}`);
  }
  const repeatedColumns = knownColumns.filter((item, index) => knownColumns.indexOf(item) < index);
  if (repeatedColumns.length > 0) {
    throw new InputError(`The header repeats columns: ${formatTitles(repeatedColumns)}`);
  }
  return columns;
}

/** Validates each cell on its own. The values of unknown columns go no further than this. */
export function parseRoster({ rows, headerIndex }: Sheet): Roster {
  const titles = rows[headerIndex]?.map(cleanCell) ?? [];
  const columns = parseHeader(titles);
  const roster: Roster = {
    rows: [],
    errors: [],
    invalidRowCpfs: new Set(),
    unknownColumnTitles: uniq(titles.filter((title, index) => title && !columns[index])),
  };

  const parseRow = (cells: string[], rowNumber: number) => {
    const values: Partial<Record<Column, string | null>> = {};
    columns.forEach((column, index) => {
      if (column) values[column] = cells[index] || null;
    });
    const { data, error } = rowSchema.safeParse(values);
    const extraIndex = cells.findIndex((cell, index) => cell && index >= titles.length);

    if (extraIndex !== -1) {
      roster.errors.push({
        rowNumber,
        columnTitle: String(extraIndex + 1),
        value: cells[extraIndex] ?? '',
        message: 'is beyond the last header column; quote any value that contains the delimiter',
      });
    } else if (error) {
      for (const { path, message } of error.issues) {
        const column = path[0] as Column;
        roster.errors.push(createRowError({ rowNumber }, column, values[column], message));
      }
    } else {
      roster.rows.push({ ...data, rowNumber });
      return;
    }
    const cpf = parseCpf(values.cpf ?? '');
    if (cpf) roster.invalidRowCpfs.add(cpf);
  };

  rows.forEach((rawCells, index) => {
    const cells = rawCells.map(cleanCell);
    const isDataRow = index > headerIndex && cells.some(Boolean) && !isEqual(cells, titles);
    if (isDataRow) parseRow(cells, index + 1);
  });

  if (roster.rows.length === 0 && roster.errors.length === 0) {
    throw new InputError('The sheet has no rows below its header');
  }
  return roster;
}
