import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form';
import DuplicateNotice from '../../components/patients/DuplicateNotice';
import DuplicateSheet from '../../components/patients/DuplicateSheet';
import usePatientRegistration from '../../components/patients/usePatientRegistration';
import ProfileFields from '../../components/profile/ProfileFields';

/** Replaces itself with the route `nextRoute`, which gets the new or chosen `patientId`. */
const RegisterPatientScreen = ({ navigation, route }) => {
  const { t } = useTranslation('patients');
  const nextRoute = route.params?.nextRoute ?? 'Patient';
  const registration = usePatientRegistration();
  const { form, patientId, matchingPatients } = registration;

  // As an effect, this runs after the render that turns the discard guard off.
  useEffect(() => {
    if (patientId) {
      navigation.replace(nextRoute, { patientId });
    }
  }, [navigation, nextRoute, patientId]);

  return (
    <FormScreen
      title={t('register.title')}
      form={form}
      mutation={registration.mutation}
      submitLabel={t('register.submit')}
      isDiscardAllowed={Boolean(patientId)}
      isChecking={registration.isChecking}
      onSubmit={registration.submitForm}
    >
      <ProfileFields
        form={form}
        isStaffEntry
        nameFooter={
          matchingPatients.length > 0 && (
            <DuplicateNotice
              patients={matchingPatients}
              onSelect={registration.selectPatient}
            />
          )
        }
      />
      <DuplicateSheet
        patients={matchingPatients}
        {...registration.duplicateSheetProps}
      />
    </FormScreen>
  );
};

export default RegisterPatientScreen;
