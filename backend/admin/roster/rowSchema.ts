import { z } from 'zod';
import { scannedCodeSchema } from '../../../domain/actions/schemas';
import { CPF_LENGTH, extractDigits, isValidCpf } from '../../../domain/cpf';
import { emailSchema } from '../../../domain/credentials';
import type { Assignment } from '../../../domain/documents';
import { SHIFTS, type Role, type Shift } from '../../../domain/fields';
import { MAX_CODE_LENGTH, MAX_NAME_LENGTH } from '../../../domain/limits';
import { ROLE_LABELS, SHIFT_LABELS, STATUS_LABELS } from '../labels';
import { getMatchKey } from '../matchKey';
import type { Column } from './columns';
import { UTC_OFFSET_HOURS_BY_STATE } from './states';

const MINUTES_PER_DAY = 24 * 60;

/** Returns `undefined` for text that is not a valid value. */
type CellParser<Value> = (text: string) => Value | undefined;

function createKeywordParser<Value>(entries: [Value, string[]][]): CellParser<Value> {
  const valuesByKey = new Map(
    entries.flatMap(([value, keywords]) => keywords.map((word) => [getMatchKey(word), value])),
  );
  return (text) => valuesByKey.get(getMatchKey(text));
}

// A label such as `Ledor(a)` has the same match key as the feminine `Ledora`.
const parseKnownRole = createKeywordParser<Role>([
  ['coordinator', [ROLE_LABELS.coordinator, 'Coordenador']],
  ['supervisor', [ROLE_LABELS.supervisor, 'Supervisor']],
  ['room_supervisor', [ROLE_LABELS.room_supervisor, 'Chefa de sala']],
  ['proctor', [ROLE_LABELS.proctor]],
  ['reader', [ROLE_LABELS.reader, 'Ledor']],
  ['interpreter', [ROLE_LABELS.interpreter]],
  ['other', [ROLE_LABELS.other]],
]);

const parseShifts = createKeywordParser<readonly Shift[]>([
  [['morning'], [SHIFT_LABELS.morning, 'Matutino']],
  [['afternoon'], [SHIFT_LABELS.afternoon, 'Vespertino']],
  [SHIFTS, ['Integral', 'Manhã e tarde']],
]);

const parseStatus = createKeywordParser<Assignment['status']>([
  ['confirmed', [STATUS_LABELS.confirmed, 'Confirmada']],
  ['invited', [STATUS_LABELS.invited, 'Convidada']],
  ['cancelled', [STATUS_LABELS.cancelled, 'Cancelada']],
]);

const parseState = createKeywordParser(
  [...UTC_OFFSET_HOURS_BY_STATE.keys()].map((state) => [state, [state]]),
);

function parseRole(text: string): Pick<Assignment, 'role' | 'roleLabel'> {
  const role = parseKnownRole(text);
  return role ? { role, roleLabel: null } : { role: 'other', roleLabel: text };
}

/** Restores the leading zeros that a spreadsheet drops from a CPF stored as a number. */
export function parseCpf(text: string): string | undefined {
  const digits = extractDigits(text.replace(/[.,]0$/, '')).padStart(CPF_LENGTH, '0');
  return /^'?[\d .\-/]+$/.test(text) && isValidCpf(digits) ? digits : undefined;
}

/** Accepts only Brazil's zones, so that a `3` typed for `-3` cannot shift a site by six hours. */
export function parseUtcOffsetHours(text: string): number | undefined {
  const hours = /^(?:utc|gmt)? ?-0?([2-5])(?:h|:00|[.,]0+)?$/i.exec(text)?.[1];
  return hours === undefined ? undefined : -Number(hours);
}

/** Accepts `40`, `40,0` and `4,00E+01`. Refuses `1.000`, which is 1 or 1000 by locale. */
function parseCount(text: string): number | undefined {
  const count = Number(text.replace(',', '.'));
  const isUnambiguous = /^\d+(?:[.,]00?|(?:[.,]\d+)?e\+?\d+)?$/i.test(text);
  return isUnambiguous && Number.isSafeInteger(count) ? count : undefined;
}

function parseMinuteOfDay(text: string): number | undefined {
  if (/^0[.,]\d+$/.test(text)) return Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY);
  const match = /^(\d\d?)(?:h|[:h]([0-5]\d)(?::[0-5]\d)?(?:h|min)?)(?:([ap])m)?$/.exec(
    text.replaceAll(' ', '').toLowerCase(),
  );
  if (!match) return undefined;
  const [, hours, minutes = 0, meridiem] = match;
  const hour = meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  return hour * 60 + Number(minutes);
}

/** Converts `6:30`, `06h30`, `6h`, `6:30:00 AM` or a spreadsheet's fraction of a day to `HH:mm`. */
export function parseTimeOfDay(text: string): string | undefined {
  const minuteOfDay = parseMinuteOfDay(text);
  if (minuteOfDay === undefined || minuteOfDay >= MINUTES_PER_DAY) return undefined;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** A long numeric code that a spreadsheet saved as `1,23457E+15` has lost its digits. */
function parseBadgeCode(text: string): string | undefined {
  return /^[\d.,]+e\+\d+$/i.test(text) ? undefined : scannedCodeSchema.safeParse(text).data;
}

const cellSchema = z
  .string('a value is required')
  .refine((text) => !/^#(?:N\/[AD]|[A-ZÚ/0]+[!?]|#+)$/.test(text), 'is a spreadsheet error')
  .refine((text) => !/[\p{Cc}\uFFFD]/u.test(text), 'contains a control or undecodable character');

const textSchema = cellSchema.max(MAX_NAME_LENGTH, `exceeds ${MAX_NAME_LENGTH} characters`);

function defineCell<Value>(parseCell: CellParser<Value>, expectation: string) {
  return cellSchema.transform((text, context) => {
    const value = parseCell(text);
    if (value === undefined) context.addIssue(`expected ${expectation}`);
    return value ?? z.NEVER;
  });
}

const cpfCellSchema = defineCell(parseCpf, 'a CPF with valid check digits');
const countCellSchema = defineCell(parseCount, 'a whole number with no thousands separator');

/** In an optional field, `null` is an empty cell and `undefined` a column that the sheet lacks. */
export const rowSchema = z.object({
  name: textSchema,
  cpf: cpfCellSchema,
  email: defineCell((text) => emailSchema.safeParse(text).data, 'an email address'),
  role: textSchema.transform(parseRole),
  city: textSchema,
  state: defineCell(parseState, 'a state abbreviation such as SP').nullish(),
  utcOffsetHours: defineCell(parseUtcOffsetHours, 'hours from UTC, from -5 to -2').nullish(),
  school: textSchema,
  address: textSchema.nullish(),
  building: textSchema.nullish(),
  floor: textSchema.nullish(),
  roomLabel: textSchema.nullish(),
  capacity: countCellSchema.nullish(),
  expectedCandidates: countCellSchema.nullish(),
  shifts: defineCell(parseShifts, 'Manhã, Tarde or Integral'),
  arrivalTime: defineCell(parseTimeOfDay, 'a time such as 06:30'),
  supervisorCpf: cpfCellSchema.nullish(),
  status: defineCell(parseStatus, 'Confirmado, Convidado or Cancelado').nullish(),
  badgeCode: defineCell(
    parseBadgeCode,
    `a code of at most ${MAX_CODE_LENGTH} characters, not in exponent notation`,
  ).nullish(),
} satisfies Record<Column, z.ZodType>);

export type RosterRow = z.infer<typeof rowSchema> & { rowNumber: number };
