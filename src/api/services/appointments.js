import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import useCurrentTime from '../../hooks/useCurrentTime';
import {
  applyDeadlines,
  getScope,
  indexLatestVersions,
  listInScope,
} from '../../utils/appointments';
import { sendRequest } from '../client';
import { PERSISTED_QUERY_OPTIONS } from '../queryClient';
import { queryKeys } from '../queryKeys';
import useApiMutation from '../useApiMutation';
import usePagedQuery, { findCachedItem } from '../usePagedQuery';

const ROOT_KEY = [...queryKeys.appointments, 'patient'];
const getListKey = scope => [...ROOT_KEY, 'list', scope];
const getDetailKey = appointmentId => [...ROOT_KEY, 'detail', appointmentId];

const useListQuery = (scope, queryOptions) =>
  usePagedQuery({
    queryKey: getListKey(scope),
    url: '/appointments',
    params: { scope },
    ...PERSISTED_QUERY_OPTIONS,
    ...queryOptions,
  });

// A visit moves from one list to the other as time passes, so both are always read together.
const useListQueries = queryOptions => {
  const upcoming = useListQuery('upcoming', queryOptions);
  const past = useListQuery('past', queryOptions);
  const listedAppointments = useMemo(
    () => [upcoming.data, past.data].flatMap(list => list?.items ?? []),
    [upcoming.data, past.data],
  );
  return { queriesByScope: { upcoming, past }, listedAppointments };
};

/**
 * The patient's visits that are 'upcoming' or 'past' at the current time.
 * Data: {@link import('../schema').AppointmentPage}.
 */
export const useAppointmentsQuery = scope => {
  const now = useCurrentTime();
  const { queriesByScope, listedAppointments } = useListQueries();
  const query = queriesByScope[scope];
  const data = useMemo(
    () =>
      query.data && {
        ...query.data,
        items: listInScope(listedAppointments, scope, now),
      },
    [query.data, listedAppointments, scope, now],
  );
  return { ...query, data };
};

/**
 * One visit at the current time. The cached lists supply it while it loads and when offline.
 * Data: {@link import('../schema').AppointmentResponse}.
 */
export const useAppointmentQuery = appointmentId => {
  const now = useCurrentTime();
  const { queriesByScope, listedAppointments } = useListQueries({
    enabled: false,
  });
  const query = useQuery({
    queryKey: getDetailKey(appointmentId),
    queryFn: () => sendRequest({ url: `/appointments/${appointmentId}` }),
    enabled: Boolean(appointmentId),
  });
  const data = useMemo(() => {
    const copies = [query.data, ...listedAppointments].filter(Boolean);
    const appointment = indexLatestVersions(copies).get(appointmentId);
    return appointment && applyDeadlines(appointment, now);
  }, [query.data, listedAppointments, appointmentId, now]);

  return {
    ...query,
    data,
    isRefetchError: query.isError && Boolean(data),
    dataUpdatedAt: query.dataUpdatedAt || queriesByScope.upcoming.dataUpdatedAt,
  };
};

/** Returns the visit from the cached upcoming list at the current time, or undefined. */
export const findCachedAppointment = (queryClient, appointmentId) => {
  const appointment = findCachedItem(
    queryClient,
    getListKey('upcoming'),
    appointmentId,
  );
  return appointment && applyDeadlines(appointment, Date.now());
};

/** Stores the `appointment` that a write returned, so that it shows even if the refetch fails. */
export const cacheAppointment = (queryClient, appointment) => {
  const insertIntoPage = (page, pageIndex) => ({
    ...page,
    items: page.items
      .filter(item => item.id !== appointment.id)
      .concat(pageIndex === 0 ? [appointment] : []),
  });
  queryClient.setQueryData(getDetailKey(appointment.id), appointment);
  queryClient.setQueryData(
    getListKey(getScope(appointment)),
    list => list && { ...list, pages: list.pages.map(insertIntoPage) },
  );
};

const useAppointmentMutation = buildRequest => {
  const queryClient = useQueryClient();
  return useApiMutation({
    buildRequest,
    invalidates: [queryKeys.appointments, queryKeys.slots],
    onSuccess: appointment => cacheAppointment(queryClient, appointment),
  });
};

/**
 * Requests a new visit, or new times for the visit `rescheduledId`.
 * Variables: {@link import('../schema').RescheduleRequest}.
 */
export const useRequestAppointmentMutation = rescheduledId =>
  useAppointmentMutation(data => ({
    url: rescheduledId
      ? `/appointments/${rescheduledId}/reschedule`
      : '/appointments',
    data,
  }));

/** Variables: the appointment. */
export const useCancelAppointmentMutation = () =>
  useAppointmentMutation(({ id, version }) => ({
    url: `/appointments/${id}/cancel`,
    data: { expectedVersion: version },
  }));
