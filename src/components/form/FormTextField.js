import { useTranslation } from 'react-i18next';
import { TextField } from '../ui';
import useFormField from './useFormField';

const NEXT_FIELD_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' };

/**
 * A TextField bound to the field `name` of a react-hook-form `form`. The return key moves to
 * `nextField`. `validate` gets a non-blank value, and returns true or a message.
 */
const FormTextField = ({
  form,
  name,
  nextField,
  isRequired = false,
  validate,
  ...fieldProps
}) => {
  const { t } = useTranslation();
  const { characterLimit = Infinity } = fieldProps;
  const { inputProps, onChange } = useFormField({
    form,
    name,
    nextField,
    isRequired,
    validate: value =>
      value.trim().length > characterLimit
        ? t('field.tooLong', { limit: characterLimit })
        : validate?.(value),
  });

  return (
    <TextField
      {...(nextField && NEXT_FIELD_PROPS)}
      {...inputProps}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
};

export default FormTextField;
