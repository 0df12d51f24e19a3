import { create } from 'zustand';

/** `tap` is the PushOpenEvent whose screen has not opened yet. It outlives a session. */
export const useNotificationTapStore = create(() => ({ tap: null }));

export const setPendingTap = tap => useNotificationTapStore.setState({ tap });
