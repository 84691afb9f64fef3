import type { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { StoreApi } from 'zustand/vanilla';
import type { StaffUser } from '../../../domain/documents';
import { ACCESS_CODE_VALIDITY_MINUTES } from '../../../domain/limits';
import { ServiceError } from '../../../domain/serviceError';
import type { EncryptedStorage, Services } from '../../lib/services';
import { createSerialExecutor } from '../concurrency';
import { EMPTY_USER_STATE } from '../initialState';
import { CACHE_PREFIX, getUserNamespace } from '../storageFormat';
import type { AppState, CodeRequest, Session } from '../types';
import type { DeviceStorage } from './deviceStorage';
import { openUserSession, type UserCommands } from './userSession';

type SignOutReason = Extract<Session, { status: 'signedOut' }>['reason'];

type ActiveSession = {
  staffUser: StaffUser;
  storage: EncryptedStorage;
  controller: AbortController;
  commands: Promise<UserCommands>;
};

type Options = {
  services: Services;
  state: StoreApi<AppState>;
  queryClient: QueryClient;
  deviceStorage: DeviceStorage;
};

export type SessionManager = ReturnType<typeof createSessionManager>;

/** `resendAt` is after the request, so this never drops a code that is still valid. */
function isUsable({ resendAt, lockedUntil }: CodeRequest, now: number): boolean {
  return now <= Math.max(resendAt + ACCESS_CODE_VALIDITY_MINUTES * 60_000, lockedUntil ?? 0);
}

/** Opens and ends user sessions, one transition at a time. */
export function createSessionManager({ services, state, queryClient, deviceStorage }: Options) {
  const runSerially = createSerialExecutor();
  let active: ActiveSession | null = null;
  let isConnected = true;

  /** A forced sign-out, which has a `reason`, keeps the queue for that user's next sign-in. */
  async function endSession(reason: SignOutReason) {
    const storage = active?.storage;
    active?.controller.abort();
    active = null;
    // Each step runs even if the one before it failed. The user's data goes first, so that a kill
    // in between leaves a session to sign out of again, never data without an owner.
    await (reason ? storage?.closeAndRemove(CACHE_PREFIX) : storage?.destroy())?.catch(noop);
    await deviceStorage.write('codeRequest', null).catch(noop);
    await deviceStorage.write('staffUser', null).catch(noop);
    await services.auth.signOut().catch(noop);
    queryClient.clear();
    state.setState({
      ...EMPTY_USER_STATE,
      session: { status: 'signedOut', reason },
      codeRequest: null,
      isOffline: !isConnected,
    });
  }

  function updateStaffUser(staffUser: StaffUser) {
    if (!active || isEqual(staffUser, active.staffUser)) return;
    active.staffUser = staffUser;
    state.setState({ session: { status: 'signedIn', staffUser } });
    // After a failed write, the listener corrects the stored copy at the next start.
    deviceStorage.write('staffUser', staffUser).catch(noop);
  }

  async function beginSession(staffUser: StaffUser) {
    const controller = new AbortController();
    const { signal } = controller;
    const forceSignOut = (reason: SignOutReason) => {
      controller.abort();
      void runSerially(async () => {
        if (active?.controller === controller) await endSession(reason);
      });
    };

    const storage = await services.openStorage(getUserNamespace(staffUser.authId));
    const userSession = await openUserSession({
      services,
      queryClient,
      storage,
      staffUser,
      signal,
      onStaffUser(current) {
        if (!current) forceSignOut('deactivated');
        // A changed email transfers the account, and the server refuses the previous owner.
        else if (current.email !== staffUser.email) forceSignOut('revoked');
        else updateStaffUser(current);
      },
      onChange: (userState, isUnreachable) =>
        state.setState({ ...userState, isOffline: !isConnected || isUnreachable }),
    });
    const commands = userSession.start();
    active = { staffUser, storage, controller, commands };
    state.setState({ session: { status: 'signedIn', staffUser } });
    if (!isConnected) void commands.then(({ setConnected }) => setConnected(false));

    const subscriptions = [
      services.auth.subscribe((authId) => authId !== staffUser.authId && forceSignOut('revoked')),
      services.appLifecycle.subscribe((isForeground) =>
        commands.then(({ setForeground }) => setForeground(isForeground)),
      ),
      services.pushService?.onMessage(() => commands.then(({ refreshScope }) => refreshScope())),
    ];
    signal.addEventListener('abort', () => subscriptions.forEach((unsubscribe) => unsubscribe?.()));
    // Push only shortens the time to a refresh, so the session does not depend on it.
    services.pushService?.register().catch(noop);
  }

  async function restoreSession() {
    if (active) return;
    try {
      const [locale, storedRequest, staffUser] = await Promise.all([
        deviceStorage.read('locale'),
        deviceStorage.read('codeRequest'),
        deviceStorage.read('staffUser'),
      ]);
      const isExpired = storedRequest !== null && !isUsable(storedRequest, services.clock.now());
      if (isExpired) await deviceStorage.write('codeRequest', null).catch(noop);
      state.setState({ locale, codeRequest: isExpired ? null : storedRequest });
      if (staffUser) return await beginSession(staffUser);
      // A kill during sign-in or sign-out can leave tokens without a session.
      await services.auth.signOut();
      state.setState({ session: { status: 'signedOut', reason: null } });
    } catch {
      state.setState({ session: { status: 'storageUnavailable' } });
    }
  }

  async function signIn(staffUser: StaffUser) {
    if (active?.staffUser.authId === staffUser.authId) return;
    if (active) throw new ServiceError('unauthenticated');
    try {
      await deviceStorage.write('staffUser', staffUser);
      await beginSession(staffUser);
    } catch (cause) {
      await deviceStorage.write('staffUser', null).catch(noop);
      throw new ServiceError('storage_failed', { cause });
    }
  }

  return {
    /** Resolves once the whole cache is restored, or with undefined when signed out. */
    getCommands: async () => active?.commands,
    getStaffUser: () => active?.staffUser,
    restore: () => runSerially(restoreSession),
    signIn: (staffUser: StaffUser) => runSerially(() => signIn(staffUser)),
    signOut: () => runSerially(() => endSession(null)),

    /** Releases the session and keeps its stored data. */
    close: () =>
      runSerially(async () => {
        active?.controller.abort();
        await active?.storage.close();
        active = null;
      }),

    setConnected(value: boolean) {
      if (value === isConnected) return;
      isConnected = value;
      state.setState({ isOffline: !value });
      void active?.commands.then(({ setConnected }) => setConnected(value));
    },
  };
}
