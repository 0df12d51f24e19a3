import {
  getButton,
  getSheet,
  getText,
  openTab,
  pressButton,
  setDeviceState,
  signIn,
} from './support/app';
import { expect, test } from './support/fixtures';
import { issueCode } from './support/kiosk';
import {
  launchFromNotification,
  openRegisteredDevice,
  revokeDeviceSession,
  sendMessage,
  tapNotification,
  waitForNotification,
} from './support/notifications';
import { getBarcode } from './support/precheckin';
import { bookVisit, createPatient, requestVisit } from './support/records';

const MESSAGE_BODY = 'Do not eat before your blood test.';

/** Leaves a notification on a phone whose session has ended on the server. */
const openPhoneWithEndedSession = async (openDevice, clinic, patient) => {
  const page = await openRegisteredDevice(openDevice, patient);
  await setDeviceState(page, { appState: 'background' });
  await sendMessage(clinic, patient, { body: MESSAGE_BODY });
  await waitForNotification(page);
  await revokeDeviceSession(page);
  return page;
};

test('a tap in the foreground opens the visit with its message', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await bookVisit(clinic, patient);
  const page = await openRegisteredDevice(openDevice, patient);
  await sendMessage(clinic, patient, {
    appointmentId: visit.id,
    body: MESSAGE_BODY,
  });

  await tapNotification(page);

  await expect(getText(page, 'Your visit')).toBeVisible();
  await expect(getText(page, MESSAGE_BODY)).toBeVisible();
});

test('a tap marks its message read', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openRegisteredDevice(openDevice, patient);
  await sendMessage(clinic, patient);

  await tapNotification(page);

  await expect
    .poll(() => patient.api.get('/messages'))
    .toMatchObject({ unreadCount: 0 });
});

test('a tap leaves a message unread when its text fails to load', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openRegisteredDevice(openDevice, patient);
  await page.route(/\/api\/messages/, route =>
    route.request().method() === 'GET'
      ? route.fulfill({ status: 500 })
      : route.continue(),
  );
  await sendMessage(clinic, patient);

  await tapNotification(page);

  await expect(
    page.getByRole('heading', { name: 'Message', exact: true }),
  ).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
  expect(await patient.api.get('/messages')).toMatchObject({ unreadCount: 1 });
});

test('"Pre check-in" opens the wizard from the background', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openRegisteredDevice(openDevice, patient);
  await setDeviceState(page, { appState: 'background' });
  await bookVisit(clinic, patient);

  await tapNotification(page, 'precheckin');

  await expect(getButton(page, 'Confirm visit')).toBeVisible();
});

test('"Directions" opens the map from a cold start', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openRegisteredDevice(openDevice, patient);
  await bookVisit(clinic, patient);

  await launchFromNotification(page, 'directions');

  await expect(getButton(page, 'Open in maps')).toBeVisible();
});

test('"Show barcode" opens the barcode while offline', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openRegisteredDevice(openDevice, patient);
  await issueCode(clinic, patient);
  await expect(getButton(page, 'Show barcode')).toBeVisible();
  await waitForNotification(page);
  await setDeviceState(page, { isOnline: false });

  await tapNotification(page, 'barcode');

  await expect(getBarcode(page)).toBeVisible();
});

test('"Pre check-in" opens the visit once it is cancelled', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openRegisteredDevice(openDevice, patient);
  const visit = await bookVisit(clinic, patient);
  await expect(getButton(page, 'Start pre check-in')).toBeVisible();
  await setDeviceState(page, { appState: 'background' });
  await patient.api.post(`/appointments/${visit.id}/cancel`);

  await tapNotification(page, 'precheckin');

  await expect(getText(page, 'Your visit')).toBeVisible();
  await expect(getText(page, 'Cancelled')).toBeVisible();
});

test('a tap opens its message after the patient signs in again', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openPhoneWithEndedSession(openDevice, clinic, patient);
  await launchFromNotification(page);

  await signIn(page, patient);

  await expect(getText(page, MESSAGE_BODY)).toBeVisible();
});

test('a tap opens nothing for another patient who signs in', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const otherPatient = await createPatient(clinic, { firstName: 'Noor' });
  const page = await openPhoneWithEndedSession(openDevice, clinic, patient);
  await launchFromNotification(page);

  await Promise.all([
    page.waitForResponse(response => response.status() === 404),
    signIn(page, otherPatient),
  ]);

  await openTab(page, 'Activity');
  await expect(getText(page, 'No messages yet')).toBeVisible();
});

test("a tap for another visit closes the open visit's Cancel sheet", async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient);
  const request = await requestVisit(clinic, patient);
  const page = await openRegisteredDevice(openDevice, patient);
  await pressButton(page, /^Next Visit/);
  await pressButton(page, 'Cancel');
  await expect(getSheet(page)).toBeVisible();
  await sendMessage(clinic, patient, { appointmentId: request.id });

  await tapNotification(page);

  await expect(getText(page, 'Your preferred times')).toBeVisible();
  await expect(getSheet(page)).toBeHidden();
});
