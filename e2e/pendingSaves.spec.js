// A form whose save has not been answered yet.

import {
  fillFields,
  getButton,
  getField,
  getText,
  pressButton,
} from './support/app';
import { openLocationEditor } from './support/clinic';
import { expect, test } from './support/fixtures';
import { holdWrites } from './support/requests';

const startLocationSave = async (openDevice, clinic, valuesByLabel) => {
  const page = await openDevice({ account: clinic.staff });
  await openLocationEditor(page, clinic.location);
  await fillFields(page, valuesByLabel);
  const releaseSave = await holdWrites(
    page,
    `/staff/locations/${clinic.location.id}`,
  );
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeDisabled();
  return { page, releaseSave };
};

test('a field takes no text while its form is saved', async ({
  openDevice,
  clinic,
}) => {
  const { page, releaseSave } = await startLocationSave(openDevice, clinic, {
    City: 'Oakland',
  });

  await getField(page, 'City').pressSequentially(', CA');

  await expect(getField(page, 'City')).toHaveValue('Oakland');
  releaseSave();
  await expect(getText(page, 'Location saved')).toBeVisible();
});

test('a field that the server rejects gets the focus and takes text again', async ({
  openDevice,
  clinic,
}) => {
  const { page, releaseSave } = await startLocationSave(openDevice, clinic, {
    Phone: '555',
  });

  releaseSave();
  await expect(getField(page, 'Phone')).toBeFocused();
  await page.keyboard.type('0100');

  await expect(getField(page, 'Phone')).toHaveValue('5550100');
});
