import { readFileSync } from 'node:fs';
import { createNativePlatform } from '../../../src/platform/native';

// These libraries need their native module at import.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-community/push-notification-ios', () => ({
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-encrypted-storage', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-webview', () => ({}));

const listContractMembers = () => {
  const contracts = readFileSync(
    require.resolve('../../../src/platform/contracts'),
    'utf8',
  );
  const [platformTypedef] = contracts.match(
    /@typedef {object} Platform\n.*?\*\//s,
  );
  return [...platformTypedef.matchAll(/@property {.*} (\w+)/g)].map(
    ([, name]) => name,
  );
};

it('provides every member of the Platform contract', () => {
  expect(Object.keys(createNativePlatform()).sort()).toEqual(
    listContractMembers().sort(),
  );
});
