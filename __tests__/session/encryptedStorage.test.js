import { createFakeDevice } from '../../dev/fakes/device';
import {
  createEncryptedStorage,
  generateEncryptionKey,
} from '../../src/session/encryptedStorage';

const TEXT = 'Metformin, 李, Núñez 🙂';
const STORAGE_ERROR = new Error('The database cannot be opened');

let plainStorage;
let storage;

beforeEach(() => {
  plainStorage = createFakeDevice({}).platform.cacheStorage;
  storage = createEncryptedStorage(plainStorage, generateEncryptionKey());
});

const storeAndReadCiphertext = async () => {
  await storage.setItem('draft', TEXT);
  return plainStorage.getItem('draft');
};

it('returns the text that was stored', async () => {
  await storage.setItem('draft', TEXT);

  expect(await storage.getItem('draft')).toBe(TEXT);
});

it('returns null for a removed key', async () => {
  await storage.setItem('draft', TEXT);

  await storage.removeItem('draft');

  expect(await storage.getItem('draft')).toBeNull();
});

it('stores no plain text', async () => {
  const ciphertext = await storeAndReadCiphertext();

  expect(ciphertext + Buffer.from(ciphertext, 'hex')).not.toContain(
    'Metformin',
  );
});

it('uses a new nonce for each write', async () => {
  expect(await storeAndReadCiphertext()).not.toBe(
    await storeAndReadCiphertext(),
  );
});

it.each([
  ['truncated', ciphertext => ciphertext.slice(0, -2)],
  ['not hexadecimal', () => '{"city": "Oakland"}'],
  ['empty', () => ''],
])('discards a value that is %s', async (_description, corruptValue) => {
  await plainStorage.setItem(
    'draft',
    corruptValue(await storeAndReadCiphertext()),
  );

  expect(await storage.getItem('draft')).toBeNull();
  expect(await plainStorage.getItem('draft')).toBeNull();
});

it('cannot read a value with another encryption key', async () => {
  await storage.setItem('draft', TEXT);

  const otherStorage = createEncryptedStorage(
    plainStorage,
    generateEncryptionKey(),
  );

  expect(await otherStorage.getItem('draft')).toBeNull();
});

it('returns null when the storage can neither read nor remove', async () => {
  jest.spyOn(plainStorage, 'getItem').mockRejectedValue(STORAGE_ERROR);
  jest.spyOn(plainStorage, 'removeItem').mockRejectedValue(STORAGE_ERROR);

  expect(await storage.getItem('draft')).toBeNull();
});

it('writes again after a write has failed', async () => {
  jest.spyOn(plainStorage, 'setItem').mockRejectedValueOnce(STORAGE_ERROR);
  await expect(storage.setItem('draft', 'first')).rejects.toBe(STORAGE_ERROR);

  await storage.setItem('draft', 'second');

  expect(await storage.getItem('draft')).toBe('second');
});

it('keeps the later value when an earlier write is slow', async () => {
  const { setItem } = plainStorage;
  let laterWrite;
  jest
    .spyOn(plainStorage, 'setItem')
    .mockImplementationOnce(async (key, value) => {
      laterWrite = storage.setItem('draft', 'second');
      await new Promise(resolve => setTimeout(resolve));
      await setItem(key, value);
    });

  await storage.setItem('draft', 'first');
  await laterWrite;

  expect(await storage.getItem('draft')).toBe('second');
});

it('writes only the last value of a burst', async () => {
  jest.spyOn(plainStorage, 'setItem');

  await Promise.all(
    ['M', 'Me', 'Met'].map(text => storage.setItem('draft', text)),
  );

  expect(plainStorage.setItem).toHaveBeenCalledTimes(1);
  expect(await storage.getItem('draft')).toBe('Met');
});
