import { useTranslation } from 'react-i18next';
import useExternalLinks from '../../hooks/useExternalLinks';
import usePermission from '../../hooks/usePermission';
import { Button, Notice } from '../ui';

/** Stays until notifications are allowed. */
const PushPermissionBanner = () => {
  const { t } = useTranslation('notifications');
  const { status, requestPermission } = usePermission('push');
  const { openSettings } = useExternalLinks();
  if (!status || status === 'granted') {
    return null;
  }

  // The system shows its prompt only once.
  const action =
    status === 'undetermined'
      ? { label: t('allow'), onPress: requestPermission }
      : { label: t('common:actions.openSettings'), onPress: openSettings };

  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('banner.title')}
      message={t('banner.message')}
    >
      <Button variant="neutral" size="compact" {...action} />
    </Notice>
  );
};

export default PushPermissionBanner;
