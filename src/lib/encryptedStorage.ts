import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import type { Cipher, EncryptedStorage, KeyValueStorage, SecureStorage } from './services';

/** Starts every stored value. docs/offline.md describes the format and how to change it. */
const FORMAT_PREFIX = 'v1:';
/** A large upload rewrites most of the cache after each batch, so speed matters more than size. */
const DEFLATE_OPTIONS = { level: 1 } as const;

type Dependencies = {
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  cipher: Cipher;
};

/** SecureStore accepts only letters, digits, `.`, `-` and `_` in a name. */
function getKeyName(namespace: string): string {
  const escapeCharacter = (character: string) => `_${character.charCodeAt(0)}_`;
  return `sineta.key.${namespace.replace(/[^a-z\d-]/gi, escapeCharacter)}`;
}

/** A failed read rejects, so that a key is never replaced while the phone is locked. */
async function loadOrCreateKey({ secureStorage, cipher }: Dependencies, keyName: string) {
  const storedKey = await secureStorage.getItem(keyName);
  if (storedKey !== null) return storedKey;
  const key = await cipher.generateKey();
  await secureStorage.setItem(keyName, key);
  return key;
}

export async function openEncryptedStorage(
  dependencies: Dependencies,
  namespace: string,
): Promise<EncryptedStorage> {
  const { keyValueStorage, secureStorage, cipher } = dependencies;
  const keyName = getKeyName(namespace);
  const { encrypt, decrypt } = await cipher.importKey(await loadOrCreateKey(dependencies, keyName));
  const root = `sineta/${encodeURIComponent(namespace)}/`;
  const runningMutations = new Set<Promise<void>>();
  let isClosed = false;

  async function runMutation(mutate: () => Promise<void>) {
    if (isClosed) throw new Error(`Storage namespace ${namespace} is closed`);
    const mutation = mutate();
    runningMutations.add(mutation);
    await mutation.finally(() => runningMutations.delete(mutation));
  }

  async function encodeValue(value: unknown) {
    return (
      FORMAT_PREFIX + (await encrypt(deflateSync(strToU8(JSON.stringify(value)), DEFLATE_OPTIONS)))
    );
  }

  async function decodeValue(text: string): Promise<unknown> {
    return JSON.parse(strFromU8(inflateSync(await decrypt(text.slice(FORMAT_PREFIX.length)))));
  }

  async function listKeys(prefix: string) {
    return (await keyValueStorage.getAllKeys())
      .filter((key) => key.startsWith(root + prefix))
      .map((key) => key.slice(root.length))
      .sort();
  }

  async function removeEntries(keys: readonly string[]) {
    // The native AsyncStorage rejects an empty list.
    if (keys.length > 0) await keyValueStorage.multiRemove(keys.map((key) => root + key));
  }

  async function close() {
    isClosed = true;
    await Promise.allSettled([...runningMutations]);
  }

  async function closeAndRemove(prefix: string) {
    await close();
    await removeEntries(await listKeys(prefix));
  }

  return {
    listKeys,
    async read(key) {
      const text = await keyValueStorage.getItem(root + key);
      return text?.startsWith(FORMAT_PREFIX) ? decodeValue(text).catch(() => undefined) : undefined;
    },
    write: (key, value) =>
      runMutation(async () => keyValueStorage.setItem(root + key, await encodeValue(value))),
    remove: (keys) => runMutation(() => removeEntries(keys)),
    close,
    closeAndRemove,
    async destroy() {
      await closeAndRemove('').finally(() => secureStorage.removeItem(keyName));
    },
  };
}
