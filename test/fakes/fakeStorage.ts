import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { openEncryptedStorage } from '../../src/lib/encryptedStorage';
import { nodeCipher } from './nodeCipher';

type StorageOperation = { kind: 'read' | 'write' | 'remove'; key: string };

/** Wraps every operation. It may fail it, delay it, or call `run` to perform it. */
type StorageInterceptor = (operation: StorageOperation, run: () => unknown) => unknown;

/** AsyncStorage (`items`) and SecureStore (`secrets`) in memory, under the real encryption. */
export function createFakeStorage() {
  const storage = {
    id: randomUUID(),
    items: new Map<string, string>(),
    secrets: new Map<string, string>(),
    /** The most characters that `items` may hold. */
    capacity: Infinity,
    interceptor: null as StorageInterceptor | null,
    getSize: () => sumBy([...storage.items], ([key, value]) => key.length + value.length),
    listKeys: (part: string) =>
      [...storage.items.keys()].filter((key) => key.includes(part)).sort(),
    connect,
  };

  /** The storage services of one process. No operation runs or settles once `signal` aborts. */
  function connect(signal?: AbortSignal) {
    async function runOperation<Result>(operation: StorageOperation, run: () => Result) {
      if (!signal?.aborted) {
        const result = await (storage.interceptor ? storage.interceptor(operation, run) : run());
        if (!signal?.aborted) return result as Result;
      }
      return new Promise<never>(() => {});
    }

    const createStore = (values: Map<string, string>) => ({
      getAllKeys: () => runOperation({ kind: 'read', key: '' }, () => [...values.keys()]),
      getItem: (key: string) => runOperation({ kind: 'read', key }, () => values.get(key) ?? null),
      setItem: (key: string, value: string) =>
        runOperation({ kind: 'write', key }, () => {
          const growth = value.length - (values.get(key)?.length ?? -key.length);
          if (storage.capacity < Infinity && storage.getSize() + growth > storage.capacity) {
            throw new Error('database or disk is full');
          }
          values.set(key, value);
        }),
      removeItem: (key: string) =>
        runOperation({ kind: 'remove', key }, () => void values.delete(key)),
      multiRemove: (keys: readonly string[]) =>
        runOperation({ kind: 'remove', key: keys.join() }, () =>
          keys.forEach((key) => values.delete(key)),
        ),
    });

    const dependencies = {
      keyValueStorage: createStore(storage.items),
      secureStorage: createStore(storage.secrets),
      cipher: nodeCipher,
    };
    return {
      secureStorage: dependencies.secureStorage,
      openStorage: (namespace: string) => openEncryptedStorage(dependencies, namespace),
    };
  }

  return storage;
}
