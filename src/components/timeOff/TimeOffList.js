import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTimeOffListQuery } from '../../api/services/timeOff';
import useClinicTime from '../../hooks/useClinicTime';
import { formatTimeOffDates, formatTimeOffHours } from '../../utils/timeOff';
import { PagedSection } from '../layout';
import { Chip, IconTile, SummaryCard } from '../ui';

/** The time off of `provider` that has not ended, or that has a recent call list. */
const TimeOffList = ({ provider }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'timeOff' });
  const navigation = useNavigation();
  const { formatRelativeDate } = useClinicTime();
  const query = useTimeOffListQuery(provider.id);

  return (
    <PagedSection
      title={t('title')}
      query={query}
      emptyRow={{
        icon: 'calendar-blank-outline',
        title: t('emptyTitle'),
        subtitle: t('emptyMessage'),
      }}
      renderItem={timeOff => (
        <SummaryCard
          leading={<IconTile icon="calendar-remove-outline" tone="warning" />}
          title={formatTimeOffDates(timeOff, formatRelativeDate)}
          details={[formatTimeOffHours(timeOff), timeOff.note]}
          chips={<Chip icon="phone-outline" label={t('openFollowUps')} />}
          onPress={() => navigation.navigate('TimeOff', { provider, timeOff })}
        />
      )}
    />
  );
};

export default TimeOffList;
