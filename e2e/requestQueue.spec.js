import {
  fillFields,
  getSheet,
  getText,
  openTab,
  pressButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  confirmFirstTime,
  enterCustomTime,
  fetchStaffVisit,
  getRequestCard,
  getVisitCard,
  interleaveAction,
  markPrecheckinReady,
  openRequests,
} from './support/frontDesk';
import { bookVisit, createPatient, requestVisit } from './support/records';

test('confirming a preferred time books the visit at that time', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await requestVisit(clinic, patient);
  const page = await openRequests(openDevice, clinic);

  await page.getByRole('radio', { name: '9:30 AM' }).click();
  await pressButton(page, 'Confirm');

  await expect(getText(page, 'No new requests')).toBeVisible();
  await openTab(page, 'Confirmed');
  await expect(getVisitCard(page, 'Ada Quinlan')).toContainText('9:30 AM');
});

test('a new request raises the tab badge without a refresh', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const page = await openRequests(openDevice, clinic);
  await expect(getText(page, 'No new requests')).toBeVisible();

  await requestVisit(clinic, patient);

  await expect(
    page.getByRole('tab', { name: 'Requests, 1 new' }),
  ).toBeVisible();
});

test('Other time confirms a free slot that the patient did not ask for', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await requestVisit(clinic, patient);
  const page = await openRequests(openDevice, clinic);

  await pressButton(page, 'Other time');
  await page.getByRole('radio', { name: '3:00 PM' }).click();
  await pressButton(page, 'Confirm');

  await openTab(page, 'Confirmed');
  await expect(getVisitCard(page, 'Ada Quinlan')).toContainText('3:00 PM');
});

test("Other time reads a custom time in the clinic's zone", async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await requestVisit(clinic, patient);
  const date = `${new Date().getFullYear() + 1}-02-03`;
  const page = await openRequests(openDevice, clinic, {
    timezoneId: 'Europe/London',
  });

  await pressButton(page, 'Other time');
  await enterCustomTime(page, '18:10', date);
  await pressButton(page, 'Confirm');

  await expect(getText(page, 'No new requests')).toBeVisible();
  const { scheduledAt } = await fetchStaffVisit(clinic, visit);
  expect(new Date(scheduledAt)).toEqual(new Date(`${date}T18:10-05:00`));
});

test('declining sends the patient the reason', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await requestVisit(clinic, patient);
  const page = await openRequests(openDevice, clinic);

  await pressButton(page, 'Decline');
  await fillFields(page, { Reason: 'Please call us to book this' });
  await pressButton(page, 'Decline request');

  await expect(getSheet(page)).toBeHidden();
  await expect(getText(page, 'No new requests')).toBeVisible();
  const { items: messages } = await patient.api.get('/messages');
  expect(messages[0].body).toContain('Please call us to book this');
});

test('Mark Pre Check-in Ready opens pre check-in for the patient', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await bookVisit(clinic, patient, { hoursAhead: 240 });
  const page = await openRequests(openDevice, clinic);

  await markPrecheckinReady(page);

  const { allowedActions } = await patient.api.get(`/appointments/${visit.id}`);
  expect(allowedActions).toContain('precheckin');
});

test('of two requests confirmed at once for one time, the second stays in the queue', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const otherPatient = await createPatient(clinic, {
    firstName: 'Noor',
    lastName: 'Bellamy',
  });
  await requestVisit(clinic, patient);
  await requestVisit(clinic, otherPatient);
  const firstPage = await openRequests(openDevice, clinic);
  const secondPage = await openRequests(openDevice, clinic);
  await interleaveAction(secondPage, '**/confirm', async () => {
    await confirmFirstTime(getRequestCard(firstPage, 'Ada Quinlan'));
    await expect(firstPage.getByText('Ada Quinlan is confirmed')).toBeVisible();
  });

  await confirmFirstTime(getRequestCard(secondPage, 'Noor Bellamy'));

  await expect(getRequestCard(secondPage, 'Noor Bellamy')).toContainText(
    'That time was just taken. Pick another.',
  );
  await expect(getRequestCard(secondPage, 'Ada Quinlan')).toBeHidden();
});

test('confirming a request that a colleague just declined shows it as declined', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await requestVisit(clinic, patient);
  const page = await openRequests(openDevice, clinic);
  await interleaveAction(page, '**/confirm', () =>
    clinic.staff.api.post(`/staff/appointments/${visit.id}/decline`, {
      reason: 'Fully booked',
    }),
  );

  await confirmFirstTime(page);

  await expect(getText(page, 'This visit has changed')).toBeVisible();
  await expect(getVisitCard(page, 'Ada Quinlan')).toContainText('Declined');
});

test('the decline sheet outlives its card and says what a colleague changed', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await requestVisit(clinic, patient);
  const page = await openRequests(openDevice, clinic);
  await pressButton(page, 'Decline');
  await fillFields(page, { Reason: 'Fully booked' });
  await clinic.staff.api.post(`/staff/appointments/${visit.id}/confirm`, {
    scheduledAt: visit.preferredSlots[0],
  });
  await expect(getText(page, 'No new requests')).toBeVisible();

  await pressButton(page, 'Decline request');

  await expect(getSheet(page)).toContainText(
    'This visit has changed. It is now confirmed for',
  );
});
