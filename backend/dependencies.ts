import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Clock } from '../domain/clock';
import type { MalformedDocumentHandler } from './firestore/parseSnapshot';

export type FirebaseDependencies = { database: Firestore; auth: Auth };

export type SyncDependencies = FirebaseDependencies & {
  onMalformed?: MalformedDocumentHandler;
  /** Receives the number of staff users checked so far in the current pass. */
  onProgress?: (checkedCount: number) => void;
};

export type HandlerDependencies = FirebaseDependencies & {
  /** Server time in epoch milliseconds. */
  clock: Clock;
};

export type AccessCodeDependencies = HandlerDependencies & { hmacKey: string };
