import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form';
import NewPasswordField from './NewPasswordField';

/** The fields `username` and `password`, as the last ones of `form`. */
const NewCredentialsFields = ({ form, onSubmit }) => {
  const { t } = useTranslation('auth');
  return (
    <>
      <FormTextField
        form={form}
        name="username"
        nextField="password"
        isRequired
        label={t('username')}
        note={t('usernameFormat')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
      />
      <NewPasswordField
        form={form}
        name="password"
        label={t('password')}
        onSubmitEditing={onSubmit}
      />
    </>
  );
};

export default NewCredentialsFields;
