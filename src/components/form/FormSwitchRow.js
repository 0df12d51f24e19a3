import { useController } from 'react-hook-form';
import { SwitchRow } from '../ui';

/** A SwitchRow bound to the boolean field `name` of `form`. */
const FormSwitchRow = ({ form, name, ...rowProps }) => {
  const { field } = useController({ control: form.control, name });
  return (
    <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
  );
};

export default FormSwitchRow;
