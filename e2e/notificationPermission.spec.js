import { submitSignUp } from './support/account';
import {
  expectDeviceState,
  getText,
  pressButton,
  restartApp,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  changeSystemSettings,
  expectRegistration,
  openRegisteredDevice,
} from './support/notifications';

const getBanner = page => getText(page, 'Notifications are off');

test('denying notifications after sign-up leaves a banner that opens settings', async ({
  openDevice,
}) => {
  const page = await openDevice({
    deviceState: { permissionAnswer: 'denied' },
  });
  await submitSignUp(page);

  await pressButton(page, 'Allow notifications');
  await expect(getBanner(page)).toBeVisible();
  await pressButton(page, 'Open settings');

  await expectDeviceState(page, 'openedLinks').toEqual(['app-settings:']);
});

test('after "Not now" and a restart, the banner asks and registers', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openDevice({
    account: patient,
    deviceState: { pushPermission: 'undetermined' },
  });
  await pressButton(page, 'Not now');
  await restartApp(page);
  await expect(getBanner(page)).toBeVisible();

  await pressButton(page, 'Allow notifications');

  await expectRegistration(clinic, patient).toBe(true);
});

test('granting in settings removes the banner and registers the phone', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openDevice({
    account: patient,
    deviceState: { pushPermission: 'denied' },
  });
  await expect(getBanner(page)).toBeVisible();

  await changeSystemSettings(page, { pushPermission: 'granted' });

  await expect(getBanner(page)).toBeHidden();
  await expectRegistration(clinic, patient).toBe(true);
});

test('withdrawing the permission removes the registration', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openRegisteredDevice(openDevice, patient);

  await changeSystemSettings(page, { pushPermission: 'denied' });

  await expect(getBanner(page)).toBeVisible();
  await expectRegistration(clinic, patient).toBe(false);
});
