import { useQuery } from '@tanstack/react-query';
import useClinicTime from '../../hooks/useClinicTime';
import { addCalendarDays } from '../../utils/calendarDate';
import { sendRequest } from '../client';
import { queryKeys } from '../queryKeys';

export const BOOKING_HORIZON_DAYS = 90;

/**
 * Every free start time of a provider at a location. Idle until both IDs are set.
 * Data: {@link import('../schema').SlotList}.
 */
export const useSlotsQuery = ({
  locationId,
  providerId,
  excludeAppointmentId,
}) => {
  const { getCalendarDate } = useClinicTime();
  const filters = { locationId, providerId, excludeAppointmentId };

  return useQuery({
    queryKey: [...queryKeys.slots, filters],
    queryFn: () => {
      const from = getCalendarDate();
      const to = addCalendarDays(from, BOOKING_HORIZON_DAYS);
      return sendRequest({ url: '/slots', params: { ...filters, from, to } });
    },
    enabled: Boolean(locationId && providerId),
    staleTime: 0,
  });
};
