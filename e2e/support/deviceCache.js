// Reads what the app has stored on the simulated phone.

import { expect } from '@playwright/test';
import { createEncryptedStorage } from '../../src/session/encryptedStorage';
import { getDeviceState } from './app';

/** Returns the decrypted text of the cache item `key`, or '' if it is absent or unreadable. */
const readCacheItem = async (page, key) => {
  const cacheItems = await getDeviceState(page, 'cacheItems');
  const { dataOwner } = await getDeviceState(page, 'secureItems');
  const storage = createEncryptedStorage(
    { getItem: async () => cacheItems[key] ?? null },
    JSON.parse(dataOwner).encryptionKey,
    () => false,
  );
  return (await storage.getItem(key)) ?? '';
};

/** An auto-retrying assertion on the decrypted text of the cache item `key`. */
export const expectCacheItem = (page, key) =>
  expect.poll(() => readCacheItem(page, key));

/** Signs `patient` in on a new phone, and waits until it has stored their offline data. */
export const openCachedDevice = async (openDevice, patient) => {
  const page = await openDevice({ account: patient });
  for (const queryKeyPart of ['upcoming', 'inbox', 'profile']) {
    await expectCacheItem(page, 'queryCache').toContain(`"${queryKeyPart}"`);
  }
  return page;
};
