import {
  generateCandidateCodes,
  type Dataset,
  type SourceAssignment,
} from '../../dev/data/generateSite';
import type { ActionInput } from '../../domain/actions/schemas';
import type { Room } from '../../domain/documents';
import type { Shift } from '../../domain/fields';
import { getRoomRecordId } from '../../domain/records';
import type { ScopeData } from '../../domain/scopeData';

export function buildScan(
  type: 'recordCheckIn' | 'recordWorkStart' | 'recordWorkEnd',
  { id, badgeCode }: SourceAssignment,
): ActionInput {
  return { type, payload: { assignmentId: id, scannedCode: badgeCode } };
}

export function buildReceipt(room: Room, shift: Shift = 'morning'): ActionInput {
  return {
    type: 'recordEnvelopeReceipt',
    payload: {
      roomId: room.id,
      shift,
      envelopeCount: 2,
      deliveredBy: 'Conceição D’Ávila',
      deliveredById: null,
      discrepancy: false,
      notes: null,
    },
  };
}

export function buildReceiptRevert(room: Room, actionId: string): ActionInput {
  const payload = {
    roomId: room.id,
    shift: 'morning',
    actionId,
    reason: 'Contagem errada',
  } as const;
  return { type: 'revertEnvelopeReceipt', payload };
}

export function buildWorkRevert({ id }: SourceAssignment, actionId: string): ActionInput {
  return { type: 'revertWorkEntry', payload: { assignmentId: id, actionId, reason: 'Engano' } };
}

export function getMorningReport(data: ScopeData, room: Room) {
  return data.absenceReports.get(getRoomRecordId({ roomId: room.id, shift: 'morning' }));
}

/** The morning draft of `room` in `data`, with the next candidate's code added. */
export function buildNextDraft(data: ScopeData, room: Room, declaredCount = 7): ActionInput {
  const report = getMorningReport(data, room);
  const codes = generateCandidateCodes(room, (report?.codes.length ?? 0) + 1);
  const revision = (report?.revision ?? 0) + 1;
  return {
    type: 'saveAbsenceDraft',
    payload: { roomId: room.id, shift: 'morning', declaredCount, codes, revision },
  };
}

export function buildSubmission(room: Room, count: number, shift: Shift = 'morning'): ActionInput {
  const codes = generateCandidateCodes(room, count);
  return {
    type: 'submitAbsenceReport',
    payload: { roomId: room.id, shift, declaredCount: count, codes },
  };
}

export function listAssignments({ staff }: Dataset): SourceAssignment[] {
  return staff.flatMap(({ assignments }) => assignments);
}
