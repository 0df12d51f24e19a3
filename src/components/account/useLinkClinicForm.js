import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLinkOrganisationMutation } from '../../api/services/organisation';
import useSuccessToast from '../../hooks/useSuccessToast';
import { useFormSubmit } from '../form';

/** The invite code form. `codeFieldProps` go to a CodeField. */
const useLinkClinicForm = ({ onSuccess } = {}) => {
  const { t } = useTranslation('account');
  const showSuccessToast = useSuccessToast();
  const form = useForm({ defaultValues: { inviteCode: '' } });
  const mutation = useLinkOrganisationMutation({
    onLinked: ({ name }) =>
      showSuccessToast(t('link.success', { clinic: name })),
  });
  const submitForm = useFormSubmit(form, mutation, { onSuccess });

  return {
    form,
    mutation,
    submitForm,
    codeFieldProps: {
      form,
      name: 'inviteCode',
      label: t('auth:inviteCode'),
      returnKeyType: 'go',
      onSubmitEditing: submitForm,
    },
  };
};

export default useLinkClinicForm;
