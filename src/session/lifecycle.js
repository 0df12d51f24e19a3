import i18next from '../i18n';
import { lockApp, setLockEnabled, unlockApp } from '../store/lockStore';
import {
  clearSession,
  setSession,
  useSessionStore,
} from '../store/sessionStore';
import { dismissToast, enqueueToast } from '../store/toastStore';
import { generateEncryptionKey } from './encryptedStorage';

// In secure storage. The owner record, { userId, encryptionKey }, outlives an expired session, so
// that the same user finds their drafts after signing in again.
const SESSION_KEY = 'session';
const DATA_OWNER_KEY = 'dataOwner';
const LOCK_SETTING_KEY = 'isLockEnabled';
// In cache storage, which an uninstall erases. The iOS Keychain survives an uninstall.
const INSTALL_MARKER_KEY = 'isInstalled';

/** An unreadable item reads as absent, which leads to Sign in. */
const readSecureItem = (platform, key) =>
  platform.secureStorage
    .getItem(key)
    .then(JSON.parse)
    .catch(() => null);

const reportUnsavedSession = () =>
  enqueueToast({
    message: i18next.t('errors.sessionNotSaved'),
    icon: 'alert-circle-outline',
  });

const writeSecureItem = (platform, key, value) =>
  platform.secureStorage
    .setItem(key, JSON.stringify(value))
    .catch(reportUnsavedSession);

const resetCacheStorage = async cacheStorage => {
  await cacheStorage.clear();
  await cacheStorage.setItem(INSTALL_MARKER_KEY, 'true');
};

/** Each step runs even if another fails. */
const eraseDeviceData = ({ secureStorage, cacheStorage, push }) => {
  push.setBadge(0);
  setLockEnabled(false);
  return Promise.allSettled([
    secureStorage.removeItem(SESSION_KEY),
    secureStorage.removeItem(DATA_OWNER_KEY),
    secureStorage.removeItem(LOCK_SETTING_KEY),
    resetCacheStorage(cacheStorage),
    push.unregister(),
  ]);
};

export const restoreSession = async platform => {
  const installMarker = await platform.cacheStorage
    .getItem(INSTALL_MARKER_KEY)
    .catch(() => null);
  if (!installMarker) {
    await eraseDeviceData(platform);
  }
  setSession(await readSecureItem(platform, SESSION_KEY));
  setLockEnabled(Boolean(await readSecureItem(platform, LOCK_SETTING_KEY)));
  lockApp();
};

/** The setting outlives an expired session, and is erased with the user's other data. */
export const saveLockSetting = (platform, isEnabled) => {
  setLockEnabled(isEnabled);
  return writeSecureItem(platform, LOCK_SETTING_KEY, isEnabled);
};

/** Saves each later change of the session. Returns the function that stops it. */
export const subscribeToSessionChanges = platform =>
  useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session?.token !== previousSession?.token) {
      // A Retry action must not send one user's request with another user's token.
      dismissToast();
      unlockApp();
    }
    if (session !== previousSession) {
      writeSecureItem(platform, SESSION_KEY, session);
    }
  });

const shouldPromptForPush = async ({ push }, user, isNewAccount) =>
  user.role === 'patient' &&
  (isNewAccount || (await push.getPermissionStatus()) === 'undetermined');

/** Erases the device's data first, unless it belongs to `user`. */
export const startSession = async (
  platform,
  { token, user, isNewAccount = false },
) => {
  let dataOwner = await readSecureItem(platform, DATA_OWNER_KEY);
  const isFirstSignIn = dataOwner?.userId !== user.id;
  if (isFirstSignIn) {
    await eraseDeviceData(platform);
    dataOwner = { userId: user.id, encryptionKey: generateEncryptionKey() };
    await writeSecureItem(platform, DATA_OWNER_KEY, dataOwner);
  }
  setSession({
    token,
    user,
    encryptionKey: dataOwner.encryptionKey,
    isPushPromptPending:
      isFirstSignIn &&
      (await shouldPromptForPush(platform, user, isNewAccount)),
  });
};

export const endSession = async platform => {
  clearSession();
  await eraseDeviceData(platform);
};
