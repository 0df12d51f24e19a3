import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBookVisitMutation } from '../../api/services/staffAppointments';
import { useFormSubmit } from '../form';
import PatientSummary from '../frontDesk/PatientSummary';
import useSuccessFeedback from '../frontDesk/useSuccessFeedback';
import ReasonField from '../scheduling/ReasonField';
import { Card } from '../ui';
import useVisitTimeForm from './useVisitTimeForm';
import VisitTimeForm from './VisitTimeForm';

const BOOKING_ROUTE_NAMES = ['ChoosePatient', 'BookVisit'];

const BookVisitForm = ({ title, organisation, patient }) => {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  const reportSuccess = useSuccessFeedback();
  const { form, timeFields } = useVisitTimeForm(organisation);
  const mutation = useBookVisitMutation();

  const replaceWithVisit = appointmentId => {
    const routes = navigation
      .getState()
      .routes.filter(({ name }) => !BOOKING_ROUTE_NAMES.includes(name))
      .concat({ name: 'StaffVisit', params: { appointmentId } });
    navigation.reset({ index: routes.length - 1, routes });
  };

  const submitForm = useFormSubmit(form, mutation, {
    buildVariables: ({ reason }) => ({
      patientId: patient.id,
      reason,
      ...timeFields,
    }),
    onSuccess: appointment => {
      reportSuccess(appointment, { action: 'book' });
      replaceWithVisit(appointment.id);
    },
  });

  return (
    <VisitTimeForm
      title={title}
      organisation={organisation}
      form={form}
      timeFields={timeFields}
      mutation={mutation}
      submitLabel={t('book.submit')}
      onSubmit={submitForm}
      summary={
        <Card variant="hero">
          <PatientSummary patient={patient} avatarTone="surface" />
        </Card>
      }
    >
      <ReasonField form={form} />
    </VisitTimeForm>
  );
};

export default BookVisitForm;
