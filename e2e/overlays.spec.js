import { SCREENS } from './catalogue';
import { DISPLAYS } from './catalogue/device';
import { expect, test } from './catalogue/fixtures';
import { getButton, getSheet } from './support/app';
import { getToast } from './support/feedback';

const findScreen = name => SCREENS.find(screen => screen.name === name);

test('a toast sits just above the main button', async ({ device }) => {
  await device.openScreen(findScreen('patient-profile-toast'));

  const toast = await getToast(device.page).boundingBox();
  const button = await getButton(device.page, 'Save').boundingBox();

  const gap = button.y - (toast.y + toast.height);
  expect(gap).toBeGreaterThan(0);
  expect(gap).toBeLessThan(button.height);
});

test('a tap beside a sheet closes it after the window widens', async ({
  device,
}) => {
  await device.openScreen(findScreen('account-sign-out-sheet'));
  await device.setDisplay(DISPLAYS.tablet);
  await device.waitUntilIdle();

  await device.page.mouse.click(DISPLAYS.tablet.width - 10, 400);

  await expect(getSheet(device.page)).toHaveCount(0);
});
