import logins from '../../dev/logins.json';
import { getText, pressButton, signIn } from '../support/app';
import { expectScanning, issueCode } from '../support/kiosk';
import {
  bookVisit,
  createClinic,
  createEmptyClinic,
  createPatient,
  createUnlinkedPatient,
  submitPrecheckin,
} from '../support/records';

/**
 * @typedef {object} CatalogueUser
 * @property {import('./steps').Step} signIn
 * @property {() => Promise<object>} [createRecords] Gives each launch new records, which its steps
 *   may change. Without it, launches share one session.
 * @property {boolean} [usesTablet]
 */

const signInAsDemoPatient = username => page =>
  signIn(page, { ...logins.patient, username });

const startKiosk = async (page, staff, locationName) => {
  await signIn(page, staff);
  await pressButton(page, 'Kiosk');
  if (locationName) {
    await getText(page.getByRole('radio'), locationName).click();
  }
  await pressButton(page, 'Start kiosk mode');
  await expectScanning(page);
};

export const SIGNED_OUT = { signIn: async () => {} };

export const PATIENT = { signIn: page => signIn(page, logins.patient) };

export const PATIENT_WITH_BARCODE = {
  signIn: signInAsDemoPatient('siobhan.odell'),
};

export const PATIENT_WITHOUT_MAP = {
  signIn: signInAsDemoPatient('greta.lindgren'),
};

export const STAFF = {
  signIn: page => signIn(page, logins.staff),
  usesTablet: true,
};

export const KIOSK = {
  signIn: page => startKiosk(page, logins.staff, 'Haight Street Clinic'),
  usesTablet: true,
};

export const NEW_UNLINKED_PATIENT = {
  createRecords: createUnlinkedPatient,
  signIn,
};

export const NEW_PATIENT = {
  createRecords: async () => createPatient(await createClinic()),
  signIn,
};

/** Its `records` are the `clinic`, the `patient` and a pre checked-in `visit`. */
export const NEW_PATIENT_WITH_BARCODE = {
  createRecords: async () => {
    const clinic = await createClinic();
    const patient = await createPatient(clinic);
    const visit = await bookVisit(clinic, patient);
    await submitPrecheckin(patient, visit);
    return { clinic, patient, visit };
  },
  signIn: (page, { patient }) => signIn(page, patient),
};

/** A child, so that a guardian signs. */
export const NEW_PATIENT_WITH_VISIT = {
  createRecords: async () => {
    const clinic = await createClinic();
    const dob = `${new Date().getFullYear() - 8}-04-17`;
    const patient = await createPatient(clinic, { dob });
    await bookVisit(clinic, patient);
    return patient;
  },
  signIn,
};

export const NEW_STAFF = {
  createRecords: async () => (await createEmptyClinic()).staff,
  signIn,
  usesTablet: true,
};

/** Its `records` are a clinic with a location and a provider. */
export const NEW_STAFF_WITH_LOCATION = {
  createRecords: createClinic,
  signIn: (page, { staff }) => signIn(page, staff),
  usesTablet: true,
};

export const NEW_KIOSK = {
  createRecords: async () => {
    const clinic = await createClinic();
    const patient = await createPatient(clinic);
    const code = await issueCode(clinic, patient, { hoursAhead: 0.25 });
    return { staff: clinic.staff, code };
  },
  signIn: (page, { staff }) => startKiosk(page, staff),
  usesTablet: true,
};
