import { useTranslation } from 'react-i18next';
import useExternalLinks from '../../hooks/useExternalLinks';

/** Returns the props of a Button that calls `location`, or undefined without a location. */
const useCallClinicAction = location => {
  const { t } = useTranslation('appointments');
  const { callPhone } = useExternalLinks();
  return (
    location && {
      label: t('request.callClinic'),
      icon: 'phone-outline',
      onPress: () => callPhone(location.phone),
    }
  );
};

export default useCallClinicAction;
