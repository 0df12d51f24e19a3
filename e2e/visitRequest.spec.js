import {
  fillFields,
  getField,
  getSheet,
  getText,
  openTab,
  pressButton,
} from './support/app';
import {
  getSlotButton,
  getVisitRow,
  openAppointments,
  pressVisitAction,
  selectPickerDay,
} from './support/appointments';
import { expect, test } from './support/fixtures';
import { getRequestCard, openRequests } from './support/frontDesk';
import {
  bookVisit,
  createProvider,
  requestVisit,
  submitPrecheckin,
} from './support/records';

test('a request with two times appears in the list and in the staff queue', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await createProvider(clinic, clinic.location, {
    displayName: 'Dr. Priya Raman',
  });
  const page = await openAppointments(openDevice, patient);

  await pressButton(page, 'Request');
  await pressButton(page, 'Provider: Choose a provider');
  await page.getByRole('radio', { name: 'Dr. Priya Raman' }).click();
  await expect(getSheet(page)).toBeHidden();
  await fillFields(page, { 'Reason for visit': 'Knee pain' });
  await selectPickerDay(page, 2);
  await getSlotButton(page, '9:00 AM').click();
  await getSlotButton(page, '2:30 PM').click();
  await pressButton(page, 'Send request');

  await expect(getVisitRow(page, 'Requested')).toHaveAccessibleName(
    /Dr\. Priya Raman, 2 preferred times, Knee pain, Requested$/,
  );
  const staffPage = await openRequests(openDevice, clinic);
  await expect(getRequestCard(staffPage, 'Ada Quinlan')).toContainText(
    /9:00 AM.*2:30 PM/,
  );
});

test('rescheduling warns, then gives up the booked time and the barcode', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await bookVisit(clinic, patient);
  await submitPrecheckin(patient, visit);
  const page = await openAppointments(openDevice, patient);

  await pressVisitAction(page, 'Reschedule');
  await expect(getSheet(page)).toContainText('you give up this one');
  await pressButton(page, 'Choose new times');
  await selectPickerDay(page, 4);
  await getSlotButton(page, '11:00 AM').click();
  await pressButton(page, 'Send request');

  await expect(getVisitRow(page, 'Requested')).toContainText('11:00 AM');
  expect(await patient.api.get(`/appointments/${visit.id}`)).toMatchObject({
    scheduledAt: null,
    checkinToken: null,
  });
});

test('a declined visit shows the reason and prefills a new request', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const reason = 'Dr. Okafor is away that week.';
  const visit = await requestVisit(clinic, patient, { reason: 'Knee pain' });
  await clinic.staff.api.post(`/staff/appointments/${visit.id}/decline`, {
    reason,
  });
  const page = await openAppointments(openDevice, patient);

  await openTab(page, 'Past');
  await getVisitRow(page, 'Declined').click();
  await expect(getText(page, reason)).toBeVisible();
  await pressButton(page, 'Request a new visit');

  await expect(getField(page, 'Reason for visit')).toHaveValue('Knee pain');
  await selectPickerDay(page, 2);
  await getSlotButton(page, '9:00 AM').click();
  await pressButton(page, 'Send request');
  await expect(getVisitRow(page, 'Requested')).toContainText('Knee pain');
});
