import {
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  restartApp,
  setDeviceState,
} from './support/app';
import { getVisitRow } from './support/appointments';
import { restartAppAt } from './support/clock';
import { openCachedDevice } from './support/deviceCache';
import { getOfflineNotice, getToast } from './support/feedback';
import { expect, test } from './support/fixtures';
import { sendMessage } from './support/notifications';
import {
  decodeScreenBarcode,
  fillWizard,
  openWizard,
} from './support/precheckin';
import { bookVisit, submitPrecheckin } from './support/records';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const restartOffline = async page => {
  await setDeviceState(page, { isOnline: false });
  await restartApp(page);
};

const expectBarcode = async (page, visit) => {
  await pressButton(page, 'Show barcode');
  await expect
    .poll(() => decodeScreenBarcode(page))
    .toBe(visit.checkinToken.token);
};

/** Matches a time such as "Jan 9, 1:05 PM", with any kind of space. */
const buildTimePattern = timestamp =>
  new Date(timestamp)
    .toLocaleString('en-US', {
      timeZone: 'America/New_York',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    })
    .replace(/\s/g, '\\s');

test('after a cold start offline, the cached screens open and a save is blocked', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await submitPrecheckin(
    patient,
    await bookVisit(clinic, patient),
  );
  const message = await sendMessage(clinic, patient);
  const page = await openCachedDevice(openDevice, patient);

  await restartOffline(page);

  await expectBarcode(page, visit);
  await pressButton(page, 'Close');
  await openTab(page, 'Appointments');
  await expect(getVisitRow(page, 'Pre Checked-in')).toBeVisible();
  await openTab(page, 'Activity');
  await expect(getText(page, message.title)).toBeVisible();
  await openTab(page, 'Profile');
  await expect(getField(page, 'Last name')).toHaveValue('Quinlan');
  await fillFields(page, { City: 'Oakland, CA' });
  await pressButton(page, 'Save');
  await expect(getToast(page, "You're offline")).toBeVisible();
});

test('a save in airplane mode keeps the input and is not sent on reconnection', async ({
  openDevice,
  patient,
}) => {
  const page = await openDevice({ account: patient });
  await openTab(page, 'Profile');
  await fillFields(page, { City: 'Oakland, CA' });
  await setDeviceState(page, { isOnline: false });
  await pressButton(page, 'Save');
  await expect(getToast(page, "You're offline")).toBeVisible();
  await patient.api.put('/profile', {
    firstName: 'Adaline',
    lastName: 'Quinlan',
  });

  await setDeviceState(page, { isOnline: true });

  await expect(getField(page, 'First name')).toHaveValue('Adaline');
  await expect(getField(page, 'City')).toHaveValue('Oakland, CA');
  expect((await patient.api.get('/profile')).city).toBe('');
});

test('a day later, each cached screen shows the time of its last update', async ({
  openDevice,
  patient,
}) => {
  const page = await openCachedDevice(openDevice, patient);
  await setDeviceState(page, { isOnline: false });
  // The minute can have changed since the last response.
  const expectedTimes = [Date.now(), Date.now() - MINUTE_MS].map(
    buildTimePattern,
  );

  await restartAppAt(page, Date.now() + DAY_MS);

  for (const tabName of ['Home', 'Appointments', 'Activity', 'Profile']) {
    await openTab(page, tabName);
    await expect(getOfflineNotice(page)).toContainText(
      new RegExp(`Updated (${expectedTimes.join('|')})`),
    );
  }
});

test('a barcode from three days earlier opens offline 10 minutes into the visit', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await submitPrecheckin(
    patient,
    await bookVisit(clinic, patient, { hoursAhead: 71.9 }),
  );
  const page = await openCachedDevice(openDevice, patient);
  await setDeviceState(page, { isOnline: false });

  await restartAppAt(page, Date.parse(visit.scheduledAt) + 10 * MINUTE_MS);

  await expect(page.getByText(/^Next visit/i)).toBeVisible();
  await expectBarcode(page, visit);
});

test('a new barcode survives when the app is closed as soon as it confirms the submission', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await bookVisit(clinic, patient);
  const page = await openWizard(openDevice, patient);
  await fillWizard(page);
  await page.evaluate(confirmationText => {
    new MutationObserver((_mutations, observer) => {
      if (document.body.textContent.includes(confirmationText)) {
        observer.disconnect();
        window.device.store.setState({ isOnline: false });
        // The page keeps running until the reload commits, which a closed app would not.
        Storage.prototype.setItem = () => {};
        location.reload();
      }
    }).observe(document.body, { childList: true, subtree: true });
  }, "You're all set");

  await Promise.all([
    page.waitForEvent('load'),
    pressButton(page, 'Submit pre check-in'),
  ]);

  await expectBarcode(page, await patient.api.get(`/appointments/${visit.id}`));
});

test('the cache survives a second cold start offline', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient);
  const page = await openCachedDevice(openDevice, patient);
  await restartOffline(page);
  await expect(getButton(page, 'Start pre check-in')).toBeVisible();

  await restartApp(page);

  await expect(getButton(page, 'Start pre check-in')).toBeVisible();
});
