import type { z } from 'zod';
import { assignmentSchema, eventSchema, roomSchema, siteSchema } from './documents';
import {
  absenceReportSchema,
  checkInSchema,
  envelopeReceiptSchema,
  workLogSchema,
} from './records';

/** Parse a snapshot as `{ ...snapshot.data(), id: snapshot.id }`: the path is the authority. */
export const SCOPE_SCHEMAS = {
  events: eventSchema,
  sites: siteSchema,
  rooms: roomSchema,
  assignments: assignmentSchema,
  checkIns: checkInSchema,
  workLogs: workLogSchema,
  absenceReports: absenceReportSchema,
  envelopeReceipts: envelopeReceiptSchema,
};

export type ScopeCollection = keyof typeof SCOPE_SCHEMAS;
export type ScopeDocuments = { [Name in ScopeCollection]: z.infer<(typeof SCOPE_SCHEMAS)[Name]> };

/** The documents that business rules read, by collection and id. */
export type ScopeData = { [Name in ScopeCollection]: ReadonlyMap<string, ScopeDocuments[Name]> };

function indexById<Document extends { id: string }>(documents: readonly Document[] = []) {
  return new Map(documents.map((document) => [document.id, document]));
}

export function createScopeData(
  documents: { [Name in ScopeCollection]?: readonly ScopeDocuments[Name][] } = {},
): ScopeData {
  return {
    events: indexById(documents.events),
    sites: indexById(documents.sites),
    rooms: indexById(documents.rooms),
    assignments: indexById(documents.assignments),
    checkIns: indexById(documents.checkIns),
    workLogs: indexById(documents.workLogs),
    absenceReports: indexById(documents.absenceReports),
    envelopeReceipts: indexById(documents.envelopeReceipts),
  };
}
