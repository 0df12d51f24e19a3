import { useTranslation } from 'react-i18next';
import { useStaffAppointmentQuery } from '../../api/services/staffAppointments';
import useAnnouncement from '../../hooks/useAnnouncement';
import { QueryContent } from '../feedback';
import { Notice, SkeletonCards } from '../ui';
import StaffVisitCard from './StaffVisitCard';

/** Shows the current state of a visit that changed while the user was acting on it. */
const ChangedVisitNotice = ({ appointmentId, onDismiss }) => {
  const { t } = useTranslation('frontDesk');
  const query = useStaffAppointmentQuery(appointmentId);
  useAnnouncement(t('changed.title'));

  return (
    <Notice
      tone="warning"
      title={t('changed.title')}
      message={t('changed.message')}
      onDismiss={onDismiss}
    >
      <QueryContent query={query} skeleton={<SkeletonCards count={1} />}>
        {appointment => <StaffVisitCard appointment={appointment} />}
      </QueryContent>
    </Notice>
  );
};

export default ChangedVisitNotice;
