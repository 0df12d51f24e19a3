import { SCREENS } from './catalogue';
import { DISPLAYS } from './catalogue/device';
import { expect, test } from './catalogue/fixtures';
import {
  fillFields,
  getButton,
  pressButton,
  setDeviceState,
} from './support/app';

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

/** Returns the vertical distance between the icon in `row` and the first line of `text`. */
const getIconOffset = async (row, text) => {
  const iconBox = await row.locator('[aria-hidden=true]').boundingBox();
  const [firstLine] = await listLineBoxes(text);
  return Math.abs(getCenterY(iconBox) - getCenterY(firstLine));
};

const getHiddenHeight = locator =>
  locator.evaluate(element => element.scrollHeight - element.clientHeight);

test("the labels of a visit's progress scale to 200%", async ({ device }) => {
  const page = await openWithLargeText(device, 'patient-home');
  const progress = page.getByRole('img', { name: /^Step 3 of 4/ });

  await expect(progress.getByText('Arrived')).toHaveCSS('font-size', '28px');
});

test("a notice's icon is level with its first line", async ({ device }) => {
  const page = await openWithLargeText(device, 'patient-home-barcode');
  const title = page.getByText('Notifications are off');

  expect(await getIconOffset(title.locator('../..'), title)).toBeLessThan(4);
});

test("a field error's icon is level with its first line", async ({
  device,
}) => {
  const page = await openWithLargeText(device, 'clinic-location-editor');
  await fillFields(page, { City: '' });
  await pressButton(page, 'Save');
  await device.waitUntilIdle();
  const row = page.getByRole('alert');

  expect(await getIconOffset(row, row.getByText(/\w/))).toBeLessThan(4);
});

test("a condition's icon is level with its first line", async ({ device }) => {
  const page = await openWithLargeText(device, 'forms-outline');
  const note = page.getByText('Only if answer 1 is Yes');

  expect(await getIconOffset(note.locator('..'), note)).toBeLessThan(4);
});

test('the outline shows a short question in full', async ({ device }) => {
  const page = await openWithLargeText(device, 'forms-outline');
  const question = page.getByRole('button').getByText(/^Do you take any/);

  expect(await getHiddenHeight(question)).toBe(0);
});

test("a provider's hours wrap between the two times", async ({ device }) => {
  const page = await openWithLargeText(device, 'clinic-provider-editor');
  const hours = page
    .getByRole('button', { name: /^Monday/ })
    .getByText(/^1:00/);

  const lineBoxes = await listLineBoxes(hours);

  // "PM" alone would be about a quarter of the first line's width.
  expect(lineBoxes.at(-1).width).toBeGreaterThan(lineBoxes[0].width / 2);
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

  expect(await getHiddenHeight(page.getByText(/Left knee pain/))).toBe(0);
});
