import { useController } from 'react-hook-form';

/** Registers a field that is chosen instead of typed. `message` is its error while it is empty. */
const useRequiredField = (form, name, message) => {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { required: message },
  });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: field.onChange,
  };
};

export default useRequiredField;
