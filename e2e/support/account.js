import { fillDate, fillFields, getButton, getSheet, pressButton } from './app';
import { PASSWORD, generateUsername } from './records';

/** From Sign in, fills in and submits Sign up. Returns the credentials that it entered. */
export const submitSignUp = async (
  page,
  { dob = '1956-03-14', username = generateUsername() } = {},
) => {
  await pressButton(page, 'Create an account');
  await fillFields(page, { 'First name': 'Ada', 'Last name': 'Quinlan' });
  await fillDate(page, 'Date of birth', dob);
  await fillFields(page, { Username: username, Password: PASSWORD });
  await pressButton(page, 'Create account');
  return { username, password: PASSWORD };
};

export const openAccount = page => pressButton(page, /^Account/);

/** From a screen with the Account button, opens the row of Account that starts with `title`. */
export const openAccountRow = async (page, title) => {
  await openAccount(page);
  await page.getByRole('button', { name: title }).click();
};

/** Starts on a screen with the Account button. */
export const signOut = async page => {
  await openAccountRow(page, 'Sign out');
  await getButton(getSheet(page), 'Sign out').click();
};

/** Starts on a screen with the Account button. */
export const deleteAccount = async (page, patient) => {
  await openAccountRow(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await fillFields(page, { Password: patient.password });
  await pressButton(page, 'Delete permanently');
};
