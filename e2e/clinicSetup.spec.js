import {
  fillFields,
  getButton,
  getText,
  openTab,
  pressButton,
} from './support/app';
import {
  getSlotButton,
  getVisitRow,
  openAppointments,
  selectPickerDay,
} from './support/appointments';
import { createClinicByCli } from './support/cli';
import {
  getListItem,
  openClinic,
  openLocationEditor,
  openProvider,
  pickTime,
} from './support/clinic';
import { expect, test } from './support/fixtures';
import { confirmFirstTime } from './support/frontDesk';
import { issueCode, openKiosk, showCode } from './support/kiosk';
import { getCode } from './support/patients';
import { createPatient } from './support/records';

const addFirstLocation = async page => {
  await pressButton(page, 'Add a location');
  await fillFields(page, {
    'Location name': 'Lakeside Main',
    'Street address': '1268 Haight Street',
    City: 'San Francisco, CA',
    Phone: '(202) 555-0100',
    Coordinates: `37°46'13.6"N 122°26'39.8"W`,
  });
  await pressButton(page, 'Save');
};

const addFirstProvider = async page => {
  await pressButton(page, 'Add a provider');
  await fillFields(page, { Name: 'Dr. Ines Baptiste' });
  await getListItem(page, 'Monday').click();
  await pressButton(page, 'Copy to Mon–Fri');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Provider saved')).toBeVisible();
};

const requestFirstVisit = async page => {
  await pressButton(page, 'Request');
  await fillFields(page, { 'Reason for visit': 'Check-up' });
  await selectPickerDay(page, 1);
  await getSlotButton(page, '9:00 AM').click();
  await pressButton(page, 'Send request');
};

test('a clinic made by the CLI is set up in the app and takes its first booking', async ({
  openDevice,
}) => {
  test.slow();
  const clinic = await createClinicByCli();
  const staffPage = await openDevice({ account: clinic.staff });

  await pressButton(staffPage, 'Open Clinic');
  await addFirstLocation(staffPage);
  await addFirstProvider(staffPage);
  const inviteCode = await getCode(staffPage, 'Invite code').innerText();
  await expect(getText(staffPage, 'Set up your clinic')).toBeHidden();

  const patient = await createPatient({ inviteCode });
  const patientPage = await openAppointments(openDevice, patient);
  await requestFirstVisit(patientPage);
  await openTab(staffPage, 'Requests');
  await confirmFirstTime(staffPage);

  // The status depends on whether the day is within 72 hours.
  await expect(
    getVisitRow(patientPage, '(Confirmed|Pre Check-in Ready)'),
  ).toContainText('Dr. Ines Baptiste');
});

test('a lunch break that is copied to all weekdays is saved for each of them', async ({
  openDevice,
  clinic,
}) => {
  const page = await openProvider(openDevice, clinic);

  await pressButton(page, 'Edit weekly hours');
  await getListItem(page, 'Monday').click();
  await pickTime(page, 'Until', '12:00');
  await pressButton(page, 'Add hours');
  await pressButton(page, 'Copy to Mon–Fri');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Add time off')).toBeVisible();
  await expect(getText(page, '9:00 AM – 12:00 PM')).toHaveCount(5);
  await expect(getText(page, '1:00 PM – 5:00 PM')).toHaveCount(5);
  await expect(getText(page, '9:00 AM – 5:00 PM')).toHaveCount(2);
});

test('hours that end before they start are named, and save once corrected', async ({
  openDevice,
  clinic,
}) => {
  const page = await openProvider(openDevice, clinic);
  await pressButton(page, 'Edit weekly hours');
  await getListItem(page, 'Tuesday').click();

  await pickTime(page, 'Until', '05:00');
  await pressButton(page, 'Save');
  await expect(
    getText(page, 'Tuesday: The end time must be after the start time.'),
  ).toBeVisible();

  await pickTime(page, 'Until', '16:00');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Provider saved')).toBeVisible();
});

test('a location that stops taking bookings is no longer offered to patients', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openDevice({ account: clinic.staff });
  await openLocationEditor(page, clinic.location);

  await page.getByRole('switch', { name: 'Takes new bookings' }).click();
  await pressButton(page, 'Save');

  await expect(getText(page, 'Not taking bookings')).toBeVisible();
  expect((await patient.api.get('/org')).locations).toEqual([]);
});

test('after the invite code is replaced, only the new one links a patient', async ({
  openDevice,
  clinic,
}) => {
  const page = await openClinic(openDevice, clinic);

  await pressButton(page, 'New code');
  await pressButton(page, 'Replace code');
  await expect(getText(page, 'Invite code replaced')).toBeVisible();
  const inviteCode = await getCode(page, 'Invite code').innerText();

  await expect(createPatient(clinic)).rejects.toThrow('status=422');
  const patient = await createPatient({ inviteCode });
  expect(await patient.api.get('/org')).toMatchObject({
    id: clinic.staff.user.orgId,
  });
});

test('a revoked kiosk leaves the list, and its next scan ends at Sign in', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const code = await issueCode(clinic, patient);
  const kioskPage = await openKiosk(openDevice, clinic);
  const page = await openClinic(openDevice, clinic);
  await getListItem(page, 'Kiosks').click();

  await pressButton(page, `Revoke: ${clinic.location.name}`);
  await pressButton(page, 'Revoke kiosk');

  await expect(getText(page, 'No kiosk is running')).toBeVisible();
  await showCode(kioskPage, code);
  await expect(getButton(kioskPage, 'Sign in')).toBeVisible();
});
