import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { endSession, startSession } from '../../session/lifecycle';
import { sendRequest } from '../client';
import { queryKeys } from '../queryKeys';
import useApiMutation from '../useApiMutation';

const useStartSessionMutation = url => {
  const platform = usePlatform();
  return useApiMutation({
    buildRequest: data => ({ url, data }),
    onSuccess: ({ token, user }) => startSession(platform, { token, user }),
  });
};

/** Variables: {@link import('../schema').SignInRequest}. */
export const useSignInMutation = () => useStartSessionMutation('/auth/signin');

/** Ends the session of `token`, by default the current one. After a failure it expires unused. */
export const revokeToken = token =>
  sendRequest({ method: 'POST', url: '/auth/signout', token }).catch(() => {});

/** Returns a function that signs out at once, also when the server cannot be reached. */
export const useSignOut = () => {
  const platform = usePlatform();
  return () => {
    revokeToken();
    return endSession(platform);
  };
};

/** Data: {@link import('../schema').UserResponse}. */
export const useSessionUserQuery = queryOptions =>
  useQuery({
    queryKey: queryKeys.sessionUser,
    queryFn: () => sendRequest({ url: '/auth/me' }),
    ...queryOptions,
  });
