import { useTranslation } from 'react-i18next';
import { useAppointmentQuery } from '../../api/services/appointments';
import { useOrganisationQuery } from '../../api/services/organisation';
import { QueryContent } from '../../components/feedback';
import { Screen, StackHeader } from '../../components/layout';
import { Notice, StateMessage } from '../../components/ui';
import useCallClinicAction from '../../components/visitRequest/useCallClinicAction';
import VisitRequestForm from '../../components/visitRequest/VisitRequestForm';
import { getScope } from '../../utils/appointments';
import { listBookableLocations } from '../../utils/schedule';

/**
 * Params: `appointmentId` reschedules that visit, and `initialValues` prefills a new request. If
 * the visit ends while the form is open, the form keeps its input and sends a new request.
 */
const RequestVisitScreen = ({ route }) => {
  const { t } = useTranslation('appointments');
  const { appointmentId, initialValues } = route.params ?? {};
  const organisationQuery = useOrganisationQuery();
  const appointmentQuery = useAppointmentQuery(appointmentId);
  const organisation = organisationQuery.data;
  const appointment = appointmentQuery.data;
  const isAppointmentMissing = Boolean(appointmentId) && !appointment;
  const hasVisitEnded =
    Boolean(appointment) && getScope(appointment) === 'past';
  const isRescheduling = Boolean(appointmentId) && !hasVisitEnded;
  const callAction = useCallClinicAction(organisation?.locations[0]);
  const header = (
    <StackHeader
      title={t(isRescheduling ? 'request.rescheduleTitle' : 'request.title')}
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
        appointment={isRescheduling ? appointment : undefined}
        initialValues={appointment ?? initialValues}
        notice={
          hasVisitEnded && (
            <Notice tone="warning" message={t('reschedule.visitEnded')} />
          )
        }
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
