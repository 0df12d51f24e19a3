import EncryptedStorage from 'react-native-encrypted-storage';

// The Keychain's errSecItemNotFound, with which iOS rejects the removal of an absent key.
const ITEM_NOT_FOUND_CODE = '-25300';

/** @type {import('../contracts').KeyValueStorage} */
export const secureStorage = {
  // iOS resolves to undefined for an absent key.
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,

  setItem: async (key, value) => {
    await EncryptedStorage.setItem(key, value);
  },

  removeItem: async key => {
    try {
      await EncryptedStorage.removeItem(key);
    } catch (error) {
      if (error.code !== ITEM_NOT_FOUND_CODE) {
        throw error;
      }
    }
  },
};
