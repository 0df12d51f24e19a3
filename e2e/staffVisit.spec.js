import { readFile } from 'node:fs/promises';
import {
  getButton,
  getSheet,
  getText,
  openTab,
  pressButton,
} from './support/app';
import { selectPickerDay } from './support/appointments';
import { expect, test } from './support/fixtures';
import {
  fetchStaffVisit,
  getVisitCard,
  openRequests,
  openStaffVisit,
} from './support/frontDesk';
import {
  bookVisit,
  createConsentForm,
  createQuestionnaire,
  requestVisit,
  submitPrecheckin,
} from './support/records';

const ANSWER = 'penicillin & <latex>';
const CONSENT_TEXT = 'We may contact you about studies.';
const BOOKING_LEAD_TIME_MS = 5000;

const openBookedVisit = async (openDevice, clinic) => {
  const page = await openRequests(openDevice, clinic);
  await openTab(page, 'Confirmed');
  await openStaffVisit(page, 'Ada Quinlan');
  return page;
};

const bookSubmittedVisit = async (clinic, patient) => {
  await createConsentForm(clinic, 'Research contact', CONSENT_TEXT);
  const { questions } = await createQuestionnaire(clinic, [
    { text: 'Allergies', type: 'text', required: true },
  ]);
  const visit = await bookVisit(clinic, patient);
  return submitPrecheckin(patient, visit, {
    decision: 'declined',
    answers: [{ questionId: questions[0].id, value: ANSWER }],
  });
};

/** The API books only future times, so this books one a few seconds ahead and waits for it. */
const bookStartedVisit = async (clinic, patient) => {
  const visit = await bookVisit(clinic, patient, {
    scheduledAt: new Date(Date.now() + BOOKING_LEAD_TIME_MS).toISOString(),
  });
  await expect
    .poll(async () => (await fetchStaffVisit(clinic, visit)).allowedActions)
    .toContain('noShow');
};

const exportVisit = async (page, formatName) => {
  await pressButton(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: formatName }).click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
};

test.describe('a visit with a submission', () => {
  test.beforeEach(({ clinic, patient }) => bookSubmittedVisit(clinic, patient));

  test('shows an answer exactly as it was typed', async ({
    openDevice,
    clinic,
  }) => {
    const page = await openBookedVisit(openDevice, clinic);

    await expect(getText(page, ANSWER)).toBeVisible();
  });

  test('opens the consent text that was declined', async ({
    openDevice,
    clinic,
  }) => {
    const page = await openBookedVisit(openDevice, clinic);

    await pressButton(page, 'Research contact: Declined');

    await expect(getSheet(page)).toContainText(CONSENT_TEXT);
  });

  test('exports a PDF', async ({ openDevice, clinic }) => {
    const page = await openBookedVisit(openDevice, clinic);

    const { fileName, content } = await exportVisit(page, 'PDF document');

    expect(fileName).toMatch(/-quinlan\.pdf$/);
    expect(content).toMatch(/^%PDF-/);
  });

  test('exports a FHIR Bundle with the exact answer', async ({
    openDevice,
    clinic,
  }) => {
    const page = await openBookedVisit(openDevice, clinic);

    const { content } = await exportVisit(page, 'FHIR R4 Bundle');

    const { resource } = JSON.parse(content).entry.find(
      entry => entry.resource.resourceType === 'QuestionnaireResponse',
    );
    expect(resource.item[0].answer).toEqual([{ valueString: ANSWER }]);
  });
});

test('a submission made void by a reschedule stays readable', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const { id, locationId, providerId, reason } = await bookSubmittedVisit(
    clinic,
    patient,
  );
  const request = await requestVisit(clinic, patient);
  await patient.api.post(`/appointments/${request.id}/cancel`);
  await patient.api.post(`/appointments/${id}/reschedule`, {
    locationId,
    providerId,
    reason,
    preferredSlots: request.preferredSlots,
  });
  const page = await openRequests(openDevice, clinic);
  await openStaffVisit(page, 'Ada Quinlan');

  await page.getByRole('button', { name: 'Void since' }).click();

  await expect(getText(page, ANSWER)).toBeVisible();
});

for (const [action, statusLabel, undoAction] of [
  ['Mark arrived', 'Arrived', 'Undo arrival'],
  ['Mark no-show', 'No-show', 'Undo no-show'],
]) {
  test(`${undoAction} restores the status from before ${action}`, async ({
    openDevice,
    clinic,
    patient,
  }) => {
    await bookStartedVisit(clinic, patient);
    const page = await openBookedVisit(openDevice, clinic);
    await pressButton(page, action);
    await expect(getVisitCard(page, 'Ada Quinlan')).toContainText(statusLabel);

    await pressButton(page, undoAction);

    await expect(getVisitCard(page, 'Ada Quinlan')).toContainText(
      'Pre Check-in Ready',
    );
  });
}

test('moving a visit changes its time and keeps its pre check-in', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookSubmittedVisit(clinic, patient);
  const page = await openBookedVisit(openDevice, clinic);

  await pressButton(page, 'Move visit');
  await selectPickerDay(page, 4);
  await page.getByRole('radio', { name: '3:30 PM' }).click();
  await pressButton(page, 'Move visit');

  await expect(getVisitCard(page, 'Ada Quinlan')).toContainText(
    /3:30 PM.*Pre Checked-in/,
  );
});

test('staff cancel a visit after confirming', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient, { hoursAhead: 1 });
  const page = await openBookedVisit(openDevice, clinic);

  await pressButton(page, 'Cancel visit');
  await getButton(getSheet(page), 'Cancel visit').click();

  await expect(getSheet(page)).toBeHidden();
  await expect(getVisitCard(page, 'Ada Quinlan')).toContainText('Cancelled');
});

test('Send reminder messages the patient at once', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient);
  const page = await openBookedVisit(openDevice, clinic);

  await pressButton(page, 'Send reminder');

  await expect(
    getText(page, 'Reminder sent, but Ada Quinlan gets no notifications'),
  ).toBeVisible();
  const { items: messages } = await patient.api.get('/messages');
  expect(messages[0].kind).toBe('reminder');
});

test('the move form gives way when a colleague cancels the visit', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await bookVisit(clinic, patient);
  const page = await openBookedVisit(openDevice, clinic);
  await pressButton(page, 'Move visit');

  await clinic.staff.api.post(`/appointments/${visit.id}/cancel`);

  await expect(getText(page, 'This visit has changed')).toBeVisible();
  await expect(getVisitCard(page, 'Ada Quinlan')).toContainText('Cancelled');
});

test("a change to another visit adds no view to the open visit's audit trail", async ({
  openDevice,
  clinic,
  patient,
}) => {
  const countViews = async () => {
    const { items } = await clinic.staff.api.get(
      `/staff/patients/${patient.user.id}/audit-events`,
    );
    return items.filter(event => event.action === 'viewed').length;
  };
  await bookVisit(clinic, patient);
  const page = await openBookedVisit(openDevice, clinic);
  await expect(getButton(page, 'Export')).toBeVisible();
  const expectedCount = await countViews();

  await Promise.all([
    page.waitForResponse('**/summary'),
    requestVisit(clinic, patient),
  ]);
  await pressButton(page, 'Back');

  expect(await countViews()).toBe(expectedCount);
});
