import NetInfo from '@react-native-community/netinfo';

/** @returns {import('../contracts').Observable<boolean>} */
export const createNetwork = apiUrl => {
  // Replaces the library's default probe, which contacts Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });

  return {
    // Each field is null until it is known, which counts as online.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
};
