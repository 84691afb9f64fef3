import { useMemo, useState } from 'react';
import type { Shift } from '../../domain/fields';
import { createSearchMatcher } from '../../domain/search';
import { getWorkStatus, listSupervisors, type WorkStatus } from '../../domain/team';
import { useAppState } from './useAppStore';
import type { SiteSelection } from './useSiteSelection';
import { useTeamMembers } from './useTeamMembers';

export type TeamFilters = ReturnType<typeof useTeamFilters>;

/** The Team list's filters, and the members that they leave. */
export function useTeamFilters({ current, shifts, defaultShift }: SiteSelection) {
  const members = useTeamMembers(current?.site.id);
  const [chosenShift, setShift] = useState<Shift | 'all'>();
  const [chosenSupervisorId, setSupervisorId] = useState<string | null>(null);
  const [status, setStatus] = useState<WorkStatus | null>(null);
  const [query, setQuery] = useState('');

  // A choice made at another site may not exist at this one.
  const supervisors = useMemo(() => listSupervisors(members), [members]);
  const supervisorId = supervisors.find(({ id }) => id === chosenSupervisorId)?.id ?? null;
  const shift = (shifts.length > 1 ? chosenShift : undefined) ?? defaultShift;

  const selectedMembers = useMemo(
    () =>
      members.filter(
        ({ assignment }) =>
          (shift === 'all' || assignment.shift === shift) &&
          (supervisorId === null || assignment.supervisorId === supervisorId),
      ),
    [members, shift, supervisorId],
  );
  const matchesQuery = useMemo(() => createSearchMatcher(query), [query]);
  const searchResults = useMemo(
    () => selectedMembers.filter(({ searchKey }) => matchesQuery(searchKey)),
    [selectedMembers, matchesQuery],
  );
  const workLogs = useAppState((state) => status && state.data.workLogs);
  const visibleMembers = workLogs
    ? searchResults.filter(
        ({ assignment }) => getWorkStatus(workLogs.get(assignment.id)) === status,
      )
    : searchResults;

  /** Keeps the search text and widens everything else to the user's whole scope. */
  function clearFilters() {
    setShift('all');
    setSupervisorId(null);
    setStatus(null);
  }

  const hasHiddenMatches =
    (query !== '' || visibleMembers.length === 0) &&
    members.filter(({ searchKey }) => matchesQuery(searchKey)).length > visibleMembers.length;

  return {
    visibleMembers,
    hasHiddenMatches,
    selectedMembers,
    supervisors,
    shift,
    setShift,
    supervisorId,
    setSupervisorId,
    status,
    setStatus,
    query,
    setQuery,
    clearFilters,
  };
}
