// The server commits a write, but the app times out before the response arrives.

import { deleteAccount, submitSignUp } from './support/account';
import {
  expectDeviceState,
  fillFields,
  getButton,
  getText,
  pressButton,
} from './support/app';
import {
  getSlotButton,
  getVisitRow,
  openAppointments,
  selectPickerDay,
} from './support/appointments';
import { TIMEOUT_TEXT, pressRetryToast } from './support/feedback';
import { expect, test } from './support/fixtures';

/** Passes the next request for `path` to the server, and never delivers its response. */
const withholdNextResponse = (page, path) => {
  let requestCount = 0;
  return page.route(`**/api${path}`, route => {
    requestCount += 1;
    return requestCount === 1 ? route.fetch() : route.continue();
  });
};

test('Retry of a visit request leaves one appointment', async ({
  openDevice,
  patient,
}) => {
  const page = await openAppointments(openDevice, patient);
  await pressButton(page, 'Request');
  await fillFields(page, { 'Reason for visit': 'Knee pain' });
  await selectPickerDay(page, 2);
  await getSlotButton(page, '9:00 AM').click();
  await withholdNextResponse(page, '/appointments');
  const listVisits = async () => (await patient.api.get('/appointments')).items;

  await pressButton(page, 'Send request');
  await expect.poll(listVisits).toHaveLength(1);
  await pressRetryToast(page, TIMEOUT_TEXT);

  await expect(getVisitRow(page, 'Requested')).toBeVisible();
  expect(await listVisits()).toHaveLength(1);
});

test('Retry of a sign-up opens the account that the first request created', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await withholdNextResponse(page, '/auth/signup');

  await submitSignUp(page);
  await pressRetryToast(page, TIMEOUT_TEXT);

  await expect(getButton(page, 'Allow notifications')).toBeVisible();
});

test("an account deletion without a response erases the phone's data", async ({
  openDevice,
  patient,
}) => {
  const page = await openDevice({ account: patient });
  await withholdNextResponse(page, '/auth/delete-account');

  await deleteAccount(page, patient);

  await expect(getText(page, 'Your account was deleted')).toBeVisible();
  await expectDeviceState(page, 'secureItems').toEqual({});
  await expectDeviceState(page, 'cacheItems').toEqual({ isInstalled: 'true' });
});
