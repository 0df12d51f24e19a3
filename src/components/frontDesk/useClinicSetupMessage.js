import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the StateMessage props for a clinic that cannot take a booking yet. */
const useClinicSetupMessage = () => {
  const { t } = useTranslation('frontDesk', { keyPrefix: 'time' });
  const navigation = useNavigation();
  return {
    icon: 'calendar-clock',
    title: t('unavailableTitle'),
    message: t('unavailableMessage'),
    action: {
      label: t('openClinic'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Clinic' }),
    },
  };
};

export default useClinicSetupMessage;
