import { useTranslation } from 'react-i18next';
import { useStaffAppointmentQuery } from '../../api/services/staffAppointments';
import BookableClinicLoader from '../../components/visitTime/BookableClinicLoader';
import ChangeTimeForm from '../../components/visitTime/ChangeTimeForm';

/** The route's `action` is 'confirm' for a request, or 'move' for a booked visit. */
const VisitTimeScreen = ({ route }) => {
  const { appointmentId, action } = route.params;
  const { t } = useTranslation('frontDesk');
  const query = useStaffAppointmentQuery(appointmentId);
  const title = t(`time.${action}.title`);

  return (
    <BookableClinicLoader title={title} query={query}>
      {(organisation, appointment) => (
        <ChangeTimeForm
          title={title}
          organisation={organisation}
          appointment={appointment}
          action={action}
        />
      )}
    </BookableClinicLoader>
  );
};

export default VisitTimeScreen;
