import { SCREENS } from './catalogue';
import { DISPLAYS } from './catalogue/device';
import { expect, test } from './catalogue/fixtures';
import { getButton, setDeviceState } from './support/app';

const openWithLargeText = async (device, screenName) => {
  await device.openScreen(SCREENS.find(({ name }) => name === screenName));
  await setDeviceState(device.page, { fontScale: 2 });
  await device.setDisplay(DISPLAYS.smallPhone);
  await device.waitUntilIdle();
  return device.page;
};

/** Returns the box of each line of the text in `locator`. */
const listLineBoxes = locator =>
  locator.evaluate(element => {
    const range = new Range();
    range.selectNodeContents(element);
    return Array.from(range.getClientRects(), box => box.toJSON());
  });

const getCenterY = ({ y, height }) => y + height / 2;

test("the labels of a visit's progress scale to 200%", async ({ device }) => {
  const page = await openWithLargeText(device, 'patient-home');
  const progress = page.getByRole('img', { name: /^Step 3 of 4/ });

  await expect(progress.getByText('Arrived')).toHaveCSS('font-size', '28px');
});

test("a notice's icon is level with its first line", async ({ device }) => {
  const page = await openWithLargeText(device, 'patient-home-barcode');
  const title = page.getByText('Notifications are off');
  const icon = title.locator('../..').locator('[aria-hidden=true]');

  const [firstLine] = await listLineBoxes(title);
  const offset = getCenterY(await icon.boundingBox()) - getCenterY(firstLine);

  expect(Math.abs(offset)).toBeLessThan(4);
});

test('a free time fits on one line', async ({ device }) => {
  const page = await openWithLargeText(device, 'patient-request-filled');
  const time = page.getByRole('checkbox').getByText(/^1\d:/).first();

  const lineBoxes = await listLineBoxes(time);

  expect(lineBoxes).toHaveLength(1);
});

test('Request shows its label under the title', async ({ device }) => {
  const page = await openWithLargeText(device, 'patient-appointments');

  await expect(getButton(page, 'Request')).toHaveText('Request');
});

test("a visit's card shows a short reason in full", async ({ device }) => {
  const page = await openWithLargeText(device, 'patient-appointments');

  const hiddenHeight = await page
    .getByText(/Left knee pain/)
    .evaluate(element => element.scrollHeight - element.clientHeight);

  expect(hiddenHeight).toBe(0);
});
