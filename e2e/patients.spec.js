import {
  fillDate,
  fillFields,
  getField,
  getSheet,
  getText,
  openTab,
  pressButton,
} from './support/app';
import { getListItem } from './support/clinic';
import { expect, test } from './support/fixtures';
import { sendMessage } from './support/notifications';
import {
  fillRegistration,
  getPatientCard,
  issueAccessCode,
  openPatient,
  registerDeskPatient,
  searchPatients,
} from './support/patients';
import { signInByApi } from './support/records';

const getSearchResults = page => page.getByRole('button', { name: / Born / });

const openPatients = async (openDevice, clinic) => {
  const page = await openDevice({ account: clinic.staff });
  await openTab(page, 'Patients');
  return page;
};

const enterDuplicate = async (page, { user }) => {
  await pressButton(page, 'New patient');
  await fillRegistration(page, {
    ...user,
    lastName: `${user.lastName.toUpperCase()} `,
  });
};

test('search finds a name in any spelling, a birth date and a phone number', async ({
  openDevice,
  clinic,
}) => {
  await registerDeskPatient(clinic, { lastName: 'O’Dell', dob: '1987-11-02' });
  await registerDeskPatient(clinic, {
    lastName: 'Núñez-Peña',
    phone: '2025550143',
  });
  await registerDeskPatient(clinic, { lastName: '李' });
  const page = await openPatients(openDevice, clinic);
  const expectedNamesBySearchText = {
    "o'dell": 'O’Dell',
    nunez: 'Núñez-Peña',
    李: '李',
    '11/2/1987': 'O’Dell',
    '(202) 555-0143': 'Núñez-Peña',
  };

  for (const [searchText, expectedName] of Object.entries(
    expectedNamesBySearchText,
  )) {
    await searchPatients(page, searchText);
    await expect(getSearchResults(page)).toHaveText([new RegExp(expectedName)]);
  }
});

test('registration offers the existing patient with that name and birth date', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openPatients(openDevice, clinic);

  await enterDuplicate(page, patient);
  await expect(getText(page, 'Already registered?')).toBeVisible();
  await getPatientCard(page, 'Ada Quinlan').click();

  await expect(getText(page, `Username ${patient.username}`)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getSearchResults(page)).toHaveCount(1);
});

test('a different person with the same name and birth date can be registered', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openPatients(openDevice, clinic);

  await enterDuplicate(page, patient);
  await pressButton(page, 'Register patient');
  await pressButton(getSheet(page), 'No, register a new patient');

  await expect(getText(page, 'No app')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getSearchResults(page)).toHaveCount(2);
});

test("a correction shows on the patient's page and in the audit log", async ({
  openDevice,
  clinic,
}) => {
  await registerDeskPatient(clinic, { lastName: 'Brant' });
  const { firstName, lastName } = clinic.staff.user;
  const page = await openDevice({ account: clinic.staff });
  await openPatient(page, 'Walter Brant');

  await pressButton(page, 'Edit details');
  await fillFields(page, { 'Last name': 'Brandt', 'Member ID': 'PH44710923' });
  await fillDate(page, 'Date of birth', '1942-1-23');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('heading', { name: 'Walter Brandt' }),
  ).toBeVisible();
  await expect(getText(page, 'Jan 23, 1942')).toBeVisible();
  await expect(getText(page, 'PH44710923')).toBeVisible();
  await getListItem(page, 'Audit log').click();
  await expect(
    getText(page, "Changed the patient's details").locator('..'),
  ).toContainText(`${firstName} ${lastName}, staff`);
});

test('a correction keeps the insurance that the patient saved meanwhile', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const { firstName, lastName } = patient.user;
  const page = await openDevice({ account: clinic.staff });
  await openPatient(page, 'Ada Quinlan');
  await pressButton(page, 'Edit details');
  await fillFields(page, { City: 'Dover' });
  await patient.api.put('/profile', { firstName, lastName, memberId: 'MX519' });
  await expect(getField(page, 'Member ID')).toHaveValue('MX519');

  await pressButton(page, 'Save');

  await expect(getText(page, 'Details saved')).toBeVisible();
  expect(await patient.api.get('/profile')).toMatchObject({
    city: 'Dover',
    memberId: 'MX519',
  });
});

test('a sent message shows as read when the patient reads it', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const message = await sendMessage(clinic, patient);
  const page = await openDevice({ account: clinic.staff });
  await openPatient(page, 'Ada Quinlan');
  await getListItem(page, 'Sent messages').click();
  await expect(getText(page, 'Not read yet')).toBeVisible();

  await patient.api.post(`/messages/${message.id}/read`);

  await expect(getText(page, /^Read · /)).toBeVisible();
});

test('an access code from the desk resets a forgotten password', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const credentials = {
    username: patient.username,
    password: 'new password 7',
  };
  const staffPage = await openDevice({ account: clinic.staff });
  await openPatient(staffPage, 'Ada Quinlan');
  const code = await issueAccessCode(staffPage);

  const page = await openDevice();
  await pressButton(page, 'Forgot your password or have an access code?');
  await fillDate(page, 'Date of birth', patient.user.dob);
  await fillFields(page, {
    'Access code': code,
    Username: credentials.username,
    Password: credentials.password,
  });
  await pressButton(page, 'Save and sign in');

  await expect(getText(page, 'Use an access code')).toBeHidden();
  await expect(signInByApi(patient)).rejects.toThrow('status=401');
  expect((await signInByApi(credentials)).user.id).toBe(patient.user.id);
});
