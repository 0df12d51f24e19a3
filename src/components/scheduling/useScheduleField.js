import { useTranslation } from 'react-i18next';
import { useRequiredField } from '../form';

/** Binds a ScheduleChooser to `locationId` and `providerId` of `form`. A change calls `clearSlots`. */
const useScheduleField = (form, clearSlots) => {
  const { t } = useTranslation('appointments', { keyPrefix: 'request' });
  const location = useRequiredField(form, 'locationId', t('locationMissing'));
  const provider = useRequiredField(form, 'providerId', t('providerMissing'));

  return {
    value: { locationId: location.value, providerId: provider.value },
    error: location.error ?? provider.error,
    onChange: ({ locationId, providerId }) => {
      clearSlots();
      location.onChange(locationId);
      provider.onChange(providerId);
    },
  };
};

export default useScheduleField;
