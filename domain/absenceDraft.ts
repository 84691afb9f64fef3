import { z } from 'zod';
import type { ActionInput } from './actions/schemas';
import type { Room } from './documents';
import { typedIntegerSchema, type Shift } from './fields';
import { getRoomRecordId } from './records';
import type { ScopeData } from './scopeData';

export type RoomShift = { roomId: string; shift: Shift };
type AbsenceContent = { declaredCount: number; codes: string[] };

export function getExpectedCandidates(room: Room, shift: Shift): number {
  return room.expectedCandidatesByShift?.[shift] ?? room.expectedCandidates;
}

/** Builds the next revision of a room's draft from the changes that `edit` returns. */
export function buildDraftAction(
  data: ScopeData,
  { roomId, shift }: RoomShift,
  edit: (content: AbsenceContent) => Partial<AbsenceContent>,
): ActionInput {
  const report = data.absenceReports.get(getRoomRecordId({ roomId, shift }));
  const content = { declaredCount: report?.declaredCount ?? 0, codes: report?.codes ?? [] };
  return {
    type: 'saveAbsenceDraft',
    payload: { roomId, shift, ...content, ...edit(content), revision: (report?.revision ?? 0) + 1 },
  };
}

/** Builds the action that declares the count. With nothing scanned, 0 is submitted directly. */
export function buildCountAction(
  data: ScopeData,
  target: RoomShift,
  declaredCount: number,
): ActionInput {
  const report = data.absenceReports.get(getRoomRecordId(target));
  return declaredCount === 0 && !report?.codes.length
    ? { type: 'submitAbsenceReport', payload: { ...target, declaredCount, codes: [] } }
    : buildDraftAction(data, target, () => ({ declaredCount }));
}

export function createCountFormSchema({ capacity }: Room) {
  return z.object({
    count: typedIntegerSchema.pipe(z.int('count_required').max(capacity, 'count_over_capacity')),
  });
}
