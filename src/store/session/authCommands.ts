import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { StoreApi } from 'zustand/vanilla';
import type { CallableRequest } from '../../../domain/callables';
import { staffUserSchema, type StaffUser } from '../../../domain/documents';
import { ServiceError } from '../../../domain/serviceError';
import type { RawDocument, Services, Unsubscribe } from '../../lib/services';
import { runWithDeadline } from '../concurrency';
import type { AppState, AppStore, CodeRequest } from '../types';
import type { DeviceStorage } from './deviceStorage';
import type { SessionManager } from './sessionManager';

type Options = {
  services: Services;
  state: StoreApi<AppState>;
  deviceStorage: DeviceStorage;
  sessions: SessionManager;
};

type AuthCommands = Pick<
  AppStore,
  | 'signInWithPassword'
  | 'requestAccessCode'
  | 'verifyAccessCode'
  | 'cancelCodeRequest'
  | 'changePassword'
>;

async function fetchStaffUser({ database, queries }: Services, authId: string): Promise<StaffUser> {
  // The network has just answered, but the SDK may still be in backoff from an earlier session.
  database.reconnect().catch(noop);
  let unsubscribe: Unsubscribe = noop;
  const result = new Promise<readonly RawDocument[]>((resolve, reject) => {
    unsubscribe = database.subscribe(queries.buildStaffUserQuery(authId), {
      onResult: resolve,
      onStale: noop,
      onError: (cause) => reject(new ServiceError('unknown', { cause })),
    });
  });
  const [document] = await runWithDeadline(() => result).finally(unsubscribe);
  const parsed = staffUserSchema.safeParse(document);
  if (!parsed.success) throw new ServiceError('not_staff', { cause: parsed.error });
  return parsed.data;
}

export function createAuthCommands(options: Options): AuthCommands {
  const { services, state, deviceStorage, sessions } = options;
  const { auth, callFunction, clock } = services;
  const getDeadline = (seconds: number) => clock.now() + seconds * 1000;
  let lastExchange: { request: CallableRequest<'verifyAccessCode'>; token: string } | null = null;

  /** Storage is needed only to survive a kill, so its failure does not stop the sign-in. */
  async function setCodeRequest(codeRequest: CodeRequest | null) {
    state.setState({ codeRequest });
    await deviceStorage.write('codeRequest', codeRequest).catch(noop);
  }

  /** The password works even if this fails, and the next password sign-in repeats it. */
  async function syncPasswordStatus() {
    await runWithDeadline(() => callFunction('syncPasswordStatus', {})).catch(noop);
  }

  async function signIn(authenticate: () => Promise<string>) {
    try {
      const authId = await runWithDeadline(authenticate);
      const isRenewal = sessions.getStaffUser()?.authId === authId;
      if (!isRenewal) await sessions.signIn(await fetchStaffUser(services, authId));
    } catch (error) {
      if (!sessions.getStaffUser()) await auth.signOut().catch(noop);
      throw error;
    }
    await setCodeRequest(null);
  }

  /** A code works once, so its token is kept for a retry of a sign-in that the network interrupts. */
  async function exchangeCode(request: CallableRequest<'verifyAccessCode'>): Promise<string> {
    if (lastExchange && isEqual(lastExchange.request, request)) return lastExchange.token;
    const { token } = await runWithDeadline(() => callFunction('verifyAccessCode', request));
    lastExchange = { request, token };
    return token;
  }

  return {
    async signInWithPassword({ email, password }) {
      await signIn(() => auth.signInWithPassword(email, password));
      if (sessions.getStaffUser()?.hasPassword === false) void syncPasswordStatus();
    },

    async requestAccessCode({ cpf, email, locale }) {
      const { retryAfterSeconds } = await runWithDeadline(() =>
        callFunction('requestAccessCode', { cpf, email, locale }),
      );
      const previous = state.getState().codeRequest;
      const isResend = previous?.cpf === cpf && previous.email === email;
      await setCodeRequest({
        cpf,
        email,
        resendAt: getDeadline(retryAfterSeconds),
        lockedUntil: isResend ? previous.lockedUntil : null,
      });
    },

    async verifyAccessCode(code) {
      const { codeRequest } = state.getState();
      if (!codeRequest) throw new ServiceError('invalid_request');
      const { cpf, email } = codeRequest;
      try {
        const token = await exchangeCode({ cpf, email, code });
        await signIn(() => auth.signInWithToken(token));
        lastExchange = null;
      } catch (error) {
        if (error instanceof ServiceError && error.code === 'code_locked') {
          const lockedUntil = getDeadline(error.retryAfterSeconds ?? 0);
          await setCodeRequest({ ...codeRequest, lockedUntil });
        }
        throw error;
      }
    },

    cancelCodeRequest: () => setCodeRequest(null),

    async changePassword(password) {
      await runWithDeadline(() => auth.updatePassword(password));
      await syncPasswordStatus();
    },
  };
}
