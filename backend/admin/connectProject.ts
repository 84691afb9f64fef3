import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { FirebaseDependencies } from '../dependencies';

/** Authenticates with Google's Application Default Credentials. */
export function connectProject(projectId: string): FirebaseDependencies {
  const app = initializeApp({ projectId });
  return { database: getFirestore(app), auth: getAuth(app) };
}
