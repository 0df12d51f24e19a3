import { useQuery, useQueryClient } from '@tanstack/react-query';
import { sendRequest } from '../client';
import { queryKeys } from '../queryKeys';
import useApiMutation from '../useApiMutation';
import usePagedQuery from '../usePagedQuery';

const DETAILS_KEY = [...queryKeys.clinic, 'details'];
const KIOSKS_KEY = [...queryKeys.clinic, 'kiosks'];
const LOCATIONS_URL = '/staff/locations';

/** Data: {@link import('../schema').ClinicResponse}. */
export const useClinicQuery = () =>
  useQuery({
    queryKey: DETAILS_KEY,
    queryFn: () => sendRequest({ url: '/staff/clinic' }),
  });

export const useRotateInviteCodeMutation = () => {
  const queryClient = useQueryClient();
  return useApiMutation({
    buildRequest: () => ({ url: '/staff/clinic/invite-code' }),
    onSuccess: clinic => queryClient.setQueryData(DETAILS_KEY, clinic),
  });
};

/** Data: {@link import('../schema').KioskPage}. */
export const useKiosksQuery = () =>
  usePagedQuery({ queryKey: KIOSKS_KEY, url: '/staff/kiosks' });

/** Variables: the kiosk's ID. */
export const useRevokeKioskMutation = () =>
  useApiMutation({
    buildRequest: kioskId => ({
      method: 'DELETE',
      url: `/staff/kiosks/${kioskId}`,
    }),
    invalidates: [KIOSKS_KEY],
  });

/** Data: {@link import('../schema').LocationPage}, with inactive locations too. */
export const useLocationsQuery = () =>
  usePagedQuery({
    queryKey: [...queryKeys.clinic, 'locations'],
    url: LOCATIONS_URL,
  });

/** Variables: {@link import('../schema').LocationRequest}. Without `locationId` it adds one. */
export const useSaveLocationMutation = locationId =>
  useApiMutation({
    buildRequest: data =>
      locationId
        ? { method: 'PUT', url: `${LOCATIONS_URL}/${locationId}`, data }
        : { url: LOCATIONS_URL, data },
    invalidates: [queryKeys.clinic, queryKeys.slots, queryKeys.appointments],
  });
