import type { ActionInput } from './actions/schemas';
import type { Room } from './documents';
import type { Shift } from './fields';
import { getRoomRecordId } from './records';
import type { ScopeData } from './scopeData';

export type RoomShift = { roomId: string; shift: Shift };
export type AbsenceContent = { declaredCount: number; codes: string[] };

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
