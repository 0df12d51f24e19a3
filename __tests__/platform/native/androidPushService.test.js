import { Linking, PermissionsAndroid } from 'react-native';
import { createPushService } from '../../../src/platform/native/push/pushService.android';
import { REGISTRATION_TIMEOUT_MS } from '../../../src/platform/native/push/registrationTimeout';
import WebPush from '../../../src/platform/native/specs/NativeWebPushAndroid';

jest.mock('../../../src/platform/native/specs/NativeWebPushAndroid', () => ({
  cancelAllNotifications: jest.fn(),
  cancelNotification: jest.fn(),
  getPermissionStatus: jest.fn(),
  onPayload: jest.fn(),
  recordPermissionRequest: jest.fn(),
  subscribe: jest.fn(),
  unsubscribe: jest.fn(),
}));
jest.useFakeTimers();

const messageId = '0b7a9200-0000-4000-8000-000000000001';
const appointmentId = '0b7a9200-0000-4000-8000-000000000002';
const MESSAGE_URL = `checkahead://notification/${messageId}`;

const listener = jest.fn();
let push;

const subscribeToTaps = async () => {
  const unsubscribe = push.onOpen(listener);
  await jest.runAllTimersAsync();
  return unsubscribe;
};

const emitUrl = url => Linking.addEventListener.mock.lastCall[1]({ url });

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  Linking.getInitialURL.mockResolvedValue(null);
  push = createPushService();
});

describe('requestPermission', () => {
  it('requests POST_NOTIFICATIONS', async () => {
    await push.requestPermission();

    expect(PermissionsAndroid.request).toHaveBeenCalledWith(
      'android.permission.POST_NOTIFICATIONS',
    );
  });

  it('reads the status after recording the request', async () => {
    WebPush.getPermissionStatus.mockResolvedValue('undetermined');
    WebPush.recordPermissionRequest.mockImplementation(() =>
      WebPush.getPermissionStatus.mockResolvedValue('denied'),
    );

    expect(await push.requestPermission()).toBe('denied');
  });
});

describe('getToken', () => {
  it('resolves to the endpoint and its keys', async () => {
    WebPush.subscribe.mockResolvedValue({
      endpoint: 'https://push.example.org/1',
      p256dh: 'public',
      auth: 'secret',
    });

    expect(await push.getToken({ vapidPublicKey: 'vapid' })).toEqual({
      token: 'https://push.example.org/1',
      keys: { p256dh: 'public', auth: 'secret' },
    });
    expect(WebPush.subscribe).toHaveBeenCalledWith('vapid');
  });

  it('rejects without a VAPID key', async () => {
    await expect(push.getToken({ vapidPublicKey: null })).rejects.toThrow(
      'vapidPublicKey',
    );
  });

  it('rejects when Play services does not respond', async () => {
    WebPush.subscribe.mockReturnValue(new Promise(() => {}));

    const registration = push.getToken({ vapidPublicKey: 'vapid' });
    jest.advanceTimersByTime(REGISTRATION_TIMEOUT_MS);

    await expect(registration).rejects.toThrow('timed out');
  });
});

describe('onOpen', () => {
  it.each([
    ['', { appointmentId: null, action: null }],
    [`/${appointmentId}`, { appointmentId, action: null }],
    [`/${appointmentId}?action=barcode`, { appointmentId, action: 'barcode' }],
  ])('reports a tap whose URL ends in "%s"', async (suffix, expected) => {
    await subscribeToTaps();

    emitUrl(MESSAGE_URL + suffix);

    expect(listener).toHaveBeenCalledWith({ messageId, ...expected });
  });

  it.each([
    'https://example.org',
    `${MESSAGE_URL}/../../profile`,
    `${MESSAGE_URL}/${appointmentId}?action=cancel`,
  ])('ignores %s', async url => {
    await subscribeToTaps();

    emitUrl(url);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the launching tap once across subscriptions', async () => {
    Linking.getInitialURL.mockResolvedValue(MESSAGE_URL);
    const unsubscribe = await subscribeToTaps();
    unsubscribe();

    await subscribeToTaps();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('keeps the launching tap when a subscription ends before it is read', async () => {
    Linking.getInitialURL.mockResolvedValue(MESSAGE_URL);
    const unsubscribe = push.onOpen(jest.fn());
    unsubscribe();

    await subscribeToTaps();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('cancels the notification whose action was tapped', async () => {
    await subscribeToTaps();

    emitUrl(`${MESSAGE_URL}/${appointmentId}?action=directions`);

    expect(WebPush.cancelNotification).toHaveBeenCalledWith(messageId);
  });
});

it('reports a received payload as a message', () => {
  const message = { messageId, appointmentId, kind: 'status', unreadCount: 2 };
  push.onMessage(listener);
  const [emitPayload] = WebPush.onPayload.mock.lastCall;

  emitPayload(JSON.stringify({ ...message, title: 'Visit update' }));

  expect(listener).toHaveBeenCalledWith(message);
});

it('drops the subscription on unregister', async () => {
  await push.unregister();

  expect(WebPush.unsubscribe).toHaveBeenCalled();
});

it('cancels every notification when the badge is 0', () => {
  push.setBadge(0);

  expect(WebPush.cancelAllNotifications).toHaveBeenCalled();
});

it('keeps the notifications while messages are unread', () => {
  push.setBadge(1);

  expect(WebPush.cancelAllNotifications).not.toHaveBeenCalled();
});

it("cancels a dismissed message's notification", () => {
  push.dismissMessage(messageId);

  expect(WebPush.cancelNotification).toHaveBeenCalledWith(messageId);
});
