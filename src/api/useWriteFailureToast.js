import { useCallback, useEffect, useRef } from 'react';
import i18next from '../i18n';
import {
  dismissToastById,
  enqueueToast,
  getCurrentToast,
} from '../store/toastStore';
import { enqueueRetryToast } from './retryToast';

/** The toast of one component's failed write. It closes when that component unmounts. */
const useWriteFailureToast = () => {
  const toastIdRef = useRef(null);
  const isMountedRef = useRef(false);
  const isRetryOfferedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      dismissToastById(toastIdRef.current);
    };
  }, []);

  /** Call it when a write starts. */
  const resetFailureToast = () => {
    isRetryOfferedRef.current = true;
    dismissToastById(toastIdRef.current);
  };

  /**
   * Call it when the user edits the input of a running or failed write. Retry would send the
   * earlier input, and its success would discard the edit.
   */
  const withdrawRetry = useCallback(() => {
    isRetryOfferedRef.current = false;
    if (getCurrentToast()?.action) {
      dismissToastById(toastIdRef.current);
    }
  }, []);

  const showFailureToast = (error, onRetry) => {
    const { kind } = error;
    // Only the message of an ApiError is written for the user.
    const message = kind ? error.message : i18next.t('errors.crashTitle');
    if (kind === 'rejected' && isMountedRef.current) {
      // The screen shows it inline.
      return;
    }
    if (kind === 'offline') {
      toastIdRef.current = enqueueToast({ message, icon: 'cloud-off-outline' });
    } else if (kind === 'rejected' || !isRetryOfferedRef.current) {
      toastIdRef.current = enqueueToast({
        message,
        icon: 'alert-circle-outline',
      });
    } else {
      toastIdRef.current = enqueueRetryToast({ message, onRetry });
    }
  };

  return { showFailureToast, resetFailureToast, withdrawRetry };
};

export default useWriteFailureToast;
