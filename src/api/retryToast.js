import i18next from '../i18n';
import { enqueueToast } from '../store/toastStore';

/** Returns the toast's ID. */
export const enqueueRetryToast = ({ message, onRetry, durationMs }) =>
  enqueueToast({
    message,
    durationMs,
    icon: 'alert-circle-outline',
    action: { label: i18next.t('actions.retry'), onPress: onRetry },
  });
