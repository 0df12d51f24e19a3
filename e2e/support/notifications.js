// Sends messages, and acts on their notifications on the simulated phone.

import { expect } from '@playwright/test';
import { createApiClient } from './api';
import { getDeviceState, restartApp, setDeviceState, signIn } from './app';

export const sendMessage = (clinic, patient, fields = {}) =>
  clinic.staff.api.post('/staff/messages', {
    recipientId: patient.user.id,
    title: 'Before your visit',
    body: 'Please bring your insurance card.',
    ...fields,
  });

/** An auto-retrying assertion on whether the server has a push registration for `patient`. */
export const expectRegistration = (clinic, patient) =>
  expect.poll(async () => {
    const record = await clinic.staff.api.get(
      `/staff/patients/${patient.user.id}`,
    );
    return record.notificationsEnabled;
  });

/** Returns the payload of the newest notification, once the phone has one. */
export const waitForNotification = async page => {
  const listNotifications = () => getDeviceState(page, 'notifications');
  await expect.poll(listNotifications).not.toEqual([]);
  return (await listNotifications()).at(-1);
};

/** `action` is null for a tap on the notification's body. */
export const tapNotification = async (page, action = null) =>
  page.evaluate(tap => window.device.tapNotification(tap.payload, tap.action), {
    payload: await waitForNotification(page),
    action,
  });

export const launchFromNotification = async (page, action = null) => {
  const { messageId, appointmentId } = await waitForNotification(page);
  await setDeviceState(page, {
    launchEvent: { messageId, appointmentId, action },
  });
  await restartApp(page);
};

/** Leaves the app, applies `changes` as the system's settings would, and returns to the app. */
export const changeSystemSettings = async (page, changes) => {
  await setDeviceState(page, { appState: 'background' });
  await setDeviceState(page, changes);
  await setDeviceState(page, { appState: 'active' });
};

export const waitForRegistration = page =>
  page.waitForResponse('**/device/push-token');

/** Signs `patient` in on a new phone, and waits until the server can push to it. */
export const openRegisteredDevice = async (openDevice, patient) => {
  const page = await openDevice({ deviceState: { pushPermission: 'granted' } });
  await Promise.all([waitForRegistration(page), signIn(page, patient)]);
  return page;
};

/** Ends the phone's session on the server, without the app taking part. */
export const revokeDeviceSession = async page => {
  const { session } = await getDeviceState(page, 'secureItems');
  await createApiClient(JSON.parse(session).token).post('/auth/signout');
};
