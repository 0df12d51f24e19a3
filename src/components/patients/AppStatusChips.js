import { useTranslation } from 'react-i18next';
import { Chip, Row } from '../ui';

/** Whether a patient has an account, and whether a message reaches them as a notification. */
const AppStatusChips = ({ hasAccount, notificationsEnabled }) => {
  const { t } = useTranslation('patients', { keyPrefix: 'appStatus' });

  if (!hasAccount) {
    return (
      <Row>
        <Chip label={t('noAccount')} icon="cellphone-off" tone="warning" />
      </Row>
    );
  }
  return (
    <Row wrap>
      <Chip label={t('hasAccount')} icon="cellphone-check" tone="surface" />
      {notificationsEnabled ? (
        <Chip label={t('notificationsOn')} icon="bell-check" tone="surface" />
      ) : (
        <Chip label={t('notificationsOff')} icon="bell-off" tone="warning" />
      )}
    </Row>
  );
};

export default AppStatusChips;
