import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useComposeMessageMutation } from '../../api/services/messages';
import { useStaffAppointmentQuery } from '../../api/services/staffAppointments';
import ComposeFields from '../../components/compose/ComposeFields';
import RecipientCard from '../../components/compose/RecipientCard';
import { QueryContent } from '../../components/feedback';
import {
  DiscardChangesGuard,
  FormScreen,
  useFormSubmit,
} from '../../components/form';
import { Screen, StackHeader } from '../../components/layout';
import PatientSearchList from '../../components/patients/PatientSearchList';
import useSuccessToast from '../../hooks/useSuccessToast';

/** Without the params `patientId` and `appointmentId`, it starts with a search for the recipient. */
const ComposeScreen = ({ navigation, route }) => {
  const { patientId, appointmentId } = route.params ?? {};
  const { t } = useTranslation('compose');
  const showSuccessToast = useSuccessToast();
  const form = useForm({ defaultValues: { title: '', body: '' } });
  const { isDirty } = form.formState;
  const mutation = useComposeMessageMutation();
  const visitQuery = useStaffAppointmentQuery(appointmentId);
  const [chosenPatientId, setChosenPatientId] = useState(null);
  const recipientId =
    patientId ?? visitQuery.data?.patientId ?? chosenPatientId;

  const submitForm = useFormSubmit(form, mutation, {
    buildVariables: values => ({ ...values, recipientId, appointmentId }),
    onSuccess: () => {
      showSuccessToast(t('sent'));
      navigation.goBack();
    },
  });

  if (recipientId) {
    return (
      <FormScreen
        title={t('title')}
        form={form}
        mutation={mutation}
        submitLabel={t('send')}
        onSubmit={submitForm}
      >
        <RecipientCard
          patientId={recipientId}
          appointment={visitQuery.data}
          onChange={chosenPatientId && (() => setChosenPatientId(null))}
        />
        <ComposeFields form={form} />
      </FormScreen>
    );
  }

  return appointmentId ? (
    <Screen width="form" header={<StackHeader title={t('title')} />}>
      <QueryContent query={visitQuery} />
    </Screen>
  ) : (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={t('title')} subtitle={t('chooseRecipient')} />
      }
    >
      <PatientSearchList onSelect={({ id }) => setChosenPatientId(id)} />
      <DiscardChangesGuard isDirty={isDirty} mutation={mutation} />
    </Screen>
  );
};

export default ComposeScreen;
