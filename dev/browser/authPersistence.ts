import type { Persistence } from 'firebase/auth';
import type { AuthStorage } from '../../src/lib/authStorage';

/**
 * The browser build of firebase/auth has no `getReactNativePersistence`, and its own persistence
 * types store tokens in plaintext. This class implements the same protocol over `storage`.
 */
export function createBrowserAuthPersistence(storage: AuthStorage): Persistence {
  return class {
    static readonly type = 'LOCAL';
    readonly type = 'LOCAL';
    _isAvailable = async () => true;
    _get = async (key: string): Promise<unknown> =>
      JSON.parse((await storage.getItem(key)) ?? 'null');
    _set = (key: string, value: unknown) => storage.setItem(key, JSON.stringify(value));
    _remove = storage.removeItem;
    _addListener() {}
    _removeListener() {}
  };
}
