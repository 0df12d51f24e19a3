// Arranges server state through the public API. An account is { username, password, user, api }.

import { randomBytes } from 'node:crypto';
import { createApiClient } from './api';

const HOUR_MS = 60 * 60 * 1000;

export const PASSWORD = 'correct horse 9';
const SIGNATURE_PATH =
  'M10 60 L25 20 L40 62 L55 35 L70 58 L85 30 L100 60 L120 38 L140 55 L190 42';

export const generateUsername = () => `user.${randomBytes(6).toString('hex')}`;

/** Returns the ISO instant `hours` from now, on a whole minute. */
export const getInstantInHours = hours =>
  new Date(
    new Date(Date.now() + hours * HOUR_MS).setSeconds(0, 0),
  ).toISOString();

const openAccount = async (path, body) => {
  const { token, user } = await createApiClient().post(path, body);
  return {
    username: body.username,
    password: body.password,
    user,
    api: createApiClient(token),
  };
};

export const signInByApi = ({ username, password }) =>
  openAccount('/auth/signin', { username, password });

/** A clinic with one staff account and nothing else. */
export const createEmptyClinic = async (fields = {}) => {
  const { inviteCode, staff } = await createApiClient().post('/dev/clinics', {
    name: 'Riverside Family Health',
    timezone: 'America/New_York',
    ...fields,
  });
  return { inviteCode, staff: await signInByApi(staff) };
};

export const createLocation = (clinic, fields = {}) =>
  clinic.staff.api.post('/staff/locations', {
    name: 'Haight Street Clinic',
    addressLine: '1268 Haight Street',
    city: 'San Francisco, CA',
    postcode: '94117',
    phone: '2025550100',
    lat: 37.77045,
    lng: -122.4444,
    ...fields,
  });

/** The provider works every day from 09:00 to 17:00 at `location`. */
export const createProvider = (clinic, location, fields = {}) =>
  clinic.staff.api.post('/staff/providers', {
    displayName: 'Dr. Maya Okafor',
    specialty: 'Family medicine',
    visitMinutes: 30,
    weeklyHours: [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
      locationId: location.id,
      weekday,
      startTime: '09:00',
      endTime: '17:00',
    })),
    ...fields,
  });

/** A clinic with a `location` and a `provider`, and no forms. */
export const createClinic = async fields => {
  const clinic = await createEmptyClinic(fields);
  const location = await createLocation(clinic);
  return {
    ...clinic,
    location,
    provider: await createProvider(clinic, location),
  };
};

export const createUnlinkedPatient = (fields = {}) =>
  openAccount('/auth/signup', {
    firstName: 'Ada',
    lastName: 'Quinlan',
    dob: '1956-03-14',
    username: generateUsername(),
    password: PASSWORD,
    ...fields,
  });

export const createPatient = async (clinic, fields) => {
  const patient = await createUnlinkedPatient(fields);
  await patient.api.post('/org/link', { inviteCode: clinic.inviteCode });
  return patient;
};

export const createConsentForm = (
  clinic,
  title,
  body = `I have read "${title}".`,
) => clinic.staff.api.post('/staff/consent-forms', { title, body });

export const createQuestionnaire = (clinic, questions, fields = {}) =>
  clinic.staff.api.post('/staff/questionnaires', {
    title: 'Your health today',
    questions,
    ...fields,
  });

/** A Requested visit with the first two free slots of the day that is ten days ahead. */
export const requestVisit = async (clinic, patient, fields = {}) => {
  const date = getInstantInHours(10 * 24).slice(0, 10);
  const schedule = {
    locationId: clinic.location.id,
    providerId: clinic.provider.id,
  };
  const query = new URLSearchParams({ ...schedule, from: date, to: date });
  const { items: slots } = await patient.api.get(`/slots?${query}`);
  return patient.api.post('/appointments', {
    ...schedule,
    reason: 'Check-up',
    preferredSlots: slots.slice(0, 2),
    ...fields,
  });
};

/** The visit is PreCheckinReady when `hoursAhead` is under 72, and Confirmed otherwise. */
export const bookVisit = (
  clinic,
  patient,
  { hoursAhead = 48, ...fields } = {},
) =>
  clinic.staff.api.post('/staff/appointments', {
    patientId: patient.user.id,
    locationId: clinic.location.id,
    providerId: clinic.provider.id,
    reason: 'Check-up',
    scheduledAt: getInstantInHours(hoursAhead),
    ...fields,
  });

/** Gives `decision` on every consent form and `answers` to every questionnaire. */
export const submitPrecheckin = async (
  patient,
  visit,
  { decision = 'accepted', answers = [] } = {},
) => {
  const path = `/appointments/${visit.id}/precheckin`;
  const { questionnaires, consentForms } = await patient.api.get(path);
  return patient.api.post(path, {
    questionnaires: questionnaires.map(({ id, version }) => ({
      questionnaireId: id,
      version,
      answers,
    })),
    consents: consentForms.map(({ id, version }) => ({
      formId: id,
      formVersion: version,
      decision,
    })),
    signature: { svgPath: SIGNATURE_PATH },
  });
};
