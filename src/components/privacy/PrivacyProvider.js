import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { requestUnlock } from '../../session/biometricPrompt';
import { useLockStore } from '../../store/lockStore';
import { ModalWrapperContext } from '../ui';
import PrivacyGuard from './PrivacyGuard';

/** Guards the root view and every sheet, and opens the biometric prompt when the app locks. */
const PrivacyProvider = ({ children }) => {
  const { biometrics, backButton } = usePlatform();
  const isLocked = useLockStore(state => state.isLocked);
  const shouldPrompt = useLockStore(
    state => state.isPromptDue && state.isAppActive,
  );

  useEffect(() => {
    if (shouldPrompt) {
      requestUnlock(biometrics);
    }
  }, [shouldPrompt, biometrics]);

  // Neither the keyboard nor Android's Back button may operate the screen under the lock.
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      return backButton.subscribe(() => true);
    }
  }, [isLocked, backButton]);

  return (
    <ModalWrapperContext value={PrivacyGuard}>
      <PrivacyGuard>{children}</PrivacyGuard>
    </ModalWrapperContext>
  );
};

export default PrivacyProvider;
