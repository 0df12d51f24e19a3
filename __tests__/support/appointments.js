export const HOUR_MS = 60 * 60 * 1000;

export const LOCATION = {
  id: 'location-1',
  name: 'Haight Street Clinic',
  addressLine: '1268 Haight Street',
  city: 'San Francisco, CA',
  postcode: '94117',
  phone: '2025550100',
  lat: 37.77045,
  lng: -122.4444,
};

export const PROVIDER = {
  id: 'provider-1',
  displayName: 'Dr. Maya Okafor',
  specialty: 'Family medicine',
};

export const ORGANISATION = {
  id: 'org-1',
  name: 'Riverside Family Health',
  timezone: 'America/New_York',
  locations: [{ ...LOCATION, active: true }],
  providers: [{ ...PROVIDER, visitMinutes: 30, locationIds: [LOCATION.id] }],
};

const addHours = (instant, hours) =>
  new Date(new Date(instant).getTime() + hours * HOUR_MS).toISOString();

/** A Confirmed visit in five days. Its deadlines follow `scheduledAt`, which is null for a request. */
export const buildAppointment = ({
  scheduledAt = addHours(Date.now(), 120),
  ...fields
} = {}) => ({
  id: 'appointment-1',
  patientId: 'patient-1',
  orgId: ORGANISATION.id,
  locationId: LOCATION.id,
  providerId: PROVIDER.id,
  location: LOCATION,
  provider: PROVIDER,
  reason: 'Check-up',
  status: 'Confirmed',
  allowedActions: ['cancel', 'reschedule', 'directions'],
  preferredSlots: [scheduledAt ?? addHours(Date.now(), 120)],
  scheduledAt,
  endsAt: scheduledAt && addHours(scheduledAt, 0.5),
  cancellationCutoffAt: scheduledAt && addHours(scheduledAt, -2),
  closesAt: scheduledAt && addHours(scheduledAt, 2),
  declineReason: null,
  precheckinAt: null,
  arrivedAt: null,
  checkinToken: null,
  updatedAt: '2027-01-04T15:00:00Z',
  rescheduleCount: 0,
  version: 1,
  ...fields,
});
