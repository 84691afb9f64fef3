import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { formatIssues } from '../formatIssues';
import { logError } from '../logError';

/** `issues` names the invalid fields and never their values. */
export type MalformedDocument = { path: string; issues: string };
export type MalformedDocumentHandler = (document: MalformedDocument) => void;

export function logMalformedDocument(document: MalformedDocument) {
  logError('Skipped a malformed document', document);
}

/** Returns undefined for a missing document, and for a malformed one after reporting it. */
export function parseSnapshot<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot,
  onMalformed: MalformedDocumentHandler = logMalformedDocument,
): z.output<Schema> | undefined {
  if (!snapshot.exists) return undefined;
  const parsed = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (parsed.success) return parsed.data;
  onMalformed({ path: snapshot.ref.path, issues: formatIssues(parsed.error) });
  return undefined;
}

/** Skips missing and malformed documents. */
export function parseSnapshots<Schema extends z.ZodType>(
  schema: Schema,
  snapshots: readonly DocumentSnapshot[],
  onMalformed?: MalformedDocumentHandler,
): z.output<Schema>[] {
  return snapshots
    .map((snapshot) => parseSnapshot(schema, snapshot, onMalformed))
    .filter((document) => document !== undefined);
}
