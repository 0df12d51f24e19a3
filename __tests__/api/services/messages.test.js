import { act } from '@testing-library/react-native';
import {
  useMarkMessageReadMutation,
  useMessagesQuery,
} from '../../../src/api/services/messages';
import { buildInbox, buildMessage } from '../../support/messages';
import { mockApi } from '../../support/mockApi';
import { renderApiHook } from '../../support/renderApiHook';
import { advanceTime } from '../../support/timers';

jest.useFakeTimers();

const PAGE_SIZE = 50;
const PAGE_COUNT = 40;
const READ_AT = '2025-03-05T15:00:00Z';

let serverMessages;

const buildMessages = (idPrefix, count) =>
  Array.from({ length: count }, (_, index) =>
    buildMessage({ id: `${idPrefix}-${index}` }),
  );

const receiveMessages = count => {
  serverMessages = [
    ...buildMessages(`new-${serverMessages.length}`, count),
    ...serverMessages,
  ];
};

const markReadOnServer = messageId => {
  serverMessages = serverMessages.map(message =>
    message.id === messageId ? { ...message, readAt: READ_AT } : message,
  );
  return { unreadCount: buildInbox(serverMessages).unreadCount };
};

const getServerPage = ({ params }) => {
  const startIndex =
    serverMessages.findIndex(({ id }) => id === params.cursor) + 1;
  const items = serverMessages.slice(startIndex, startIndex + PAGE_SIZE);
  const isLastPage = items.at(-1) === serverMessages.at(-1);
  return buildInbox(serverMessages, {
    items,
    nextCursor: isLastPage ? null : items.at(-1).id,
  });
};

/** Loads all 2,000 unread messages. `getPage` counts only the requests after that. */
const renderLoadedInbox = async () => {
  serverMessages = buildMessages('old', PAGE_COUNT * PAGE_SIZE);
  const getPage = jest.fn(getServerPage);
  mockApi({
    'GET /messages': getPage,
    'POST /messages/old-1500/read': () => markReadOnServer('old-1500'),
  });
  const { result } = await renderApiHook(() => ({
    ...useMessagesQuery(),
    markRead: useMarkMessageReadMutation().mutateAsync,
  }));
  const runAction = async action => {
    await act(() => action(result.current));
    await advanceTime(1);
  };
  await advanceTime(1);
  while (result.current.hasNextPage) {
    await runAction(inbox => inbox.fetchNextPage());
  }
  getPage.mockClear();

  return {
    getPage,
    refetch: () => runAction(inbox => inbox.refetch()),
    markRead: messageId => runAction(inbox => inbox.markRead(messageId)),
    listMessages: () => result.current.data.items,
  };
};

describe.each([
  ['no change', () => {}, 1],
  ['a new message', () => receiveMessages(1), 1],
  ['60 new messages', () => receiveMessages(60), 2],
  ['a read of page 1 on another device', () => markReadOnServer('old-3'), 1],
  ['a read of page 3 on another device', () => markReadOnServer('old-120'), 3],
])(
  'a refetch of 40 pages after %s',
  (_description, changeServer, expectedCount) => {
    it(`requests ${expectedCount} of them`, async () => {
      const { refetch, getPage } = await renderLoadedInbox();

      changeServer();
      await refetch();

      expect(getPage).toHaveBeenCalledTimes(expectedCount);
    });

    it("lists the server's messages", async () => {
      const { refetch, listMessages } = await renderLoadedInbox();

      changeServer();
      await refetch();

      expect(listMessages()).toEqual(serverMessages);
    });
  },
);

it('requests one page after an old message is read on this device', async () => {
  const { markRead, refetch, getPage } = await renderLoadedInbox();

  await markRead('old-1500');
  await refetch();

  expect(getPage).toHaveBeenCalledTimes(1);
});
