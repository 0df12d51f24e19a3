import { useTranslation } from 'react-i18next';
import { BOOKING_HORIZON_DAYS, useSlotsQuery } from '../../api/services/slots';
import { QueryContent } from '../feedback';
import { Column, Notice, StateMessage } from '../ui';
import SlotCalendar from './SlotCalendar';
import SlotPickerHeader from './SlotPickerHeader';
import SlotPickerSkeleton from './SlotPickerSkeleton';

/**
 * Picks up to `maxCount` free times of a provider at a location. `value` lists the chosen instants
 * in order of preference. `emptyAction` holds the Button props for when no time is free.
 */
const SlotPicker = ({
  locationId,
  providerId,
  excludeAppointmentId,
  maxCount = 1,
  error,
  emptyAction,
  ...calendarProps
}) => {
  const { t } = useTranslation('appointments');
  const query = useSlotsQuery({ locationId, providerId, excludeAppointmentId });

  if (query.data?.items.length > 0) {
    return (
      <SlotCalendar
        key={`${locationId}/${providerId}`}
        slots={query.data.items}
        maxCount={maxCount}
        error={error}
        {...calendarProps}
      />
    );
  }

  return (
    <Column gap="xs">
      <SlotPickerHeader maxCount={maxCount} error={error} />
      {query.isEnabled ? (
        <QueryContent query={query} skeleton={<SlotPickerSkeleton />}>
          {() => (
            <StateMessage
              icon="calendar-search"
              title={t('slots.emptyTitle')}
              message={t('slots.emptyMessage', { count: BOOKING_HORIZON_DAYS })}
              action={emptyAction}
            />
          )}
        </QueryContent>
      ) : (
        <Notice icon="calendar-clock" message={t('slots.scheduleMissing')} />
      )}
    </Column>
  );
};

export default SlotPicker;
