import { compact, isNil, maxBy } from 'es-toolkit';
import { getExpectedCandidates } from '../../../domain/absenceDraft';
import { DEFAULT_UTC_OFFSET_MINUTES, type Room, type Site } from '../../../domain/documents';
import { SHIFTS, type Shift } from '../../../domain/fields';
import { groupToMap } from '../groupToMap';
import { formatRoom } from '../labels';
import { getMatchKey, isSameName } from '../matchKey';
import { createRowError } from '../roster/rowError';
import type { RosterRow } from '../roster/rowSchema';
import { UTC_OFFSET_HOURS_BY_STATE } from '../roster/states';
import { resolveSharedValue, type PlanContext, type RowGroup } from './planContext';

export type LocatedRow = { row: RosterRow; site: Site; room: Room | undefined };

function getCompositeKey(...names: (string | null | undefined)[]): string {
  return names.map((name) => getMatchKey(name ?? '')).join('/');
}

function getSiteKey({ city, school }: Pick<Site, 'city' | 'school'>): string {
  return getCompositeKey(city, school);
}

/** The most frequent spelling. The stored one wins a tie, so a one-row file respells nothing. */
function chooseSpelling(
  rows: RowGroup,
  column: 'city' | 'school' | 'building' | 'floor' | 'roomLabel',
  storedSpelling: string | undefined,
): string {
  const spellings = compact([storedSpelling, ...rows.map((row) => row[column])]);
  const groups = [...groupToMap(spellings, (spelling) => spelling).values()];
  return maxBy(groups, ({ length }) => length)?.[0] ?? '';
}

/** A state never resets the stored offset of a site that `FUSO` placed in the state's other zone. */
function resolveUtcOffsetMinutes(context: PlanContext, rows: RowGroup, storedSite?: Site): number {
  const state = resolveSharedValue(context, rows, 'state', 'site');
  const explicitHours = resolveSharedValue(context, rows, 'utcOffsetHours', 'site');
  if (explicitHours !== undefined) return explicitHours * 60;

  const stateOffsets = (UTC_OFFSET_HOURS_BY_STATE.get(state ?? '') ?? []).map(
    (hours) => hours * 60,
  );
  const storedOffset = storedSite?.utcOffsetMinutes;
  return (
    stateOffsets.find((offset) => offset === storedOffset) ??
    stateOffsets[0] ??
    storedOffset ??
    DEFAULT_UTC_OFFSET_MINUTES
  );
}

function planSite(context: PlanContext, rows: RowGroup, storedMatches: Site[] = []): Site {
  const [row] = rows;
  const [storedSite, duplicate] = storedMatches;
  if (storedSite && duplicate) {
    const message = `matches both sites/${storedSite.id} and sites/${duplicate.id}`;
    context.errors.push(createRowError(row, 'school', row.school, message));
  }
  const site: Site = {
    id: storedSite?.id ?? context.generateId(),
    eventId: context.options.eventId,
    city: chooseSpelling(rows, 'city', storedSite?.city),
    school: chooseSpelling(rows, 'school', storedSite?.school),
    address:
      resolveSharedValue(context, rows, 'address', 'site', isSameName) ?? storedSite?.address ?? '',
    utcOffsetMinutes: resolveUtcOffsetMinutes(context, rows, storedSite),
  };
  context.planned.sites.set(site.id, site);
  return site;
}

/** A column that the sheet lacks matches any building or floor. */
function findStoredRoom({ errors }: PlanContext, row: RosterRow, sameLabelRooms: Room[] = []) {
  const matches = sameLabelRooms.filter((room) =>
    (['building', 'floor'] as const).every(
      (field) => row[field] === undefined || isSameName(row[field] ?? '', room[field]),
    ),
  );
  if (matches.length > 1) {
    const names = matches.map((room) => `rooms/${room.id} (${formatRoom(room)})`).join(' and ');
    errors.push(createRowError(row, 'roomLabel', row.roomLabel, `matches ${names}`));
  }
  return matches[0];
}

