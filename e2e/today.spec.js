import { getButton, getText, pickValue, pressButton } from './support/app';
import { expect, test as baseTest } from './support/fixtures';
import {
  createMiddayClinic,
  getVisitCard,
  interleaveAction,
} from './support/frontDesk';
import { issueCode, openKiosk, showCode } from './support/kiosk';
import { bookVisit, createPatient, createProvider } from './support/records';

const test = baseTest.extend({
  clinic: async ({}, provide) => provide(await createMiddayClinic()),
});

test("a kiosk scan shows on another device's Today without a refresh", async ({
  openDevice,
  clinic,
  patient,
}) => {
  const code = await issueCode(clinic, patient, { hoursAhead: 1 });
  const kioskPage = await openKiosk(openDevice, clinic);
  const deskPage = await openDevice({ account: clinic.staff });
  await expect(getText(deskPage, 'Still to come')).toBeVisible();

  await showCode(kioskPage, code);

  await expect(getText(deskPage, 'In the waiting room')).toBeVisible();
  await expect(
    deskPage.getByRole('group', { name: 'Arrived: 1' }),
  ).toBeVisible();
});

test('an arrival for a later day is flagged on Today', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const token = await issueCode(clinic, patient, { hoursAhead: 48 });
  await clinic.staff.api.post('/checkin/scan', { token });

  const page = await openDevice({ account: clinic.staff });

  await expect(getVisitCard(page, 'Ada Quinlan')).toContainText(
    'Arrived on another day',
  );
});

test('Undo takes back a quick Mark arrived', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient, { hoursAhead: 1 });
  const page = await openDevice({ account: clinic.staff });
  await pressButton(page, 'Mark arrived: Ada Quinlan');
  await expect(getText(page, 'In the waiting room')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getVisitCard(page, 'Ada Quinlan')).toContainText(
    'Pre Check-in Ready',
  );
});

test('marking a just-cancelled visit arrived says so after its card has gone', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await bookVisit(clinic, patient, { hoursAhead: 1 });
  const page = await openDevice({ account: clinic.staff });
  await interleaveAction(page, '**/arrive', () =>
    clinic.staff.api.post(`/appointments/${visit.id}/cancel`),
  );

  await pressButton(page, 'Mark arrived: Ada Quinlan');

  await expect(getText(page, 'No visits on this day')).toBeVisible();
  await expect(
    getText(page, 'This visit has changed. It is now cancelled.'),
  ).toBeVisible();
});

test("Next day shows tomorrow's visits without Mark arrived", async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient, { hoursAhead: 24 });
  const page = await openDevice({ account: clinic.staff });

  await pressButton(page, 'Next day');

  await expect(getVisitCard(page, 'Ada Quinlan')).toBeVisible();
  await expect(getButton(page, 'Mark arrived: Ada Quinlan')).toBeHidden();
});

test('picking a day shows its visits', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await bookVisit(clinic, patient, { hoursAhead: 240 });
  const page = await openDevice({ account: clinic.staff });

  await pressButton(page, 'Pick a day');
  await pickValue(page, visit.scheduledAt.slice(0, 10));

  await expect(getVisitCard(page, 'Ada Quinlan')).toBeVisible();
});

test("the provider filter hides other providers' visits", async ({
  openDevice,
  clinic,
  patient,
}) => {
  const otherProvider = await createProvider(clinic, clinic.location, {
    displayName: 'Dr. Priya Raman',
  });
  const otherPatient = await createPatient(clinic, {
    firstName: 'Tomas',
    lastName: 'Verel',
  });
  await bookVisit(clinic, patient, { hoursAhead: 1 });
  await bookVisit(clinic, otherPatient, {
    hoursAhead: 1,
    providerId: otherProvider.id,
  });
  const page = await openDevice({ account: clinic.staff });

  await pressButton(page, 'Filter visits');
  await page.getByRole('radio', { name: 'Dr. Priya Raman' }).click();
  await pressButton(page, 'Done');

  await expect(getVisitCard(page, 'Tomas Verel')).toBeVisible();
  await expect(getVisitCard(page, 'Ada Quinlan')).toBeHidden();
});
