import { isPlainObject, mapValues } from 'es-toolkit';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';

/** Instants are selected by field path, so that user text in ISO 8601 form stays text. */
const INSTANT_PATH_PATTERN = /\.(at|\w+At|arrivalTime|lockedUntil|shiftEndsAt\.\w+)$/;

function serializeValue(value: unknown, path: string): unknown {
  if (typeof value === 'string' && INSTANT_PATH_PATTERN.test(path)) {
    return Timestamp.fromDate(new Date(value));
  }
  if (Array.isArray(value)) return value.map((item) => serializeValue(item, path));
  return isPlainObject(value) ? serializeFields(value, path) : value;
}

function serializeFields(fields: DocumentData, path: string): DocumentData {
  return mapValues(fields, (value, name) => serializeValue(value, `${path}.${name}`));
}

/** Converts the ISO 8601 instants of a whole or partial document to timestamps, at any depth. */
export function serializeDocument(document: DocumentData): DocumentData {
  return serializeFields(document, '');
}
