import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Cipher } from '../../src/lib/services';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** AES-256-GCM in the byte layout of expo-crypto. */
export const nodeCipher: Cipher = {
  generateKey: async () => randomBytes(32).toString('base64'),
  async importKey(encodedKey) {
    const key = Buffer.from(encodedKey, 'base64');
    return {
      async encrypt(plaintext) {
        const iv = randomBytes(IV_LENGTH);
        const cipher = createCipheriv('aes-256-gcm', key, iv);
        const parts = [iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
        return Buffer.concat(parts).toString('base64');
      },
      async decrypt(ciphertext) {
        const bytes = Buffer.from(ciphertext, 'base64');
        const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, IV_LENGTH));
        decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
        const body = bytes.subarray(IV_LENGTH, -TAG_LENGTH);
        return Buffer.concat([decipher.update(body), decipher.final()]);
      },
    };
  },
};
