import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { dismissToastById, getCurrentToast } from '../store/toastStore';
import { enqueueRetryToast } from './retryToast';

/** The screen keeps its own Retry button after the toast has closed. */
const TOAST_DURATION_MS = 10000;

const hasTimedOut = query =>
  query.isActive() &&
  !query.meta?.isSilent &&
  query.state.error?.kind === 'timeout';

/**
 * Shows one toast for the reads that time out, whose Retry repeats them all. A query that nobody
 * waits for opts out with `meta.isSilent`.
 */
const useReadTimeoutToast = () => {
  const queryClient = useQueryClient();

  useEffect(() => {
    const queryCache = queryClient.getQueryCache();
    let toastId = null;

    return queryCache.subscribe(({ action, query }) => {
      const isNewTimeout = action?.type === 'error' && hasTimedOut(query);
      // A toast with an action, such as the Retry of a write, must not be replaced.
      if (isNewTimeout && !getCurrentToast()?.action) {
        toastId = enqueueRetryToast({
          message: query.state.error.message,
          durationMs: TOAST_DURATION_MS,
          onRetry: () => queryClient.refetchQueries({ predicate: hasTimedOut }),
        });
      } else if (
        action?.type === 'success' &&
        !queryCache.getAll().some(hasTimedOut)
      ) {
        dismissToastById(toastId);
      }
    });
  }, [queryClient]);
};

export default useReadTimeoutToast;
