import {
  expectDeviceState,
  fillFields,
  getButton,
  getDeviceState,
  getField,
  getText,
  pressButton,
  restartApp,
  signIn,
} from './support/app';
import { createApiClient } from './support/api';
import { expect, test } from './support/fixtures';
import {
  chooseAnswer,
  confirmDetails,
  decodeScreenBarcode,
  expectStep,
  fillWizard,
  getBarcode,
  getSubmission,
  openWizard,
  signAndContinue,
  submitWizard,
} from './support/precheckin';
import {
  bookVisit,
  createConsentForm,
  createPatient,
  createQuestionnaire,
  submitPrecheckin,
} from './support/records';

const SUBMIT_URL_PATTERN = '**/appointments/*/precheckin';

/** The phone gets no socket event and no push, so it learns of a change only from a response. */
const openWizardWithoutLiveUpdates = async (openDevice, patient) => {
  const page = await openDevice({
    account: patient,
    deviceState: { pushPermission: 'denied' },
  });
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await restartApp(page);
  await pressButton(page, 'Start pre check-in');
  return page;
};

test('answers survive Back, a restart and a 401 on submit', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await createQuestionnaire(clinic, [
    { text: 'Do you smoke?', type: 'yesno', required: true },
    { text: 'Drinks a week', type: 'number', required: true },
    { text: 'Medicines', type: 'text', required: true },
  ]);
  const visit = await bookVisit(clinic, patient);
  const page = await openWizardWithoutLiveUpdates(openDevice, patient);
  await confirmDetails(page);
  await chooseAnswer(page, 'Do you smoke?', 'No');
  await fillFields(page, { 'Drinks a week': '0', Medicines: 'Metformin' });

  await pressButton(page, 'Continue');
  await expectStep(page, 'Signature');
  await pressButton(page, 'Back');
  await expect(getField(page, 'Medicines')).toHaveValue('Metformin');

  await restartApp(page);
  await pressButton(page, 'Start pre check-in');
  await expect(getField(page, 'Drinks a week')).toHaveValue('0');
  await pressButton(page, 'Continue');
  await signAndContinue(page);

  const { session } = await getDeviceState(page, 'secureItems');
  await createApiClient(JSON.parse(session).token).post('/auth/signout');
  await pressButton(page, 'Submit pre check-in');
  await signIn(page, patient);
  await pressButton(page, 'Start pre check-in');
  await submitWizard(page);

  const [{ answers }] = (await getSubmission(patient, visit)).questionnaires;
  expect(answers.map(({ value }) => value)).toEqual(['no', '0', 'Metformin']);
});

test('a form published during the wizard is reviewed alone and signed again', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await createQuestionnaire(clinic, [{ text: 'Medicines', type: 'text' }]);
  const form = await createConsentForm(clinic, 'Research', 'First text.');
  await createConsentForm(clinic, 'Privacy');
  const otherPatient = await createPatient(clinic, { firstName: 'Noor' });
  const otherVisit = await bookVisit(clinic, otherPatient, { hoursAhead: 24 });
  await submitPrecheckin(otherPatient, otherVisit);
  const visit = await bookVisit(clinic, patient);
  const page = await openWizardWithoutLiveUpdates(openDevice, patient);
  await fillWizard(page, {
    answerQuestions: () => fillFields(page, { Medicines: 'Metformin' }),
    decisions: ['Accept', 'Accept'],
  });
  await clinic.staff.api.put(`/staff/consent-forms/${form.id}`, {
    title: 'Research',
    body: 'Second text.',
  });

  await pressButton(page, 'Submit pre check-in');
  await expect(getText(page, 'Second text.')).toBeVisible();
  await pressButton(page, 'Accept');
  await expect(getText(page, 'Please sign again')).toBeVisible();
  await signAndContinue(page);
  await submitWizard(page);

  expect(await getSubmission(patient, visit)).toMatchObject({
    questionnaires: [{ answers: [{ value: 'Metformin' }] }],
    consents: [{ formVersion: 2 }, { formVersion: 1 }],
  });
  const { consents } = await getSubmission(otherPatient, otherVisit);
  expect(consents[0].body).toBe('First text.');
});

test('Retry after a timeout shows the barcode of the first request', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient);
  const page = await openWizardWithoutLiveUpdates(openDevice, patient);
  await fillWizard(page);
  let firstToken;
  const withholdResponse = async route => {
    firstToken = (await (await route.fetch()).json()).checkinToken.token;
  };
  await page.route(SUBMIT_URL_PATTERN, route =>
    firstToken ? route.continue() : withholdResponse(route),
  );

  await pressButton(page, 'Submit pre check-in');
  await getButton(page, 'Retry').click({ timeout: 40000 });

  await expect(getBarcode(page)).toBeVisible();
  expect(await decodeScreenBarcode(page)).toBe(firstToken);
  const { items: messages } = await patient.api.get('/messages');
  expect(
    messages.filter(({ kind }) => kind === 'precheckin_done'),
  ).toHaveLength(1);
});

test('a cancellation by the clinic ends the wizard and deletes the draft', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await bookVisit(clinic, patient);
  const page = await openWizard(openDevice, patient);
  await confirmDetails(page);
  await expectDeviceState(page, 'cacheItems').toHaveProperty(
    'precheckinDrafts',
  );

  await clinic.staff.api.post(`/appointments/${visit.id}/cancel`);

  await expect(getText(page, 'This visit was cancelled')).toBeVisible();
  await expectDeviceState(page, 'cacheItems').not.toHaveProperty(
    'precheckinDrafts',
  );
});
