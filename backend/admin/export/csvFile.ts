import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { DEFAULT_UTC_OFFSET_MINUTES, type Site } from '../../../domain/documents';
import { formatSiteTime } from '../../../domain/siteTime';

/** An instant that is written as wall-clock time at `site`, or else in Brasília. */
type TimeCell = { instant: string | null | undefined; site?: Site; isDateOnly?: boolean };
type Cell = string | number | boolean | TimeCell | null | undefined;

/** Each column's getter, by title. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;
export type Table = { titles: string[]; rows: Cell[][] };

/** Text that Excel would alter by reading it as a number, date or time. */
const ALTERED_TEXT_PATTERNS = [
  /^0\d+$/,
  /^\d{12,}$/,
  /^\d+(?:,\d+)?e[+-]?\d+$/i,
  /^\d+([/:.,-])\d+(?:\1\d+)*$/,
];

/** Prefixes an apostrophe, as `escape_formulas` does for text that Excel would evaluate. */
function formatText(text: string): string {
  const trimmedText = text.trim();
  const isAltered = ALTERED_TEXT_PATTERNS.some((pattern) => pattern.test(trimmedText));
  return isAltered ? `'${trimmedText}` : trimmedText;
}

function formatCell(cell: Cell): string | number {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'number') return cell;
  if (typeof cell === 'string') return formatText(cell);
  if (typeof cell === 'boolean') return cell ? 'Sim' : 'Não';
  const utcOffsetMinutes = cell.site?.utcOffsetMinutes ?? DEFAULT_UTC_OFFSET_MINUTES;
  const pattern = cell.isDateOnly ? 'dd/MM/yyyy' : 'dd/MM/yyyy HH:mm:ss';
  return cell.instant ? formatSiteTime(cell.instant, utcOffsetMinutes, pattern) : '';
}

export function buildTable<Row>(rows: readonly Row[], columns: Columns<Row>): Table {
  const getters = Object.values(columns);
  return {
    titles: Object.keys(columns),
    rows: rows.map((row) => getters.map((getCell) => getCell(row))),
  };
}

/** Writes the CSV dialect of a Brazilian Excel: UTF-8 with a BOM, semicolons and CRLF. */
export function writeCsvFile(filePath: string, { titles, rows }: Table): Promise<void> {
  function* generateRecords() {
    yield titles;
    for (const cells of rows) yield cells.map(formatCell);
  }
  return pipeline(
    generateRecords,
    stringify({
      bom: true,
      delimiter: ';',
      record_delimiter: 'windows',
      escape_formulas: true,
      // A spreadsheet that also splits on these could otherwise start a formula mid-text.
      quoted_match: /[,\t]/,
    }),
    createWriteStream(filePath),
  );
}
