import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { usePlatform } from '../platform/PlatformContext';
import { runSystemDialog } from '../store/lockStore';

/**
 * The system permission of the platform's `serviceName`, 'push' or 'codeScanner'. `status` is
 * undefined until it is known, and is read again on each return to the foreground.
 */
const usePermission = serviceName => {
  const service = usePlatform()[serviceName];
  const queryClient = useQueryClient();
  const queryKey = ['permission', serviceName];

  const { data: status } = useQuery({
    queryKey,
    queryFn: () => service.getPermissionStatus(),
  });
  const { mutate } = useMutation({
    mutationFn: () => runSystemDialog(() => service.requestPermission()),
    onSuccess: newStatus => queryClient.setQueryData(queryKey, newStatus),
  });

  return {
    status,
    /** Shows the system's prompt, and calls `onSettled` when it has closed. */
    requestPermission: onSettled => mutate(undefined, { onSettled }),
  };
};

export default usePermission;
