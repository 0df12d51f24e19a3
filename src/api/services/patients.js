import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { isValidCalendarDate } from '../../utils/calendarDate';
import { sendRequest } from '../client';
import { queryKeys } from '../queryKeys';
import useApiMutation from '../useApiMutation';
import usePagedQuery from '../usePagedQuery';
import useRecordMutation from '../useRecordMutation';

const ROOT_URL = '/staff/patients';
const LIST_KEY = [...queryKeys.patients, 'list'];
const getRecordKey = patientId => [...queryKeys.patients, 'record', patientId];

const fetchPatient = patientId =>
  sendRequest({ url: `${ROOT_URL}/${patientId}` });

/** Data: {@link import('../schema').PatientPage}. The previous results stay while new ones load. */
export const usePatientSearchQuery = searchText =>
  usePagedQuery({
    queryKey: [...LIST_KEY, searchText],
    url: ROOT_URL,
    params: { query: searchText },
    placeholderData: keepPreviousData,
  });

/** Data: {@link import('../schema').PatientPage}. It loads once all three values are complete. */
export const useMatchingPatientsQuery = ({ firstName, lastName, dob }) => {
  const params = {
    firstName: firstName.trim(),
    lastName: lastName.trim(),
    dob,
  };
  return useQuery({
    queryKey: [...queryKeys.patients, 'matches', params],
    queryFn: () => sendRequest({ url: `${ROOT_URL}/matches`, params }),
    enabled:
      Boolean(params.firstName && params.lastName) && isValidCalendarDate(dob),
    gcTime: 0,
  });
};

/** Data: {@link import('../schema').PatientRecordResponse}. */
export const usePatientQuery = patientId =>
  useQuery({
    queryKey: getRecordKey(patientId),
    queryFn: () => fetchPatient(patientId),
    // Each staff view is audited, so the record leaves the cache with its last screen.
    gcTime: 0,
    meta: { isAffectedBy: event => event.id === patientId },
  });

/** Data: {@link import('../schema').MessagePage}. */
export const useSentMessagesQuery = patientId =>
  usePagedQuery({
    queryKey: [...queryKeys.messages, 'sent', patientId],
    url: `${ROOT_URL}/${patientId}/messages`,
  });

/** Data: {@link import('../schema').AuditEventPage}. */
export const useAuditEventsQuery = patientId =>
  usePagedQuery({
    queryKey: [...queryKeys.patients, 'auditEvents', patientId],
    url: `${ROOT_URL}/${patientId}/audit-events`,
    // A view adds an audit event without a socket event, so a cached list would be incomplete.
    gcTime: 0,
  });

/** Variables: {@link import('../schema').PatientRecordRequest}. */
export const useRegisterPatientMutation = () =>
  useApiMutation({
    buildRequest: data => ({ url: ROOT_URL, data }),
    invalidates: [LIST_KEY],
  });

/** Body: {@link import('../schema').PatientRecordRequest}. */
export const useCorrectPatientMutation = patientId => {
  const queryClient = useQueryClient();
  const cachePatient = patient =>
    queryClient.setQueryData(getRecordKey(patientId), patient);
  return useRecordMutation({
    buildRequest: data => ({
      method: 'PUT',
      url: `${ROOT_URL}/${patientId}`,
      data,
    }),
    fetchRecord: () => fetchPatient(patientId).then(cachePatient),
    invalidates: [LIST_KEY, queryKeys.appointments],
    onSuccess: cachePatient,
  });
};

/** Data: {@link import('../schema').AccessCodeResponse}. */
export const useIssueAccessCodeMutation = patientId =>
  useApiMutation({
    buildRequest: () => ({ url: `${ROOT_URL}/${patientId}/access-code` }),
  });
