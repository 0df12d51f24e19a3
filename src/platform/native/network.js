import NetInfo from '@react-native-community/netinfo';

// `isInternetReachable` is not used. On Android it is the result of the system's probe of Google,
// which a clinic's network can block while the API is reachable. useServerRecovery probes the API.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** @type {import('../contracts').Observable<boolean>} */
export const network = {
  subscribe: listener => {
    let wasOnline = null;
    // The library also emits for a change of signal strength. `isConnected` is null until known.
    return NetInfo.addEventListener(({ isConnected }) => {
      const isOnline = isConnected !== false;
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    });
  },
};
