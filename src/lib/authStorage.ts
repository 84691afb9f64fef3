import { noop } from 'es-toolkit/function/noop';
import { retry } from 'es-toolkit/function/retry';
import type { EncryptedStorage } from './services';

const RETRY_OPTIONS = { delay: 1000 };

export type AuthStorage = ReturnType<typeof createAuthStorage>;

/**
 * Encrypted storage for Firebase Auth. Auth treats a failed read as a sign-out, so reads retry
 * until the device allows them. A failed write would fail the token refresh, and every upload with
 * it, so it is ignored: the refresh token that is already stored remains valid.
 */
export function createAuthStorage(openStorage: () => Promise<EncryptedStorage>) {
  const storagePromise = retry(openStorage, RETRY_OPTIONS);
  return {
    async getItem(key: string) {
      const storage = await storagePromise;
      const value = await retry(() => storage.read(key), RETRY_OPTIONS);
      return typeof value === 'string' ? value : null;
    },
    async setItem(key: string, value: string) {
      await (await storagePromise).write(key, value).catch(noop);
    },
    async removeItem(key: string) {
      await (await storagePromise).remove([key]).catch(noop);
    },
    async clear() {
      const storage = await storagePromise;
      await storage.remove(await storage.listKeys(''));
    },
  };
}
