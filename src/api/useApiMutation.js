import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import i18next from '../i18n';
import { getSession } from '../store/sessionStore';
import { dismissToast, enqueueToast } from '../store/toastStore';
import { generateRandomHex } from '../utils/random';
import { sendRequest } from './client';

const reportFailure = (error, retry) => {
  if (error.kind === 'offline') {
    enqueueToast({ message: error.message, icon: 'cloud-off-outline' });
  } else if (error.kind !== 'rejected') {
    enqueueToast({
      message: error.kind ? error.message : i18next.t('errors.crashTitle'),
      icon: 'alert-circle-outline',
      action: { label: i18next.t('actions.retry'), onPress: retry },
    });
  }
};

/**
 * A write to the API. Offline, timeout and server failures show a toast. A 4xx rejection is left
 * in `error`, for the screen to show inline.
 *
 * @param {object} options
 * @param {(variables: any) => import('axios').AxiosRequestConfig} options.buildRequest
 *   The method defaults to POST.
 * @param {Array[]} [options.invalidates] Query keys to refetch after a success or a 409.
 * @param {(data: any, variables: any) => any} [options.onSuccess]
 * @param {(error: import('./errors').ApiError, variables: any) => void} [options.onRejection]
 *   Gets each 4xx rejection, also one whose `error` a later call has replaced.
 * @param {() => boolean} [options.isObsolete] When it returns true, a failure shows no toast.
 */
const useApiMutation = ({
  buildRequest,
  invalidates = [],
  onSuccess,
  onRejection,
  isObsolete,
}) => {
  const queryClient = useQueryClient();
  // The latest request that the server may have committed without the app getting the response.
  const unresolvedAttemptRef = useRef(null);

  const sendWithIdempotencyKey = variables => {
    const request = { method: 'POST', ...buildRequest(variables) };
    const fingerprint = JSON.stringify([request.url, request.data]);
    if (unresolvedAttemptRef.current?.fingerprint !== fingerprint) {
      unresolvedAttemptRef.current = {
        fingerprint,
        key: generateRandomHex(16),
      };
    }
    const { key } = unresolvedAttemptRef.current;
    return sendRequest({
      ...request,
      headers: { ...request.headers, 'Idempotency-Key': key },
    });
  };

  const { mutateAsync, ...mutation } = useMutation({
    mutationFn: sendWithIdempotencyKey,
    onMutate: () => ({ token: getSession()?.token }),
    onSuccess: (data, variables, { token }) =>
      token === getSession()?.token && onSuccess?.(data, variables),
    onError: (error, variables, { token }) => {
      if (error.kind === 'rejected' && token === getSession()?.token) {
        onRejection?.(error, variables);
      }
    },
    onSettled: (_data, error) => {
      if (!error || error.kind === 'rejected') {
        unresolvedAttemptRef.current = null;
      }
      if (!error || error.status === 409) {
        invalidates.forEach(queryKey =>
          queryClient.invalidateQueries({ queryKey }),
        );
      }
    },
  });

  /** `callbacks` are react-query's, and run only while the calling component is mounted. */
  const mutate = (variables, callbacks) => {
    const token = getSession()?.token;
    if (unresolvedAttemptRef.current) {
      dismissToast();
    }
    mutateAsync(variables, callbacks).catch(error => {
      if (token === getSession()?.token && !isObsolete?.()) {
        reportFailure(error, () => mutate(variables, callbacks));
      }
    });
  };

  return { ...mutation, mutate };
};

export default useApiMutation;
