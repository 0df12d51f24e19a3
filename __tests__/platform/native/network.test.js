import NetInfo from '@react-native-community/netinfo';
import { network } from '../../../src/platform/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

/** Returns the values that a subscriber gets while the library emits `states`. */
const listEmittedValues = states => {
  const values = [];
  NetInfo.addEventListener.mockImplementation(emitState =>
    states.forEach(emitState),
  );
  network.subscribe(isOnline => values.push(isOnline));
  return values;
};

it("turns off the library's probe", () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as online=%s', (state, expected) => {
  expect(listEmittedValues([state])).toEqual([expected]);
});

it('emits only changes', () => {
  const states = [true, true, false, false, true].map(isConnected => ({
    isConnected,
  }));

  expect(listEmittedValues(states)).toEqual([true, false, true]);
});

it("returns the library's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  expect(network.subscribe(jest.fn())).toBe(unsubscribe);
});
