import { SCREENS } from './catalogue';
import {
  findAxeViolations,
  findIncompleteControls,
  findSplitWords,
  findUnreachableControls,
} from './catalogue/audits';
import { DISPLAYS } from './catalogue/device';
import { expect, test } from './catalogue/fixtures';
import { setDeviceState } from './support/app';

/** Focuses the screen's last field, if it has one, and expects the keyboard to leave it in view. */
const openKeyboard = async ({ page, setDisplay, waitUntilIdle }) => {
  const root = page.locator('body, [role=dialog]').last();
  const field = root.locator('input:visible, textarea:visible').last();
  if ((await field.count()) === 0) {
    return;
  }
  await field.focus();
  await setDisplay(DISPLAYS.smallPhoneWithKeyboard);
  await waitUntilIdle();
  // A phone scrolls to the focused field by itself.
  await field.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await expect(field).toBeFocused();
  await expect(field).toBeInViewport();
};

// Reaching a screen takes longer than checking it, so one test makes all its checks.
for (const screen of SCREENS) {
  test(`${screen.name} is accessible`, async ({ device }) => {
    const { page } = device;
    await device.openScreen(screen);
    expect.soft(await findAxeViolations(page), 'light theme').toEqual([]);

    await device.setColorScheme('dark');
    expect.soft(await findAxeViolations(page), 'dark theme').toEqual([]);
    expect
      .soft(await findIncompleteControls(page), 'role, name and target size')
      .toEqual([]);

    await setDeviceState(page, { fontScale: 2 });
    await device.setDisplay(DISPLAYS.smallPhone);
    await device.waitUntilIdle();
    expect.soft(await findSplitWords(page), 'words at 200%').toEqual([]);

    await openKeyboard(device);
    expect
      .soft(await findUnreachableControls(page), 'controls at 200%')
      .toEqual([]);
  });
}
