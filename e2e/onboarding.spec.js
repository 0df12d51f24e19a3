import { submitSignUp } from './support/account';
import {
  fillDate,
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  signIn,
} from './support/app';
import { expect, test } from './support/fixtures';
import { PASSWORD, createUnlinkedPatient } from './support/records';

// With the permission already decided, Home follows sign-in.
const deviceState = { pushPermission: 'granted' };

/** Returns the calendar date that is `years` and `days` from today in UTC. */
const shiftToday = ({ years = 0, days }) => {
  const date = new Date();
  date.setUTCFullYear(
    date.getUTCFullYear() + years,
    date.getUTCMonth(),
    date.getUTCDate() + days,
  );
  return date.toISOString().slice(0, 10);
};

const linkClinic = async (page, inviteCode) => {
  await fillFields(page, { 'Invite code': inviteCode });
  await pressButton(page, 'Link my account');
};

test('a new account sees only the instructions and the link field', async ({
  openDevice,
}) => {
  const page = await openDevice();

  await submitSignUp(page);
  await pressButton(page, 'Allow notifications');

  await expect(page.getByRole('heading')).toHaveText([
    'Welcome, Ada',
    'Instructions',
    'Link to clinic',
  ]);
  await expect(getField(page, 'Invite code')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('an invite code in lower case and with a hyphen brings up the widgets', async ({
  openDevice,
  clinic,
}) => {
  const page = await openDevice({ account: await createUnlinkedPatient() });

  await linkClinic(
    page,
    clinic.inviteCode.toLowerCase().replace(/.{4}/, ' $&-'),
  );

  for (const title of [/^Appointments/, /^My Profile/, /^Activity Log/]) {
    await expect(getButton(page, title)).toBeVisible();
  }
  await expect(getText(page, 'Instructions')).toBeHidden();
});

test('an unknown invite code stays in its field with an error', async ({
  openDevice,
}) => {
  const page = await openDevice({ account: await createUnlinkedPatient() });

  await linkClinic(page, 'AAAA0000');

  await expect(page.getByRole('alert')).toContainText(
    "We couldn't find that code",
  );
  await expect(getField(page, 'Invite code')).toHaveValue('AAAA0000');
});

test('a birth date is the same day in every time zone', async ({
  openDevice,
  clinic,
}) => {
  const tongaPage = await openDevice({ timezoneId: 'Pacific/Tongatapu' });
  const account = await submitSignUp(tongaPage, { dob: '1956-3-1' });
  await pressButton(tongaPage, 'Allow notifications');
  await linkClinic(tongaPage, clinic.inviteCode);
  const californiaPage = await openDevice({
    account,
    timezoneId: 'America/Los_Angeles',
  });

  for (const page of [tongaPage, californiaPage]) {
    await openTab(page, 'Profile');
    await expect(getText(page, 'Born Mar 1, 1956')).toBeVisible();
  }
});

for (const [description, dob] of [
  ['on a leap day', '1956-02-29'],
  ['at the age of 120', shiftToday({ years: -121, days: 2 })],
]) {
  test(`sign-up accepts a birth date ${description}`, async ({
    openDevice,
  }) => {
    const page = await openDevice();

    await submitSignUp(page, { dob });

    await expect(getButton(page, 'Allow notifications')).toBeVisible();
  });
}

for (const [description, dob, expectedMessage] of [
  [
    'at the age of 121',
    shiftToday({ years: -121, days: -1 }),
    "The age can't be over 120",
  ],
  [
    'in the future',
    shiftToday({ days: 1 }),
    'Enter a date of birth in the past',
  ],
]) {
  test(`sign-up refuses a birth date ${description} and keeps the input`, async ({
    openDevice,
  }) => {
    const page = await openDevice();

    await submitSignUp(page, { dob });

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await expect(getField(page, 'Password')).toHaveValue(PASSWORD);
  });
}

test('sign-in ignores the case of a username and spaces around it', async ({
  openDevice,
  patient,
}) => {
  const page = await openDevice({ deviceState });

  await signIn(page, {
    ...patient,
    username: `${patient.username.toUpperCase()} `,
  });

  await expect(getText(page, 'Next Visit')).toBeVisible();
});

test('an access code replaces a forgotten password', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const { code } = await clinic.staff.api.post(
    `/staff/patients/${patient.user.id}/access-code`,
  );
  const page = await openDevice({ deviceState });

  await pressButton(page, 'Forgot your password or have an access code?');
  await fillFields(page, {
    'Access code': code,
    Username: patient.username,
    Password: 'new password 7',
  });
  await fillDate(page, 'Date of birth', patient.user.dob);
  await pressButton(page, 'Save and sign in');

  await expect(getText(page, 'Next Visit')).toBeVisible();
});
