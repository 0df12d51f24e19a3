import { useTranslation } from 'react-i18next';
import { useStaffAppointmentQuery } from '../../api/services/staffAppointments';
import { QueryContent } from '../../components/feedback';
import { Screen, StackHeader } from '../../components/layout';
import StaffVisitContent from '../../components/staffVisit/StaffVisitContent';
import StaffVisitFooter from '../../components/staffVisit/StaffVisitFooter';

const StaffVisitScreen = ({ route }) => {
  const { t } = useTranslation('frontDesk');
  const query = useStaffAppointmentQuery(route.params.appointmentId);

  return (
    <Screen
      header={<StackHeader title={t('visit.title')} />}
      footer={query.data && <StaffVisitFooter appointment={query.data} />}
      offlineNotice={{ updatedAt: query.dataUpdatedAt }}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {appointment => <StaffVisitContent appointment={appointment} />}
      </QueryContent>
    </Screen>
  );
};

export default StaffVisitScreen;
