import { useEffect, useState } from 'react';
import { useMessagesQuery } from '../api/services/messages';
import { usePlatform } from '../platform/PlatformContext';

/** Android keeps no more notifications than this for one app. */
const MAX_NOTIFICATION_COUNT = 50;

/** Sets the icon badge, and dismisses the notifications of messages that were read on any device. */
const useReadStateSync = () => {
  const { push } = usePlatform();
  const { data: inbox, dataUpdatedAt } = useMessagesQuery();
  const [mountedAt] = useState(Date.now);
  const [dismissedIds] = useState(() => new Set());

  useEffect(() => {
    // The cache of an earlier launch is older than the badge that a push has set since.
    if (dataUpdatedAt < mountedAt) {
      return;
    }
    push.setBadge(inbox.unreadCount);
    inbox.items
      .slice(0, MAX_NOTIFICATION_COUNT)
      .filter(({ id, readAt }) => readAt && !dismissedIds.has(id))
      .forEach(({ id }) => {
        dismissedIds.add(id);
        push.dismissMessage(id);
      });
  }, [push, inbox, dataUpdatedAt, mountedAt, dismissedIds]);
};

export default useReadStateSync;
