import { useTranslation } from 'react-i18next';
import { FormDateField } from '../form';

/** The required field `dob`. Pass the form's values through `normalizeBirthDate` to send them. */
const BirthDateField = fieldProps => {
  const { t } = useTranslation('profile');
  return (
    <FormDateField
      name="dob"
      isRequired
      isBirthDate
      label={t('fields.dob')}
      {...fieldProps}
    />
  );
};

export default BirthDateField;
