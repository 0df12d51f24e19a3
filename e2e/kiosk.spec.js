import {
  expectDeviceState,
  getButton,
  getDeviceState,
  getText,
  pressButton,
  restartApp,
  submitSignIn,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  expectScanning,
  expectScanResult,
  INVALID_CODE_TEXT,
  issueCode,
  openKiosk,
  showCode,
} from './support/kiosk';
import { decodeScreenBarcode, getBarcode } from './support/precheckin';
import { dropNextWriteResponse } from './support/requests';

const SCAN_URL = '**/checkin/scan';

const submitUnlockForm = async (kiosk, account) => {
  await pressButton(kiosk, 'Leave kiosk mode');
  await submitSignIn(kiosk, account);
};

const scanWithLostResponse = async (kiosk, code) => {
  await dropNextWriteResponse(kiosk, '/checkin/scan');
  await showCode(kiosk, code);
  await expectScanResult(kiosk, "You're offline");
};

test("the barcode on a patient's screen checks in once", async ({
  openDevice,
  clinic,
  patient,
}) => {
  await issueCode(clinic, patient);
  const phone = await openDevice({ account: patient });
  await pressButton(phone, 'Show barcode');
  await expect(getBarcode(phone)).toBeVisible();
  const code = await decodeScreenBarcode(phone);
  const kiosk = await openKiosk(openDevice, clinic);

  await showCode(kiosk, code);
  await expectScanResult(kiosk, 'Arrived');
  await expect(getText(kiosk, 'Ada Q.')).toBeVisible();
  await expectScanning(kiosk);
  await showCode(kiosk, code);

  await expectScanResult(kiosk, INVALID_CODE_TEXT);
});

test('30 camera frames of one code send one request', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const code = await issueCode(clinic, patient);
  const kiosk = await openKiosk(openDevice, clinic);
  let requestCount = 0;
  await kiosk.route(SCAN_URL, route => {
    requestCount += 1;
    return route.continue();
  });

  await kiosk.evaluate(async text => {
    for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
      window.device.reportCode(text);
      await new Promise(resolve => setTimeout(resolve, 2000 / 30));
    }
  }, code);

  await expectScanResult(kiosk, 'Arrived');
  expect(requestCount).toBe(1);
});

test('scanning again after a lost response shows Arrived', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const code = await issueCode(clinic, patient);
  const kiosk = await openKiosk(openDevice, clinic);
  await scanWithLostResponse(kiosk, code);
  await expectScanning(kiosk);

  await showCode(kiosk, code);

  await expectScanResult(kiosk, 'Arrived');
});

test('a lost response is recovered after a restart, and only once', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const code = await issueCode(clinic, patient);
  const kiosk = await openKiosk(openDevice, clinic);
  await scanWithLostResponse(kiosk, code);

  for (const expectedResult of ['Arrived', INVALID_CODE_TEXT]) {
    await restartApp(kiosk);
    await expectScanning(kiosk);
    await showCode(kiosk, code);

    await expectScanResult(kiosk, expectedResult);
  }
});

test('leaving kiosk mode erases an unanswered scan', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const code = await issueCode(clinic, patient);
  const kiosk = await openKiosk(openDevice, clinic);
  await scanWithLostResponse(kiosk, code);
  await expectScanning(kiosk);
  const getCacheItems = () => getDeviceState(kiosk, 'cacheItems');
  expect(await getCacheItems()).toHaveProperty('unresolvedScans');

  await submitUnlockForm(kiosk, clinic.staff);

  await expect.poll(getCacheItems).not.toHaveProperty('unresolvedScans');
});

test('Back after a scan stays in the kiosk', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const kiosk = await openKiosk(openDevice, clinic);
  await showCode(kiosk, await issueCode(clinic, patient));
  await expectScanResult(kiosk, 'Arrived');

  const isConsumed = await kiosk.evaluate(() =>
    window.device.pressBackButton(),
  );

  expect(isConsumed).toBe(true);
  await expectScanning(kiosk);
});

test('a restarted kiosk scans again and stays awake', async ({
  openDevice,
  clinic,
}) => {
  const kiosk = await openKiosk(openDevice, clinic);

  await restartApp(kiosk);

  await expectScanning(kiosk);
  await expectDeviceState(kiosk, 'isKeptAwake').toBe(true);
});

test('a kiosk stores nothing about the staff member', async ({
  openDevice,
  clinic,
}) => {
  const kiosk = await openKiosk(openDevice, clinic);

  const storedText = JSON.stringify(await getDeviceState(kiosk, 'secureItems'));

  expect(storedText).not.toContain(clinic.staff.user.id);
});

test("a patient's sign-in does not end kiosk mode", async ({
  openDevice,
  clinic,
  patient,
}) => {
  const kiosk = await openKiosk(openDevice, clinic);

  await submitUnlockForm(kiosk, patient);

  await expect(
    getText(kiosk, 'Only staff of this clinic can leave kiosk mode.'),
  ).toBeVisible();
  await pressButton(kiosk, 'Back');
  await expectScanning(kiosk);
});

test('a wrong password does not end kiosk mode', async ({
  openDevice,
  clinic,
}) => {
  const kiosk = await openKiosk(openDevice, clinic);

  await submitUnlockForm(kiosk, { ...clinic.staff, password: 'wrong 123' });

  await expect(getText(kiosk, 'Incorrect username or password')).toBeVisible();
  await pressButton(kiosk, 'Back');
  await expectScanning(kiosk);
});

test("a staff sign-in ends the kiosk's session", async ({
  openDevice,
  clinic,
}) => {
  const kiosk = await openKiosk(openDevice, clinic);

  await submitUnlockForm(kiosk, clinic.staff);

  await expect(getButton(kiosk, 'Kiosk')).toBeVisible();
  await expect
    .poll(() => clinic.staff.api.get('/staff/kiosks'))
    .toMatchObject({ items: [] });
});

test('a staff scan links to the visit', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const code = await issueCode(clinic, patient);
  const page = await openDevice({ account: clinic.staff });
  await page.getByRole('button', { name: /^Scan/ }).click();
  await expectScanning(page);

  await showCode(page, code);
  await pressButton(page, 'Open visit');

  await expect(getText(page, 'Visit detail')).toBeVisible();
  await expectDeviceState(page, 'isCameraActive').toBe(false);
});
