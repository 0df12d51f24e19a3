import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  managedNonce,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import { generateRandomHex } from '../utils/random';
import { createWriteQueue } from './writeQueue';

const KEY_BYTE_COUNT = 32;

export const generateEncryptionKey = () => generateRandomHex(KEY_BYTE_COUNT);

/**
 * Wraps `storage` with XChaCha20-Poly1305. A value that cannot be read or decrypted is removed and
 * reads as absent. A write is dropped if `isWritable` returns false when its turn comes.
 *
 * @returns {import('../platform/contracts').KeyValueStorage}
 */
export const createEncryptedStorage = (
  storage,
  encryptionKey,
  isWritable = () => true,
) => {
  const createCipher = () =>
    managedNonce(xchacha20poly1305)(hexToBytes(encryptionKey));
  const encryptText = text =>
    bytesToHex(createCipher().encrypt(utf8ToBytes(text)));
  const decryptText = ciphertext =>
    bytesToUtf8(createCipher().decrypt(hexToBytes(ciphertext)));

  // A null value stands for a removal.
  const enqueueWrite = createWriteQueue(async (key, value) => {
    if (isWritable()) {
      await (value === null
        ? storage.removeItem(key)
        : storage.setItem(key, encryptText(value)));
    }
  });

  return {
    getItem: async key => {
      try {
        const ciphertext = await storage.getItem(key);
        return ciphertext === null ? null : decryptText(ciphertext);
      } catch {
        await enqueueWrite(key, null).catch(() => {});
        return null;
      }
    },
    setItem: enqueueWrite,
    removeItem: key => enqueueWrite(key, null),
  };
};
