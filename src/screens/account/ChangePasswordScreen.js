import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangePasswordMutation } from '../../api/services/auth';
import IntroCard from '../../components/auth/IntroCard';
import NewPasswordField from '../../components/auth/NewPasswordField';
import {
  FormScreen,
  FormTextField,
  useFormSubmit,
} from '../../components/form';
import { Card } from '../../components/ui';
import useSuccessToast from '../../hooks/useSuccessToast';

const EMPTY_VALUES = { currentPassword: '', newPassword: '' };

const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation('account', { keyPrefix: 'password' });
  const showSuccessToast = useSuccessToast();
  const form = useForm({ defaultValues: EMPTY_VALUES });
  const mutation = useChangePasswordMutation();
  const submitForm = useFormSubmit(form, mutation, {
    onSuccess: () => {
      showSuccessToast(t('success'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('title')}
      form={form}
      mutation={mutation}
      submitLabel={t('submit')}
      onSubmit={submitForm}
    >
      <IntroCard
        icon="lock-outline"
        title={t('introTitle')}
        message={t('introMessage')}
      />
      <Card>
        <FormTextField
          form={form}
          name="currentPassword"
          nextField="newPassword"
          isRequired
          isPassword
          label={t('current')}
          autoComplete="current-password"
        />
        <NewPasswordField
          form={form}
          name="newPassword"
          label={t('new')}
          onSubmitEditing={submitForm}
        />
      </Card>
    </FormScreen>
  );
};

export default ChangePasswordScreen;
