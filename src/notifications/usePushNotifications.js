import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { scheduleInvalidation } from '../api/queryInvalidation';
import { queryKeys } from '../api/queryKeys';
import { usePushRegistration } from '../api/services/pushRegistration';
import usePermission from '../hooks/usePermission';
import { usePlatform } from '../platform/PlatformContext';
import useNotificationTap from './useNotificationTap';
import useReadStateSync from './useReadStateSync';

/** Connects a patient's session to the phone's notifications. */
const usePushNotifications = () => {
  const { push } = usePlatform();
  const queryClient = useQueryClient();

  usePushRegistration(usePermission('push').status);
  useReadStateSync();
  useNotificationTap();

  // A push also arrives on networks that block the socket.
  useEffect(
    () =>
      push.onMessage(() =>
        scheduleInvalidation(queryClient, [
          queryKeys.messages,
          queryKeys.appointments,
        ]),
      ),
    [push, queryClient],
  );
};

export default usePushNotifications;
