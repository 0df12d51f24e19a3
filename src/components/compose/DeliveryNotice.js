import { useTranslation } from 'react-i18next';
import useExternalLinks from '../../hooks/useExternalLinks';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { Button, Notice } from '../ui';

/** Warns when no notification will tell `patient` about a message, and offers a call. */
const DeliveryNotice = ({ patient }) => {
  const { firstName, phone, hasAccount, notificationsEnabled } = patient;
  const { t } = useTranslation('compose');
  const { callPhone } = useExternalLinks();
  if (notificationsEnabled) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      icon={hasAccount ? 'bell-off-outline' : 'cellphone-off'}
      message={t(hasAccount ? 'notificationsOff' : 'noAccount', { firstName })}
    >
      {Boolean(phone) && (
        <Button
          label={t('call', { phone: formatPhoneNumber(phone) })}
          icon="phone-outline"
          variant="neutral"
          size="compact"
          onPress={() => callPhone(phone)}
        />
      )}
    </Notice>
  );
};

export default DeliveryNotice;
