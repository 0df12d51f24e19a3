import { setDeviceState } from '../../support/app';
import { selectPickerDay } from '../../support/appointments';
import { chooseInSheet } from '../../support/forms';
import {
  LIST_STATES,
  RECORD_STATES,
  openSheet,
  tapButton,
  tapTab,
  typeValues,
  waitForText,
} from '../steps';
import {
  NEW_PATIENT,
  PATIENT,
  PATIENT_WITHOUT_MAP,
  PATIENT_WITH_BARCODE,
} from '../users';

const openAppointments = tapTab('Appointments');
const expandFirstVisit = [openAppointments, tapButton(/^Show actions/)];

const chooseProvider = [
  openSheet(/^Location/),
  page => chooseInSheet(page, /^Haight Street Clinic/),
  openSheet(/^Provider/),
  page => chooseInSheet(page, /^Dr. Priya Raman/),
];

const fillRequest = [
  typeValues({ 'Reason for visit': 'Left knee pain on stairs' }),
  page => selectPickerDay(page, 1),
  page => page.getByRole('checkbox').nth(1).click(),
  page => page.getByRole('checkbox').nth(3).click(),
  page => page.getByRole('checkbox').nth(5).click(),
];

export const patientScreens = [
  { name: 'patient-home', route: 'Home', steps: [], states: LIST_STATES },
  {
    name: 'patient-home-barcode',
    route: 'Home',
    user: PATIENT_WITH_BARCODE,
    deviceState: { pushPermission: 'denied' },
    steps: [],
  },
  {
    name: 'patient-appointments',
    route: 'Appointments',
    steps: [openAppointments],
    states: LIST_STATES,
    isLoadedAtLaunch: true,
  },
  {
    name: 'patient-appointments-expanded',
    route: 'Appointments',
    steps: expandFirstVisit,
  },
  {
    name: 'patient-appointments-past',
    route: 'Appointments',
    steps: [openAppointments, tapTab('Past')],
    states: ['empty'],
    isLoadedAtLaunch: true,
  },
  {
    name: 'patient-cancel-sheet',
    route: 'Appointments',
    steps: [...expandFirstVisit, openSheet('Cancel')],
  },
  {
    name: 'patient-reschedule-sheet',
    route: 'Appointments',
    steps: [...expandFirstVisit, openSheet('Reschedule')],
  },
  {
    name: 'patient-reschedule',
    route: 'RequestVisit',
    steps: [
      ...expandFirstVisit,
      openSheet('Reschedule'),
      tapButton('Choose new times'),
    ],
    states: LIST_STATES,
  },
  {
    name: 'patient-visit',
    route: 'Visit',
    steps: [openAppointments, tapButton(/Check-up/)],
  },
  {
    name: 'patient-visit-requested',
    route: 'Visit',
    steps: [openAppointments, tapButton(/Left knee pain/)],
  },
  {
    name: 'patient-visit-declined',
    route: 'Visit',
    steps: [openAppointments, tapTab('Past'), tapButton(/Declined$/)],
  },
  {
    name: 'patient-request',
    route: 'RequestVisit',
    steps: [openAppointments, tapButton('Request')],
    states: RECORD_STATES,
    isLoadedAtLaunch: true,
  },
  {
    name: 'patient-location-sheet',
    route: 'RequestVisit',
    steps: [tapButton('Request'), openSheet(/^Location/)],
  },
  {
    name: 'patient-request-filled',
    route: 'RequestVisit',
    steps: [tapButton('Request'), ...chooseProvider, ...fillRequest],
  },
  {
    name: 'patient-request-sent',
    route: 'RequestVisit',
    user: NEW_PATIENT,
    steps: [
      tapButton('Request'),
      ...fillRequest,
      tapButton('Send request'),
      waitForText('Request sent'),
    ],
  },
  {
    name: 'patient-directions',
    route: 'Directions',
    steps: [...expandFirstVisit, tapButton('Directions')],
  },
  {
    name: 'patient-directions-without-map',
    route: 'Directions',
    user: PATIENT_WITHOUT_MAP,
    steps: [...expandFirstVisit, tapButton('Directions')],
  },
  {
    name: 'patient-activity',
    route: 'Activity',
    steps: [tapTab('Activity')],
    states: LIST_STATES,
    isLoadedAtLaunch: true,
  },
  {
    name: 'patient-message',
    route: 'Message',
    steps: [tapTab('Activity'), tapButton(/Flu shots are in/)],
  },
  {
    name: 'patient-profile',
    route: 'Profile',
    steps: [tapTab('Profile')],
    states: RECORD_STATES,
    isLoadedAtLaunch: true,
  },
  {
    name: 'patient-profile-toast',
    route: 'Profile',
    steps: [
      tapTab('Profile'),
      typeValues({ 'First name': 'Adelaide' }),
      page => setDeviceState(page, { isOnline: false }),
      tapButton('Save'),
    ],
  },
  {
    name: 'patient-card-sheet',
    route: 'Profile',
    steps: [tapTab('Profile'), openSheet(/front of card/)],
  },
].map(screen => ({ user: PATIENT, ...screen }));
