import {
  expectDeviceState,
  fillDate,
  fillFields,
  getButton,
  getField,
  getText,
  pressButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  chooseAnswer,
  completeWizard,
  confirmDetails,
  decideConsentForms,
  expectStep,
  fillWizard,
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

const CONSENT_TITLES = [
  'Consent to treatment',
  'Privacy practices',
  'Research contact',
];

const createConsentForms = async clinic => {
  for (const title of CONSENT_TITLES) {
    await createConsentForm(clinic, title);
  }
};

const buildOptionalQuestions = count =>
  Array.from({ length: count }, (_, index) => ({
    text: `Symptom ${index + 1}?`,
    type: 'yesno',
  }));

test('an unanswered required question blocks submission and is highlighted', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await createQuestionnaire(clinic, [
    { text: 'Any allergies?', type: 'yesno', required: true },
  ]);
  await bookVisit(clinic, patient);
  const page = await openWizard(openDevice, patient);
  await confirmDetails(page);
  await expectStep(page, 'Questions');

  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toContainText(
    'Required. Please choose Yes or No.',
  );
  await expect(getText(page, 'Step 3 of 6')).toBeVisible();
  await expect(getButton(page, 'Submit pre check-in')).toBeHidden();
});

test('Continue scrolls to an unanswered question at the end of 200', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await createQuestionnaire(clinic, [
    ...buildOptionalQuestions(199),
    { text: 'Any allergies?', type: 'yesno', required: true },
  ]);
  await bookVisit(clinic, patient);
  const page = await openWizard(openDevice, patient);
  await confirmDetails(page);
  await expectStep(page, 'Questions');

  await pressButton(page, 'Continue');

  await expect(getText(page, 'Any allergies?')).toBeInViewport();
});

test('the wizard submits every answer type, the decisions and an edited profile', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await createQuestionnaire(clinic, [
    { id: 'heading', text: 'About you', type: 'section' },
    { id: 'allergic', text: 'Any allergies?', type: 'yesno' },
    {
      id: 'allergies',
      text: 'Which ones?',
      type: 'text',
      conditions: [{ questionId: 'allergic', value: 'yes' }],
    },
    { id: 'health', text: 'Health', type: 'choice', options: ['Good', 'Poor'] },
    {
      id: 'symptoms',
      text: 'Symptoms',
      type: 'multichoice',
      options: ['Cough', 'Fever', 'Rash'],
    },
    { id: 'weight', text: 'Weight', type: 'number' },
    { id: 'vaccine', text: 'Last flu shot', type: 'date' },
  ]);
  await createConsentForms(clinic);
  const visit = await bookVisit(clinic, patient);
  const page = await openWizard(openDevice, patient);

  await pressButton(page, 'Confirm visit');
  await fillFields(page, { Phone: '(202) 555-0143' });
  await pressButton(page, 'Save and continue');
  await chooseAnswer(page, 'Any allergies?', 'Yes');
  await chooseAnswer(page, 'Health', 'Good');
  await chooseAnswer(page, 'Symptoms', 'Rash');
  await chooseAnswer(page, 'Symptoms', 'Cough');
  await fillFields(page, {
    'Which ones?': 'penicillin & <latex>',
    Weight: '72,5',
  });
  await fillDate(page, 'Last flu shot', '2025-10-3');
  await pressButton(page, 'Continue');
  await decideConsentForms(page, ['Accept', 'Accept', 'Decline']);
  await signAndContinue(page);
  await submitWizard(page);

  await expectDeviceState(page, 'haptics').toContain('success');
  expect(await getSubmission(patient, visit)).toMatchObject({
    profile: { phone: '2025550143' },
    questionnaires: [
      {
        answers: [
          { questionId: 'allergic', value: 'yes' },
          { questionId: 'allergies', value: 'penicillin & <latex>' },
          { questionId: 'health', value: 'Good' },
          { questionId: 'symptoms', values: ['Cough', 'Rash'] },
          { questionId: 'weight', value: '72.5' },
          { questionId: 'vaccine', value: '2025-10-03' },
        ],
      },
    ],
    consents: [
      { decision: 'accepted' },
      { decision: 'accepted' },
      { decision: 'declined' },
    ],
  });
});

