import { compact, uniq } from 'es-toolkit';
import type { Roster } from '../roster/parseRoster';
import type { ImportOptions } from './planContext';
import { IMPORTED_COLLECTIONS, type ImportedCollection, type ImportPlan } from './planImport';

const COLLECTION_TITLES: Record<ImportedCollection, string> = {
  events: 'Events',
  sites: 'Sites',
  rooms: 'Rooms',
  staffUsers: 'Staff users',
  assignments: 'Assignments',
};

function formatList(title: string, items: readonly string[]): string | undefined {
  return items.length > 0 ? `${title}: ${items.join(', ')}` : undefined;
}

export function formatSummary(roster: Roster, plan: ImportPlan, options: ImportOptions): string {
  const countLines = IMPORTED_COLLECTIONS.map((name) => {
    const changes = plan.changes[name];
    const createdCount = changes.filter(({ operation }) => operation === 'create').length;
    return `${COLLECTION_TITLES[name]}: ${createdCount} created, ${changes.length - createdCount} updated`;
  });
  const missingOutcome = options.cancelMissing
    ? 'cancelled'
    : 'kept (--cancel-missing cancels them)';
  return compact([
    `Rows: ${roster.rows.length}`,
    ...countLines,
    plan.missingCount > 0 &&
      `Assignments missing from the file: ${plan.missingCount} ${missingOutcome}`,
    formatList(
      'Imported as the role "other"',
      uniq(compact(roster.rows.map(({ role }) => role.roleLabel))),
    ),
    formatList('Ignored columns', roster.unknownColumnTitles),
  ]).join('\n');
}
