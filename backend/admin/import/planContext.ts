import { isNil } from 'es-toolkit';
import type { RandomInt } from '../../../domain/badgeCode';
import type { ExamEvent } from '../../../domain/documents';
import type { Shift } from '../../../domain/fields';
import type { EventData } from '../eventData';
import type { Column } from '../roster/columns';
import type { Roster } from '../roster/parseRoster';
import { createRowError, type RowError } from '../roster/rowError';
import type { RosterRow } from '../roster/rowSchema';

export type ImportOptions = {
  eventId: string;
  title: string;
  date: string;
  /** ISO 8601 instants. An omitted shift keeps its stored end. */
  shiftEndsAt: Partial<Record<Shift, string>>;
  cancelMissing: boolean;
  updateEmails: boolean;
};

/** `staffUsers` also holds every stored user with a CPF or an email that is in the roster. */
export type StoredState = Omit<EventData, 'event'> & { event: ExamEvent | undefined };

export type RandomSource = { generateId(): string; randomInt: RandomInt };

export type PlanContext = RandomSource & {
  roster: Roster;
  options: ImportOptions;
  stored: StoredState;
  /** Starts as a copy of `stored`. Each planning step replaces or adds documents. */
  planned: EventData;
  errors: RowError[];
};

/** Rows that describe the same staff user, site or room. */
export type RowGroup = [RosterRow, ...RosterRow[]];

type ScalarColumn = Exclude<Column, 'role' | 'shifts'>;

/** Returns the first value that `rows` give in `column`, and reports each row that gives another. */
export function resolveSharedValue<Name extends ScalarColumn>(
  { errors }: PlanContext,
  rows: readonly RosterRow[],
  column: Name,
  subject: string,
  isSame = (left: string, right: string) => left === right,
): NonNullable<RosterRow[Name]> | undefined {
  const [first, ...others] = rows.filter((row) => !isNil(row[column]));
  if (!first) return undefined;
  for (const row of others) {
    if (isSame(String(row[column]), String(first[column]))) continue;
    const message = `row ${first.rowNumber} gives "${first[column]}" for the same ${subject}`;
    errors.push(createRowError(row, column, row[column], message));
  }
  return first[column] ?? undefined;
}
