import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import useAppState from '../hooks/useAppState';
import { usePlatform } from '../platform/PlatformContext';
import { useConnectionStore } from '../store/connectionStore';
import { useSessionStore } from '../store/sessionStore';
import { scheduleInvalidation } from './queryInvalidation';
import { queryKeys } from './queryKeys';
import { openSocket } from './socket';

// An appointment embeds its patient, provider and location.
const ROOT_KEYS_BY_EVENT = {
  'appointment.changed': [
    queryKeys.appointments,
    queryKeys.submissions,
    queryKeys.slots,
  ],
  'message.changed': [queryKeys.messages],
  'patient.changed': [
    queryKeys.sessionUser,
    queryKeys.profile,
    queryKeys.patients,
    queryKeys.appointments,
  ],
  'form.changed': [queryKeys.forms],
  'clinic.changed': [queryKeys.clinic, queryKeys.slots, queryKeys.appointments],
};

/** A query whose reads are audited sets `meta.isAffectedBy`, to skip other records' events. */
const isQueryAffected = ({ meta, state }, event) =>
  !meta?.isAffectedBy || !state.data || meta.isAffectedBy(event, state.data);

/** Refetches what other devices change, while the app is online and in the foreground. */
const useLiveUpdates = () => {
  const { apiUrl } = usePlatform();
  const queryClient = useQueryClient();
  const token = useSessionStore(state => state.session?.token);
  const isDeviceOnline = useConnectionStore(state => state.isDeviceOnline);
  const isInForeground = useAppState() !== 'background';

  useEffect(() => {
    if (!token || !isDeviceOnline || !isInForeground) {
      return undefined;
    }
    const invalidateKeys = keys => scheduleInvalidation(queryClient, keys);
    return openSocket({
      apiUrl,
      token,
      // The server does not replay the events from before a connection.
      onConnect: () => invalidateKeys(Object.values(queryKeys)),
      onEvent: (name, payload) =>
        scheduleInvalidation(
          queryClient,
          ROOT_KEYS_BY_EVENT[name] ?? [],
          query => isQueryAffected(query, { name, ...payload }),
        ),
      // If the session has ended, this request gets the 401 that leads to Sign in.
      onRefusal: () => invalidateKeys([queryKeys.sessionUser]),
    });
  }, [apiUrl, queryClient, token, isDeviceOnline, isInForeground]);
};

export default useLiveUpdates;
