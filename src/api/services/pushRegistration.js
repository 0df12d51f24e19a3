import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { sendRequest } from '../client';

const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Sends a {@link import('../schema').PushTokenRequest}. */
const registerDevice = async ({ push, device }, signal) => {
  const config = await sendRequest({ url: '/device/push-config' });
  const registration = await push.getToken(config);
  // The user can sign out or withdraw the permission while the system issues the token.
  if (!signal.aborted) {
    await sendRequest({
      method: 'POST',
      url: '/device/push-token',
      data: { ...device.getDetails(), ...registration },
    });
  }
};

const unregisterDevice = ({ push }) =>
  Promise.all([
    push.unregister(),
    sendRequest({ method: 'DELETE', url: '/device/push-token' }),
  ]);

/**
 * Makes the server's registration of this phone follow `permissionStatus`. It runs on each launch,
 * because the system can replace a token, and repeats after a failure.
 */
export const usePushRegistration = permissionStatus => {
  const platform = usePlatform();
  const isGranted = permissionStatus === 'granted';

  useQuery({
    queryKey: ['pushRegistration', isGranted],
    queryFn: async ({ signal }) => {
      const updateRegistration = isGranted ? registerDevice : unregisterDevice;
      await updateRegistration(platform, signal);
      return isGranted;
    },
    enabled: Boolean(permissionStatus),
    staleTime: 'static',
    gcTime: 0,
    networkMode: 'online',
    retry: true,
    retryDelay: failureCount =>
      Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
  });
};
