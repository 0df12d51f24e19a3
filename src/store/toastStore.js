import { create } from 'zustand';

/**
 * `hostIds` lists the mounted ToastHosts. The last one is on top and shows the toast.
 * `bottomOffset` is the height that a toast leaves free at the bottom of the screen.
 */
export const useToastStore = create(() => ({
  toast: null,
  hostIds: [],
  bottomOffset: 0,
}));

export const setToastOffset = bottomOffset =>
  useToastStore.setState({ bottomOffset });

let lastToastId = 0;

/**
 * Shows `toast` in place of the current one, and returns its ID.
 *
 * @param {object} toast
 * @param {string} toast.message
 * @param {string} [toast.icon]
 * @param {{ label: string, onPress: () => void }} [toast.action]
 * @param {number} [toast.durationMs] Without it, a toast with an `action` stays until dismissed.
 */
export const enqueueToast = toast => {
  lastToastId += 1;
  useToastStore.setState({ toast: { ...toast, id: lastToastId } });
  return lastToastId;
};

export const getCurrentToast = () => useToastStore.getState().toast;

export const dismissToast = () => useToastStore.setState({ toast: null });

/** Does nothing once another toast has replaced the one with `toastId`. */
export const dismissToastById = toastId => {
  if (getCurrentToast()?.id === toastId) {
    dismissToast();
  }
};

/** Returns the function that unregisters `hostId`. */
export const registerToastHost = hostId => {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({
      hostIds: hostIds.filter(id => id !== hostId),
    }));
};
