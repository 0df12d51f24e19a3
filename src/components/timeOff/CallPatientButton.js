import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useExternalLinks from '../../hooks/useExternalLinks';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { Button, Notice } from '../ui';

const CallPatientButton = ({ patient }) => {
  const { t } = useTranslation('clinic', {
    keyPrefix: 'timeOff.followUps.call',
  });
  const navigation = useNavigation();
  const { callPhone } = useExternalLinks();

  return patient.phone ? (
    <Button
      label={t('action', { phone: formatPhoneNumber(patient.phone) })}
      icon="phone-outline"
      variant="tonal"
      size="compact"
      onPress={() => callPhone(patient.phone)}
    />
  ) : (
    <Notice
      tone="warning"
      icon="phone-off-outline"
      message={t('noPhone')}
      onPress={() => navigation.navigate('Patient', { patientId: patient.id })}
    />
  );
};

export default CallPatientButton;
