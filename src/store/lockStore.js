import { create } from 'zustand';
import { getSession } from './sessionStore';

const SYSTEM_DIALOG_TIMEOUT_MS = 2 * 60 * 1000;

export const useLockStore = create(() => ({
  isEnabled: false,
  isLocked: false,
  // The biometric prompt opens by itself once per lock, so that a cancelled one stays closed.
  isPromptDue: false,
  isAppActive: true,
  isSystemDialogOpen: false,
  // Set while a system dialog keeps the app in the background. A later return locks the app.
  returnDeadline: null,
}));

export const setLockEnabled = isEnabled => useLockStore.setState({ isEnabled });

export const lockApp = () => {
  if (useLockStore.getState().isEnabled && getSession()) {
    useLockStore.setState({ isLocked: true, isPromptDue: true });
  }
};

export const unlockApp = () =>
  useLockStore.setState({
    isLocked: false,
    isPromptDue: false,
    returnDeadline: null,
  });

/**
 * Resolves to the result of `openDialog`. Android sends the app to the background for the camera,
 * a picker, the share sheet or passcode entry, and a prompt return from those must not lock it.
 */
export const runSystemDialog = async openDialog => {
  useLockStore.setState({ isSystemDialogOpen: true });
  try {
    return await openDialog();
  } finally {
    useLockStore.setState({ isSystemDialogOpen: false });
  }
};

/** 'inactive' never locks: iOS reports it during every system prompt, including Face ID. */
export const applyAppState = appState => {
  const { isSystemDialogOpen, returnDeadline } = useLockStore.getState();
  if (appState === 'background' && isSystemDialogOpen) {
    useLockStore.setState({
      returnDeadline: returnDeadline ?? Date.now() + SYSTEM_DIALOG_TIMEOUT_MS,
    });
  } else if (appState === 'background') {
    lockApp();
  } else if (appState === 'active' && returnDeadline) {
    useLockStore.setState({ returnDeadline: null });
    if (Date.now() > returnDeadline) {
      lockApp();
    }
  }
  useLockStore.setState({ isAppActive: appState === 'active' });
};
