import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form';

const NewPasswordField = fieldProps => {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      isRequired
      isPassword
      hint={t('passwordHint')}
      autoComplete="new-password"
      passwordRules="minlength: 8; required: lower; required: digit;"
      returnKeyType="go"
      {...fieldProps}
    />
  );
};

export default NewPasswordField;
