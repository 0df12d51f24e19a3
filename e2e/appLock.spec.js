import { openAccount } from './support/account';
import {
  fillFields,
  getButton,
  getField,
  getSheet,
  getText,
  pressButton,
  restartApp,
  setDeviceState,
  signIn,
} from './support/app';
import { expect, test } from './support/fixtures';

const COVER_TEXT = 'Check in before you arrive.';

/** Leaves the app on Account, with the lock on and a sensor that fails from now on. */
const openWithLock = async (openDevice, account) => {
  const page = await openDevice({ account });
  await openAccount(page);
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await setDeviceState(page, { biometricResult: 'failure' });
  return page;
};

test('the lock hides Home at launch, and opens offline', async ({
  openDevice,
  patient,
}) => {
  const page = await openWithLock(openDevice, patient);
  await setDeviceState(page, { isOnline: false });

  await restartApp(page);
  await expect(page.getByRole('heading')).toHaveText(['CheckAhead is locked']);
  await setDeviceState(page, { biometricResult: 'success' });
  await pressButton(page, 'Unlock');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the lock covers an open sheet after the background, and keeps its input', async ({
  openDevice,
  patient,
}) => {
  const page = await openWithLock(openDevice, patient);
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await fillFields(page, { Password: 'half typed' });

  await setDeviceState(page, { appState: 'background' });
  await setDeviceState(page, { appState: 'active' });
  await expect(getSheet(page).getByRole('heading')).toHaveText([
    'CheckAhead is locked',
  ]);
  await setDeviceState(page, { biometricResult: 'success' });
  await getButton(getSheet(page), 'Unlock').click();

  await expect(getButton(page, 'Delete permanently')).toBeVisible();
  await expect(getField(page, 'Password')).toHaveValue('half typed');
});

test('signing out and in gets past a failing sensor', async ({
  openDevice,
  patient,
}) => {
  const page = await openWithLock(openDevice, patient);
  await restartApp(page);
  await pressButton(page, 'Unlock');
  await expect(page.getByRole('alert')).toContainText(
    "We couldn't confirm it's you",
  );

  await pressButton(page, 'Sign out');
  await expect(getText(page, 'Sign out?')).toBeVisible();
  await pressButton(page, 'Sign out');
  await signIn(page, patient);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the staff app is covered only while it is in the app switcher', async ({
  openDevice,
  clinic,
}) => {
  const page = await openDevice({ account: clinic.staff });

  await setDeviceState(page, { appState: 'inactive' });
  // A trial click fails if any other element lies on top.
  await getText(page, COVER_TEXT).click({ trial: true });
  await setDeviceState(page, { appState: 'active' });

  await expect(getText(page, COVER_TEXT)).toBeHidden();
});
