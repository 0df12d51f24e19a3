import { readFile } from 'node:fs/promises';
import {
  expectDeviceState,
  getSheet,
  getText,
  pressButton,
  setDeviceState,
} from './support/app';
import { expect, test } from './support/fixtures';
import { decodeScreenBarcode, getBarcode } from './support/precheckin';
import {
  bookVisit,
  createConsentForm,
  submitPrecheckin,
} from './support/records';

const openBarcode = async ({ openDevice, clinic, patient }, deviceOptions) => {
  const visit = await submitPrecheckin(
    patient,
    await bookVisit(clinic, patient),
  );
  const page = await openDevice({ account: patient, ...deviceOptions });
  await pressButton(page, 'Show barcode');
  await expect(getBarcode(page)).toBeVisible();
  return { page, token: visit.checkinToken.token };
};

for (const [name, deviceOptions] of Object.entries({
  'in the dark theme': { colorScheme: 'dark' },
  'on a small phone': { viewport: { width: 320, height: 568 } },
})) {
  test(`a screenshot ${name} decodes to the token`, async ({
    openDevice,
    clinic,
    patient,
  }) => {
    const { page, token } = await openBarcode(
      { openDevice, clinic, patient },
      deviceOptions,
    );

    expect(await decodeScreenBarcode(page)).toBe(token);
  });
}

test('the barcode opens offline', async ({ openDevice, clinic, patient }) => {
  const { page, token } = await openBarcode({ openDevice, clinic, patient });
  await pressButton(page, 'Close');
  await setDeviceState(page, { isOnline: false });

  await pressButton(page, 'Show barcode');

  await expect.poll(() => decodeScreenBarcode(page)).toBe(token);
});

test('closing the barcode restores the brightness', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const { page } = await openBarcode({ openDevice, clinic, patient });
  await expectDeviceState(page, 'isBrightnessMaximized').toBe(true);

  await pressButton(page, 'Close');

  await expectDeviceState(page, 'isBrightnessMaximized').toBe(false);
});

test('a scan replaces the barcode with Arrived', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const { page, token } = await openBarcode({ openDevice, clinic, patient });

  await clinic.staff.api.post('/checkin/scan', { token });

  await expect(page.getByRole('heading', { name: 'Arrived' })).toBeVisible();
  await expect(getBarcode(page)).toBeHidden();
});

test('the patient reads the consent text that they signed', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await createConsentForm(clinic, 'Privacy', 'We keep your record private.');
  const { page } = await openBarcode({ openDevice, clinic, patient });

  await pressButton(page, 'See what you submitted');
  await pressButton(page, 'Privacy: Accepted');

  await expect(
    getText(getSheet(page), 'We keep your record private.'),
  ).toBeVisible();
});

test('the patient shares the submission as a PDF', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const { page } = await openBarcode({ openDevice, clinic, patient });
  await pressButton(page, 'See what you submitted');
  const downloadPromise = page.waitForEvent('download');

  await pressButton(page, 'Share PDF');

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^visit-.+-quinlan\.pdf$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
