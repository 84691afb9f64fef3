import { resolve } from 'node:path';
import { InvalidArgumentError } from 'commander';
import { reasonSchema } from '../../domain/actions/schemas';
import { DEFAULT_UTC_OFFSET_MINUTES, eventSchema } from '../../domain/documents';
import { idSchema, SHIFTS } from '../../domain/fields';
import { MAX_NAME_LENGTH, MAX_REASON_LENGTH } from '../../domain/limits';
import { SHIFT_LABELS } from './labels';
import { isSameName } from './matchKey';
import { parseCpf, parseTimeOfDay, parseUtcOffsetHours } from './roster/rowSchema';

export type ZonedTime = { time: string; utcOffsetMinutes: number };

function createParser<Value>(expectation: string, parse: (text: string) => Value | undefined) {
  return (text: string): Value => {
    const value = parse(text.trim());
    if (value === undefined) throw new InvalidArgumentError(`Expected ${expectation}.`);
    return value;
  };
}

/** `npm run` changes to the package's directory, and names the caller's in `INIT_CWD`. */
export function parsePathArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

export const parsePdfPathArgument = createParser('a file name that ends in .pdf', (text) =>
  /\.pdf$/i.test(text) ? parsePathArgument(text) : undefined,
);

export const parseIdArgument = createParser(
  'a document id without "/"',
  (text) => idSchema.safeParse(text).data,
);

export const parseTitleArgument = createParser(
  `1 to ${MAX_NAME_LENGTH} characters`,
  (text) => eventSchema.shape.title.max(MAX_NAME_LENGTH).safeParse(text).data,
);

export const parseDateArgument = createParser(
  'a date as YYYY-MM-DD',
  (text) => eventSchema.shape.date.safeParse(text).data,
);

export const parseCpfArgument = createParser('a CPF with valid check digits', parseCpf);

export const parseShiftArgument = createParser('morning, afternoon, manhã or tarde', (text) =>
  SHIFTS.find((shift) => isSameName(shift, text) || isSameName(SHIFT_LABELS[shift], text)),
);

export const parseReasonArgument = createParser(
  `1 to ${MAX_REASON_LENGTH} characters`,
  (text) => reasonSchema.safeParse(text).data,
);

export const parseZonedTimeArgument = createParser(
  'a time such as 13:30 (Brasília) or 12:30-04:00',
  (text): ZonedTime | undefined => {
    const [, timeText = '', offsetText] = /^([^-]*)(-.*)?$/.exec(text) ?? [];
    const time = parseTimeOfDay(timeText);
    const hours = offsetText ? parseUtcOffsetHours(offsetText) : DEFAULT_UTC_OFFSET_MINUTES / 60;
    return time && hours ? { time, utcOffsetMinutes: hours * 60 } : undefined;
  },
);
