import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Cipher } from './services';

/** The 12-byte IV is exactly 16 base64 characters. */
const IV_BASE64_LENGTH = 16;
const TAG_BYTE_LENGTH = 16;

/** `AESSealedData.fromCombined` does not accept base64 on Android; `fromParts` does. */
function parseSealedData(ciphertext: string): AESSealedData {
  const iv = ciphertext.slice(0, IV_BASE64_LENGTH);
  return AESSealedData.fromParts(iv, ciphertext.slice(IV_BASE64_LENGTH), TAG_BYTE_LENGTH);
}

export const expoCipher: Cipher = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),
  async importKey(encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    return {
      encrypt: async (plaintext) => (await aesEncryptAsync(plaintext, key)).combined('base64'),
      decrypt: async (ciphertext) => aesDecryptAsync(parseSealedData(ciphertext), key),
    };
  },
};
