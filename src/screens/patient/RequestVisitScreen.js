import { useTranslation } from 'react-i18next';
import { useAppointmentQuery } from '../../api/services/appointments';
import { useOrganisationQuery } from '../../api/services/organisation';
import { QueryContent } from '../../components/feedback';
import { Screen, StackHeader } from '../../components/layout';
import { StateMessage } from '../../components/ui';
import useCallClinicAction from '../../components/visitRequest/useCallClinicAction';
import VisitRequestForm from '../../components/visitRequest/VisitRequestForm';
import { listBookableLocations } from '../../utils/schedule';

/** Params: `appointmentId` reschedules that visit, and `initialValues` prefills a new request. */
const RequestVisitScreen = ({ route }) => {
  const { t } = useTranslation('appointments');
  const { appointmentId, initialValues } = route.params ?? {};
  const organisationQuery = useOrganisationQuery();
  const appointmentQuery = useAppointmentQuery(appointmentId);
  const organisation = organisationQuery.data;
  const isAppointmentMissing = Boolean(appointmentId) && !appointmentQuery.data;
  const callAction = useCallClinicAction(organisation?.locations[0]);
  const header = (
    <StackHeader
      title={t(appointmentId ? 'request.rescheduleTitle' : 'request.title')}
    />
  );

  if (
    organisation &&
    !isAppointmentMissing &&
    listBookableLocations(organisation).length > 0
  ) {
    return (
      <VisitRequestForm
        key={appointmentId}
        header={header}
        organisation={organisation}
        appointment={appointmentQuery.data}
        initialValues={initialValues}
      />
    );
  }

  return (
    <Screen width="form" header={header}>
      <QueryContent
        query={isAppointmentMissing ? appointmentQuery : organisationQuery}
      >
        {() => (
          <StateMessage
            icon="calendar-lock-outline"
            title={t('request.unavailableTitle')}
            message={t('request.unavailableMessage', {
              clinic: organisation.name,
            })}
            action={callAction}
          />
        )}
      </QueryContent>
    </Screen>
  );
};

export default RequestVisitScreen;
