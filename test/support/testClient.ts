import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth, signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { connectEmulators } from '../../dev/connectEmulators';
import { DEMO_FIREBASE_OPTIONS } from '../../dev/constants';
import { readStackAddress } from '../../dev/stack/stackAddress';
import { FUNCTIONS_REGION, type CallableName, type CallableResponse } from '../../domain/callables';
import { createUniqueId, getAdminClients } from './adminClients';

/** A signed-out instance of the client SDK, connected to the stack. Call `close` when done. */
export function createTestClient() {
  const app = initializeApp(DEMO_FIREBASE_OPTIONS, createUniqueId('client'));
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectEmulators({ auth, firestore, functions }, readStackAddress());

  return {
    auth,
    firestore,
    functions,
    signInWithPassword: (email: string, password: string) =>
      signInWithEmailAndPassword(auth, email, password),
    signInWithAuthId: async (authId: string) =>
      signInWithCustomToken(auth, await getAdminClients().auth.createCustomToken(authId)),
    callFunction: async <Name extends CallableName>(name: Name, request?: unknown) =>
      (await httpsCallable<unknown, CallableResponse<Name>>(functions, name)(request)).data,
    close: () => deleteApp(app),
  };
}
