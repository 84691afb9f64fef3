import { random, retry } from 'es-toolkit';
import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Precondition,
} from 'firebase-admin/firestore';
import { serializeDocument } from './serializeDocument';

const MAX_RETRIES = 30;
const BASE_DELAY_MS = 10;
const MAX_DELAY_MS = 500;
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** A transaction or a write batch. */
export type Writer = {
  create(reference: DocumentReference, data: DocumentData): unknown;
  update(reference: DocumentReference, data: DocumentData, precondition: Precondition): unknown;
};

export type DocumentVersion = Pick<DocumentSnapshot, 'ref' | 'updateTime'>;

export function isWriteConflict(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CONFLICT_CODES.includes(error.code);
}

/** Adds a write that fails the commit if the document has changed since it was read. */
export function writeIfUnchanged(
  writer: Writer,
  { ref, updateTime }: DocumentVersion,
  document: DocumentData,
): void {
  if (updateTime) writer.update(ref, serializeDocument(document), { lastUpdateTime: updateTime });
  else writer.create(ref, serializeDocument(document));
}

/**
 * Repeats a read followed by `writeIfUnchanged` until it commits. Unlike transactions that read and
 * then write one document, contenders hold no read locks, so they cannot deadlock.
 */
export function retryOnConflict<Result>(
  operation: (isRetry: boolean) => Promise<Result>,
): Promise<Result> {
  let attemptCount = 0;
  return retry(() => operation(attemptCount++ > 0), {
    retries: MAX_RETRIES,
    shouldRetry: isWriteConflict,
    delay: (attemptIndex) => random(Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** attemptIndex)),
  });
}
