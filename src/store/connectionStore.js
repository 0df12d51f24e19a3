import { create } from 'zustand';

export const useConnectionStore = create(() => ({
  isDeviceOnline: true,
  // Whether the latest request that finished got a response.
  isServerReachable: true,
}));

export const useIsOffline = () =>
  useConnectionStore(
    state => !state.isDeviceOnline || !state.isServerReachable,
  );
