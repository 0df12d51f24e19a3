import {
  INVALID_CODE_TEXT,
  expectScanning,
  showCode,
} from '../../support/kiosk';
import {
  LIST_STATES,
  RECORD_STATES,
  openSheet,
  tapButton,
  tapTab,
  waitForText,
} from '../steps';
import { STAFF } from '../users';
import { openPatient } from './patientRecords';

const openRequests = tapTab('Requests');
const openSubmittedVisit = [
  ...openPatient('Siobhán'),
  tapButton(/Pre Checked-in/),
];
const openReadyVisit = [...openPatient('Ada'), tapButton(/Pre Check-in Ready/)];

export const frontDeskScreens = [
  { name: 'desk-today', route: 'Today', steps: [], states: LIST_STATES },
  {
    name: 'desk-filter-sheet',
    route: 'Today',
    steps: [openSheet('Filter visits')],
  },
  {
    name: 'desk-requests',
    route: 'Requests',
    steps: [openRequests],
    states: LIST_STATES,
    isLoadedAtLaunch: true,
  },
  {
    name: 'desk-requests-confirmed',
    route: 'Requests',
    steps: [openRequests, tapTab('Confirmed')],
    states: LIST_STATES,
  },
  {
    name: 'desk-decline-sheet',
    route: 'Requests',
    steps: [openRequests, openSheet('Decline')],
  },
  {
    name: 'desk-other-time',
    route: 'VisitTime',
    steps: [openRequests, tapButton('Other time')],
    states: LIST_STATES,
  },
  {
    name: 'desk-custom-time',
    route: 'VisitTime',
    steps: [...openReadyVisit, tapButton('Move visit'), tapTab('Custom time')],
  },
  {
    name: 'desk-visit',
    route: 'StaffVisit',
    steps: openSubmittedVisit,
    states: RECORD_STATES,
  },
  { name: 'desk-visit-ready', route: 'StaffVisit', steps: openReadyVisit },
  {
    name: 'desk-visit-requested',
    route: 'StaffVisit',
    steps: [openRequests, tapButton(/Quinlan/)],
  },
  {
    name: 'desk-cancel-sheet',
    route: 'StaffVisit',
    steps: [...openReadyVisit, openSheet('Cancel visit')],
  },
  {
    name: 'desk-export-sheet',
    route: 'StaffVisit',
    steps: [...openSubmittedVisit, openSheet('Export')],
  },
  {
    name: 'desk-submission',
    route: 'Submission',
    steps: [...openSubmittedVisit, tapButton(/Pre check-in submitted/)],
  },
  {
    name: 'desk-book-patient',
    route: 'ChoosePatient',
    steps: [tapButton('Book')],
  },
  {
    name: 'desk-book-time',
    route: 'BookVisit',
    steps: [tapButton('Book'), tapButton(/Adeyemi/)],
    states: RECORD_STATES,
  },
  {
    name: 'desk-scan',
    route: 'StaffScan',
    steps: [tapButton('Scan'), expectScanning],
  },
  {
    name: 'desk-scan-invalid',
    route: 'StaffScan',
    steps: [
      tapButton('Scan'),
      expectScanning,
      page => showCode(page, 'unknown'),
      waitForText(INVALID_CODE_TEXT),
    ],
  },
].map(screen => ({ user: STAFF, ...screen }));