test("the server's field error leads to its question", async ({
  openDevice,
  clinic,
  patient,
}) => {
  await createQuestionnaire(clinic, [
    ...buildOptionalQuestions(20),
    { text: 'Last flu shot', type: 'date' },
  ]);
  await bookVisit(clinic, patient);
  const page = await openWizard(openDevice, patient);
  await fillWizard(page, {
    answerQuestions: () => fillDate(page, 'Last flu shot', '1025-10-03'),
  });

  await pressButton(page, 'Submit pre check-in');

  await expect(
    getText(page, 'Enter a year from 1900 to 2200.'),
  ).toBeInViewport();
});

test('a guardian signs for a minor', async ({ openDevice, clinic }) => {
  const dob = `${new Date().getFullYear() - 9}-06-01`;
  const child = await createPatient(clinic, { firstName: 'Finn', dob });
  const visit = await bookVisit(clinic, child);
  const page = await openWizard(openDevice, child);

  await confirmDetails(page);
  await fillFields(page, {
    'Your full name': 'Siobhán O’Dell',
    'Relationship to the patient': 'Mother',
  });
  await signAndContinue(page);
  await submitWizard(page);

  expect((await getSubmission(child, visit)).signature).toMatchObject({
    signerName: 'Siobhán O’Dell',
    signerRelationship: 'Mother',
  });
});

test('a vertical touch stroke draws and does not scroll the page', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await createConsentForms(clinic);
  await bookVisit(clinic, patient);
  const page = await openWizard(openDevice, patient, {
    hasTouch: true,
    viewport: { width: 390, height: 720 },
  });
  await confirmDetails(page);
  await decideConsentForms(page, ['Accept', 'Accept', 'Accept']);
  const pad = page.getByTestId('signature-pad');
  const padTop = (await pad.boundingBox()).y;
  const cdpSession = await page.context().newCDPSession(page);
  const swipeUp = async startY => {
    const sendTouch = (type, touchPoints) =>
      cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
    await sendTouch('touchStart', [{ x: 200, y: startY }]);
    for (let offset = 6; offset <= 72; offset += 6) {
      await sendTouch('touchMove', [{ x: 200, y: startY - offset }]);
    }
    await sendTouch('touchEnd', []);
  };

  await swipeUp(padTop + 85);

  expect((await pad.boundingBox()).y).toBe(padTop);
  expect((await pad.locator('polyline').boundingBox()).height).toBeGreaterThan(
    70,
  );
  // The same gesture above the pad does scroll.
  await swipeUp(padTop - 20);
  await expect
    .poll(async () => (await pad.boundingBox()).y)
    .toBeLessThan(padTop);
});

test('a returning patient gets from Home to the barcode in 9 taps and a signature', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await createQuestionnaire(clinic, [
    {
      id: 'allergies',
      text: 'Allergies',
      type: 'text',
      required: true,
      carryOver: true,
    },
  ]);
  await createConsentForms(clinic);
  const attendedVisit = await bookVisit(clinic, patient, { hoursAhead: 60 });
  await submitPrecheckin(patient, attendedVisit, {
    answers: [{ questionId: 'allergies', value: 'Penicillin' }],
  });
  await clinic.staff.api.post(`/staff/appointments/${attendedVisit.id}/arrive`);
  await bookVisit(clinic, patient);
  const page = await openDevice({ account: patient });
  await page.evaluate(() => {
    window.tapCount = 0;
    const countTap = ({ target }) => {
      window.tapCount += target.closest('[data-testid=signature-pad]') ? 0 : 1;
    };
    document.addEventListener('pointerdown', countTap, { capture: true });
  });

  await pressButton(page, 'Start pre check-in');
  await completeWizard(page, {
    answerQuestions: () =>
      expect(getField(page, 'Allergies')).toHaveValue('Penicillin'),
    decisions: ['Accept', 'Accept', 'Accept'],
  });

  expect(await page.evaluate(() => window.tapCount)).toBe(9);
});
