import { act, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../src/api/errors';
import usePushNotifications from '../../src/notifications/usePushNotifications';
import { unlockApp, useLockStore } from '../../src/store/lockStore';
import { setPendingTap } from '../../src/store/notificationTapStore';
import { buildAppointment } from '../support/appointments';
import { buildInbox, buildMessage } from '../support/messages';
import { renderScreen } from '../support/renderScreen';
import { advanceTime } from '../support/timers';

jest.useFakeTimers();

const PUSH_CONFIG = { vapidPublicKey: null };

const PatientSession = () => {
  usePushNotifications();
  return null;
};

const renderSession = async (responses, pushPermission = 'granted') => {
  const rendered = await renderScreen(PatientSession, {
    deviceState: { pushPermission },
    responses: { 'GET /device/push-config': PUSH_CONFIG, ...responses },
  });
  await advanceTime(10);
  return rendered;
};

describe('registration', () => {
  it("sends the token with the device's details", async () => {
    const saveToken = jest.fn();
    const { device } = await renderSession({
      'POST /device/push-token': saveToken,
    });

    await advanceTime(10);

    expect(saveToken.mock.lastCall[0].data).toEqual({
      ...device.platform.device.getDetails(),
      token: device.store.getState().pushToken,
    });
  });

  it.each(['undetermined', 'denied'])(
    'sends nothing while permission is %s',
    async status => {
      const saveToken = jest.fn();
      await renderSession({ 'POST /device/push-token': saveToken }, status);

      await advanceTime(60000);

      expect(saveToken).not.toHaveBeenCalled();
    },
  );

  it('repeats after a failure until it succeeds', async () => {
    const saveToken = jest
      .fn()
      .mockRejectedValueOnce(new ApiError('server'))
      .mockRejectedValueOnce(new ApiError('timeout'));
    await renderSession({ 'POST /device/push-token': saveToken });

    await advanceTime(60000);

    expect(saveToken).toHaveBeenCalledTimes(3);
  });

  it('stops when the session ends before the token is issued', async () => {
    const saveToken = jest.fn();
    await renderSession({
      'GET /device/push-config': () =>
        new Promise(resolve => setTimeout(resolve, 1000, PUSH_CONFIG)),
      'POST /device/push-token': saveToken,
    });

    await screen.unmount();
    await advanceTime(60000);

    expect(saveToken).not.toHaveBeenCalled();
  });
});

it("replaces a late push's badge with the server's count", async () => {
  const { device } = await renderSession({
    'GET /messages': buildInbox([buildMessage()]),
  });

  device.deliverPush({ messageId: 'message-1', aps: { badge: 5 } });
  await advanceTime(1000);

  expect(device.store.getState().badgeCount).toBe(1);
});

it.each([
  ['marks a reminder read', 'reminder', 1],
  ['leaves staff-written text unread', 'general', 0],
])(
  '%s when an action skips the text',
  async (_description, kind, expectedCount) => {
    const markRead = jest.fn(() => ({ unreadCount: 0 }));
    const { onNavigate } = await renderSession({
      'GET /messages/message-1': buildMessage({ kind }),
      'GET /appointments/appointment-1': buildAppointment(),
      'POST /messages/message-1/read': markRead,
    });

    await act(() =>
      setPendingTap({
        messageId: 'message-1',
        appointmentId: 'appointment-1',
        action: 'directions',
      }),
    );
    await waitFor(() => expect(onNavigate).toHaveBeenCalled());
    await advanceTime(10);

    expect(markRead).toHaveBeenCalledTimes(expectedCount);
  },
);

describe('a tap while the app is locked', () => {
  const tapWhileLocked = async () => {
    useLockStore.setState({ isLocked: true });
    setPendingTap({
      messageId: 'message-1',
      appointmentId: null,
      action: null,
    });
    const markRead = jest.fn(() => ({ unreadCount: 0 }));
    const { onNavigate } = await renderSession({
      'GET /messages/message-1': buildMessage(),
      'POST /messages/message-1/read': markRead,
    });
    await advanceTime(1000);
    return { markRead, onNavigate };
  };

  it('leaves the message unread', async () => {
    const { markRead } = await tapWhileLocked();

    expect(markRead).not.toHaveBeenCalled();
  });

  it('opens the message after the unlock', async () => {
    const { onNavigate } = await tapWhileLocked();

    await act(unlockApp);
    await advanceTime(10);

    expect(onNavigate.mock.lastCall[0].payload.name).toBe('Message');
  });
});
