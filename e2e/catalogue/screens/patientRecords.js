import { fillRegistration } from '../../support/patients';
import {
  LIST_STATES,
  RECORD_STATES,
  openSheet,
  tapButton,
  tapTab,
  typeValues,
  waitForText,
} from '../steps';
import { STAFF } from '../users';

export const openPatient = firstName => [
  tapTab('Patients'),
  typeValues({ 'Search patients': firstName }),
  // The first patient of the unfiltered list.
  page =>
    page.getByRole('button', { name: 'Adeyemi' }).waitFor({ state: 'hidden' }),
  tapButton(new RegExp(`^${firstName}`)),
];

const openAda = openPatient('Ada');
const openRegistration = [tapTab('Patients'), tapButton('New patient')];

export const patientRecordScreens = [
  {
    name: 'records-search',
    route: 'Patients',
    steps: [tapTab('Patients')],
    states: LIST_STATES,
  },
  {
    name: 'records-register',
    route: 'RegisterPatient',
    steps: openRegistration,
  },
  {
    name: 'records-duplicate-sheet',
    route: 'RegisterPatient',
    steps: [
      ...openRegistration,
      page =>
        fillRegistration(page, {
          firstName: 'Ada',
          lastName: 'Quinlan',
          dob: '1956-03-14',
        }),
      waitForText('Already registered?'),
      openSheet('Register patient'),
    ],
  },
  {
    name: 'records-patient',
    route: 'Patient',
    steps: openAda,
    states: LIST_STATES,
  },
  {
    name: 'records-card-sheet',
    route: 'Patient',
    steps: [...openPatient('June'), openSheet(/front of card/)],
  },
  {
    name: 'records-access-code-sheet',
    route: 'Patient',
    steps: [...openAda, openSheet('Access code')],
  },
  {
    name: 'records-issued-code-sheet',
    route: 'Patient',
    steps: [
      ...openPatient('Walter'),
      openSheet('Access code'),
      tapButton('Create code'),
      waitForText('It works once'),
    ],
  },
  {
    name: 'records-edit',
    route: 'EditPatient',
    steps: [...openAda, tapButton('Edit details')],
  },
  {
    name: 'records-visits',
    route: 'PatientVisits',
    steps: [...openAda, tapButton(/^All visits/), tapTab('Past')],
    states: LIST_STATES,
  },
  {
    name: 'records-messages',
    route: 'PatientMessages',
    steps: [...openAda, tapButton(/^Sent messages/)],
    states: LIST_STATES,
  },
  {
    name: 'records-audit-log',
    route: 'PatientAuditLog',
    steps: [...openAda, tapButton(/^Audit log/)],
    states: LIST_STATES,
  },
  {
    name: 'records-compose-recipient',
    route: 'Compose',
    steps: [tapTab('Patients'), tapButton('New message')],
  },
  {
    name: 'records-compose',
    route: 'Compose',
    steps: [tapTab('Patients'), tapButton('New message'), tapButton(/Adeyemi/)],
    states: RECORD_STATES,
  },
].map(screen => ({ user: STAFF, ...screen }));
