import { useTranslation } from 'react-i18next';
import {
  useCorrectPatientMutation,
  usePatientQuery,
} from '../../api/services/patients';
import { FormScreen, useFormSubmit } from '../../components/form';
import ProfileFields from '../../components/profile/ProfileFields';
import useProfileForm from '../../components/profile/useProfileForm';
import useSuccessToast from '../../hooks/useSuccessToast';
import { normalizeBirthDate } from '../../utils/dateInput';

/** Opens above the patient's page, which has loaded the record. */
const EditPatientScreen = ({ navigation, route }) => {
  const { t } = useTranslation('patients');
  const showSuccessToast = useSuccessToast();
  const { patientId } = route.params;
  const patient = usePatientQuery(patientId).data;
  const form = useProfileForm(patient, { isStaffEntry: true });
  const mutation = useCorrectPatientMutation(patientId);
  const submitForm = useFormSubmit(form, mutation, {
    buildVariables: normalizeBirthDate,
    onSuccess: () => {
      showSuccessToast(t('edit.success'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('edit.title')}
      form={form}
      mutation={mutation}
      submitLabel={t('common:actions.save')}
      onSubmit={submitForm}
    >
      <ProfileFields form={form} isStaffEntry />
    </FormScreen>
  );
};

export default EditPatientScreen;
