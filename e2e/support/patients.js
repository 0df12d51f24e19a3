// The staff's Patients tab and a patient's page.

import { expect } from '@playwright/test';
import {
  fillDate,
  fillFields,
  getButton,
  getSheet,
  openTab,
  pressButton,
} from './app';

/** A search result, or a duplicate that registration offers. `fullName` has any middle name. */
export const getPatientCard = (scope, fullName) =>
  scope.getByRole('button', { name: new RegExp(`^${fullName} Born`) });

export const searchPatients = (page, text) =>
  fillFields(page, { 'Search patients': text });

/** Starts on any staff tab. */
export const openPatient = async (page, fullName) => {
  await openTab(page, 'Patients');
  await getPatientCard(page, fullName).click();
  await expect(getButton(page, 'Edit details')).toBeVisible();
};

/** Fills in the open registration form without submitting it. */
export const fillRegistration = async (
  page,
  { firstName, lastName, dob, phone = '' },
) => {
  await fillFields(page, { 'First name': firstName, 'Last name': lastName });
  await fillDate(page, 'Date of birth', dob);
  await fillFields(page, { Phone: phone });
};

/** `label` is 'Access code' or 'Invite code'. */
export const getCode = (page, label) =>
  page.getByRole('group', { name: `${label}:` });

/** Starts on a patient's page, and returns the code as the screen shows it. */
export const issueAccessCode = async page => {
  await pressButton(page, 'Access code');
  await pressButton(page, 'Create code');
  const code = await getCode(page, 'Access code').innerText();
  await pressButton(page, 'Done');
  await expect(getSheet(page)).toHaveCount(0);
  return code;
};

/** Registers a patient without an account through the API. The result has only `user`. */
export const registerDeskPatient = async (clinic, fields = {}) => ({
  user: await clinic.staff.api.post('/staff/patients', {
    firstName: 'Walter',
    lastName: 'Brandt',
    dob: '1941-01-23',
    phone: '2025550171',
    ...fields,
  }),
});
