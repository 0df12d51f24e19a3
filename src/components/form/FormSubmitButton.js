import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, SingleTapButton } from '../ui';

/**
 * The main button of `form`; `as` replaces its Button. During an edit conflict it overwrites
 * someone's change, so it says so, and ignores the second tap of a double tap.
 */
const FormSubmitButton = ({ form, as: Component = Button, ...buttonProps }) => {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });

  return errors.root?.conflict ? (
    <SingleTapButton
      key="overwrite"
      {...buttonProps}
      label={t('editConflict.overwrite')}
    />
  ) : (
    <Component {...buttonProps} />
  );
};

export default FormSubmitButton;
