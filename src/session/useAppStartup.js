import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { setApiUrl } from '../api/client';
import { useConnectionStore } from '../store/connectionStore';
import { applyAppState } from '../store/lockStore';
import { setPendingTap } from '../store/notificationTapStore';
import { restoreSession, subscribeToSessionChanges } from './lifecycle';

const handleNetworkChange = isDeviceOnline => {
  useConnectionStore.setState({ isDeviceOnline, isServerReachable: true });
  onlineManager.setOnline(isDeviceOnline);
};

const handleAppStateChange = appState => {
  applyAppState(appState);
  focusManager.setFocused(appState !== 'background');
};

/** Connects the app's stores to `platform`. Returns true once the saved session is restored. */
const useAppStartup = platform => {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => platform.network.subscribe(handleNetworkChange), [platform]);
  useEffect(
    () => platform.appState.subscribe(handleAppStateChange),
    [platform],
  );
  useEffect(() => platform.push.onOpen(setPendingTap), [platform]);
  useEffect(() => subscribeToSessionChanges(platform), [platform]);
  useEffect(() => {
    setApiUrl(platform.apiUrl);
    restoreSession(platform).then(() => setIsRestored(true));
  }, [platform]);

  return isRestored;
};

export default useAppStartup;
