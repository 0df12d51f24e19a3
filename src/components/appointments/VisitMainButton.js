import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

/** Opens pre check-in or the barcode. It renders nothing when `appointment` allows neither. */
const VisitMainButton = ({ appointment, precheckinLabel }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { id: appointmentId, allowedActions } = appointment;

  if (allowedActions.includes('precheckin')) {
    return (
      <Button
        label={precheckinLabel ?? t('actions.startPrecheckin')}
        icon="clipboard-edit-outline"
        onPress={() => navigation.navigate('Precheckin', { appointmentId })}
      />
    );
  }
  if (allowedActions.includes('showBarcode')) {
    return (
      <Button
        label={t('actions.showBarcode')}
        icon="qrcode"
        onPress={() => navigation.navigate('Barcode', { appointmentId })}
      />
    );
  }
  return null;
};

export default VisitMainButton;
