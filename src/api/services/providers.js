import { useQuery, useQueryClient } from '@tanstack/react-query';
import { sendRequest } from '../client';
import { queryKeys } from '../queryKeys';
import usePagedQuery from '../usePagedQuery';
import useRecordMutation from '../useRecordMutation';

const ROOT_URL = '/staff/providers';
const getDetailKey = providerId => [
  ...queryKeys.clinic,
  'provider',
  providerId,
];

const fetchProvider = providerId =>
  sendRequest({ url: `${ROOT_URL}/${providerId}` });

/** Data: {@link import('../schema').StaffProviderPage}, with inactive providers too. */
export const useProvidersQuery = () =>
  usePagedQuery({
    queryKey: [...queryKeys.clinic, 'providers'],
    url: ROOT_URL,
  });

/** Data: {@link import('../schema').StaffProviderResponse}. */
export const useProviderQuery = providerId =>
  useQuery({
    queryKey: getDetailKey(providerId),
    queryFn: () => fetchProvider(providerId),
    enabled: Boolean(providerId),
  });

/** Body: {@link import('../schema').ProviderRequest}. Without `providerId` it adds one. */
export const useSaveProviderMutation = providerId => {
  const queryClient = useQueryClient();
  return useRecordMutation({
    buildRequest: data =>
      providerId
        ? { method: 'PUT', url: `${ROOT_URL}/${providerId}`, data }
        : { url: ROOT_URL, data },
    fetchRecord: () => fetchProvider(providerId),
    invalidates: [queryKeys.clinic, queryKeys.slots, queryKeys.appointments],
    onSuccess: provider =>
      queryClient.setQueryData(getDetailKey(provider.id), provider),
  });
};
