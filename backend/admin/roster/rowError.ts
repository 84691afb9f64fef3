import { sortBy, uniq } from 'es-toolkit';
import { COLUMN_TITLES, type Column } from './columns';

export type RowError = {
  /** As a spreadsheet shows it: 1-based, counting title and empty rows. */
  rowNumber: number;
  /** The column's title, or its 1-based position if it has none. */
  columnTitle: string;
  value: string;
  message: string;
};

export function createRowError(
  { rowNumber }: { rowNumber: number },
  column: Column,
  value: string | number | null | undefined,
  message: string,
): RowError {
  return { rowNumber, columnTitle: COLUMN_TITLES[column], value: String(value ?? ''), message };
}

export function formatRowError({ rowNumber, columnTitle, value, message }: RowError): string {
  return `Row ${rowNumber}, column ${columnTitle}, value ${JSON.stringify(value)}: ${message}`;
}

/** Formats errors in row order. An error repeated for both shifts of a row is listed once. */
export function formatRowErrors(errors: readonly RowError[]): string[] {
  return uniq(sortBy(errors, ['rowNumber']).map(formatRowError));
}
