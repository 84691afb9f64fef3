import { compact, sortBy } from 'es-toolkit';
import type { Assignment, Site } from '../../../domain/documents';
import { SHIFTS } from '../../../domain/fields';
import type { EventData } from '../eventData';
import { groupToMap } from '../groupToMap';
import {
  compareLabels,
  compareSites,
  formatRole,
  formatRoom,
  formatSite,
  SHIFT_LABELS,
} from '../labels';

export type Badge = {
  name: string;
  code: string;
  /** One for each distinct role and room, in shift order. */
  duties: { role: string; shiftsAndRoom: string }[];
};

export type BadgeGroup = { siteName: string; badges: Badge[] };

function buildDuties({ rooms }: EventData, assignments: Assignment[]): Badge['duties'] {
  const byDuty = groupToMap(
    sortBy(assignments, [({ shift }) => SHIFTS.indexOf(shift)]),
    (assignment) => `${assignment.roomId}/${formatRole(assignment)}`,
  );
  return Array.from(byDuty.values(), (group) => {
    const room = rooms.get(group[0].roomId ?? '');
    const shifts = group.map(({ shift }) => SHIFT_LABELS[shift]).join(' e ');
    return {
      role: formatRole(group[0]),
      shiftsAndRoom: compact([shifts, room && formatRoom(room)]).join(
        byDuty.size > 1 ? ' · ' : '\n',
      ),
    };
  });
}

function buildBadges(data: EventData, assignments: readonly Assignment[]): Badge[] {
  const byBadge = groupToMap(assignments, ({ staffId, badgeCode }) => `${staffId}/${badgeCode}`);
  return [...byBadge.values()]
    .flatMap((group) => {
      const user = data.staffUsers.get(group[0].staffId);
      return user
        ? { name: user.name, code: group[0].badgeCode, duties: buildDuties(data, group) }
        : [];
    })
    .sort((left, right) => compareLabels(left.name, right.name));
}

/** One badge for each person confirmed at each of `sites`, ordered by site and then by name. */
export function buildBadgeGroups(
  data: EventData,
  sites: readonly Site[],
  cpf?: string,
): BadgeGroup[] {
  const assignments = [...data.assignments.values()].filter(
    ({ status, staffId }) =>
      status === 'confirmed' && (cpf === undefined || data.staffUsers.get(staffId)?.cpf === cpf),
  );
  const bySiteId = groupToMap(assignments, ({ siteId }) => siteId);
  return sites
    .toSorted(compareSites)
    .map((site) => ({
      siteName: formatSite(site),
      badges: buildBadges(data, bySiteId.get(site.id) ?? []),
    }))
    .filter(({ badges }) => badges.length > 0);
}
