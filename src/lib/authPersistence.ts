import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { Platform } from 'react-native';
import type { AuthStorage } from './authStorage';

declare module 'firebase/auth' {
  /** Exported by the React Native build, but absent from the package's default typings. */
  export function getReactNativePersistence(storage: AuthStorage): Persistence;
}

/**
 * The browser build of firebase/auth has no `getReactNativePersistence`, and its own persistence
 * types store tokens in plaintext. This class implements the same protocol over `storage`.
 */
function getBrowserPersistence(storage: AuthStorage): Persistence {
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

export function createAuthPersistence(storage: AuthStorage): Persistence {
  return Platform.OS === 'web'
    ? getBrowserPersistence(storage)
    : getReactNativePersistence(storage);
}
