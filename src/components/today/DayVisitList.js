import { useTranslation } from 'react-i18next';
import {
  useAppointmentSummaryQuery,
  useDayAppointmentsQuery,
} from '../../api/services/staffAppointments';
import useCurrentTime from '../../hooks/useCurrentTime';
import { buildDayItems } from '../../utils/frontDesk';
import { PagedList } from '../layout';
import { Notice, SectionTitle } from '../ui';
import DayCounts from './DayCounts';
import DayToolbar from './DayToolbar';
import DayVisitCard from './DayVisitCard';
import useEmptyDayMessage from './useEmptyDayMessage';

const getItemType = item => item.type;

/** The counts and visits of `day`, in sections. */
const DayVisitList = ({ day, filters }) => {
  const { t } = useTranslation('frontDesk');
  const now = useCurrentTime();
  const emptyMessage = useEmptyDayMessage(filters);
  const params = { date: day.date, ...filters.params };
  const query = useDayAppointmentsQuery(params);
  const summaryQuery = useAppointmentSummaryQuery(params);
  const isFiltered = filters.activeLabels.length > 0;

  const refetchDay = () =>
    Promise.all([query.refetch(), summaryQuery.refetch()]);

  const renderItem = ({ item }) =>
    item.type === 'title' ? (
      <SectionTitle title={t(`day.sections.${item.id}`)} />
    ) : (
      <DayVisitCard appointment={item.appointment} now={now} />
    );

  return (
    <PagedList
      query={{ ...query, refetch: refetchDay }}
      items={query.data && buildDayItems(query.data.items, now)}
      getItemType={getItemType}
      renderItem={renderItem}
      header={
        <>
          <DayToolbar day={day} />
          {isFiltered && (
            <Notice
              icon="filter-variant"
              message={filters.activeLabels.join(' · ')}
              onDismiss={filters.clearFilters}
            />
          )}
          <DayCounts summary={summaryQuery.data} />
        </>
      }
      emptyMessage={emptyMessage}
    />
  );
};

export default DayVisitList;
