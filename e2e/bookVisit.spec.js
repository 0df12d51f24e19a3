import {
  fillDate,
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
} from './support/app';
import { getVisitRow, selectPickerDay } from './support/appointments';
import { expect, test } from './support/fixtures';
import {
  createMiddayClinic,
  enterCustomTime,
  getVisitCard,
} from './support/frontDesk';
import {
  fillRegistration,
  getPatientCard,
  issueAccessCode,
  searchPatients,
} from './support/patients';
import { PASSWORD, generateUsername } from './support/records';

const CALLER = {
  firstName: 'Walter',
  lastName: "D'Amico",
  dob: '1941-01-23',
  phone: '(202) 555-0143',
};

const openBookingForm = async (openDevice, clinic, patient) => {
  const { firstName, lastName } = patient.user;
  const page = await openDevice({ account: clinic.staff });
  await pressButton(page, 'Book');
  await searchPatients(page, lastName);
  await getPatientCard(page, `${firstName} ${lastName}`).click();
  await fillFields(page, { 'Reason for visit': 'Sore throat' });
  return page;
};

test('a caller is booked, marked arrived, and later finds the visit with an access code', async ({
  openDevice,
}) => {
  const clinic = await createMiddayClinic();
  const deskPage = await openDevice({ account: clinic.staff });
  await pressButton(deskPage, 'Book');
  await pressButton(deskPage, 'New patient');
  await fillRegistration(deskPage, CALLER);
  await pressButton(deskPage, 'Register patient');
  await fillFields(deskPage, { 'Reason for visit': 'Sore throat' });
  await deskPage.getByRole('radio', { name: '2:00 PM', exact: true }).click();
  await pressButton(deskPage, 'Book visit');
  await pressButton(deskPage, 'Mark arrived');
  await expect(getButton(deskPage, 'Undo arrival')).toBeVisible();
  await getVisitCard(deskPage, "Walter D'Amico").click();
  const code = await issueAccessCode(deskPage);

  const callerPage = await openDevice({
    deviceState: { pushPermission: 'granted' },
  });
  await pressButton(callerPage, 'Forgot your password or have an access code?');
  await fillDate(callerPage, 'Date of birth', CALLER.dob);
  await fillFields(callerPage, {
    'Access code': code,
    Username: generateUsername(),
    Password: PASSWORD,
  });
  await pressButton(callerPage, 'Save and sign in');

  await openTab(callerPage, 'Appointments');
  await expect(getVisitRow(callerPage, 'Arrived')).toBeVisible();
});

test('Back from a newly booked visit returns to Today', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openBookingForm(openDevice, clinic, patient);
  await selectPickerDay(page, 1);
  await page.getByRole('radio', { name: '10:00 AM' }).click();
  await pressButton(page, 'Book visit');
  await expect(getVisitCard(page, 'Ada Quinlan')).toContainText('10:00 AM');

  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a custom time in the past is refused and the form keeps its input', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openBookingForm(openDevice, clinic, patient);
  await enterCustomTime(page, '09:00', '2020-1-6');

  await pressButton(page, 'Book visit');

  await expect(
    getText(page, 'That time has passed. Pick another.'),
  ).toBeVisible();
  await expect(getField(page, 'Reason for visit')).toHaveValue('Sore throat');
});
