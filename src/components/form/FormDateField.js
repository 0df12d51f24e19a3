import { useTranslation } from 'react-i18next';
import { isValidCalendarDate } from '../../utils/calendarDate';
import { normalizeDateInput } from '../../utils/dateInput';
import { DateField } from '../ui';
import useFormField from './useFormField';

/** A DateField bound to a form, like FormTextField. */
const FormDateField = ({
  form,
  name,
  nextField,
  isRequired = false,
  ...fieldProps
}) => {
  const { t } = useTranslation();
  const validateDate = value =>
    isValidCalendarDate(normalizeDateInput(value)) || t('field.invalidDate');
  const { inputProps, onChange } = useFormField({
    form,
    name,
    nextField,
    isRequired,
    validate: validateDate,
  });

  return <DateField {...inputProps} onChange={onChange} {...fieldProps} />;
};

export default FormDateField;
