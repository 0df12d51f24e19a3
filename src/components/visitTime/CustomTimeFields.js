import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { FormDateField, useRequiredField } from '../form';
import { TimeField } from '../ui';

const CustomTimeFields = ({ form }) => {
  const { t } = useTranslation('frontDesk', { keyPrefix: 'time' });
  const { getCalendarDate } = useClinicTime();
  const { control, clearErrors } = form;
  const date = useWatch({ control, name: 'customDate' });
  const time = useRequiredField(form, 'customTime', t('missing'));

  // The server's rejection of the previous date and time is on these paths.
  useEffect(() => {
    clearErrors(['scheduledAt', 'root']);
  }, [date, time.value, clearErrors]);

  return (
    <>
      <FormDateField
        form={form}
        name="customDate"
        isRequired
        label={t('date')}
        minimumDate={getCalendarDate()}
      />
      <TimeField label={t('time')} hint={t('customHint')} {...time} />
    </>
  );
};

export default CustomTimeFields;
