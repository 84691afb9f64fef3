import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { getEmulatorEnvironment, type StackAddress } from './stackAddress';

export type AdminClients = { projectId: string; database: Firestore; auth: Auth };

/** firebase-admin takes emulator hosts from the environment, so a process can use one stack. */
export function connectAdminClients(
  stack: StackAddress,
  projectId = stack.projectId,
): AdminClients {
  Object.assign(process.env, getEmulatorEnvironment(stack));
  const app =
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { projectId, database: getFirestore(app), auth: getAuth(app) };
}
