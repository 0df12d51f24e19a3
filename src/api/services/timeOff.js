import { queryKeys } from '../queryKeys';
import useApiMutation from '../useApiMutation';
import usePagedQuery, { useAllPages } from '../usePagedQuery';

const LIST_KEY = [...queryKeys.clinic, 'timeOff'];
const VISITS_KEY = [...queryKeys.appointments, 'timeOff'];

/** Data: {@link import('../schema').TimeOffPage}. */
export const useTimeOffListQuery = providerId =>
  usePagedQuery({
    queryKey: [...LIST_KEY, providerId],
    url: `/staff/providers/${providerId}/time-off`,
  });

/**
 * The booked visits in `range`, a result of buildTimeOffRange. Nothing loads while that is null.
 * Data: {@link import('../schema').AffectedVisitPage}.
 */
export const useOverlappingVisitsQuery = (providerId, range) =>
  usePagedQuery({
    queryKey: [...VISITS_KEY, providerId, range],
    url: `/staff/providers/${providerId}/overlapping-visits`,
    params: range,
    enabled: range !== null,
  });

/**
 * Loads every page, because a patient who needs a call can be on any of them.
 * Data: {@link import('../schema').AffectedVisitPage}.
 */
export const useTimeOffVisitsQuery = (timeOffId, { isEnabled }) =>
  useAllPages(
    usePagedQuery({
      queryKey: [...VISITS_KEY, timeOffId],
      url: `/staff/time-off/${timeOffId}/visits`,
      enabled: isEnabled,
    }),
  );

/**
 * Variables: {@link import('../schema').TimeOffRequest}.
 * Data: {@link import('../schema').CreatedTimeOff}.
 */
export const useAddTimeOffMutation = providerId =>
  useApiMutation({
    buildRequest: data => ({
      url: `/staff/providers/${providerId}/time-off`,
      data,
    }),
    invalidates: [LIST_KEY, queryKeys.slots, queryKeys.appointments],
  });

export const useRemoveTimeOffMutation = timeOffId =>
  useApiMutation({
    buildRequest: () => ({
      method: 'DELETE',
      url: `/staff/time-off/${timeOffId}`,
    }),
    invalidates: [LIST_KEY, queryKeys.slots],
  });
