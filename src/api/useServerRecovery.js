import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import useAppState from '../hooks/useAppState';
import { useConnectionStore } from '../store/connectionStore';
import { sendRequest } from './client';

const RECOVERY_INTERVAL_MS = 5000;

const isServerReachable = () => useConnectionStore.getState().isServerReachable;

const attemptRecovery = async queryClient => {
  if (!isServerReachable()) {
    // sendRequest stores the outcome.
    await sendRequest({ url: '/health', token: null }).catch(() => {});
  }
  if (isServerReachable()) {
    queryClient.refetchQueries(
      {
        type: 'active',
        predicate: query => query.state.error?.kind === 'offline',
      },
      { cancelRefetch: false },
    );
  }
};

/**
 * Probes an unreachable server, and repeats the reads that failed once it answers. The phone's
 * network status does not change in that case, and not every session has a socket.
 */
const useServerRecovery = () => {
  const queryClient = useQueryClient();
  const isDeviceOnline = useConnectionStore(state => state.isDeviceOnline);
  const isInForeground = useAppState() !== 'background';

  useEffect(() => {
    if (!isDeviceOnline || !isInForeground) {
      return undefined;
    }
    const intervalId = setInterval(
      () => attemptRecovery(queryClient),
      RECOVERY_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [queryClient, isDeviceOnline, isInForeground]);
};

export default useServerRecovery;
