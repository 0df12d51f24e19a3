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
const SECURE_KEYS = [SESSION_KEY, DATA_OWNER_KEY, LOCK_SETTING_KEY];
// In cache storage, which an uninstall erases. Secure storage counts only while the marker is set,
// because the iOS Keychain survives an uninstall, and a removal at sign-out can fail.
const INSTALL_MARKER_KEY = 'isInstalled';

const hasInstallMarker = async ({ cacheStorage }) =>
  Boolean(await cacheStorage.getItem(INSTALL_MARKER_KEY));

const readSecureItem = async ({ secureStorage }, key) =>
  JSON.parse(await secureStorage.getItem(key));

const reportUnsavedSession = () =>
  enqueueToast({
    message: i18next.t('errors.sessionNotSaved'),
    icon: 'alert-circle-outline',
  });

const writeSecureItem = (platform, key, value) =>
  platform.secureStorage
    .setItem(key, JSON.stringify(value))
    .catch(reportUnsavedSession);

/** Tries every removal, and sets the install marker only if all of them succeed. */
const resetStorage = async ({ secureStorage, cacheStorage }) => {
  const results = await Promise.allSettled([
    cacheStorage.clear(),
    ...SECURE_KEYS.map(key => secureStorage.removeItem(key)),
  ]);
  if (results.every(({ status }) => status === 'fulfilled')) {
    await cacheStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }
};

const eraseDeviceData = platform => {
  platform.push.setBadge(0);
  setLockEnabled(false);
  return Promise.allSettled([
    resetStorage(platform),
    platform.push.unregister(),
  ]);
};

const loadSavedSession = async platform => {
  const session = await readSecureItem(platform, SESSION_KEY);
  const isLockEnabled = await readSecureItem(platform, LOCK_SETTING_KEY);
  setSession(session);
  setLockEnabled(Boolean(isLockEnabled));
  lockApp();
};

export const restoreSession = async platform => {
  try {
    if (await hasInstallMarker(platform)) {
      await loadSavedSession(platform);
    } else {
      await eraseDeviceData(platform);
    }
  } catch {
    // Unreadable storage leads to Sign in. Nothing is erased, since the next launch may read it.
    clearSession();
  }
};

/** The setting outlives an expired session, and is erased with the user's other data. */
export const saveLockSetting = (platform, isEnabled) => {
  setLockEnabled(isEnabled);
  return writeSecureItem(platform, LOCK_SETTING_KEY, isEnabled);
};

// A session that cannot be removed has expired, or is ignored for lack of the install marker.
const saveSession = (platform, session) =>
  session
    ? writeSecureItem(platform, SESSION_KEY, session)
    : platform.secureStorage.removeItem(SESSION_KEY).catch(() => {});

const eraseDeletedAccount = async platform => {
  await eraseDeviceData(platform);
  enqueueToast({ message: i18next.t('account:delete.success') });
};

/** Saves each later change of the session. Returns the function that stops it. */
export const subscribeToSessionChanges = platform =>
  useSessionStore.subscribe(({ session, isAccountDeleted }, previousState) => {
    if (session?.token !== previousState.session?.token) {
      // A Retry action must not send one user's request with another user's token.
      dismissToast();
      unlockApp();
    }
    if (session !== previousState.session) {
      saveSession(platform, session);
    }
    if (isAccountDeleted && !previousState.isAccountDeleted) {
      eraseDeletedAccount(platform);
    }
  });

const shouldPromptForPush = async ({ push }, user, isNewAccount) =>
  user.role === 'patient' &&
  (isNewAccount || (await push.getPermissionStatus()) === 'undetermined');

const readDataOwner = async platform =>
  (await hasInstallMarker(platform))
    ? readSecureItem(platform, DATA_OWNER_KEY)
    : null;

/** Erases the device's data first, unless it belongs to `user`. */
export const startSession = async (
  platform,
  { token, user, isNewAccount = false },
) => {
  let dataOwner = await readDataOwner(platform).catch(() => null);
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
