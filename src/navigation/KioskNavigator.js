import { useEffect } from 'react';
import { useSessionUserQuery } from '../api/services/auth';
import { usePlatform } from '../platform/PlatformContext';
import KioskScanScreen from '../screens/kiosk/KioskScanScreen';
import KioskUnlockScreen from '../screens/kiosk/KioskUnlockScreen';
import { ScreenStack, Stack } from './navigators';

const SESSION_POLL_INTERVAL_MS = 30000;

const KioskNavigator = () => {
  const { keepAwake } = usePlatform();
  // A kiosk has no socket, so polling detects its revocation and the loss or return of the server.
  useSessionUserQuery({
    refetchInterval: SESSION_POLL_INTERVAL_MS,
    meta: { isSilent: true },
  });

  useEffect(() => {
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [keepAwake]);

  return (
    <ScreenStack>
      <Stack.Screen name="KioskScan" component={KioskScanScreen} />
      <Stack.Screen name="KioskUnlock" component={KioskUnlockScreen} />
    </ScreenStack>
  );
};

export default KioskNavigator;
