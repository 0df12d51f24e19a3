import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissToast } from '../../store/toastStore';
import { SuccessScreen } from '../layout';

/** Confirms the submission, then replaces the wizard with the barcode. */
const PrecheckinSuccess = ({ appointmentId }) => {
  const { t } = useTranslation('precheckin');
  const navigation = useNavigation();

  // A request that timed out can still have succeeded, which makes its Retry toast wrong.
  useEffect(() => {
    dismissToast();
  }, []);

  return (
    <SuccessScreen
      title={t('success.title')}
      message={t('success.message')}
      onFinish={() => navigation.replace('Barcode', { appointmentId })}
    />
  );
};

export default PrecheckinSuccess;
