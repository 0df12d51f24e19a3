import EncryptedStorage from 'react-native-encrypted-storage';
import { secureStorage } from '../../../src/platform/native/secureStorage';

jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(),
  removeItem: jest.fn(),
  setItem: jest.fn(),
}));

it('stores a value', async () => {
  await secureStorage.setItem('key', 'value');

  expect(EncryptedStorage.setItem).toHaveBeenCalledWith('key', 'value');
});

it.each([
  ['value', 'value'],
  [null, null],
  [undefined, null],
])('reads the stored value %s as %s', async (storedValue, expected) => {
  EncryptedStorage.getItem.mockResolvedValue(storedValue);

  expect(await secureStorage.getItem('key')).toBe(expected);
});

it('resolves when the removed key is not in the Keychain', async () => {
  EncryptedStorage.removeItem.mockRejectedValue({ code: '-25300' });

  await expect(secureStorage.removeItem('key')).resolves.toBeUndefined();
});

it('rejects when a removal fails for another reason', async () => {
  EncryptedStorage.removeItem.mockRejectedValue({ code: '-25308' });

  await expect(secureStorage.removeItem('key')).rejects.toEqual({
    code: '-25308',
  });
});
