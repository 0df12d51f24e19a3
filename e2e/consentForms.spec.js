import {
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  getRow,
  openEditor,
  openForms,
  publishForm,
  startNewForm,
} from './support/forms';
import { bookVisit, createConsentForm } from './support/records';

const TITLE = 'Consent to treatment';

const openConsentForms = async (openDevice, clinic) => {
  const page = await openForms(openDevice, clinic);
  await openTab(page, 'Consent forms');
  return page;
};

const listPatientFormTitles = async (clinic, patient) => {
  const visit = await bookVisit(clinic, patient);
  const forms = await patient.api.get(`/appointments/${visit.id}/precheckin`);
  return forms.consentForms.map(({ title }) => title);
};

test('staff preview and publish a new consent form', async ({
  openDevice,
  clinic,
}) => {
  const page = await openForms(openDevice, clinic);
  await startNewForm(page, 'Consent form');
  await fillFields(page, {
    Title: TITLE,
    Text: 'Your care\nI agree to <tests> & exams.',
  });

  await pressButton(page, 'Preview');
  await expect(page.getByRole('heading', { name: 'Your care' })).toBeVisible();
  await expect(getText(page, 'I agree to <tests> & exams.')).toBeVisible();
  await pressButton(page, 'Back');
  await publishForm(page);

  await expect(getRow(page, TITLE)).toContainText('Version 1');
});

test('an edit is published as the next version', async ({
  openDevice,
  clinic,
}) => {
  await createConsentForm(clinic, TITLE);
  const page = await openConsentForms(openDevice, clinic);
  await openEditor(page, TITLE);

  await getField(page, 'Text').fill('I agree to be examined.');
  await publishForm(page, 2);

  await expect(getText(page, 'Version 2')).toBeVisible();
  await expect(getText(page, 'I agree to be examined.')).toBeVisible();
});

test('typed text survives a version conflict and can still be published', async ({
  openDevice,
  clinic,
}) => {
  const { id } = await createConsentForm(clinic, TITLE);
  const page = await openConsentForms(openDevice, clinic);
  await openEditor(page, TITLE);
  await getField(page, 'Text').fill('My wording.');
  await clinic.staff.api.put(`/staff/consent-forms/${id}`, {
    title: TITLE,
    body: 'Their wording.',
  });

  await pressButton(page, 'Publish');
  await getRow(page, 'A colleague published first').click();
  await expect(getText(page, 'Their wording.')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Publish mine');

  await expect(getText(page, 'Version 3')).toBeVisible();
  await expect(getText(page, 'My wording.')).toBeVisible();
});

test('patients no longer get a retired form', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await createConsentForm(clinic, TITLE);
  const page = await openConsentForms(openDevice, clinic);
  await getRow(page, TITLE).click();

  await pressButton(page, 'Retire');
  await pressButton(page, 'Retire form');
  await pressButton(page, 'Back');

  await expect(getRow(page, TITLE)).toContainText('Retired');
  expect(await listPatientFormTitles(clinic, patient)).toEqual([]);
});

test('patients get a restored form again', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await clinic.staff.api.post('/staff/consent-forms', {
    title: TITLE,
    body: 'I agree.',
    active: false,
  });
  const page = await openConsentForms(openDevice, clinic);
  await getRow(page, TITLE).click();

  await pressButton(page, 'Restore');
  await pressButton(page, 'Restore form');

  await expect(getButton(page, 'Retire')).toBeVisible();
  expect(await listPatientFormTitles(clinic, patient)).toEqual([TITLE]);
});
