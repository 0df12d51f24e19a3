import { createFakeDevice } from '../../dev/fakes/device';
import { createEncryptedStorage } from '../../src/session/encryptedStorage';
import {
  endSession,
  restoreSession,
  saveLockSetting,
  startSession,
  subscribeToSessionChanges,
} from '../../src/session/lifecycle';
import { useLockStore } from '../../src/store/lockStore';
import {
  expireSession,
  getSession,
  useSessionStore,
} from '../../src/store/sessionStore';
import { enqueueToast, getCurrentToast } from '../../src/store/toastStore';
import { PATIENT_USER } from '../support/users';

const OTHER_USER = { ...PATIENT_USER, id: 'patient-2' };
const ERASED_STATE = {
  cacheItems: { isInstalled: 'true' },
  badgeCount: 0,
  pushToken: null,
};

let platform;
let store;
let unsubscribe;

const launchApp = () => {
  unsubscribe?.();
  useSessionStore.setState(useSessionStore.getInitialState());
  useLockStore.setState(useLockStore.getInitialState());
  unsubscribe = subscribeToSessionChanges(platform);
  return restoreSession(platform);
};

const signIn = user =>
  startSession(platform, { token: `token-${user.id}`, user });

const getUserStorage = () =>
  createEncryptedStorage(platform.cacheStorage, getSession().encryptionKey);

/** Makes each of `methodNames` reject, until the returned function is called. */
const mockStorageFailure = (
  storage,
  methodNames = ['getItem', 'setItem', 'removeItem'],
) => {
  const spies = methodNames.map(name =>
    jest.spyOn(storage, name).mockRejectedValue(new Error('Storage failure')),
  );
  return () => spies.forEach(spy => spy.mockRestore());
};

// Each test starts signed in, with a draft, a badge and a push registration.
beforeEach(async () => {
  ({ platform, store } = createFakeDevice({}));
  await launchApp();
  await signIn(PATIENT_USER);
  await getUserStorage().setItem('draft', 'Metformin');
  store.setState({ badgeCount: 2, pushToken: 'push-token' });
});

afterEach(() => unsubscribe());

describe('launch', () => {
  it('restores the session and its data', async () => {
    await launchApp();

    expect(getSession().user).toEqual(PATIENT_USER);
    expect(await getUserStorage().getItem('draft')).toBe('Metformin');
  });

  it('erases what the Keychain kept from an earlier install', async () => {
    store.setState({ cacheItems: {} });

    await launchApp();

    expect(getSession()).toBeNull();
    expect(store.getState()).toEqual(
      expect.objectContaining({ ...ERASED_STATE, secureItems: {} }),
    );
  });

  it('starts locked when the lock is on', async () => {
    await saveLockSetting(platform, true);

    await launchApp();

    expect(useLockStore.getState().isLocked).toBe(true);
  });

  it('starts signed out when the saved session is corrupt', async () => {
    await platform.secureStorage.setItem('session', '{"token":');

    await launchApp();

    expect(getSession()).toBeNull();
  });
});

describe('after a 401', () => {
  beforeEach(() => {
    expireSession();
    return launchApp();
  });

  it('starts signed out', () => {
    expect(getSession()).toBeNull();
  });

  it('keeps the push registration', () => {
    expect(store.getState().pushToken).toBe('push-token');
  });

  it('gives the same user their draft back', async () => {
    await signIn(PATIENT_USER);

    expect(await getUserStorage().getItem('draft')).toBe('Metformin');
  });

  it('erases the data when another user signs in', async () => {
    await signIn(OTHER_USER);

    expect(store.getState()).toEqual(expect.objectContaining(ERASED_STATE));
  });
});

describe('another user', () => {
  it('gets another encryption key', async () => {
    const { encryptionKey } = getSession();

    await signIn(OTHER_USER);

    expect(getSession().encryptionKey).not.toBe(encryptionKey);
  });

  it("does not see the previous user's toast", async () => {
    enqueueToast({ message: 'Visit cancelled' });

    await signIn(OTHER_USER);

    expect(getCurrentToast()).toBeNull();
  });
});

describe('sign-out', () => {
  it('erases the session, the data, the badge and the push registration', async () => {
    await endSession(platform);

    expect(store.getState()).toEqual(
      expect.objectContaining({ ...ERASED_STATE, secureItems: {} }),
    );
  });
});

describe('failing secure storage', () => {
  it('lets a user sign in, and says that the sign-in was not saved', async () => {
    mockStorageFailure(platform.secureStorage);

    await signIn(OTHER_USER);
    await new Promise(resolve => setTimeout(resolve));

    expect(getSession().user).toEqual(OTHER_USER);
    expect(getCurrentToast().message).toMatch(/couldn't save your sign-in/);
  });

  it('does not bring back a session that it could not remove at sign-out', async () => {
    const restoreStorage = mockStorageFailure(platform.secureStorage);
    await endSession(platform);
    restoreStorage();

    await launchApp();

    expect(getSession()).toBeNull();
  });

  it("does not restore an earlier install's session that it cannot remove", async () => {
    store.setState({ cacheItems: {} });
    mockStorageFailure(platform.secureStorage, ['removeItem']);
    await launchApp();

    await launchApp();

    expect(getSession()).toBeNull();
  });

  it('shows no toast at sign-out', async () => {
    mockStorageFailure(platform.secureStorage);

    await endSession(platform);

    expect(getCurrentToast()).toBeNull();
  });

  it('starts signed out, not unlocked, when the lock setting is unreadable', async () => {
    await platform.secureStorage.setItem('isLockEnabled', 'tr');

    await launchApp();

    expect(getSession()).toBeNull();
  });
});

it.each(['secureStorage', 'cacheStorage'])(
  'keeps the data through a launch at which %s is unreadable',
  async storageName => {
    const restoreStorage = mockStorageFailure(platform[storageName], [
      'getItem',
    ]);
    await launchApp();
    restoreStorage();

    await launchApp();

    expect(await getUserStorage().getItem('draft')).toBe('Metformin');
  },
);
