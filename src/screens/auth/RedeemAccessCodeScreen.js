import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRedeemAccessCodeMutation } from '../../api/services/auth';
import AccessCodeSection from '../../components/auth/AccessCodeSection';
import IntroCard from '../../components/auth/IntroCard';
import NewCredentialsFields from '../../components/auth/NewCredentialsFields';
import { FormScreen, FormSection, useFormSubmit } from '../../components/form';
import { Notice } from '../../components/ui';
import { normalizeBirthDate } from '../../utils/dateInput';

const EMPTY_VALUES = { code: '', dob: '', username: '', password: '' };

const RedeemAccessCodeScreen = () => {
  const { t } = useTranslation('auth', { keyPrefix: 'redeem' });
  const form = useForm({ defaultValues: EMPTY_VALUES });
  const mutation = useRedeemAccessCodeMutation();
  const submitForm = useFormSubmit(form, mutation, {
    buildVariables: normalizeBirthDate,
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
        icon="key-outline"
        title={t('introTitle')}
        message={t('introMessage')}
      />
      <AccessCodeSection form={form} nextField="username" />
      <FormSection title={t('credentialsTitle')} hint={t('credentialsHint')}>
        <NewCredentialsFields form={form} onSubmit={submitForm} />
      </FormSection>
      <Notice tone="neutral" message={t('otherCases')} />
    </FormScreen>
  );
};

export default RedeemAccessCodeScreen;
