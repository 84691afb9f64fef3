import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export type FirebaseDependencies = { database: Firestore; auth: Auth };

export type HandlerDependencies = FirebaseDependencies & {
  /** Server time in epoch milliseconds. */
  clock: { now(): number };
};

export type AccessCodeDependencies = HandlerDependencies & { hmacKey: string };
