import { uniqBy } from 'es-toolkit';
import { formatRoom, formatSite } from '../labels';
import { createRowError, formatRowError } from '../roster/rowError';
import type { ListedAssignment } from './planAssignments';
import type { PlanContext } from './planContext';

/** A planned change that is an error if the event has a record whose `field` equals `id`. */
export type RecordConflict = {
  field: 'eventId' | 'siteId' | 'roomId';
  id: string;
  message: string;
};

const LOCATION_TYPES = {
  sites: { field: 'siteId', column: 'school', leadRole: 'coordinator' },
  rooms: { field: 'roomId', column: 'roomLabel', leadRole: 'room_supervisor' },
} as const;

/**
 * A roster has no ids, so a rename looks like people leaving for a new site or room. It counts as a
 * move instead when the roster still names the old one, or the person in charge of it stays.
 */
function findRenames(
  { stored, planned }: PlanContext,
  listed: readonly ListedAssignment[],
  collection: keyof typeof LOCATION_TYPES,
): RecordConflict[] {
  const { field, column, leadRole } = LOCATION_TYPES[collection];
  const leads = [...planned.assignments.values()].filter(
    ({ role, status }) => role === leadRole && status === 'confirmed',
  );
  const retainedIds = new Set(
    [...leads, ...listed.map(({ assignment }) => assignment)].map((item) => item[field]),
  );
  const conflicts = listed.flatMap(({ row, assignment }) => {
    const source = stored[collection].get(stored.assignments.get(assignment.id)?.[field] ?? '');
    const targetId = assignment[field];
    const isNewTarget = targetId !== null && !stored[collection].has(targetId);
    if (!source || !isNewTarget || retainedIds.has(source.id)) return [];

    const name = 'school' in source ? formatSite(source) : formatRoom(source);
    const message =
      `replaces "${name}", whose records would be orphaned; restore that name, rename ` +
      `${collection}/${source.id} in the database first, or add a row for someone who stays there`;
    const error = createRowError(row, column, row[column], message);
    return [{ field, id: source.id, message: formatRowError(error) }];
  });
  return uniqBy(conflicts, ({ id }) => id);
}

function findDateChange({ stored: { event }, options }: PlanContext): RecordConflict[] {
  if (!event || event.date === options.date) return [];
  const message = `--date ${options.date}: event "${event.id}" has records for ${event.date}; import another exam day as another event`;
  return [{ field: 'eventId', id: event.id, message }];
}

export function findRecordConflicts(
  context: PlanContext,
  listed: readonly ListedAssignment[],
): RecordConflict[] {
  const siteRenames = findRenames(context, listed, 'sites');
  const renamedSiteIds = new Set<string | undefined>(siteRenames.map(({ id }) => id));
  const roomRenames = findRenames(context, listed, 'rooms').filter(
    ({ id }) => !renamedSiteIds.has(context.stored.rooms.get(id)?.siteId),
  );
  return [...findDateChange(context), ...siteRenames, ...roomRenames];
}
