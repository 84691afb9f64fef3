import { noop } from 'es-toolkit/function/noop';
import {
  onAuthStateChanged,
  onIdTokenChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type Auth,
  type UserCredential,
} from 'firebase/auth';
import { ServiceError } from '../../domain/serviceError';
import type { AuthStorage } from './authStorage';
import { throwServiceError } from './firebaseErrors';
import type { AuthService, SecureStorage } from './services';

const SESSION_TOKEN_KEY = 'sineta.sessionToken';

function getAuthId({ user }: UserCredential): string {
  return user.uid;
}

export function createAuthService(
  auth: Auth,
  authStorage: AuthStorage,
  secureStorage: SecureStorage,
): AuthService {
  const storeSessionToken = (token: string | undefined) =>
    token
      ? secureStorage.setItem(SESSION_TOKEN_KEY, token)
      : secureStorage.removeItem(SESSION_TOKEN_KEY);
  // A failed write is repeated at the next token refresh.
  onIdTokenChanged(auth, (user) => void storeSessionToken(user?.refreshToken).catch(noop));

  return {
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    signInWithPassword: (email, password) =>
      signInWithEmailAndPassword(auth, email, password).then(getAuthId, throwServiceError),
    signInWithToken: (customToken) =>
      signInWithCustomToken(auth, customToken).then(getAuthId, throwServiceError),
    async updatePassword(password) {
      await auth.authStateReady();
      if (!auth.currentUser) throw new ServiceError('unauthenticated');
      await updatePassword(auth.currentUser, password).catch(throwServiceError);
    },
    async signOut() {
      // The SDK queues this behind its start-up request, which can take a minute to fail.
      signOut(auth).catch(noop);
      await Promise.all([authStorage.clear(), storeSessionToken(undefined)]);
    },
  };
}
