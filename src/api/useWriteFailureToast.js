import { useCallback, useEffect, useRef } from 'react';
import i18next from '../i18n';
import { dismissToastById, enqueueToast } from '../store/toastStore';
import { enqueueRetryToast } from './retryToast';

/** The toast of one component's failed write. It closes when that component unmounts. */
const useWriteFailureToast = () => {
  const toastIdRef = useRef(null);
  const isMountedRef = useRef(false);

  const dismissFailureToast = useCallback(
    () => dismissToastById(toastIdRef.current),
    [],
  );

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      dismissFailureToast();
    };
  }, [dismissFailureToast]);

  const showFailureToast = ({ kind, message }, onRetry) => {
    if (kind === 'offline') {
      toastIdRef.current = enqueueToast({ message, icon: 'cloud-off-outline' });
    } else if (kind !== 'rejected') {
      toastIdRef.current = enqueueRetryToast({
        // Only the message of an ApiError is written for the user.
        message: kind ? message : i18next.t('errors.crashTitle'),
        onRetry,
      });
    } else if (!isMountedRef.current) {
      // The screen that would show the rejection inline has closed.
      enqueueToast({ message, icon: 'alert-circle-outline' });
    }
  };

  return { showFailureToast, dismissFailureToast };
};

export default useWriteFailureToast;
