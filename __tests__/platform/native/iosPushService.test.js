import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Settings } from 'react-native';
import { createPushService } from '../../../src/platform/native/push/pushService.ios';

jest.mock('@react-native-community/push-notification-ios', () => ({
  AuthorizationStatus: {
    UNAuthorizationStatusNotDetermined: 0,
    UNAuthorizationStatusDenied: 1,
  },
  abandonPermissions: jest.fn(),
  addEventListener: jest.fn(),
  checkPermissions: jest.fn(),
  getDeliveredNotifications: jest.fn(),
  removeAllDeliveredNotifications: jest.fn(),
  removeDeliveredNotifications: jest.fn(),
  removeEventListener: jest.fn(),
  requestPermissions: jest.fn(),
  setApplicationIconBadgeNumber: jest.fn(),
  setNotificationCategories: jest.fn(),
}));
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: {
    clearWatch: jest.fn(),
    get: jest.fn(),
    set: jest.fn(),
    watchKeys: jest.fn(),
  },
}));
jest.useFakeTimers();

const DENIED = 1;
const AUTHORIZED = 2;

const listener = jest.fn();
let libraryListeners;
let userDefaults;
let push;

const mockAuthorizationStatus = authorizationStatus =>
  PushNotificationIOS.checkPermissions.mockImplementation(callback =>
    callback({ authorizationStatus }),
  );

const mockRegistrationEvent = (type, value) =>
  PushNotificationIOS.requestPermissions.mockImplementation(async () =>
    libraryListeners[type](value),
  );

const storeTap = tap => {
  userDefaults.latestNotificationTap = JSON.stringify(tap);
};

beforeEach(() => {
  jest.resetAllMocks();
  libraryListeners = {};
  userDefaults = {};
  PushNotificationIOS.addEventListener.mockImplementation((type, handler) => {
    libraryListeners[type] = handler;
  });
  Settings.get.mockImplementation(key => userDefaults[key]);
  Settings.set.mockImplementation(values =>
    Object.assign(userDefaults, values),
  );
  mockAuthorizationStatus(AUTHORIZED);
  mockRegistrationEvent('register', 'a1b2');
  push = createPushService();
});

describe('permission', () => {
  it.each([
    [0, 'undetermined'],
    [1, 'denied'],
    [2, 'granted'],
    [3, 'granted'],
  ])('maps authorization status %d to %s', async (status, expected) => {
    mockAuthorizationStatus(status);

    expect(await push.getPermissionStatus()).toBe(expected);
  });

  it("resolves a request to the user's decision", async () => {
    PushNotificationIOS.requestPermissions.mockResolvedValue({
      authorizationStatus: DENIED,
    });

    expect(await push.requestPermission()).toBe('denied');
  });
});

describe('getToken', () => {
  it('resolves to the device token', async () => {
    expect(await push.getToken()).toEqual({ token: 'a1b2' });
  });

  it.each([
    ['precheckin', { precheckin: 'Pre check-in', directions: 'Directions' }],
    ['barcode', { barcode: 'Show barcode', directions: 'Directions' }],
    ['visit', { visit: 'View visit' }],
  ])('registers the actions of category %s', async (category, titlesById) => {
    await push.getToken();

    const [categories] =
      PushNotificationIOS.setNotificationCategories.mock.lastCall;
    expect(categories).toContainEqual({
      id: category,
      actions: Object.entries(titlesById).map(([id, title]) => ({
        id,
        title,
        options: { foreground: true },
      })),
    });
  });

  it('registers once for concurrent callers', async () => {
    await Promise.all([push.getToken(), push.getToken()]);

    expect(PushNotificationIOS.requestPermissions).toHaveBeenCalledTimes(1);
  });

  it('does not register after a denial', async () => {
    mockAuthorizationStatus(DENIED);

    await expect(push.getToken()).rejects.toThrow('denied');
    expect(PushNotificationIOS.requestPermissions).not.toHaveBeenCalled();
  });

  it('rejects when APNs refuses the registration', async () => {
    mockRegistrationEvent('registrationError', { message: 'no entitlement' });

    await expect(push.getToken()).rejects.toThrow('no entitlement');
  });

  it('rejects when APNs does not respond', async () => {
    PushNotificationIOS.requestPermissions.mockResolvedValue({});

    await expect(
      Promise.all([push.getToken(), jest.runAllTimersAsync()]),
    ).rejects.toThrow('timed out');
  });

  it('registers again after a failure', async () => {
    PushNotificationIOS.requestPermissions.mockRejectedValueOnce(new Error());
    await Promise.allSettled([push.getToken()]);

    expect(await push.getToken()).toEqual({ token: 'a1b2' });
  });
});

describe('onOpen', () => {
  it('reports the tap that launched the app', () => {
    storeTap({ tapId: 't1', messageId: 'm1' });

    push.onOpen(listener);

    expect(listener).toHaveBeenCalledWith({
      messageId: 'm1',
      appointmentId: null,
      action: null,
    });
  });

  it('reports an action tapped while the app runs', () => {
    const event = { messageId: 'm1', appointmentId: 'a1', action: 'barcode' };
    push.onOpen(listener);
    const [, notifyChange] = Settings.watchKeys.mock.lastCall;

    storeTap({ tapId: 't1', ...event });
    notifyChange();

    expect(listener.mock.calls).toEqual([[event]]);
  });

  it('does not report a handled tap after a restart', () => {
    storeTap({ tapId: 't1', messageId: 'm1' });
    push.onOpen(jest.fn());

    createPushService().onOpen(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('onMessage', () => {
  const payload = { messageId: 'm1', kind: 'general', unreadCount: 3 };

  it('reports a notification received in the foreground', () => {
    push.onMessage(listener);

    libraryListeners.notification({ getData: () => payload });

    expect(listener).toHaveBeenCalledWith({ ...payload, appointmentId: null });
  });

  it('reports nothing after unsubscribe', () => {
    const unsubscribe = push.onMessage(listener);
    unsubscribe();

    libraryListeners.notification({ getData: () => payload });

    expect(listener).not.toHaveBeenCalled();
  });
});

it('drops the APNs registration on unregister', async () => {
  await push.unregister();

  expect(PushNotificationIOS.abandonPermissions).toHaveBeenCalled();
});

it('removes the delivered notifications on unregister', async () => {
  PushNotificationIOS.removeAllDeliveredNotifications.mockClear();

  await push.unregister();

  expect(
    PushNotificationIOS.removeAllDeliveredNotifications,
  ).toHaveBeenCalled();
});

it('sets the icon badge', () => {
  push.setBadge(4);

  expect(
    PushNotificationIOS.setApplicationIconBadgeNumber,
  ).toHaveBeenCalledWith(4);
});

it("removes only the dismissed message's notification", () => {
  PushNotificationIOS.getDeliveredNotifications.mockImplementation(callback =>
    callback([
      { identifier: 'n1', userInfo: { messageId: 'm1' } },
      { identifier: 'n2', userInfo: { messageId: 'm2' } },
    ]),
  );

  push.dismissMessage('m2');

  expect(PushNotificationIOS.removeDeliveredNotifications).toHaveBeenCalledWith(
    ['n2'],
  );
});
