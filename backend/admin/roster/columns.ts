import { getMatchKey } from '../matchKey';

export const COLUMN_TITLES = {
  name: 'NOME',
  cpf: 'CPF',
  email: 'E-MAIL',
  role: 'FUNÇÃO',
  city: 'CIDADE',
  state: 'UF',
  utcOffsetHours: 'FUSO',
  school: 'ESCOLA',
  address: 'ENDEREÇO',
  building: 'BLOCO',
  floor: 'ANDAR',
  roomLabel: 'SALA',
  capacity: 'CAPACIDADE',
  expectedCandidates: 'INSCRITOS',
  shifts: 'TURNO',
  arrivalTime: 'CHEGADA',
  supervisorCpf: 'CPF DO SUPERVISOR',
  status: 'SITUAÇÃO',
  badgeCode: 'CRACHÁ',
} as const;
export type Column = keyof typeof COLUMN_TITLES;

export const REQUIRED_COLUMNS: readonly Column[] = [
  'name',
  'cpf',
  'email',
  'role',
  'city',
  'school',
  'shifts',
  'arrivalTime',
];

/** The header must be among this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
const MIN_HEADER_COLUMN_COUNT = 4;

const COLUMNS_BY_KEY = new Map(
  Object.entries(COLUMN_TITLES).map(([column, title]) => [getMatchKey(title), column as Column]),
);

export function findColumn(title: string): Column | undefined {
  return COLUMNS_BY_KEY.get(getMatchKey(title));
}

/** Returns the index of the header row, skipping title rows above it, or -1 if there is none. */
export function findHeaderIndex(rows: readonly (readonly string[])[]): number {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex((cells) => cells.filter(findColumn).length >= MIN_HEADER_COLUMN_COUNT);
}
