import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormErrorNotice, FormTextField, useFormSubmit } from '../form';
import { Button, Column, ReadOnlyContext } from '../ui';

/** Submits `{ username, password }` to `mutation`. `isPublicDevice` turns autofill off. */
const SignInForm = ({
  mutation,
  initialUsername = '',
  isPublicDevice = false,
  onEdit,
}) => {
  const { t } = useTranslation('auth');
  const form = useForm({
    defaultValues: { username: initialUsername, password: '' },
  });
  const submitForm = useFormSubmit(form, mutation);

  return (
    <Column gap="lg">
      <ReadOnlyContext value={mutation.isPending}>
        <FormTextField
          form={form}
          name="username"
          nextField="password"
          isRequired
          label={t('username')}
          icon="account-outline"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={isPublicDevice ? 'off' : 'username'}
          onChange={onEdit}
        />
        <FormTextField
          form={form}
          name="password"
          isRequired
          isPassword
          label={t('password')}
          icon="lock-outline"
          autoComplete={isPublicDevice ? 'off' : 'current-password'}
          onChange={onEdit}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </ReadOnlyContext>
      <FormErrorNotice form={form} />
      <Button
        label={t('signIn.submit')}
        isBusy={mutation.isPending}
        onPress={submitForm}
      />
    </Column>
  );
};

export default SignInForm;
