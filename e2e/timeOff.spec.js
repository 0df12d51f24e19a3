import {
  expectDeviceState,
  fillDate,
  fillFields,
  getButton,
  getSheet,
  getText,
  pressButton,
} from './support/app';
import { openProvider, pickTime } from './support/clinic';
import { expect, test } from './support/fixtures';
import { getVisitCard } from './support/frontDesk';
import {
  expectRegistration,
  waitForNotification,
} from './support/notifications';
import { registerDeskPatient } from './support/patients';
import { bookVisit, createPatient, getInstantInHours } from './support/records';

const SICK_DATE = getInstantInHours(7 * 24).slice(0, 10);

/** `utcTime` is 4 or 5 hours ahead of the clinic's clocks. */
const bookOnSickDate = (clinic, patient, utcTime) =>
  bookVisit(clinic, patient, { scheduledAt: `${SICK_DATE}T${utcTime}:00Z` });

const openSickDayForm = async (openDevice, clinic) => {
  const page = await openProvider(openDevice, clinic);
  await pressButton(page, 'Add time off');
  await fillDate(page, 'First day', SICK_DATE);
  await fillFields(page, { Note: 'Sick leave' });
  return page;
};

const saveTimeOff = async (page, choiceLabel) => {
  await pressButton(page, 'Save time off');
  await pressButton(page, choiceLabel);
  await expect(getButton(page, 'Remove time off')).toBeVisible();
};

const openSickDay = page =>
  page.getByRole('button', { name: 'Sick leave' }).click();

test("a provider's sick day is cleared, with every patient notified or listed to call", async ({
  openDevice,
  clinic,
  patient,
}) => {
  const names = { firstName: 'June', lastName: 'Halloway' };
  const patientWithoutPush = await createPatient(clinic, names);
  await patientWithoutPush.api.put('/profile', {
    ...names,
    phone: '2025550162',
  });
  await bookOnSickDate(clinic, patient, '15:00');
  await bookOnSickDate(clinic, patientWithoutPush, '16:00');
  await bookOnSickDate(clinic, await registerDeskPatient(clinic), '17:00');
  const patientPage = await openDevice({ account: patient });
  await expectRegistration(clinic, patient).toBe(true);
  const page = await openSickDayForm(openDevice, clinic);

  await saveTimeOff(page, 'Cancel and notify');

  await expect(getText(page, 'Cancelled')).toHaveCount(3);
  await expect(page.getByRole('button', { name: /^Call/ })).toContainText([
    '(202) 555-0162',
    '(202) 555-0171',
  ]);
  await expect(getText(page, 'Notified (1)')).toBeVisible();
  const {
    items: [message],
  } = await patient.api.get('/messages');
  expect(message.title).toBe('Visit cancelled');
  expect(await waitForNotification(patientPage)).toMatchObject({
    messageId: message.id,
  });
});

test("the call list opens again from the provider's page", async ({
  openDevice,
  clinic,
}) => {
  await bookOnSickDate(clinic, await registerDeskPatient(clinic), '17:00');
  await clinic.staff.api.post(
    `/staff/providers/${clinic.provider.id}/time-off`,
    {
      startDate: SICK_DATE,
      endDate: SICK_DATE,
      note: 'Sick leave',
      cancelVisits: true,
    },
  );
  const page = await openProvider(openDevice, clinic);

  await openSickDay(page);
  await pressButton(page, 'Call (202) 555-0171');

  await expectDeviceState(page, 'openedLinks').toEqual(['tel:2025550171']);
});

test('an afternoon off that keeps its visits lists only the afternoon ones as still booked', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookOnSickDate(clinic, await registerDeskPatient(clinic), '15:00');
  await bookOnSickDate(clinic, patient, '19:00');
  const page = await openSickDayForm(openDevice, clinic);

  await page.getByRole('switch', { name: 'All day' }).click();
  await pickTime(page, 'Leaves at', '13:00');
  await saveTimeOff(page, 'Keep the visit');

  await expect(getText(page, 'Still booked (1)')).toBeVisible();
  await expect(getVisitCard(page, 'Ada Quinlan')).toBeVisible();
});

test("removed time off leaves the provider's page", async ({
  openDevice,
  clinic,
}) => {
  const page = await openSickDayForm(openDevice, clinic);
  await pressButton(page, 'Save time off');
  await openSickDay(page);

  await pressButton(page, 'Remove time off');
  await pressButton(getSheet(page), 'Remove time off');

  await expect(getText(page, 'None planned')).toBeVisible();
});
