/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists factories above imports. */

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    ...jest.requireActual('expo-secure-store'),
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

jest.mock('expo-crypto', () => {
  const { Buffer } = require('node:buffer');
  const { randomBytes, randomUUID, subtle } = require('node:crypto');
  const decodeBase64 = (text) => Buffer.from(text, 'base64');
  return {
    randomUUID,
    AESEncryptionKey: {
      generate: async () => ({ encoded: async (encoding) => randomBytes(32).toString(encoding) }),
      import: (key) =>
        subtle.importKey('raw', decodeBase64(key), 'AES-GCM', false, ['encrypt', 'decrypt']),
    },
    AESSealedData: { fromParts: (iv, ciphertext) => [iv, ciphertext].map(decodeBase64) },
    async aesEncryptAsync(plaintext, key) {
      const iv = randomBytes(12);
      const ciphertext = Buffer.from(await subtle.encrypt({ name: 'AES-GCM', iv }, key, plaintext));
      return { combined: async (encoding) => Buffer.concat([iv, ciphertext]).toString(encoding) };
    },
    aesDecryptAsync: async ([iv, ciphertext], key) =>
      new Uint8Array(await subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext)),
  };
});
