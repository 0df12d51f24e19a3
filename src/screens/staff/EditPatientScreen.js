import { useTranslation } from 'react-i18next';
import {
  useCorrectPatientMutation,
  usePatientQuery,
} from '../../api/services/patients';
import { EditorScreen } from '../../components/form';
import ProfileFields from '../../components/profile/ProfileFields';
import useProfileForm, {
  pickProfileChanges,
} from '../../components/profile/useProfileForm';
import { normalizeBirthDate } from '../../utils/dateInput';

/** Opens above the patient's page, which has loaded the record. */
const EditPatientScreen = ({ route }) => {
  const { t } = useTranslation('patients');
  const { patientId } = route.params;
  const patient = usePatientQuery(patientId).data;
  const form = useProfileForm(patient, { isStaffEntry: true });
  const mutation = useCorrectPatientMutation(patientId);

  const buildVariables = values =>
    normalizeBirthDate({
      ...pickProfileChanges(form, values),
      dob: values.dob,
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
