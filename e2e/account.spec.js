import { deleteAccount, openAccountRow, signOut } from './support/account';
import {
  expectDeviceState,
  fillDate,
  fillFields,
  getButton,
  getField,
  getText,
  pressButton,
  restartApp,
  setDeviceState,
  signIn,
  submitSignIn,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  bookVisit,
  createClinic,
  createUnlinkedPatient,
} from './support/records';

const NEW_PASSWORD = 'new password 7';

const changePassword = async (page, currentPassword) => {
  await openAccountRow(page, 'Change password');
  await fillFields(page, {
    'Current password': currentPassword,
    'New password': NEW_PASSWORD,
  });
  await pressButton(page, 'Save password');
};

test('a changed password works at the next sign-in', async ({
  openDevice,
  patient,
}) => {
  const page = await openDevice({ account: patient });

  await changePassword(page, patient.password);
  await expect(getText(page, 'Password changed')).toBeVisible();
  await restartApp(page);
  await signOut(page);
  await signIn(page, { ...patient, password: NEW_PASSWORD });

  await expect(getText(page, 'Next Visit')).toBeVisible();
});

test('a wrong current password gets an inline error and keeps the session', async ({
  openDevice,
  patient,
}) => {
  const page = await openDevice({ account: patient });

  await changePassword(page, 'wrong password 1');

  await expect(page.getByRole('alert')).toContainText('password');
  await expect(getField(page, 'Current password')).toBeFocused();
});

test('Sign in says so when the server has ended the session', async ({
  openDevice,
  patient,
}) => {
  const page = await openDevice({ account: patient });

  await patient.api.post('/auth/password', {
    currentPassword: patient.password,
    newPassword: NEW_PASSWORD,
  });
  await setDeviceState(page, { appState: 'background' });
  await setDeviceState(page, { appState: 'active' });

  await expect(
    getText(page, 'Your session has ended. Please sign in again.'),
  ).toBeVisible();
  await expect(getField(page, 'Username')).toHaveValue(patient.username);
});

test('signing out offline erases the session from the phone', async ({
  openDevice,
  patient,
}) => {
  const page = await openDevice({ account: patient });
  await setDeviceState(page, { isOnline: false });

  await signOut(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expectDeviceState(page, 'secureItems').toEqual({});
});

test('a deleted account leaves the phone and cannot sign in', async ({
  openDevice,
  patient,
}) => {
  const page = await openDevice({ account: patient });

  await deleteAccount(page, patient);

  await expect(getText(page, 'Your account was deleted')).toBeVisible();
  await expectDeviceState(page, 'secureItems').toEqual({});
  await submitSignIn(page, patient);
  await expect(getText(page, 'Incorrect username or password')).toBeVisible();
});

test('a patient without visits links another clinic', async ({
  openDevice,
  patient,
}) => {
  const otherClinic = await createClinic({ name: 'Lakeside Clinic' });
  const page = await openDevice({ account: patient });

  await openAccountRow(page, 'Link another clinic');
  await fillFields(page, { 'Invite code': otherClinic.inviteCode });
  await pressButton(page, 'Link my account');

  await expect(getText(page, 'Next Visit')).toBeVisible();
  await expect(getText(page, 'Lakeside Clinic')).toBeVisible();
});

test('an access code adds a visit that the desk booked', async ({
  openDevice,
  clinic,
}) => {
  const account = await createUnlinkedPatient();
  const { firstName, lastName, dob } = account.user;
  const record = await clinic.staff.api.post('/staff/patients', {
    firstName,
    lastName,
    dob,
  });
  await bookVisit(clinic, { user: record });
  const { code } = await clinic.staff.api.post(
    `/staff/patients/${record.id}/access-code`,
  );
  const page = await openDevice({ account });

  await openAccountRow(page, 'Enter an access code');
  await fillFields(page, { 'Access code': code });
  await fillDate(page, 'Date of birth', dob);
  await pressButton(page, 'Add to my account');

  await expect(getButton(page, 'Start pre check-in')).toBeVisible();
});
