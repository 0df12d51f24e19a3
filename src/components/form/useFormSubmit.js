import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';

const applyRejection = (form, { message, fields }) => {
  const fieldNames = Object.keys(fields);
  if (fieldNames.length === 0) {
    form.setError('root.server', { message });
  }
  fieldNames.forEach(name => {
    const errorPath = form.getValues(name) === undefined ? 'root.server' : name;
    form.setError(errorPath, { message: fields[name] });
  });
};

const applyConflicts = (form, conflicts) =>
  form.setError('root.conflict', {
    types: Object.fromEntries(
      conflicts.map(({ name, description }) => [name, description]),
    ),
  });

/**
 * Returns the handler that validates `form` and runs `mutation`. The server's field errors appear
 * on their fields, and its other rejections in FormErrorNotice.
 */
const useFormSubmit = (
  form,
  mutation,
  { buildVariables = values => values, onSuccess, onError } = {},
) => {
  const { haptics } = usePlatform();

  const { withdrawRetry } = mutation;
  useEffect(() => {
    const subscription = form.watch((_values, { type }) => {
      if (type === 'change') {
        withdrawRetry?.();
      }
    });
    return subscription.unsubscribe;
  }, [form, withdrawRetry]);

  // A read-only input refuses the focus, so this waits for the render that ends the save.
  const [fieldNameToFocus, setFieldNameToFocus] = useState();
  useEffect(() => {
    if (fieldNameToFocus && !mutation.isPending) {
      form.setFocus(fieldNameToFocus);
      setFieldNameToFocus(undefined);
    }
  }, [form, fieldNameToFocus, mutation.isPending]);

  const handleError = (error, variables) => {
    haptics.trigger('error');
    onError?.(error, variables);
    if (error.conflicts) {
      applyConflicts(form, error.conflicts);
    } else if (error.kind === 'rejected') {
      applyRejection(form, error);
      setFieldNameToFocus(Object.keys(error.fields)[0]);
    }
  };

  const submitValues = values => {
    // The keyboard's return key still works while the button is busy.
    if (!mutation.isPending) {
      Keyboard.dismiss();
      mutation.mutate(buildVariables(values), {
        onSuccess,
        onError: handleError,
      });
    }
  };

  return form.handleSubmit(submitValues, () => haptics.trigger('error'));
};

export default useFormSubmit;
