import { useQuery, useQueryClient } from '@tanstack/react-query';
import { hasDraft } from '../../store/precheckinDraftStore';
import { sendRequest } from '../client';
import { queryKeys } from '../queryKeys';
import useApiMutation from '../useApiMutation';
import { cacheAppointment } from './appointments';

/** Data: {@link import('../schema').PrecheckinForms}. */
export const usePrecheckinFormsQuery = appointmentId =>
  useQuery({
    queryKey: [...queryKeys.forms, 'precheckin', appointmentId],
    queryFn: () =>
      sendRequest({ url: `/appointments/${appointmentId}/precheckin` }),
    // The wizard must open with the current versions, not replace cached ones while they are read.
    gcTime: 0,
  });

/** Variables: {@link import('../schema').PrecheckinRequest}. */
export const useSubmitPrecheckinMutation = appointmentId => {
  const queryClient = useQueryClient();
  return useApiMutation({
    buildRequest: data => ({
      url: `/appointments/${appointmentId}/precheckin`,
      data,
    }),
    invalidates: [queryKeys.appointments, queryKeys.messages],
    onSuccess: appointment => cacheAppointment(queryClient, appointment),
    // A live update can bring the barcode, and delete the draft, before the request times out.
    isObsolete: () => !hasDraft(appointmentId),
  });
};

/**
 * Data: {@link import('../schema').SubmissionRecord}. It is the current one of `appointmentId`, or
 * for staff the one with `submissionId`, which can be void.
 */
export const useSubmissionQuery = ({ appointmentId, submissionId }) => {
  const url = submissionId
    ? `/staff/submissions/${submissionId}`
    : `/appointments/${appointmentId}/submission`;
  return useQuery({
    queryKey: [...queryKeys.submissions, url],
    queryFn: () => sendRequest({ url }),
    // A submission is immutable and each staff read is audited, so it loads once per view.
    gcTime: 0,
    staleTime: 'static',
  });
};
