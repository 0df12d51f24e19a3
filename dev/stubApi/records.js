const { randomUUID } = require('node:crypto');

const HOUR_MS = 60 * 60 * 1000;

const addHours = (instant, hours) =>
  new Date(new Date(instant).getTime() + hours * HOUR_MS).toISOString();

const LOCATION = {
  id: randomUUID(),
  name: 'Haight Street Clinic',
  addressLine: '1268 Haight Street',
  city: 'San Francisco, CA',
  postcode: '94117',
  phone: '4155550100',
  lat: 37.77045,
  lng: -122.4444,
};

const PROVIDER = {
  id: randomUUID(),
  displayName: 'Dr. Maya Okafor',
  specialty: 'Family medicine',
};

const ORGANISATION = {
  id: randomUUID(),
  name: 'Riverside Family Health',
  timezone: 'America/Los_Angeles',
  locations: [{ ...LOCATION, active: true, version: 1 }],
  providers: [{ ...PROVIDER, visitMinutes: 30, locationIds: [LOCATION.id] }],
};

const PATIENT_ID = randomUUID();

const PATIENT_DETAILS = {
  firstName: 'Ada',
  middleName: '',
  lastName: 'Quinlan',
  dob: '1956-03-14',
};

const PRECHECKIN_FORMS = {
  questionnaires: [],
  consentForms: [
    {
      id: randomUUID(),
      version: 1,
      title: 'Consent to treatment',
      body: 'I agree to be examined and treated at this visit.',
    },
  ],
  requiresGuardian: false,
};

/** The fields of a visit that has no time yet. */
const REQUESTED_STATE = {
  status: 'Requested',
  allowedActions: ['cancel', 'reschedule', 'directions'],
  scheduledAt: null,
  endsAt: null,
  cancellationCutoffAt: null,
  closesAt: null,
  declineReason: null,
  precheckinAt: null,
  arrivedAt: null,
  checkinToken: null,
};

const buildAppointment = fields => ({
  id: randomUUID(),
  patientId: PATIENT_ID,
  orgId: ORGANISATION.id,
  locationId: LOCATION.id,
  providerId: PROVIDER.id,
  location: LOCATION,
  provider: PROVIDER,
  updatedAt: new Date().toISOString(),
  rescheduleCount: 0,
  version: 1,
  ...REQUESTED_STATE,
  ...fields,
});

/** One linked patient, with an unread message and a visit in two days that awaits pre check-in. */
const createRecords = () => {
  const now = new Date().toISOString();
  const scheduledAt = addHours(`${now.slice(0, 10)}T18:00:00Z`, 48);

  return {
    user: {
      id: PATIENT_ID,
      username: 'ada.quinlan',
      ...PATIENT_DETAILS,
      role: 'patient',
      orgId: ORGANISATION.id,
      orgName: ORGANISATION.name,
      timezone: ORGANISATION.timezone,
      createdAt: now,
    },
    profile: {
      ...PATIENT_DETAILS,
      addressLine: '12 Alder Street',
      city: 'San Francisco, CA',
      postcode: '94117',
      email: 'ada@example.com',
      phone: '4155550143',
      insurancePayer: '',
      memberId: '',
      groupNumber: '',
      cardFrontId: null,
      cardBackId: null,
      updatedAt: now,
      version: 1,
    },
    appointments: [
      buildAppointment({
        reason: 'Check-up',
        status: 'PreCheckinReady',
        allowedActions: ['cancel', 'reschedule', 'precheckin', 'directions'],
        preferredSlots: [scheduledAt],
        scheduledAt,
        endsAt: addHours(scheduledAt, 0.5),
        cancellationCutoffAt: addHours(scheduledAt, -2),
        closesAt: addHours(scheduledAt, 2),
      }),
    ],
    messages: [
      {
        id: randomUUID(),
        recipientId: PATIENT_ID,
        appointmentId: null,
        kind: 'general',
        title: 'Before your visit',
        body: 'Please bring your insurance card.',
        sentAt: now,
        readAt: null,
      },
    ],
  };
};

module.exports = {
  ORGANISATION,
  PRECHECKIN_FORMS,
  REQUESTED_STATE,
  addHours,
  buildAppointment,
  createRecords,
};
