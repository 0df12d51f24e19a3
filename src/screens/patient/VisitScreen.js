import { useTranslation } from 'react-i18next';
import { useAppointmentQuery } from '../../api/services/appointments';
import PreferredTimesCard from '../../components/appointments/PreferredTimesCard';
import useVisitActions from '../../components/appointments/useVisitActions';
import VisitActionSheet from '../../components/appointments/VisitActionSheet';
import VisitDetailsCard from '../../components/appointments/VisitDetailsCard';
import VisitHero from '../../components/appointments/VisitHero';
import VisitNextStepCard from '../../components/appointments/VisitNextStepCard';
import VisitSkeleton from '../../components/appointments/VisitSkeleton';
import { QueryContent } from '../../components/feedback';
import { Screen, StackHeader } from '../../components/layout';
import VisitMessage from '../../components/messages/VisitMessage';

const VisitScreen = ({ route }) => {
  const { appointmentId, messageId } = route.params;
  const { t } = useTranslation('appointments');
  const query = useAppointmentQuery(appointmentId);
  const { startAction, sheetProps } = useVisitActions();

  return (
    <Screen
      header={<StackHeader title={t('visit.title')} />}
      offlineNotice={{ updatedAt: query.data && query.dataUpdatedAt }}
      onRefresh={query.refetch}
    >
      {messageId && <VisitMessage messageId={messageId} visitQuery={query} />}
      <QueryContent query={query} skeleton={<VisitSkeleton />}>
        {appointment => (
          <>
            <VisitHero appointment={appointment} />
            {appointment.status === 'Requested' && (
              <PreferredTimesCard slots={appointment.preferredSlots} />
            )}
            <VisitNextStepCard
              appointment={appointment}
              onAction={startAction}
            />
            <VisitDetailsCard appointment={appointment} />
          </>
        )}
      </QueryContent>
      {sheetProps && <VisitActionSheet {...sheetProps} />}
    </Screen>
  );
};

export default VisitScreen;
