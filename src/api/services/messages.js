import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { sendRequest } from '../client';
import { findUnchangedPage, getNextInboxPageParam } from '../inboxPages';
import { PERSISTED_QUERY_OPTIONS } from '../queryClient';
import { queryKeys } from '../queryKeys';
import useApiMutation from '../useApiMutation';
import usePagedQuery, { findCachedItem } from '../usePagedQuery';

const INBOX_KEY = [...queryKeys.messages, 'inbox'];

const loadInboxPage = ({ client, pageParam }) => {
  const cachedPages = client.getQueryData(INBOX_KEY)?.pages;
  const unchangedPage = pageParam && findUnchangedPage(cachedPages, pageParam);
  return (
    unchangedPage ??
    sendRequest({ url: '/messages', params: { cursor: pageParam?.cursor } })
  );
};

/** The patient's messages, newest first. Data: {@link import('../schema').InboxPage}. */
export const useMessagesQuery = () =>
  usePagedQuery({
    queryKey: INBOX_KEY,
    queryFn: loadInboxPage,
    getNextPageParam: getNextInboxPageParam,
    ...PERSISTED_QUERY_OPTIONS,
  });

/** The server's count, which includes messages on pages that are not loaded. */
export const useUnreadCount = () => useMessagesQuery().data?.unreadCount ?? 0;

/** The cached list supplies it when offline. Data: {@link import('../schema').MessageResponse}. */
export const useMessageQuery = (messageId, queryOptions) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...queryKeys.messages, 'detail', messageId],
    queryFn: () => sendRequest({ url: `/messages/${messageId}` }),
    initialData: () => findCachedItem(queryClient, INBOX_KEY, messageId),
    // The text never changes, but 'static' would also stop a failed load from being repeated.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    ...queryOptions,
  });
};

const applyReadState = (inbox, messageId, unreadCount) => {
  const markIfOpened = message =>
    message.id === messageId && !message.readAt
      ? { ...message, readAt: new Date().toISOString() }
      : message;
  return {
    ...inbox,
    pages: inbox.pages.map(page => ({
      ...page,
      unreadCount,
      items: page.items.map(markIfOpened),
    })),
  };
};

/** Variables: the message's ID. A failure shows no error, and the message stays unread. */
export const useMarkMessageReadMutation = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: messageId =>
      sendRequest({ method: 'POST', url: `/messages/${messageId}/read` }),
    onSuccess: ({ unreadCount }, messageId) =>
      queryClient.setQueryData(
        INBOX_KEY,
        inbox => inbox && applyReadState(inbox, messageId, unreadCount),
      ),
  });
};

/** Variables: {@link import('../schema').ComposeMessageRequest}. */
export const useComposeMessageMutation = () =>
  useApiMutation({
    buildRequest: data => ({ url: '/staff/messages', data }),
    invalidates: [queryKeys.messages],
  });
