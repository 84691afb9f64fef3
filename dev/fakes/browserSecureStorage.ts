import type { SecureStorage } from '../../src/lib/services';

const SECURE_KEY_PREFIX = 'dev-secure-storage:';

/** Stands in for the keychain, which a browser lacks. Values are stored as plain text. */
export function createBrowserSecureStorage(storage: Storage): SecureStorage {
  return {
    getItem: async (key) => storage.getItem(SECURE_KEY_PREFIX + key),
    setItem: async (key, value) => storage.setItem(SECURE_KEY_PREFIX + key, value),
    removeItem: async (key) => storage.removeItem(SECURE_KEY_PREFIX + key),
  };
}
