// A string outside a Text throws on a phone and here, but not in the preview.

import { screen } from '@testing-library/react-native';
import ChoosePatientScreen from '../../../src/screens/staff/ChoosePatientScreen';
import KioskListScreen from '../../../src/screens/staff/KioskListScreen';
import LocationListScreen from '../../../src/screens/staff/LocationListScreen';
import PatientAuditLogScreen from '../../../src/screens/staff/PatientAuditLogScreen';
import PatientMessagesScreen from '../../../src/screens/staff/PatientMessagesScreen';
import PatientVisitsScreen from '../../../src/screens/staff/PatientVisitsScreen';
import ProviderListScreen from '../../../src/screens/staff/ProviderListScreen';
import { LOCATION } from '../../support/appointments';
import { buildMessage } from '../../support/messages';
import { buildPage } from '../../support/mockApi';
import { PATIENT_RECORD } from '../../support/profile';
import { STAFF_PROVIDER } from '../../support/providers';
import { renderScreen } from '../../support/renderScreen';
import { buildStaffAppointment } from '../../support/staffAppointments';
import { STAFF_USER } from '../../support/users';

const INSTANT = '2025-03-04T15:00:00Z';

jest.useFakeTimers();

it.each([
  {
    Screen: ChoosePatientScreen,
    url: '/staff/patients',
    item: { ...PATIENT_RECORD, phone: '', hasAccount: false },
    expectedText: 'No app',
  },
  {
    Screen: PatientVisitsScreen,
    url: '/staff/appointments',
    item: buildStaffAppointment({ hasDeclinedConsent: true }),
    expectedText: 'Declined consent',
  },
  {
    Screen: PatientMessagesScreen,
    url: '/staff/patients/patient-1/messages',
    item: buildMessage({ readAt: INSTANT }),
    expectedText: 'Read · Mar 4, 2025 at 10:00 AM',
  },
  {
    Screen: PatientAuditLogScreen,
    url: '/staff/patients/patient-1/audit-events',
    item: {
      id: 'event-1',
      actorName: 'Rosa Ibarra',
      actorRole: 'staff',
      action: 'exported',
      resource: 'appointment',
      resourceId: 'appointment-1',
      occurredAt: INSTANT,
    },
    expectedText: 'Exported a visit',
  },
  {
    Screen: LocationListScreen,
    url: '/staff/locations',
    item: { ...LOCATION, postcode: '', active: false },
    expectedText: 'Not taking bookings',
  },
  {
    Screen: ProviderListScreen,
    url: '/staff/providers',
    item: { ...STAFF_PROVIDER, specialty: '', weeklyHours: [] },
    expectedText: 'No hours set',
  },
  {
    Screen: KioskListScreen,
    url: '/staff/kiosks',
    item: {
      id: 'kiosk-1',
      locationName: null,
      startedByName: 'Rosa Ibarra',
      createdAt: INSTANT,
      lastSeenAt: INSTANT,
    },
    expectedText: 'Set up by Rosa Ibarra',
  },
])(
  'shows "$expectedText" for an item of $url',
  async ({ Screen, url, item, expectedText }) => {
    await renderScreen(Screen, {
      user: STAFF_USER,
      params: { patientId: 'patient-1' },
      responses: { [`GET ${url}`]: buildPage([item]) },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
