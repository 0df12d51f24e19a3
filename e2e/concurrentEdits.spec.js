// Two people edit one patient, provider or location.

import {
  fillFields,
  getField,
  getText,
  openTab,
  pressButton,
  restartApp,
  setDeviceState,
} from './support/app';
import {
  getListItem,
  openLocationEditor,
  openProvider,
  pickTime,
  updateLocation,
} from './support/clinic';
import { getOfflineNotice, getToast } from './support/feedback';
import { expect, test } from './support/fixtures';
import { openPatient } from './support/patients';
import { bookVisit } from './support/records';
import {
  dropNextWriteResponse,
  restartWithoutLiveUpdates,
} from './support/requests';

const NAMES = { firstName: 'Ada', lastName: 'Quinlan' };

const correctPatient = (clinic, patient, fields) =>
  clinic.staff.api.put(`/staff/patients/${patient.user.id}`, {
    ...NAMES,
    dob: '1956-03-14',
    ...fields,
  });

const getLocation = async ({ staff }) =>
  (await staff.api.get('/staff/locations')).items[0];

const editLocationCity = async (openDevice, clinic) => {
  const page = await openDevice({ account: clinic.staff });
  await restartWithoutLiveUpdates(page);
  await openLocationEditor(page, clinic.location);
  await fillFields(page, { City: 'Oakland' });
  return page;
};

test("staff see the patient's change to the same field, and can replace it", async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openDevice({ account: clinic.staff });
  await openPatient(page, 'Ada Quinlan');
  await pressButton(page, 'Edit details');
  await fillFields(page, { City: 'Oakland' });
  await patient.api.put('/profile', {
    ...NAMES,
    city: 'Dover',
    memberId: 'M5',
  });
  await expect(getField(page, 'Member ID')).toHaveValue('M5');

  await pressButton(page, 'Save');
  await expect(getText(page, 'City: Dover')).toBeVisible();
  expect((await patient.api.get('/profile')).city).toBe('Dover');

  await pressButton(page, 'Save mine');
  await expect(getText(page, 'Details saved')).toBeVisible();
  expect((await patient.api.get('/profile')).city).toBe('Oakland');
});

test('a profile that missed a correction of the name does not undo it', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openDevice({ account: patient });
  await restartWithoutLiveUpdates(page);
  await openTab(page, 'Profile');
  await fillFields(page, { City: 'Oakland' });
  await correctPatient(clinic, patient, { lastName: 'Quinn' });

  await pressButton(page, 'Save');

  await expect(getText(page, 'Profile saved')).toBeVisible();
  expect(await patient.api.get('/profile')).toMatchObject({
    lastName: 'Quinn',
    city: 'Oakland',
  });
});

test("a resumed pre check-in shows the clinic's change to a field of its draft", async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient);
  const page = await openDevice({ account: patient });
  const wizardButton = page.getByRole('button', { name: /pre check-in$/i });
  await wizardButton.click();
  await pressButton(page, 'Confirm visit');
  await fillFields(page, { City: 'Oakland' });
  await pressButton(page, 'Save and close');
  await correctPatient(clinic, patient, { city: 'Dover', memberId: 'M5' });
  await restartApp(page);
  await wizardButton.click();
  await expect(getField(page, 'Member ID')).toHaveValue('M5');

  await pressButton(page, 'Save and continue');

  await expect(getText(page, 'City: Dover')).toBeVisible();
  await expect(getField(page, 'City')).toHaveValue('Oakland');
});

test('saving again after a lost response is no conflict', async ({
  openDevice,
  patient,
}) => {
  const page = await openDevice({ account: patient });
  await openTab(page, 'Profile');
  await fillFields(page, { Phone: '202 555 0143' });
  await dropNextWriteResponse(page, '/profile');
  await pressButton(page, 'Save');
  await expect(getToast(page, "You're offline")).toBeVisible();
  await expect(getOfflineNotice(page)).toBeHidden();

  await pressButton(page, 'Save');

  await expect(getText(page, 'Profile saved')).toBeVisible();
});

test('the original value can be restored after a lost response', async ({
  openDevice,
  clinic,
}) => {
  const { location } = clinic;
  const page = await editLocationCity(openDevice, clinic);
  await dropNextWriteResponse(page, `/staff/locations/${location.id}`);
  await pressButton(page, 'Save');
  await expect(getToast(page, "You're offline")).toBeVisible();

  await fillFields(page, { City: location.city });
  await pressButton(page, 'Save');

  await expect(getText(page, 'Location saved')).toBeVisible();
  expect((await getLocation(clinic)).city).toBe(location.city);
});

test("staff see a colleague's hours for the same weekday, and can replace them", async ({
  openDevice,
  clinic,
}) => {
  const { provider, staff } = clinic;
  const page = await openProvider(openDevice, clinic);
  await pressButton(page, 'Edit weekly hours');
  await getListItem(page, 'Monday').click();
  await pickTime(page, 'Until', '12:00');
  await staff.api.put(`/staff/providers/${provider.id}`, {
    ...provider,
    weeklyHours: provider.weeklyHours.map(interval => ({
      ...interval,
      endTime: '15:00',
    })),
  });

  await pressButton(page, 'Save');
  await expect(getText(page, 'Monday: 9:00 AM – 3:00 PM')).toBeVisible();

  await pressButton(page, 'Save mine');
  await expect(getText(page, '9:00 AM – 3:00 PM')).toHaveCount(6);
  await expect(getText(page, '9:00 AM – 12:00 PM')).toHaveCount(1);
});

test("without live updates, staff see a colleague's change to the same field", async ({
  openDevice,
  clinic,
}) => {
  const page = await editLocationCity(openDevice, clinic);
  await updateLocation(clinic, { city: 'Dover' });

  await pressButton(page, 'Save');

  await expect(getText(page, 'City: Dover')).toBeVisible();
  expect((await getLocation(clinic)).city).toBe('Dover');
});

test("without live updates, a colleague's change to another field is kept", async ({
  openDevice,
  clinic,
}) => {
  const page = await editLocationCity(openDevice, clinic);
  await updateLocation(clinic, { name: 'Main Clinic' });

  await pressButton(page, 'Save');

  await expect(getText(page, 'Location saved')).toBeVisible();
  expect(await getLocation(clinic)).toMatchObject({
    name: 'Main Clinic',
    city: 'Oakland',
  });
});

test('a conflict comes into view on a small phone with large text', async ({
  openDevice,
  clinic,
}) => {
  const page = await editLocationCity(openDevice, clinic);
  await page.setViewportSize({ width: 320, height: 568 });
  await setDeviceState(page, { fontScale: 2 });
  await updateLocation(clinic, { city: 'Dover' });

  await pressButton(page, 'Save');

  await expect(getText(page, 'City: Dover')).toBeVisible();
  await expect(getText(page, 'Edit location')).not.toBeInViewport();
  await expect(
    getText(page, 'Changed while you were editing'),
  ).toBeInViewport();
});
