import type { Assignment } from '../../domain/documents';
import { findEffectiveCheckIn, findEffectiveWork } from '../../domain/entries';
import { useAppState } from './useAppStore';

/** The effective check-in of an assignment's holder. */
export function useCheckInEntry({ id, staffId }: Assignment) {
  const checkIn = useAppState((state) => state.data.checkIns.get(id));
  return findEffectiveCheckIn(checkIn?.entries ?? [], staffId);
}

/** All work entries of an assignment's holder, and the effective `start` and `end` among them. */
export function useWorkEntries({ id, staffId }: Assignment) {
  const workLog = useAppState((state) => state.data.workLogs.get(id));
  const entries = workLog?.entries.filter((entry) => entry.staffId === staffId) ?? [];
  return { entries, ...findEffectiveWork(entries, staffId) };
}
