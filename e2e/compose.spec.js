import {
  fillFields,
  getField,
  getText,
  openTab,
  pressButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { openRequests, openStaffVisit } from './support/frontDesk';
import { getPatientCard, searchPatients } from './support/patients';
import { bookVisit, createPatient } from './support/records';

const TITLE = 'Before your visit';
const BODY = 'Bring your card & a list of <all> your medicines.';

const getBodyField = page => page.getByRole('textbox', { name: 'Message' });

const submitMessage = async page => {
  await fillFields(page, { Title: TITLE });
  await getBodyField(page).fill(BODY);
  await pressButton(page, 'Send message');
  await expect(getText(page, 'Message sent')).toBeVisible();
  await expect(getField(page, 'Title')).toBeHidden();
};

const openRecipientSearch = async (openDevice, clinic) => {
  const page = await openDevice({ account: clinic.staff });
  await openTab(page, 'Patients');
  await pressButton(page, 'New message');
  return page;
};

test('a message to a patient found by search appears live, with push denied', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const phone = await openDevice({
    account: patient,
    deviceState: { pushPermission: 'denied' },
  });
  await openTab(phone, 'Activity');
  const desk = await openRecipientSearch(openDevice, clinic);

  await searchPatients(desk, 'quin');
  await getPatientCard(desk, 'Ada Quinlan').click();
  await submitMessage(desk);

  await expect(getText(phone, BODY)).toBeVisible();
});

test("a message from a visit's detail links to that visit", async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await bookVisit(clinic, patient);
  const desk = await openRequests(openDevice, clinic);
  await openTab(desk, 'Confirmed');
  await openStaffVisit(desk, 'Ada Quinlan');

  await pressButton(desk, 'Message');
  await submitMessage(desk);

  const { items } = await patient.api.get('/messages');
  expect(items[0]).toMatchObject({ body: BODY, appointmentId: visit.id });
});

test('changing the recipient keeps the text', async ({
  openDevice,
  clinic,
}) => {
  await createPatient(clinic);
  await createPatient(clinic, { firstName: 'Noor' });
  const desk = await openRecipientSearch(openDevice, clinic);
  await getPatientCard(desk, 'Ada Quinlan').click();
  await getBodyField(desk).fill(BODY);

  await pressButton(desk, 'Change patient');
  await getPatientCard(desk, 'Noor Quinlan').click();

  await expect(getBodyField(desk)).toHaveValue(BODY);
});
