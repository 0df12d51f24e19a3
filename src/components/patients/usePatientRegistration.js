import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useMatchingPatientsQuery,
  useRegisterPatientMutation,
} from '../../api/services/patients';
import useSheetSelection from '../../hooks/useSheetSelection';
import useSuccessToast from '../../hooks/useSuccessToast';
import { normalizeBirthDate } from '../../utils/dateInput';
import { formatShortName } from '../../utils/names';
import { useConflictCheck, useFormSubmit } from '../form';
import useProfileForm from '../profile/useProfileForm';

const NEW_PATIENT = 'newPatient';

/** The desk registration form. `patientId` is set once a patient is created, or a match is chosen. */
const usePatientRegistration = () => {
  const { t } = useTranslation('patients');
  const showSuccessToast = useSuccessToast();
  const [patientId, setPatientId] = useState(null);
  const selectPatient = patient => setPatientId(patient.id);

  const form = useProfileForm(undefined, { isStaffEntry: true });
  const [firstName, lastName, dob] = useWatch({
    control: form.control,
    name: ['firstName', 'lastName', 'dob'],
  });
  const matchesQuery = useMatchingPatientsQuery(
    normalizeBirthDate({ firstName, lastName, dob }),
  );

  const mutation = useRegisterPatientMutation();
  const registerPatient = useFormSubmit(form, mutation, {
    buildVariables: normalizeBirthDate,
    onSuccess: patient => {
      showSuccessToast(
        t('register.success', { name: formatShortName(patient) }),
      );
      selectPatient(patient);
    },
  });

  const sheet = useSheetSelection(choice =>
    choice === NEW_PATIENT ? registerPatient() : selectPatient(choice),
  );
  const { isChecking, checkAndSubmit } = useConflictCheck(form, matchesQuery, {
    onConflict: sheet.open,
    submitForm: registerPatient,
  });

  return {
    form,
    mutation,
    patientId,
    matchingPatients: matchesQuery.data?.items ?? [],
    selectPatient,
    isChecking,
    submitForm: checkAndSubmit,
    duplicateSheetProps: {
      ...sheet.sheetProps,
      onSelect: sheet.select,
      onRegister: () => sheet.select(NEW_PATIENT),
    },
  };
};

export default usePatientRegistration;
