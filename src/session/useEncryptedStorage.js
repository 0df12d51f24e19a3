import { useMemo } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { useSessionStore } from '../store/sessionStore';
import { createEncryptedStorage } from './encryptedStorage';

/** The signed-in user's storage. It survives a restart and a 401, and sign-out erases it. */
const useEncryptedStorage = () => {
  const { cacheStorage } = usePlatform();
  const encryptionKey = useSessionStore(state => state.session?.encryptionKey);
  return useMemo(
    () => createEncryptedStorage(cacheStorage, encryptionKey),
    [cacheStorage, encryptionKey],
  );
};

export default useEncryptedStorage;
