// Operates the kiosk and the simulated phone's camera.

import { expect } from '@playwright/test';
import { expectDeviceState, pressButton } from './app';
import { bookVisit, submitPrecheckin } from './records';

export const INVALID_CODE_TEXT = 'Code not valid — see front desk';

export const expectScanning = async page => {
  await expect(
    page.getByRole('heading', { name: /^Scan (your|a) barcode$/ }),
  ).toBeVisible();
  await expectDeviceState(page, 'isCameraActive').toBe(true);
};

/** Starts kiosk mode on a new device. `clinic` must have one location. */
export const openKiosk = async (openDevice, clinic, deviceOptions) => {
  const page = await openDevice({ account: clinic.staff, ...deviceOptions });
  await pressButton(page, 'Kiosk');
  await pressButton(page, 'Start kiosk mode');
  await expectScanning(page);
  return page;
};

/** Acts as one camera frame. */
export const showCode = (page, code) =>
  page.evaluate(text => window.device.reportCode(text), code);

export const expectScanResult = (page, title) =>
  expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();

/** Books a visit, completes its pre check-in, and returns the text of its barcode. */
export const issueCode = async (clinic, patient, visitFields) => {
  const visit = await bookVisit(clinic, patient, visitFields);
  const { checkinToken } = await submitPrecheckin(patient, visit);
  return checkinToken.token;
};
