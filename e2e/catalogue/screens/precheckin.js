import { setDeviceState } from '../../support/app';
import {
  confirmDetails,
  decideConsentForms,
  drawSignature,
  expectStep,
  signAndContinue,
} from '../../support/precheckin';
import {
  RECORD_STATES,
  openSheet,
  tapButton,
  typeValues,
  waitForText,
} from '../steps';
import {
  NEW_PATIENT_WITH_BARCODE,
  NEW_PATIENT_WITH_VISIT,
  PATIENT,
  PATIENT_WITH_BARCODE,
} from '../users';

const openWizard = tapButton('Start pre check-in');
const openQuestions = [
  openWizard,
  confirmDetails,
  page => expectStep(page, 'Questions'),
];
const openConsent = [
  ...openQuestions,
  page => page.getByRole('radio', { name: 'Good' }).click(),
  tapButton('Continue'),
  page =>
    page.getByRole('button', { name: 'Accept', disabled: false }).waitFor(),
];
const openSignature = [
  ...openConsent,
  page => decideConsentForms(page, ['Accept', 'Accept', 'Decline']),
];
const openSubmission = [
  tapButton('Show barcode'),
  tapButton('See what you submitted'),
];

const cancelVisitInBackground = async (page, { patient, visit }) => {
  await setDeviceState(page, { appState: 'background' });
  await patient.api.post(`/appointments/${visit.id}/cancel`);
  await setDeviceState(page, { appState: 'active' });
};

export const precheckinScreens = [
  { name: 'precheckin-visit', steps: [openWizard], states: RECORD_STATES },
  {
    name: 'precheckin-profile',
    steps: [openWizard, tapButton('Confirm visit')],
  },
  { name: 'precheckin-questions', steps: openQuestions },
  {
    name: 'precheckin-questions-invalid',
    steps: [...openQuestions, tapButton('Continue')],
  },
  { name: 'precheckin-consent', steps: openConsent },
  { name: 'precheckin-signature', steps: [...openSignature, drawSignature] },
  {
    name: 'precheckin-guardian',
    user: NEW_PATIENT_WITH_VISIT,
    steps: [openWizard, confirmDetails],
  },
  { name: 'precheckin-review', steps: [...openSignature, signAndContinue] },
  {
    name: 'precheckin-success',
    user: NEW_PATIENT_WITH_VISIT,
    steps: [
      openWizard,
      confirmDetails,
      typeValues({
        'Your full name': 'Nora Quinlan',
        'Relationship to the patient': 'Mother',
      }),
      signAndContinue,
      tapButton('Submit pre check-in'),
      waitForText("You're all set"),
    ],
  },
  {
    name: 'precheckin-barcode',
    route: 'Barcode',
    user: PATIENT_WITH_BARCODE,
    steps: [tapButton('Show barcode')],
    // Only a cached visit leads here, so these show the ticket and 'offline-unloaded' cannot occur.
    states: ['loading', 'error'],
  },
  {
    name: 'precheckin-barcode-cancelled',
    route: 'Barcode',
    user: NEW_PATIENT_WITH_BARCODE,
    steps: [
      tapButton('Show barcode'),
      cancelVisitInBackground,
      waitForText('This visit was cancelled'),
    ],
  },
  {
    name: 'precheckin-submission',
    route: 'Submission',
    user: PATIENT_WITH_BARCODE,
    steps: openSubmission,
    states: RECORD_STATES,
  },
  {
    name: 'precheckin-consent-sheet',
    route: 'Submission',
    user: PATIENT_WITH_BARCODE,
    steps: [...openSubmission, openSheet(/^Consent to treatment/)],
  },
].map(screen => ({ route: 'Precheckin', user: PATIENT, ...screen }));
