import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { utc } from '@date-fns/utc';
import { parse } from 'csv-parse/sync';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';
import readWorkbook, { type Row } from 'read-excel-file/node';
import { formatSiteTime } from '../../../domain/siteTime';
import { InputError } from '../inputError';
import {
  COLUMN_TITLES,
  findHeaderIndex,
  HEADER_SEARCH_ROW_COUNT,
  REQUIRED_COLUMNS,
} from './columns';
import { hasOversizedWorksheet } from './worksheetSize';

export const MAX_FILE_BYTES = 200_000_000;
export const MAX_ROW_COUNT = 500_000;

/** Without this allowlist, a short Windows-1252 file can be detected as another code page. */
const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'];
const DELIMITERS = [';', ',', '\t'];

const MISSING_HEADER_MESSAGE =
  `no header in the first ${HEADER_SEARCH_ROW_COUNT} rows; expected the columns ` +
  REQUIRED_COLUMNS.map((column) => COLUMN_TITLES[column]).join(', ');
const ROW_LIMIT_MESSAGE = `more than ${MAX_ROW_COUNT} rows; split the file by site`;

/** Cell text by row and column. Empty rows are kept, so an index plus 1 is the sheet's row number. */
export type Sheet = { rows: string[][]; headerIndex: number };

function parseCsv(text: string, delimiter: string, maxRowCount?: number): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    to: maxRowCount,
  });
}

/** Counts the lines that hold a value, which is far quicker than parsing them. */
function countContentLines(text: string): number {
  return text.match(/[^\s;,"].*/g)?.length ?? 0;
}

function readCsv(bytes: Buffer): Sheet {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_FILE_BYTES,
  });
  if (!encoding) throw new Error('not a text file; save the sheet as .csv or .xlsx');
  const text = decode(bytes, encoding);

  for (const delimiter of DELIMITERS) {
    const headerIndex = findHeaderIndex(parseCsv(text, delimiter, HEADER_SEARCH_ROW_COUNT));
    if (headerIndex === -1) continue;
    if (countContentLines(text) - headerIndex - 1 > MAX_ROW_COUNT) {
      throw new Error(ROW_LIMIT_MESSAGE);
    }
    return { rows: parseCsv(text, delimiter), headerIndex };
  }
  throw new Error(MISSING_HEADER_MESSAGE);
}

/** A time without a date is stored as a fraction of the workbook's epoch day, in 1899 or 1904. */
function formatCell(cell: Row[number]): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  const pattern = cell.getUTCFullYear() <= 1904 ? 'HH:mm' : 'dd/MM/yyyy HH:mm';
  return formatSiteTime(roundToNearestMinutes(cell, { in: utc }).toISOString(), 0, pattern);
}

async function readXlsx(bytes: Buffer): Promise<Sheet> {
  if (hasOversizedWorksheet(bytes, MAX_ROW_COUNT + 1)) throw new Error(ROW_LIMIT_MESSAGE);
  const workbook = await readWorkbook(bytes).catch((error: Error) => {
    // The reader can also fail on a valid workbook near the row limit.
    throw new Error(`${error.message}; save the sheet as .csv`, { cause: error });
  });
  const worksheets = workbook
    .map(({ sheet: name, data }) => {
      const rows = data.map((cells) => cells.map(formatCell));
      return { name, rows, headerIndex: findHeaderIndex(rows) };
    })
    .filter(({ headerIndex }) => headerIndex !== -1);

  const [worksheet] = worksheets;
  if (!worksheet) throw new Error(MISSING_HEADER_MESSAGE);
  if (worksheets.length > 1) {
    const names = worksheets.map(({ name }) => name).join(', ');
    throw new Error(`several worksheets hold a roster (${names}); save each as its own file`);
  }
  const { rows, headerIndex } = worksheet;
  return { rows, headerIndex };
}

/** Reads a CSV file, or the one worksheet of an XLSX file that has a roster header. */
export async function readSheet(filePath: string): Promise<Sheet> {
  try {
    const { size } = await stat(filePath);
    if (size > MAX_FILE_BYTES) {
      throw new Error(`${size} bytes exceed the limit of ${MAX_FILE_BYTES / 1e6} MB`);
    }
    const bytes = await readFile(filePath);
    return extname(filePath).toLowerCase() === '.xlsx' ? await readXlsx(bytes) : readCsv(bytes);
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new InputError(`Cannot read ${filePath}: ${reason}`, { cause: error });
  }
}
