import i18next from '../i18n';
import { runSystemDialog, unlockApp, useLockStore } from '../store/lockStore';

/** Resolves to whether the user passed the system's biometric or passcode check. */
export const verifyDeviceOwner = (biometrics, title) =>
  runSystemDialog(() =>
    biometrics.authenticate({
      title,
      cancelLabel: i18next.t('actions.cancel'),
    }),
  );

/** Resolves to whether the app is now unlocked. */
export const requestUnlock = async biometrics => {
  useLockStore.setState({ isPromptDue: false });
  const isVerified = await verifyDeviceOwner(
    biometrics,
    i18next.t('account:lock.unlockPrompt'),
  );
  if (isVerified) {
    unlockApp();
  }
  return isVerified;
};
