import {
  expectDeviceState,
  getButton,
  getSheet,
  getText,
  openTab,
  pressButton,
  setDeviceState,
} from './support/app';
import {
  expandVisitRow,
  getVisitRow,
  openAppointments,
  pressVisitAction,
} from './support/appointments';
import { expect, test } from './support/fixtures';
import { getRequestCard, openRequests } from './support/frontDesk';
import { bookVisit, requestVisit } from './support/records';

const swipeLeft = async (page, locator) => {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width - 1, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();
};

test('a cancelled request moves to Past and leaves the staff queue', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await requestVisit(clinic, patient);
  const staffPage = await openRequests(openDevice, clinic);
  await expect(getRequestCard(staffPage, 'Ada Quinlan')).toBeVisible();
  const page = await openAppointments(openDevice, patient);

  await pressVisitAction(page, 'Cancel');
  await pressButton(page, 'Cancel request');

  await expect(getText(page, 'No upcoming visits')).toBeVisible();
  await openTab(page, 'Past');
  await expect(getVisitRow(page, 'Cancelled')).toBeVisible();
  await expect(getRequestCard(staffPage, 'Ada Quinlan')).toBeHidden();
});

test('a Confirmed row offers no Pre check-in', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient, { hoursAhead: 120 });
  const page = await openAppointments(openDevice, patient);

  await expandVisitRow(page);

  await expect(getVisitRow(page, 'Confirmed')).toBeVisible();
  await expect(getButton(page, 'Reschedule')).toBeVisible();
  await expect(getButton(page, 'Pre check-in')).toBeHidden();
});

test('a visit past the cut-off offers a call instead of Cancel', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient, { hoursAhead: 1 });
  const page = await openAppointments(openDevice, patient);

  await pressVisitAction(page, 'Call');

  await expect(getText(page, 'Please call the clinic')).toBeVisible();
  await expect(getButton(page, 'Cancel')).toBeHidden();
  await expectDeviceState(page, 'openedLinks').toEqual(['tel:2025550100']);
});

test('a swipe reveals Reschedule and Cancel', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient, { hoursAhead: 120 });
  const page = await openAppointments(openDevice, patient);

  await swipeLeft(page, getVisitRow(page, 'Confirmed'));

  await expect(getButton(page, 'Reschedule')).toBeVisible();
  await pressButton(page, 'Cancel');
  await expect(getSheet(page)).toContainText('Cancel this visit?');
});

test('an expanded row scrolls its actions into view', async ({
  openDevice,
  clinic,
  patient,
}) => {
  for (const hoursAhead of [24, 28, 32, 36]) {
    await bookVisit(clinic, patient, { hoursAhead });
  }
  const page = await openAppointments(openDevice, patient);

  await expandVisitRow(page, 3);

  const tabBox = await page.getByRole('tab', { name: 'Home' }).boundingBox();
  await expect
    .poll(async () => {
      const { y, height } = await getButton(page, 'Cancel').boundingBox();
      return y + height;
    })
    .toBeLessThan(tabBox.y);
});

test('cancelling offline says so and leaves the visit booked', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient, { hoursAhead: 120 });
  const page = await openAppointments(openDevice, patient);
  await pressVisitAction(page, 'Cancel');
  await setDeviceState(page, { isOnline: false });

  await pressButton(page, 'Cancel visit');

  await expect(getText(page, "You're offline")).toBeVisible();
  await pressButton(page, 'Keep visit');
  await expect(getVisitRow(page, 'Confirmed')).toBeVisible();
});
