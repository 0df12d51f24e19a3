import { device } from '../../../src/platform/native/device';

jest.mock('react-native-device-info', () => ({
  getModel: () => 'iPhone 15',
  getSystemVersion: () => '18.2',
  getVersion: () => '1.0.0',
}));
jest.mock('react-native-localize', () => ({
  getTimeZone: () => 'Europe/London',
}));

it('describes the device', () => {
  expect(device.getDetails()).toEqual({
    platform: 'ios',
    model: 'iPhone 15',
    osVersion: '18.2',
    appVersion: '1.0.0',
  });
});

it("returns the system's time zone", () => {
  expect(device.getTimeZone()).toBe('Europe/London');
});
