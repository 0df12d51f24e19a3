import { useTranslation } from 'react-i18next';
import { useStaffAppointmentsQuery } from '../../api/services/staffAppointments';
import { buildRequestItems } from '../../utils/frontDesk';
import ChangedVisitNotice from '../frontDesk/ChangedVisitNotice';
import useBookVisitAction from '../frontDesk/useBookVisitAction';
import { PagedList } from '../layout';
import DeclineRequestSheet from './DeclineRequestSheet';
import RequestCard from './RequestCard';
import useRequestDecision from './useRequestDecision';

const NewRequestList = () => {
  const { t } = useTranslation('frontDesk');
  const query = useStaffAppointmentsQuery({ status: 'Requested' });
  const decision = useRequestDecision();
  const bookAction = useBookVisitAction();

  const renderItem = ({ item }) =>
    item.hasLeftQueue && !decision.isConfirming ? (
      <ChangedVisitNotice
        appointmentId={item.id}
        onDismiss={decision.clearSelection}
      />
    ) : (
      <RequestCard {...decision.getDecisionProps(item)} />
    );

  return (
    <>
      <PagedList
        query={query}
        items={
          query.data &&
          buildRequestItems(query.data.items, decision.selectedAppointment)
        }
        renderItem={renderItem}
        emptyMessage={{
          icon: 'inbox-outline',
          title: t('queue.new.emptyTitle'),
          message: t('queue.new.emptyMessage'),
          action: bookAction,
        }}
      />
      <DeclineRequestSheet {...decision.declineSheetProps} />
    </>
  );
};

export default NewRequestList;
