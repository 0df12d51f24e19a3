import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  managedNonce,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import { generateRandomHex } from '../utils/random';

const KEY_BYTE_COUNT = 32;

export const generateEncryptionKey = () => generateRandomHex(KEY_BYTE_COUNT);

/**
 * Wraps `storage` with XChaCha20-Poly1305. A value that cannot be read or decrypted is removed and
 * reads as absent.
 *
 * @returns {import('../platform/contracts').KeyValueStorage}
 */
export const createEncryptedStorage = (storage, encryptionKey) => {
  const createCipher = () =>
    managedNonce(xchacha20poly1305)(hexToBytes(encryptionKey));
  const encryptText = text =>
    bytesToHex(createCipher().encrypt(utf8ToBytes(text)));
  const decryptText = ciphertext =>
    bytesToUtf8(createCipher().decrypt(hexToBytes(ciphertext)));

  return {
    getItem: async key => {
      try {
        const ciphertext = await storage.getItem(key);
        return ciphertext === null ? null : decryptText(ciphertext);
      } catch {
        await storage.removeItem(key);
        return null;
      }
    },
    setItem: (key, value) => storage.setItem(key, encryptText(value)),
    removeItem: key => storage.removeItem(key),
  };
};
