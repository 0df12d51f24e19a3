import { useFormState } from 'react-hook-form';
import { Notice } from '../ui';

/** Shows the part of a server rejection that belongs to no field of `form`. */
const FormErrorNotice = ({ form }) => {
  const message = useFormState({ control: form.control }).errors.root?.server
    ?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
};

export default FormErrorNotice;
