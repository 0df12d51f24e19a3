import { useIsMutating, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { readDataUri } from '../../utils/dataUri';
import { FILE_TRANSFER_TIMEOUT_MS, sendRequest } from '../client';
import { PERSISTED_QUERY_OPTIONS } from '../queryClient';
import { queryKeys } from '../queryKeys';
import useApiMutation from '../useApiMutation';
import useRecordMutation from '../useRecordMutation';

const UPLOAD_MUTATION_KEY = ['cardUpload'];

const getCardUrl = side => `/profile/insurance-card/${side}`;

const fetchProfile = () => sendRequest({ url: '/profile' });

/** Data: {@link import('../schema').CurrentProfileResponse}. */
export const useProfileQuery = () =>
  useQuery({
    queryKey: queryKeys.profile,
    queryFn: fetchProfile,
    ...PERSISTED_QUERY_OPTIONS,
  });

/** The options that put a write's response into the cache. */
const useProfileCacheOptions = () => {
  const queryClient = useQueryClient();
  return {
    invalidates: [queryKeys.profile, queryKeys.sessionUser],
    onSuccess: profile => queryClient.setQueryData(queryKeys.profile, profile),
  };
};

/** Body: {@link import('../schema').ProfileRequest}. */
export const useSaveProfileMutation = () =>
  useRecordMutation({
    ...useProfileCacheOptions(),
    buildRequest: data => ({ method: 'PUT', url: '/profile', data }),
    fetchRecord: fetchProfile,
  });

const useCardMutation = (buildRequest, mutationKey) =>
  useApiMutation({ ...useProfileCacheOptions(), buildRequest, mutationKey });

/**
 * `side` is 'front' or 'back'. Variables: the photo picker's `file`. The result also has
 * `uploadedFraction`, from 0 to 1.
 */
export const useUploadCardMutation = side => {
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const mutation = useCardMutation(file => {
    const data = new FormData();
    data.append('file', file);
    setUploadedFraction(0);
    return {
      method: 'PUT',
      url: getCardUrl(side),
      data,
      // Android refuses a FormData body with axios's default content type.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: FILE_TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => setUploadedFraction(progress),
    };
  }, UPLOAD_MUTATION_KEY);
  return { ...mutation, uploadedFraction };
};

export const useIsUploadingCard = () =>
  useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;

export const useRemoveCardMutation = side =>
  useCardMutation(() => ({ method: 'DELETE', url: getCardUrl(side) }));

/**
 * Data: the photo as a data URI. It stays in memory, whereas the phone's image loader would write
 * a remote URL's content to its disk cache.
 */
export const useCardImageQuery = imageId =>
  useQuery({
    queryKey: [...queryKeys.cardImages, imageId],
    queryFn: () =>
      sendRequest({
        url: `/card-images/${imageId}`,
        responseType: 'blob',
      }).then(readDataUri),
    // An image never changes, so only a failed load is repeated.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
