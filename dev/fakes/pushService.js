import { generateRandomHex } from '../../src/utils/random';
import { appendToList } from './deviceStore';
import { createListenerSet } from './listeners';
import { createFakePermission } from './permission';

const APNS_TOKEN_BYTE_COUNT = 32;

/** Returns the PushService as `service`, with functions that act as the system and the user. */
export const createFakePushService = store => {
  const messageListeners = createListenerSet();
  const openListeners = createListenerSet();

  const dismissMessage = messageId => {
    store.setState(({ notifications }) => ({
      notifications: notifications.filter(
        payload => payload.messageId !== messageId,
      ),
    }));
  };

  const setBadge = badgeCount => {
    store.setState({ badgeCount });
  };

  const service = {
    ...createFakePermission(store, 'pushPermission'),
    getToken: async () => {
      const token =
        store.getState().pushToken ?? generateRandomHex(APNS_TOKEN_BYTE_COUNT);
      store.setState({ pushToken: token });
      return { token };
    },
    unregister: async () => {
      store.setState({ pushToken: null, notifications: [] });
    },
    onMessage: messageListeners.subscribe,
    onOpen: listener => {
      const { launchEvent } = store.getState();
      if (launchEvent) {
        store.setState({ launchEvent: null });
        listener(launchEvent);
      }
      return openListeners.subscribe(listener);
    },
    setBadge,
    dismissMessage,
  };

  /** `payload` is an APNs payload, as the server builds it. */
  const deliverPush = payload => {
    const { aps, ...message } = payload;
    appendToList(store, 'notifications', payload);
    setBadge(aps.badge);
    if (store.getState().appState === 'active') {
      messageListeners.emit(message);
    }
  };

  const tapNotification = ({ messageId, appointmentId }, action = null) => {
    dismissMessage(messageId);
    store.setState({ appState: 'active' });
    openListeners.emit({ messageId, appointmentId, action });
  };

  return { service, deliverPush, tapNotification };
};
