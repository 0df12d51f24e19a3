import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { endSession, startSession } from '../../session/lifecycle';
import {
  markAccountDeleted,
  updateSessionUser,
} from '../../store/sessionStore';
import { sendRequest } from '../client';
import { queryKeys } from '../queryKeys';
import useApiMutation from '../useApiMutation';

/**
 * Repeats a `request` that sets credentials. The server replays only a signed-in user's requests,
 * so it rejects the repeat of one that it committed. In that case the credentials already work.
 */
const resendOrSignIn = async request => {
  try {
    return await sendRequest(request);
  } catch (error) {
    if (error.status !== 422) {
      throw error;
    }
    const { username, password } = request.data;
    return sendRequest({
      method: 'POST',
      url: '/auth/signin',
      data: { username, password },
    }).catch(signInError => {
      throw signInError.kind === 'rejected' ? error : signInError;
    });
  }
};

const useStartSessionMutation = (url, { isNewAccount, resendRequest } = {}) => {
  const platform = usePlatform();
  return useApiMutation({
    buildRequest: data => ({ url, data }),
    resendRequest,
    onSuccess: ({ token, user }) =>
      startSession(platform, { token, user, isNewAccount }),
  });
};

/** Variables: {@link import('../schema').SignInRequest}. */
export const useSignInMutation = () => useStartSessionMutation('/auth/signin');

/** Ends the session of `token`, by default the current one. After a failure it expires unused. */
export const revokeToken = token =>
  sendRequest({ method: 'POST', url: '/auth/signout', token }).catch(() => {});

/** Variables: {@link import('../schema').SignUpRequest}. */
export const useSignUpMutation = () =>
  useStartSessionMutation('/auth/signup', {
    isNewAccount: true,
    resendRequest: resendOrSignIn,
  });

/** Variables: {@link import('../schema').RedeemAccessCodeRequest}. */
export const useRedeemAccessCodeMutation = () =>
  useStartSessionMutation('/auth/redeem', { resendRequest: resendOrSignIn });

/** Variables: {@link import('../schema').AccessCodeRequest}. */
export const useMergeRecordMutation = () =>
  useApiMutation({
    buildRequest: data => ({ url: '/auth/merge', data }),
    invalidates: Object.values(queryKeys),
    onSuccess: updateSessionUser,
  });

/** Variables: {@link import('../schema').ChangePasswordRequest}. */
export const useChangePasswordMutation = () =>
  useApiMutation({ buildRequest: data => ({ url: '/auth/password', data }) });

/** Variables: {@link import('../schema').DeleteAccountRequest}. */
export const useDeleteAccountMutation = () =>
  useApiMutation({
    buildRequest: data => ({ url: '/auth/delete-account', data }),
    onSuccess: markAccountDeleted,
  });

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
