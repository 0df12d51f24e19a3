import { useTranslation } from 'react-i18next';
import { useStaffAppointmentsQuery } from '../../api/services/staffAppointments';
import StaffVisitCard from '../frontDesk/StaffVisitCard';
import useBookVisitAction from '../frontDesk/useBookVisitAction';
import { PagedList } from '../layout';
import { Button } from '../ui';

const FILTERS = {
  status: 'Confirmed,PreCheckinReady,PreCheckedIn',
  scope: 'upcoming',
};

const ConfirmedVisitList = ({ quickActions }) => {
  const { t } = useTranslation('frontDesk');
  const query = useStaffAppointmentsQuery(FILTERS);
  const bookAction = useBookVisitAction();

  const renderItem = ({ item }) => (
    <StaffVisitCard
      appointment={item}
      footer={
        item.allowedActions.includes('openPrecheckin') && (
          <Button
            variant="tonal"
            size="compact"
            {...quickActions.getActionProps('openPrecheckin', item)}
          />
        )
      }
    />
  );

  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      emptyMessage={{
        icon: 'calendar-check-outline',
        title: t('queue.confirmed.emptyTitle'),
        message: t('queue.confirmed.emptyMessage'),
        action: bookAction,
      }}
    />
  );
};

export default ConfirmedVisitList;
