import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMergeRecordMutation } from '../../api/services/auth';
import AccessCodeSection from '../../components/auth/AccessCodeSection';
import IntroCard from '../../components/auth/IntroCard';
import { FormScreen, useFormSubmit } from '../../components/form';
import useSuccessToast from '../../hooks/useSuccessToast';
import { normalizeBirthDate } from '../../utils/dateInput';

const MergeRecordScreen = ({ navigation }) => {
  const { t } = useTranslation('account', { keyPrefix: 'merge' });
  const showSuccessToast = useSuccessToast();
  const form = useForm({ defaultValues: { code: '', dob: '' } });
  const mutation = useMergeRecordMutation();
  const submitForm = useFormSubmit(form, mutation, {
    buildVariables: normalizeBirthDate,
    onSuccess: user => {
      showSuccessToast(t('success', { clinic: user.orgName }));
      navigation.popTo('Tabs', { screen: 'Home' });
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
        icon="key-outline"
        title={t('introTitle')}
        message={t('introMessage')}
      />
      <AccessCodeSection form={form} onSubmitEditing={submitForm} />
    </FormScreen>
  );
};

export default MergeRecordScreen;
