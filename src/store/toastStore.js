import { create } from 'zustand';

/** `hostIds` lists the mounted ToastHosts. The last one is on top and shows the toast. */
export const useToastStore = create(() => ({ toast: null, hostIds: [] }));

/**
 * Shows `toast` in place of the current one.
 *
 * @param {object} toast
 * @param {string} toast.message
 * @param {string} [toast.icon]
 * @param {{ label: string, onPress: () => void }} [toast.action]
 * @param {number} [toast.durationMs] Without it, a toast with an `action` stays until dismissed.
 */
export const enqueueToast = toast => useToastStore.setState({ toast });

export const dismissToast = () => useToastStore.setState({ toast: null });

/** Returns the function that unregisters `hostId`. */
export const registerToastHost = hostId => {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({
      hostIds: hostIds.filter(id => id !== hostId),
    }));
};
