import type { Room, Site } from '../../../domain/documents';
import { SHIFTS, type Shift } from '../../../domain/fields';
import { compareLabels, SHIFT_LABELS } from '../labels';
import type { Columns } from './csvFile';

export type LocationRow = { site: Site | undefined; room: Room | undefined; shift: Shift | null };

export const LOCATION_COLUMNS: Columns<LocationRow> = {
  Cidade: ({ site }) => site?.city,
  Escola: ({ site }) => site?.school,
  Bloco: ({ room }) => room?.building,
  Andar: ({ room }) => room?.floor,
  Sala: ({ room }) => room?.label,
  Turno: ({ shift }) => shift && SHIFT_LABELS[shift],
};

/** Orders rows by city, school, the label that `getLabel` returns, and shift. */
export function sortByLocation<Row extends LocationRow & { shift: Shift }>(
  rows: readonly Row[],
  getLabel: (row: Row) => string,
): Row[] {
  return rows.toSorted(
    (left, right) =>
      compareLabels(left.site?.city ?? '', right.site?.city ?? '') ||
      compareLabels(left.site?.school ?? '', right.site?.school ?? '') ||
      compareLabels(getLabel(left), getLabel(right)) ||
      SHIFTS.indexOf(left.shift) - SHIFTS.indexOf(right.shift),
  );
}
