import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '../client';
import { PERSISTED_QUERY_OPTIONS } from '../queryClient';
import { queryKeys } from '../queryKeys';

/** Data: {@link import('../schema').OrganisationResponse}. */
export const useOrganisationQuery = () =>
  useQuery({
    queryKey: [...queryKeys.clinic, 'organisation'],
    queryFn: () => sendRequest({ url: '/org' }),
    ...PERSISTED_QUERY_OPTIONS,
  });
