import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Registers a string field, and returns it with the props that every form input shares. */
const useFormField = ({ form, name, nextField, isRequired, validate }) => {
  const { t } = useTranslation();
  const validateValue = value => {
    if (value.trim() === '') {
      return !isRequired || t('field.required');
    }
    return validate(value);
  };
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: validateValue },
  });

  return {
    onChange: field.onChange,
    inputProps: {
      ref: field.ref,
      value: field.value,
      error: fieldState.error?.message,
      ...(nextField && { onSubmitEditing: () => form.setFocus(nextField) }),
    },
  };
};

export default useFormField;