/** A row for one shift takes precedence over an `Integral` row, which has one count for both. */
function resolveExpectedCandidates(context: PlanContext, rows: RowGroup, shift: Shift) {
  const shiftRows = rows.filter(
    ({ shifts, expectedCandidates }) => shifts.includes(shift) && !isNil(expectedCandidates),
  );
  const singleShiftRows = shiftRows.filter(({ shifts }) => shifts.length === 1);
  const sourceRows = singleShiftRows.length > 0 ? singleShiftRows : shiftRows;
  return resolveSharedValue(context, sourceRows, 'expectedCandidates', 'room and shift');
}

function buildNewRoomFields(context: PlanContext, rows: RowGroup, site: Site) {
  const requireCount = (column: 'capacity' | 'expectedCandidates') => {
    const count = rows.find((row) => !isNil(row[column]))?.[column];
    if (isNil(count)) {
      const message = `a value is required for the new room "${rows[0].roomLabel}"`;
      context.errors.push(createRowError(rows[0], column, '', message));
    }
    return count ?? NaN;
  };
  return {
    id: context.generateId(),
    siteId: site.id,

    capacity: requireCount('capacity'),
    expectedCandidates: requireCount('expectedCandidates'),
    expectedCandidatesByShift: null,
  };
}

function planRoom(context: PlanContext, rows: RowGroup, site: Site, storedRoom?: Room): Room {
  const base = storedRoom ?? buildNewRoomFields(context, rows, site);
  const room: Room = {
    ...base,
    building: chooseSpelling(rows, 'building', storedRoom?.building),
    floor: chooseSpelling(rows, 'floor', storedRoom?.floor),
    label: chooseSpelling(rows, 'roomLabel', storedRoom?.label),
    capacity: resolveSharedValue(context, rows, 'capacity', 'room') ?? base.capacity,
  };
  for (const shift of SHIFTS) {
    const count = resolveExpectedCandidates(context, rows, shift);
    if (count !== undefined && (!storedRoom || count !== getExpectedCandidates(room, shift))) {
      room.expectedCandidatesByShift = { ...room.expectedCandidatesByShift, [shift]: count };
    }
  }
  for (const item of rows.filter(
    ({ expectedCandidates }) => (expectedCandidates ?? 0) > room.capacity,
  )) {
    const message = `exceeds the room's capacity of ${room.capacity}`;
    context.errors.push(
      createRowError(item, 'expectedCandidates', item.expectedCandidates, message),
    );
  }
  context.planned.rooms.set(room.id, room);
  return room;
}

/** Plans the sites and rooms that the roster names, matching stored ones by name under any id. */
export function planLocations(context: PlanContext): LocatedRow[] {
  const { roster, stored } = context;
  const getLabelKey = (siteId: string, label: string) => `${siteId}/${getMatchKey(label)}`;
  const storedSites = groupToMap(stored.sites.values(), getSiteKey);
  const storedRooms = groupToMap(stored.rooms.values(), ({ siteId, label }) =>
    getLabelKey(siteId, label),
  );

  const locateRoomRows = (rows: RowGroup, site: Site): LocatedRow[] => {
    const [firstRow] = rows;
    let room: Room | undefined;
    if (firstRow.roomLabel) {
      const sameLabelRooms = storedRooms.get(getLabelKey(site.id, firstRow.roomLabel));
      room = planRoom(context, rows, site, findStoredRoom(context, firstRow, sameLabelRooms));
    }
    return rows.map((row) => ({ row, site, room }));
  };

  return [...groupToMap(roster.rows, getSiteKey)]
    .flatMap(([siteKey, siteRows]) => {
      const site = planSite(context, siteRows, storedSites.get(siteKey));
      const rowsByRoom = groupToMap(siteRows, ({ building, floor, roomLabel }) =>
        roomLabel ? getCompositeKey(building, floor, roomLabel) : null,
      );
      return [...rowsByRoom.values()].flatMap((rows) => locateRoomRows(rows, site));
    })
    .sort((left, right) => left.row.rowNumber - right.row.rowNumber);
}
