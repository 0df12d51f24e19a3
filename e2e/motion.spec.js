// The other tests run under reduced motion. These fail on any console warning from an animation.

import { getSheet, getText, openTab, pressButton } from './support/app';
import { openAppointments, pressVisitAction } from './support/appointments';
import { expect, test } from './support/fixtures';
import {
  expectScanResult,
  issueCode,
  openKiosk,
  showCode,
} from './support/kiosk';
import { bookVisit } from './support/records';

const WITH_MOTION = { reducedMotion: 'no-preference' };

test('a patient cancels a visit with animations on', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient);
  const page = await openAppointments(openDevice, patient, WITH_MOTION);

  await pressVisitAction(page, 'Cancel');
  await pressButton(page, 'Cancel visit');
  await expect(getSheet(page)).toHaveCount(0);
  await openTab(page, 'Past');

  await expect(getText(page, 'Cancelled')).toBeVisible();
});

test('the kiosk records an arrival with animations on', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const code = await issueCode(clinic, patient);
  const page = await openKiosk(openDevice, clinic, WITH_MOTION);

  await showCode(page, code);

  await expectScanResult(page, 'Arrived');
});
