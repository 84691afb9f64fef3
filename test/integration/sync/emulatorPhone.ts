import { randomUUID } from 'node:crypto';
import { once } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { disableNetwork, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { onTestFinished, vi } from 'vitest';
import { createBrowserAuthPersistence } from '../../../dev/browser/authPersistence';
import { connectEmulators } from '../../../dev/connectEmulators';
import { DEMO_FIREBASE_OPTIONS } from '../../../dev/constants';
import type { StaffMember } from '../../../dev/data/generateSite';
import { TEST_PASSWORD } from '../../../dev/data/people';
import { readStackAddress } from '../../../dev/stack/stackAddress';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { FUNCTIONS_REGION } from '../../../domain/callables';
import { createAuthService } from '../../../src/lib/auth';
import { createAuthStorage } from '../../../src/lib/authStorage';
import { createCallFunction } from '../../../src/lib/callables';
import { createDatabase } from '../../../src/lib/database';
import { queryBuilders } from '../../../src/lib/queries';
import { createAppStore } from '../../../src/store/createAppStore';
import type { AppState } from '../../../src/store/types';
import { createEmitter } from '../../fakes/emitter';
import { createFakeStorage } from '../../fakes/fakeStorage';
import { startFaultProxy } from './faultProxy';

/** Outlasts the Firestore SDK's maximum backoff after a stream error from the emulator. */
export const STATE_TIMEOUT_MS = 150_000;

vi.setConfig({ testTimeout: 2 * STATE_TIMEOUT_MS });

/** The real store on the real Firebase services. Its calls pass through `proxy`. */
export async function startPhone(storage = createFakeStorage()) {
  const { host, ports } = readStackAddress();
  const proxy = await startFaultProxy(host, ports.functions);
  const { openStorage, secureStorage } = storage.connect();
  const authStorage = createAuthStorage(() => openStorage('auth'));

  // Auth's storage key includes the app's name, so a restart on `storage` must reuse it.
  const app = initializeApp(DEMO_FIREBASE_OPTIONS, storage.id);
  const auth = initializeAuth(app, { persistence: createBrowserAuthPersistence(authStorage) });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectEmulators(
    { auth, firestore, functions },
    { host, ports: { ...ports, functions: proxy.port } },
  );

  const database = createDatabase(firestore);
  const networkStatus = createEmitter<boolean>();
  const store = createAppStore({
    auth: createAuthService(auth, authStorage, secureStorage),
    database,
    queries: queryBuilders,
    callFunction: createCallFunction(functions),
    openStorage,
    networkStatus,
    appLifecycle: createEmitter<boolean>(),
    clock: Date,
    systemSettings: { open: async () => {} },
    generateId: randomUUID,
  });
  const close = once(() => {
    store.stop();
    return deleteApp(app);
  });
  onTestFinished(close);
  await store.start();

  const { getState } = store.state;
  return {
    store,
    storage,
    auth,
    database,
    proxy,
    close,
    getState,
    waitForState: (predicate: (state: AppState) => unknown) =>
      waitUntil(() => predicate(getState()), {
        description: String(predicate),
        timeoutMs: STATE_TIMEOUT_MS,
      }),
    async setConnected(isConnected: boolean) {
      proxy.isDown = !isConnected;
      if (!isConnected) await disableNetwork(firestore);
      networkStatus.emit(isConnected);
    },
  };
}

export async function startSignedInPhone({ email }: StaffMember) {
  const phone = await startPhone();
  await phone.store.signInWithPassword({ email, password: TEST_PASSWORD });
  await phone.waitForState(({ scopeStatus }) => scopeStatus.isReadyOffline);
  return phone;
}
