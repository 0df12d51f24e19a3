import { useFormState } from 'react-hook-form';
import { Notice } from '../ui';
import EditConflictNotice from './EditConflictNotice';

/** Shows an edit conflict, or the part of a server rejection that belongs to no field of `form`. */
const FormErrorNotice = ({ form }) => {
  const { conflict, server } =
    useFormState({ control: form.control }).errors.root ?? {};
  if (conflict) {
    return <EditConflictNotice descriptions={Object.values(conflict.types)} />;
  }
  return server ? <Notice tone="danger" message={server.message} /> : null;
};

export default FormErrorNotice;
