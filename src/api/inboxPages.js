// react-query refetches every loaded page of a list, one after another. A message changes only from
// unread to read, so the messages after a given one are unchanged while their unread count is.

const listMessages = pages => pages.flatMap(page => page.items);

/** Counts the unread messages after `leadingMessages`, including those that are not loaded. */
const countRemainingUnread = ([firstPage], leadingMessages) =>
  firstPage.unreadCount -
  leadingMessages.filter(message => !message.readAt).length;

export const getNextInboxPageParam = (lastPage, pages) =>
  lastPage.nextCursor && {
    cursor: lastPage.nextCursor,
    pageIndex: pages.length,
    previousMessageId: lastPage.items.at(-1).id,
    remainingUnreadCount: countRemainingUnread(pages, listMessages(pages)),
  };

/** Returns the page for `pageParam` from `cachedPages`, or undefined if it may have changed. */
export const findUnchangedPage = (cachedPages, pageParam) => {
  const { pageIndex, previousMessageId, remainingUnreadCount } = pageParam;
  const cachedPage = cachedPages?.[pageIndex];
  if (!cachedPage) {
    return undefined;
  }
  // New messages move older ones from the previous page to this one.
  const messages = listMessages(cachedPages.slice(0, pageIndex + 1));
  const startIndex =
    messages.findIndex(({ id }) => id === previousMessageId) + 1;
  const cachedUnreadCount = countRemainingUnread(
    cachedPages,
    messages.slice(0, startIndex),
  );

  return startIndex > 0 && cachedUnreadCount === remainingUnreadCount
    ? { ...cachedPage, items: messages.slice(startIndex) }
    : undefined;
};
