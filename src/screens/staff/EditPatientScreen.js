import { useTranslation } from 'react-i18next';
import {
  useCorrectPatientMutation,
  usePatientQuery,
} from '../../api/services/patients';
import { EditorScreen } from '../../components/form';
import ProfileFields from '../../components/profile/ProfileFields';
import useProfileForm from '../../components/profile/useProfileForm';
import { normalizeBirthDate } from '../../utils/dateInput';
import { pickChangedValues } from '../../utils/formChanges';

/** Opens above the patient's page, which has loaded the record. */
const EditPatientScreen = ({ route }) => {
  const { t } = useTranslation('patients');
  const { patientId } = route.params;
  const patient = usePatientQuery(patientId).data;
  const form = useProfileForm(patient, { isStaffEntry: true });
  const mutation = useCorrectPatientMutation(patientId);

  // The API leaves omitted fields unchanged, which keeps an edit that the patient made meanwhile.
  const buildVariables = ({ firstName, lastName, dob, ...optionalValues }) =>
    normalizeBirthDate({
      firstName,
      lastName,
      dob,
      ...pickChangedValues(optionalValues, form.formState.defaultValues),
    });

  return (
    <EditorScreen
      title={t('edit.title')}
      form={form}
      mutation={mutation}
      buildVariables={buildVariables}
      successMessage={t('edit.success')}
    >
      <ProfileFields form={form} isStaffEntry />
    </EditorScreen>
  );
};

export default EditPatientScreen;
