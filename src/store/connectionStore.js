import { create } from 'zustand';

export const useConnectionStore = create(() => ({
  isDeviceOnline: true,
  // Whether the latest request that ended before its timeout got a response from the API.
  isServerReachable: true,
}));

export const useIsOffline = () =>
  useConnectionStore(
    state => !state.isDeviceOnline || !state.isServerReachable,
  );
