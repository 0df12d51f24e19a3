import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSignUpMutation } from '../../api/services/auth';
import NewCredentialsFields from '../../components/auth/NewCredentialsFields';
import { FormScreen, FormSection, useFormSubmit } from '../../components/form';
import BirthDateField from '../../components/profile/BirthDateField';
import NameFields from '../../components/profile/NameFields';
import { Card } from '../../components/ui';
import { normalizeBirthDate } from '../../utils/dateInput';

const EMPTY_VALUES = {
  firstName: '',
  middleName: '',
  lastName: '',
  dob: '',
  username: '',
  password: '',
};

const SignUpScreen = () => {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: EMPTY_VALUES });
  const mutation = useSignUpMutation();
  const submitForm = useFormSubmit(form, mutation, {
    buildVariables: normalizeBirthDate,
  });

  return (
    <FormScreen
      title={t('signUp.title')}
      form={form}
      mutation={mutation}
      submitLabel={t('signUp.submit')}
      onSubmit={submitForm}
    >
      <FormSection title={t('signUp.aboutYou')} hint={t('signUp.nameHint')}>
        <NameFields form={form} nextField="dob" />
        <BirthDateField form={form} nextField="username" />
      </FormSection>
      <Card>
        <NewCredentialsFields form={form} onSubmit={submitForm} />
      </Card>
    </FormScreen>
  );
};

export default SignUpScreen;
