import { useDeferredValue, useMemo } from 'react';
import { getInstant } from '../../domain/clock';
import { countByWorkStatus, listTeamMembers, type TeamMember } from '../../domain/team';
import { useAppState, useServices } from './useAppStore';
import { useLoadedSite } from './useSiteSelection';

/** The assignments at `siteId`, on every shift, whose work the user may record. */
export function useTeamMembers(siteId: string | undefined): TeamMember[] {
  const { clock } = useServices();
  const assignments = useAppState((state) => state.data.assignments);
  const grant = useAppState((state) => state.grant);
  return useMemo(
    () => (grant && siteId ? listTeamMembers(assignments, grant, siteId, getInstant(clock)) : []),
    [assignments, grant, siteId, clock],
  );
}

/** Deferred, so that counting never delays the result of a scan. */
export function useWorkCounts(members: readonly TeamMember[]) {
  const workLogs = useDeferredValue(useAppState((state) => state.data.workLogs));
  return useMemo(() => countByWorkStatus(members, workLogs), [members, workLogs]);
}

/** An assignment in the user's scope with its site, once that site's records are loaded. */
export function useTeamAssignment(assignmentId: string) {
  const assignment = useAppState((state) => state.data.assignments.get(assignmentId));
  const site = useLoadedSite(assignment?.siteId);
  return assignment && site && { assignment, site };
}
