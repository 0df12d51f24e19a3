// Reads and writes what the app has stored on the simulated phone.

import { expect } from '@playwright/test';
import { createEncryptedStorage } from '../../src/session/encryptedStorage';
import { createIncrementalItem } from '../../src/session/incrementalItem';
import { getDeviceState, setDeviceState } from './app';

/** Returns the `readValue` and `writeValue` of the cache item `key`, as it is stored now. */
const openCacheItem = async (page, key) => {
  const cacheItems = await getDeviceState(page, 'cacheItems');
  const { dataOwner } = await getDeviceState(page, 'secureItems');
  const storage = createEncryptedStorage(
    {
      getItem: async itemKey => cacheItems[itemKey] ?? null,
      setItem: (itemKey, text) =>
        setDeviceState(page, {
          cacheItems: { ...cacheItems, [itemKey]: text },
        }),
      // Reading an unreadable item must not remove it from the phone.
      removeItem: async () => {},
    },
    JSON.parse(dataOwner).encryptionKey,
  );
  return createIncrementalItem(storage, key);
};

/** Returns the decrypted value of the cache item `key`, or null if it is absent or unreadable. */
export const readCacheItem = async (page, key) =>
  (await openCacheItem(page, key)).readValue();

export const writeCacheItem = async (page, key, value) =>
  (await openCacheItem(page, key)).writeValue(value);

/** An auto-retrying assertion on the JSON of the cache item `key`. */
export const expectCacheItem = (page, key) =>
  expect.poll(async () => JSON.stringify(await readCacheItem(page, key)));

/** Signs `patient` in on a new phone, and waits until it has stored their offline data. */
export const openCachedDevice = async (openDevice, patient) => {
  const page = await openDevice({ account: patient });
  for (const queryKeyPart of ['upcoming', 'inbox', 'profile']) {
    await expectCacheItem(page, 'queryCache').toContain(`"${queryKeyPart}"`);
  }
  return page;
};
