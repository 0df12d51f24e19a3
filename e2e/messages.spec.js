import { signOut } from './support/account';
import {
  expectDeviceState,
  getButton,
  getDeviceState,
  getText,
  openTab,
  pressButton,
  setDeviceState,
  signIn,
} from './support/app';
import { expect, test } from './support/fixtures';
import { issueCode } from './support/kiosk';
import {
  openRegisteredDevice,
  revokeDeviceSession,
  sendMessage,
  waitForNotification,
  waitForRegistration,
} from './support/notifications';
import { completeWizard } from './support/precheckin';
import {
  bookVisit,
  createConsentForm,
  createPatient,
  requestVisit,
} from './support/records';

const expectUnreadCount = async (page, count) => {
  await expect(
    page.getByRole('tab', { name: `Activity, ${count} new` }),
  ).toBeVisible();
  await expect(getText(page, `${count} unread`)).toBeVisible();
  await expectDeviceState(page, 'badgeCount').toBe(count);
};

const openMessage = async (page, title) => {
  await openTab(page, 'Activity');
  await getText(page, title).click();
};

test('pre check-in with a declined form notifies the patient and flags the visit', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await createConsentForm(clinic, 'Consent to treatment');
  await createConsentForm(clinic, 'Research contact');
  await bookVisit(clinic, patient);
  const desk = await openDevice({ account: clinic.staff });
  await openTab(desk, 'Requests');
  await openTab(desk, 'Confirmed');
  const phone = await openRegisteredDevice(openDevice, patient);
  await expectUnreadCount(phone, 1);

  await pressButton(phone, 'Start pre check-in');
  await completeWizard(phone, { decisions: ['Accept', 'Decline'] });

  expect((await waitForNotification(phone)).kind).toBe('precheckin_done');
  await expectDeviceState(phone, 'badgeCount').toBe(2);
  await expect(getText(desk, 'Pre Checked-in')).toBeVisible();
  await expect(getText(desk, 'Declined consent')).toBeVisible();
});

test('opening one of two unread messages leaves a badge of 1', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await sendMessage(clinic, patient, { title: 'Holiday hours' });
  await sendMessage(clinic, patient);
  const page = await openDevice({ account: patient });
  await expectUnreadCount(page, 2);

  await openMessage(page, 'Holiday hours');
  await pressButton(page, 'Back');

  await expectUnreadCount(page, 1);
});

test('a message that is read three times counts once on every device', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const message = await sendMessage(clinic, patient);
  await sendMessage(clinic, patient);
  const phone = await openDevice({ account: patient });
  const tablet = await openDevice({ account: patient });
  await expectUnreadCount(tablet, 2);

  for (let attempt = 0; attempt < 3; attempt += 1) {
    await patient.api.post(`/messages/${message.id}/read`);
  }

  await expectUnreadCount(phone, 1);
  await expectUnreadCount(tablet, 1);
});

test('reading a message dismisses only its notification', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openRegisteredDevice(openDevice, patient);
  await sendMessage(clinic, patient, { title: 'Holiday hours' });
  const unreadMessage = await sendMessage(clinic, patient);
  await expectDeviceState(page, 'notifications').toHaveLength(2);

  await openMessage(page, 'Holiday hours');

  await expectDeviceState(page, 'notifications').toMatchObject([
    { messageId: unreadMessage.id },
  ]);
});

test('offline, a message opens without an error and stays unread', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const message = await sendMessage(clinic, patient);
  const page = await openDevice({ account: patient });
  await expectUnreadCount(page, 1);
  await setDeviceState(page, { isOnline: false });

  await openMessage(page, message.title);

  await expect(
    page.getByRole('heading', { name: message.title }),
  ).toBeVisible();
  expect(await page.getByRole('alert').count()).toBe(0);
  await pressButton(page, 'Back');
  await expectUnreadCount(page, 1);
});

test('a message that was sent while offline appears on reconnection', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openDevice({
    account: patient,
    deviceState: { pushPermission: 'denied' },
  });
  await openTab(page, 'Activity');
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  const message = await sendMessage(clinic, patient);

  await setDeviceState(page, { isOnline: true });

  await expect(getText(page, message.title)).toBeVisible();
});

test('a patient who denied push finds a cancellation with its time and a phone number', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const { id, preferredSlots } = await requestVisit(clinic, patient);
  await clinic.staff.api.post(`/staff/appointments/${id}/confirm`, {
    scheduledAt: preferredSlots[0],
  });
  const [confirmation] = (await patient.api.get('/messages')).items;
  await patient.api.post(`/messages/${confirmation.id}/read`);
  const page = await openDevice({
    account: patient,
    deviceState: { pushPermission: 'denied' },
  });
  await openTab(page, 'Activity');

  await clinic.staff.api.post(`/appointments/${id}/cancel`);

  await expect(getText(page, '1 unread')).toBeVisible();
  await expect(getText(page, /9:00 AM.*\(202\) 555-0100/)).toBeVisible();
});

test('a revoked session returns to Sign in without a tap', async ({
  openDevice,
  patient,
}) => {
  const page = await openRegisteredDevice(openDevice, patient);

  await revokeDeviceSession(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test("the next user of a phone gets none of the previous user's pushes or visits", async ({
  openDevice,
  clinic,
  patient,
}) => {
  const nextPatient = await createPatient(clinic, { firstName: 'Noor' });
  await issueCode(clinic, patient);
  const page = await openRegisteredDevice(openDevice, patient);
  await expectUnreadCount(page, 2);
  await signOut(page);
  await Promise.all([waitForRegistration(page), signIn(page, nextPatient)]);

  await sendMessage(clinic, patient);
  const ownMessage = await sendMessage(clinic, nextPatient);

  await waitForNotification(page);
  expect(await getDeviceState(page, 'notifications')).toMatchObject([
    { messageId: ownMessage.id },
  ]);
  await expectUnreadCount(page, 1);
  await expect(getButton(page, 'Show barcode')).toBeHidden();
});

test('a press on the selected tab returns to the newest message', async ({
  openDevice,
  clinic,
  patient,
}) => {
  for (let index = 1; index <= 12; index += 1) {
    await sendMessage(clinic, patient, { title: `Message ${index}` });
  }
  const page = await openDevice({ account: patient });
  await openTab(page, 'Activity');
  await getText(page, 'Message 12').hover();
  await page.mouse.wheel(0, 2000);
  await expect(getText(page, 'Message 1')).toBeInViewport();

  await openTab(page, 'Activity');

  await expect(getText(page, 'Message 12')).toBeInViewport();
});
