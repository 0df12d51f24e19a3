import { useTranslation } from 'react-i18next';
import useAnnouncement from '../../hooks/useAnnouncement';
import { StateMessage } from '../ui';

/** The offline or error state of content that could not be loaded. */
const LoadErrorMessage = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const action = {
    label: t('actions.retry'),
    icon: 'refresh',
    onPress: onRetry,
  };
  useAnnouncement(error.message);

  return error.kind === 'offline' ? (
    <StateMessage
      icon="cloud-off-outline"
      tone="warning"
      title={t('errors.offlineTitle')}
      message={t('errors.offlineHint')}
      action={action}
    />
  ) : (
    <StateMessage
      icon="alert-circle-outline"
      tone="danger"
      title={t('errors.loadTitle')}
      message={error.message}
      action={action}
    />
  );
};

export default LoadErrorMessage;
