import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import useCurrentTime from '../../hooks/useCurrentTime';
import { hasPassed } from '../../utils/instants';
import { sendRequest } from '../client';
import { queryKeys } from '../queryKeys';
import useApiMutation from '../useApiMutation';
import usePagedQuery, { useAllPages } from '../usePagedQuery';

const ROOT_URL = '/staff/appointments';
const ROOT_KEY = [...queryKeys.appointments, 'staff'];
const LIST_KEY = [...ROOT_KEY, 'list'];
const getDetailKey = appointmentId => [...ROOT_KEY, 'detail', appointmentId];
const INVALIDATED_KEYS = [queryKeys.appointments, queryKeys.slots];
const MAX_PAGE_SIZE = 200;

const PATHS_BY_ACTION = {
  confirm: 'confirm',
  decline: 'decline',
  move: 'move',
  remind: 'remind',
  openPrecheckin: 'open-precheckin',
  arrive: 'arrive',
  undoArrival: 'undo-arrival',
  noShow: 'no-show',
  undoNoShow: 'undo-no-show',
};

/**
 * `filters`: {@link import('../schema').StaffAppointmentListQuery}.
 * Data: {@link import('../schema').StaffAppointmentPage}.
 */
export const useStaffAppointmentsQuery = filters =>
  usePagedQuery({
    queryKey: [...LIST_KEY, filters],
    url: ROOT_URL,
    params: filters,
  });

/** Loads every page of the day `filters.date`, because a waiting patient can be on any of them. */
export const useDayAppointmentsQuery = filters =>
  useAllPages(useStaffAppointmentsQuery({ ...filters, limit: MAX_PAGE_SIZE }));

/** Data: {@link import('../schema').AppointmentSummary}. */
export const useAppointmentSummaryQuery = (filters = {}) =>
  useQuery({
    queryKey: [...ROOT_KEY, 'summary', filters],
    queryFn: () => sendRequest({ url: `${ROOT_URL}/summary`, params: filters }),
  });

export const useRequestCount = () =>
  useAppointmentSummaryQuery().data?.requestedCount ?? 0;

const isDetailAffected = (event, { id, patientId }) =>
  event.name === 'clinic.changed' || [id, patientId].includes(event.id);

/** Data: {@link import('../schema').StaffAppointmentDetail}. */
export const useStaffAppointmentQuery = appointmentId => {
  const now = useCurrentTime();
  const query = useQuery({
    queryKey: getDetailKey(appointmentId),
    queryFn: () => sendRequest({ url: `${ROOT_URL}/${appointmentId}` }),
    enabled: Boolean(appointmentId),
    // Each staff view is audited, so none is served from the cache.
    gcTime: 0,
    meta: { isAffectedBy: isDetailAffected },
  });
  const { data, refetch } = query;

  // The start of a visit replaces 'remind' with 'noShow' in `allowedActions`, and sends no event.
  const hasOutdatedActions =
    data?.allowedActions.includes('remind') && hasPassed(data.scheduledAt, now);
  useEffect(() => {
    if (hasOutdatedActions) {
      refetch();
    }
  }, [hasOutdatedActions, now, refetch]);

  return query;
};

/** Every submission of a visit, newest first. Data: {@link import('../schema').SubmissionPage}. */
export const useSubmissionHistoryQuery = appointmentId =>
  usePagedQuery({
    queryKey: [...queryKeys.submissions, 'history', appointmentId],
    url: `${ROOT_URL}/${appointmentId}/submissions`,
  });

/** Updates each cached copy of `appointment`, so that the next action sends its new version. */
const updateCachedCopies = (queryClient, appointment) => {
  const updateCopy = copy =>
    copy?.id === appointment.id && copy.version < appointment.version
      ? { ...copy, ...appointment }
      : copy;
  const updatePage = page => ({ ...page, items: page.items.map(updateCopy) });

  queryClient.setQueryData(getDetailKey(appointment.id), updateCopy);
  queryClient.setQueriesData(
    { queryKey: LIST_KEY },
    list => list && { ...list, pages: list.pages.map(updatePage) },
  );
};

/**
 * Variables: `appointment`, an `action` from its `allowedActions`, and the fields of that action's
 * request body. The callbacks are those of useApiMutation.
 */
export const useStaffActionMutation = ({ onSuccess, onRejection }) => {
  const queryClient = useQueryClient();
  return useApiMutation({
    buildRequest: ({ appointment: { id, version }, action, ...fields }) => ({
      url:
        action === 'cancel'
          ? `/appointments/${id}/cancel`
          : `${ROOT_URL}/${id}/${PATHS_BY_ACTION[action]}`,
      data: { expectedVersion: version, ...fields },
    }),
    invalidates: INVALIDATED_KEYS,
    onSuccess: (appointment, variables) => {
      updateCachedCopies(queryClient, appointment);
      onSuccess(appointment, variables);
    },
    onRejection,
  });
};

/** Variables: {@link import('../schema').StaffBookingRequest}. */
export const useBookVisitMutation = () =>
  useApiMutation({
    buildRequest: data => ({ url: ROOT_URL, data }),
    invalidates: INVALIDATED_KEYS,
  });
