import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { buildScheduleItem, listOwnAssignments } from '../../domain/schedule';
import { useAppState, useStaffUser } from './useAppStore';

/** The user's confirmed assignments, soonest first. `unresolved` lack their event or site. */
export function useSchedule() {
  const staffId = useStaffUser().id;
  const data = useAppState(
    useShallow(({ data: { assignments, events, sites, rooms } }) => ({
      assignments,
      events,
      sites,
      rooms,
    })),
  );
  return useMemo(() => {
    const assignments = listOwnAssignments(data.assignments, staffId);
    const items = assignments.map((assignment) => buildScheduleItem(assignment, data));
    return {
      items: items.filter((item) => item !== undefined),
      unresolved: assignments.filter((_, index) => items[index] === undefined),
    };
  }, [data, staffId]);
}

export function useScheduleItem(assignmentId: string) {
  return useSchedule().items.find(({ assignment }) => assignment.id === assignmentId);
}
