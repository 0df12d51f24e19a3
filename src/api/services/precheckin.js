import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '../client';
import { queryKeys } from '../queryKeys';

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
