import { useTranslation } from 'react-i18next';
import { useStaffAppointmentsQuery } from '../../api/services/staffAppointments';
import StaffVisitCard from '../frontDesk/StaffVisitCard';
import { PagedSection } from '../layout';

const PAGE_SIZE = 2;

/** The next visits of one patient. */
const UpcomingVisits = ({ patientId }) => {
  const { t } = useTranslation('patients', { keyPrefix: 'visits' });
  const query = useStaffAppointmentsQuery({
    patientId,
    scope: 'upcoming',
    limit: PAGE_SIZE,
  });

  return (
    <PagedSection
      title={t('upcomingTitle')}
      query={query}
      emptyRow={{
        icon: 'calendar-blank-outline',
        title: t('upcoming.emptyTitle'),
        subtitle: t('upcoming.emptyMessage'),
      }}
      renderItem={appointment => (
        <StaffVisitCard appointment={appointment} variant="patient" />
      )}
    />
  );
};

export default UpcomingVisits;
