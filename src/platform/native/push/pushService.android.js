import { Linking, PermissionsAndroid } from 'react-native';
import WebPush from '../specs/NativeWebPushAndroid';
import { parsePushMessage } from './pushMessage';
import { applyRegistrationTimeout } from './registrationTimeout';

// Matches the URLs that MessageNotifications.kt builds. Other apps can start MainActivity with any
// URL, so the IDs are restricted to the characters of a UUID.
const TAP_URL_PATTERN =
  /^checkahead:\/\/notification\/([\da-f-]{36})(?:\/([\da-f-]{36}))?(?:\?action=(precheckin|barcode|directions|visit))?$/;

/** @returns {import('../../contracts').PushService} */
export const createPushService = () => {
  // The activity keeps its latest URL, so each new subscription reads that URL again.
  let lastHandledUrl = null;

  return {
    getPermissionStatus: () => WebPush.getPermissionStatus(),

    requestPermission: async () => {
      await PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
      );
      WebPush.recordPermissionRequest();
      return WebPush.getPermissionStatus();
    },

    getToken: async ({ vapidPublicKey }) => {
      if (!vapidPublicKey) {
        throw new Error(
          'Web Push requires vapidPublicKey, and the server has none.',
        );
      }
      const { endpoint, p256dh, auth } = await applyRegistrationTimeout(
        WebPush.subscribe(vapidPublicKey),
      );
      return { token: endpoint, keys: { p256dh, auth } };
    },

    unregister: () => WebPush.unsubscribe(),

    onMessage: listener => {
      const subscription = WebPush.onPayload(json =>
        listener(parsePushMessage(JSON.parse(json))),
      );
      return () => subscription.remove();
    },

    onOpen: listener => {
      let isSubscribed = true;

      const reportTap = url => {
        const match = url?.match(TAP_URL_PATTERN);
        if (!isSubscribed || !match || url === lastHandledUrl) {
          return;
        }
        lastHandledUrl = url;
        const [, messageId, appointmentId = null, action = null] = match;
        // Android removes a notification after a tap on its body, but not on an action.
        WebPush.cancelNotification(messageId);
        listener({ messageId, appointmentId, action });
      };

      const subscription = Linking.addEventListener('url', ({ url }) =>
        reportTap(url),
      );
      Linking.getInitialURL().then(reportTap);
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },

    // Launchers derive the badge from the active notifications; the number cannot be set.
    setBadge: count => {
      if (count === 0) {
        WebPush.cancelAllNotifications();
      }
    },

    dismissMessage: messageId => WebPush.cancelNotification(messageId),
  };
};
