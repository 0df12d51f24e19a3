import { useQuery, useQueryClient } from '@tanstack/react-query';
import { sendRequest } from '../client';
import { queryKeys } from '../queryKeys';
import useApiMutation from '../useApiMutation';
import usePagedQuery from '../usePagedQuery';
import useRecordMutation from '../useRecordMutation';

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

/** Locations are read as a list only, and are never deleted. */
const fetchLocation = async (locationId, cursor) => {
  const { items, nextCursor } = await sendRequest({
    url: LOCATIONS_URL,
    params: { cursor },
  });
  const location = items.find(({ id }) => id === locationId);
  return location || !nextCursor
    ? location
    : fetchLocation(locationId, nextCursor);
};

/** Body: {@link import('../schema').LocationRequest}. Without `locationId` it adds one. */
export const useSaveLocationMutation = locationId =>
  useRecordMutation({
    buildRequest: data =>
      locationId
        ? { method: 'PUT', url: `${LOCATIONS_URL}/${locationId}`, data }
        : { url: LOCATIONS_URL, data },
    fetchRecord: () => fetchLocation(locationId),
    invalidates: [queryKeys.clinic, queryKeys.slots, queryKeys.appointments],
  });
