import { useMemo } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { useSessionStore } from '../store/sessionStore';
import { createEncryptedStorage } from './encryptedStorage';

/** False after a sign-out, which a pending write must not undo. */
const isKeyInUse = encryptionKey => {
  const { session, expiredUser } = useSessionStore.getState();
  return Boolean(expiredUser) || session?.encryptionKey === encryptionKey;
};

/** The signed-in user's storage. It survives a restart and a 401, and sign-out erases it. */
const useEncryptedStorage = () => {
  const { cacheStorage } = usePlatform();
  const encryptionKey = useSessionStore(state => state.session?.encryptionKey);
  return useMemo(
    () =>
      createEncryptedStorage(cacheStorage, encryptionKey, () =>
        isKeyInUse(encryptionKey),
      ),
    [cacheStorage, encryptionKey],
  );
};

export default useEncryptedStorage;
