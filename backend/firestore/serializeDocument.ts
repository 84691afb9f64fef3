import { isPlainObject, mapValues } from 'es-toolkit';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';

/** Instants are selected by field path, so that user text in ISO 8601 form stays text. */
const INSTANT_PATH_PATTERN = /\.(at|\w+At|arrivalTime|lockedUntil|shiftEndsAt\.\w+)$/;

function serializeValue(value: unknown, path: string): unknown {
  if (typeof value === 'string') {
    return INSTANT_PATH_PATTERN.test(path)
      ? Timestamp.fromDate(new Date(value))
      : value.toWellFormed();
  }
  if (Array.isArray(value)) return value.map((item) => serializeValue(item, path));
  return isPlainObject(value) ? serializeFields(value, path) : value;
}

function serializeFields(fields: DocumentData, path: string): DocumentData {
  return mapValues(fields, (value, name) => serializeValue(value, `${path}.${name}`));
}

/**
 * Prepares a whole or partial document for a write. At any depth, ISO 8601 instants become
 * timestamps, and lone surrogates, which Firestore refuses, become U+FFFD.
 */
export function serializeDocument(document: DocumentData): DocumentData {
  return serializeFields(document, '');
}
