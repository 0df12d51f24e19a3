import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../../src/platform/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const network = createNetwork('https://api.example.org');
const [configuration] = NetInfo.configure.mock.lastCall;

it("probes the API's health route", () => {
  expect(configuration.reachabilityUrl).toBe('https://api.example.org/health');
});

it.each([
  [200, true],
  [502, false],
])('treats probe status %d as reachable=%s', async (status, expected) => {
  expect(await configuration.reachabilityTest({ status })).toBe(expected);
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as online=%s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(emitState => emitState(state));

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it("returns the library's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  expect(network.subscribe(jest.fn())).toBe(unsubscribe);
});
