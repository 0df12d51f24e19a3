import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { getSession } from '../store/sessionStore';
import { generateRandomHex } from '../utils/random';
import { sendRequest } from './client';
import useWriteFailureToast from './useWriteFailureToast';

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
 * @param {typeof sendRequest} [options.resendRequest] Sends the repeat of an unresolved request.
 * @param {(variables: any, send: (variables: any) => Promise<any>) => Promise<any>} [options.runRequests]
 *   For a write that can take several requests. `send` builds and sends one.
 * @param {Array} [options.mutationKey] Identifies the write to `useIsMutating`.
 */
const useApiMutation = ({
  buildRequest,
  invalidates = [],
  onSuccess,
  onRejection,
  isObsolete,
  resendRequest = sendRequest,
  runRequests = (variables, send) => send(variables),
  mutationKey,
}) => {
  const queryClient = useQueryClient();
  const { showFailureToast, resetFailureToast, withdrawRetry } =
    useWriteFailureToast();
  // The keys of the requests that the server may have committed without the app getting a response.
  const [unresolvedKeys] = useState(() => new Map());

  const sendWithIdempotencyKey = async variables => {
    const request = { method: 'POST', ...buildRequest(variables) };
    const fingerprint = JSON.stringify([request.url, request.data]);
    const unresolvedKey = unresolvedKeys.get(fingerprint);
    const key = unresolvedKey ?? generateRandomHex(16);
    const sendAttempt = unresolvedKey ? resendRequest : sendRequest;
    unresolvedKeys.set(fingerprint, key);
    try {
      const data = await sendAttempt({
        ...request,
        headers: { ...request.headers, 'Idempotency-Key': key },
      });
      unresolvedKeys.delete(fingerprint);
      return data;
    } catch (error) {
      if (error.kind === 'rejected') {
        unresolvedKeys.delete(fingerprint);
      }
      throw error;
    }
  };

  const { mutateAsync, ...mutation } = useMutation({
    mutationKey,
    mutationFn: variables => runRequests(variables, sendWithIdempotencyKey),
    onMutate: () => ({ token: getSession()?.token }),
    onSuccess: (data, variables, { token }) =>
      token === getSession()?.token && onSuccess?.(data, variables),
    onError: (error, variables, { token }) => {
      if (error.kind === 'rejected' && token === getSession()?.token) {
        onRejection?.(error, variables);
      }
    },
    onSettled: (_data, error) => {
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
    resetFailureToast();
    mutateAsync(variables, callbacks).catch(error => {
      if (token === getSession()?.token && !isObsolete?.()) {
        showFailureToast(error, () => mutate(variables, callbacks));
      }
    });
  };

  return { ...mutation, mutate, withdrawRetry };
};

export default useApiMutation;
