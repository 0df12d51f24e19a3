import {
  applyAppState,
  runSystemDialog,
  setLockEnabled,
  useLockStore,
} from '../../src/store/lockStore';
import { clearSession, setSession } from '../../src/store/sessionStore';
import { PATIENT_USER } from '../support/users';

const isLocked = () => useLockStore.getState().isLocked;

const leaveAndReturn = (appState, durationMs = 0) => {
  applyAppState(appState);
  jest.advanceTimersByTime(durationMs);
  applyAppState('active');
};

jest.useFakeTimers();

beforeEach(() => {
  setSession({ token: 'token', user: PATIENT_USER });
  setLockEnabled(true);
});

it.each([
  ['background', true],
  ['inactive', false],
])('after the %s state, isLocked is %s', (appState, expected) => {
  leaveAndReturn(appState);

  expect(isLocked()).toBe(expected);
});

it('does not lock while the setting is off', () => {
  setLockEnabled(false);

  leaveAndReturn('background');

  expect(isLocked()).toBe(false);
});

it('does not lock Sign in', () => {
  clearSession();

  leaveAndReturn('background');

  expect(isLocked()).toBe(false);
});

it.each([
  [30, false],
  [121, true],
])(
  'after %i s in a system dialog, isLocked is %s',
  async (seconds, expected) => {
    await runSystemDialog(() => leaveAndReturn('background', seconds * 1000));

    expect(isLocked()).toBe(expected);
  },
);

it('locks as usual after a system dialog has failed', async () => {
  await runSystemDialog(() => Promise.reject(new Error())).catch(() => {});

  leaveAndReturn('background');

  expect(isLocked()).toBe(true);
});
