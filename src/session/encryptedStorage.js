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

  // The latest unwritten value of each key. Null stands for a removal.
  const pendingValues = new Map();
  let lastWrite = Promise.resolve();

  const writePendingValue = async key => {
    const value = pendingValues.get(key);
    pendingValues.delete(key);
    if (value === undefined || !isWritable()) {
      return;
    }
    await (value === null
      ? storage.removeItem(key)
      : storage.setItem(key, encryptText(value)));
  };

  // Writes run one at a time, so that an earlier value never replaces a later one.
  const enqueueWrite = (key, value) => {
    pendingValues.set(key, value);
    const write = lastWrite.then(() => writePendingValue(key));
    lastWrite = write.catch(() => {});
    return write;
  };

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
