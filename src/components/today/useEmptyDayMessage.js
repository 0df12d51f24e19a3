import { useTranslation } from 'react-i18next';
import { useOrganisationQuery } from '../../api/services/organisation';
import { listBookableLocations } from '../../utils/schedule';
import useBookVisitAction from '../frontDesk/useBookVisitAction';
import useClinicSetupMessage from '../frontDesk/useClinicSetupMessage';

/** Returns the StateMessage props for a day without visits. `filters` comes from useDayFilters. */
const useEmptyDayMessage = filters => {
  const { t } = useTranslation('frontDesk');
  const organisation = useOrganisationQuery().data;
  const setupMessage = useClinicSetupMessage();
  const bookAction = useBookVisitAction();

  if (filters.activeLabels.length > 0) {
    return {
      icon: 'filter-variant',
      title: t('filter.emptyTitle'),
      message: t('filter.emptyMessage'),
      action: { label: t('filter.clear'), onPress: filters.clearFilters },
    };
  }
  if (organisation && listBookableLocations(organisation).length === 0) {
    return setupMessage;
  }
  return {
    icon: 'calendar-blank-outline',
    title: t('day.emptyTitle'),
    message: t('day.emptyMessage'),
    action: bookAction,
  };
};

export default useEmptyDayMessage;
