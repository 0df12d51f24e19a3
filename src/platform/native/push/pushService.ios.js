import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Settings } from 'react-native';
import { buildNotificationCategories } from './notificationCategories';
import { parsePushMessage } from './pushMessage';
import { applyRegistrationTimeout } from './registrationTimeout';

// UserDefaults keys. AppDelegate.swift writes the latest tap as JSON, because the library loses
// the tap that launches a scene-based app.
const TAP_KEY = 'latestNotificationTap';
const HANDLED_TAP_ID_KEY = 'handledNotificationTapId';

const parsePermissionStatus = ({ authorizationStatus }) => {
  const statuses = PushNotificationIOS.AuthorizationStatus;
  switch (authorizationStatus) {
    case statuses.UNAuthorizationStatusNotDetermined:
      return 'undetermined';
    case statuses.UNAuthorizationStatusDenied:
      return 'denied';
    default:
      return 'granted';
  }
};

const getPermissionStatus = () =>
  new Promise(resolve => PushNotificationIOS.checkPermissions(resolve)).then(
    parsePermissionStatus,
  );

const registerWithApns = async () => {
  // The library registers even after a denial.
  const status = await getPermissionStatus();
  if (status !== 'granted') {
    throw new Error(`Notification permission is ${status}.`);
  }

  PushNotificationIOS.setNotificationCategories(buildNotificationCategories());
  const registration = new Promise((resolve, reject) => {
    PushNotificationIOS.addEventListener('register', resolve);
    PushNotificationIOS.addEventListener('registrationError', ({ message }) =>
      reject(new Error(`APNs registration failed: ${message}`)),
    );
    // The only call that starts registration. It shows no prompt once permission is granted.
    PushNotificationIOS.requestPermissions().catch(reject);
  });
  try {
    return { token: await applyRegistrationTimeout(registration) };
  } finally {
    PushNotificationIOS.removeEventListener('register');
    PushNotificationIOS.removeEventListener('registrationError');
  }
};

const subscribeToTaps = listener => {
  const reportUnhandledTap = () => {
    const json = Settings.get(TAP_KEY);
    if (!json) {
      return;
    }
    const {
      tapId,
      messageId,
      appointmentId = null,
      action = null,
    } = JSON.parse(json);
    if (tapId !== Settings.get(HANDLED_TAP_ID_KEY)) {
      Settings.set({ [HANDLED_TAP_ID_KEY]: tapId });
      listener({ messageId, appointmentId, action });
    }
  };

  const watchId = Settings.watchKeys(TAP_KEY, reportUnhandledTap);
  reportUnhandledTap();
  return () => Settings.clearWatch(watchId);
};

/** @returns {import('../../contracts').PushService} */
export const createPushService = () => {
  // The library tracks one listener per event type, so concurrent callers share it.
  let pendingRegistration = null;
  const messageListeners = new Set();

  PushNotificationIOS.addEventListener('notification', notification => {
    const message = parsePushMessage(notification.getData());
    messageListeners.forEach(listener => listener(message));
  });

  return {
    getPermissionStatus,

    requestPermission: () =>
      PushNotificationIOS.requestPermissions().then(parsePermissionStatus),

    getToken: () => {
      pendingRegistration ??= registerWithApns().finally(() => {
        pendingRegistration = null;
      });
      return pendingRegistration;
    },

    unregister: async () => {
      PushNotificationIOS.abandonPermissions();
      PushNotificationIOS.removeAllDeliveredNotifications();
    },

    onMessage: listener => {
      messageListeners.add(listener);
      return () => {
        messageListeners.delete(listener);
      };
    },

    onOpen: subscribeToTaps,

    setBadge: count => PushNotificationIOS.setApplicationIconBadgeNumber(count),

    dismissMessage: messageId =>
      PushNotificationIOS.getDeliveredNotifications(notifications =>
        PushNotificationIOS.removeDeliveredNotifications(
          notifications
            .filter(({ userInfo }) => userInfo.messageId === messageId)
            .map(({ identifier }) => identifier),
        ),
      ),
  };
};
