import { useTranslation } from 'react-i18next';
import {
  useCorrectPatientMutation,
  usePatientQuery,
} from '../../api/services/patients';
import { EditorScreen } from '../../components/form';
import ProfileFields from '../../components/profile/ProfileFields';
import useProfileForm, {
  patientRecordAdapter,
} from '../../components/profile/useProfileForm';

/** Opens above the patient's page, which has loaded the record. */
const EditPatientScreen = ({ route }) => {
  const { t } = useTranslation('patients');
  const { patientId } = route.params;
  const patient = usePatientQuery(patientId).data;
  const form = useProfileForm(patient, { isStaffEntry: true });
  const mutation = useCorrectPatientMutation(patientId);

  return (
    <EditorScreen
      title={t('edit.title')}
      form={form}
      mutation={mutation}
      record={patient}
      adapter={patientRecordAdapter}
      successMessage={t('edit.success')}
    >
      <ProfileFields form={form} isStaffEntry />
    </EditorScreen>
  );
};

export default EditPatientScreen;
