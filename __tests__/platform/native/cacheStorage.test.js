import { cacheStorage } from '../../../src/platform/native/cacheStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(() => cacheStorage.setItem('key', 'value'));

it('returns a stored value', async () => {
  expect(await cacheStorage.getItem('key')).toBe('value');
});

it('returns null after removeItem', async () => {
  await cacheStorage.removeItem('key');

  expect(await cacheStorage.getItem('key')).toBeNull();
});

it('returns null after clear', async () => {
  await cacheStorage.clear();

  expect(await cacheStorage.getItem('key')).toBeNull();
});
