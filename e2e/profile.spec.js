import {
  fillFields,
  getButton,
  getField,
  getSheet,
  getText,
  openTab,
  pressButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { buildCardPhoto, pickPhoto } from './support/insuranceCard';

const openProfile = async (openDevice, account) => {
  const page = await openDevice({ account });
  await openTab(page, 'Profile');
  return page;
};

const saveFields = async (page, valuesByLabel) => {
  await fillFields(page, valuesByLabel);
  await pressButton(page, 'Save');
};

const addCardFront = async (page, file = buildCardPhoto()) => {
  await pressButton(page, 'Add front of card');
  await pickPhoto(page, 'Take a photo', file);
};

const getFrontImage = page =>
  getButton(page, 'View front of card').locator('img');

for (const [label, value, expectedMessage] of [
  ['Email', 'abc@', 'Enter a full email address'],
  ['Phone', '555-01', 'Enter a phone number with 7 to 15 digits'],
]) {
  test(`${label} "${value}" gets an inline error and nothing is saved`, async ({
    openDevice,
    patient,
  }) => {
    const initialProfile = await patient.api.get('/profile');
    const page = await openProfile(openDevice, patient);

    await saveFields(page, { City: 'Oakland', [label]: value });

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await expect(getField(page, label)).toHaveValue(value);
    expect(await patient.api.get('/profile')).toEqual(initialProfile);
  });
}

for (const [description, typedPhone, expectedPhone] of [
  ['separators', '(202) 555-0143', '2025550143'],
  ['invisible marks', '\u202D+1 202\u2011555\u20110143\u202C', '+12025550143'],
]) {
  test(`a phone number is saved without its ${description}`, async ({
    openDevice,
    patient,
  }) => {
    const page = await openProfile(openDevice, patient);

    await saveFields(page, { Phone: typedPhone });

    await expect(getText(page, 'Profile saved')).toBeVisible();
    await expect(getButton(page, 'Save')).toBeHidden();
    expect((await patient.api.get('/profile')).phone).toBe(expectedPhone);
  });
}

test('a change on another device does not overwrite an edited field', async ({
  openDevice,
  patient,
}) => {
  const page = await openProfile(openDevice, patient);
  await fillFields(page, { City: 'Oakland' });

  await patient.api.put('/profile', {
    firstName: 'Ada',
    lastName: 'Quinlan',
    city: 'Berkeley',
    postcode: '94704',
  });

  await expect(getField(page, 'Postcode')).toHaveValue('94704');
  await expect(getField(page, 'City')).toHaveValue('Oakland');
  await expect(getButton(page, 'Save')).toBeVisible();
});

test('a card photo is uploaded and then replaced', async ({
  openDevice,
  patient,
}) => {
  const page = await openProfile(openDevice, patient);
  await addCardFront(page);
  await expect(getFrontImage(page)).toHaveAttribute('src', /^data:image\/jpeg/);
  const firstSource = await getFrontImage(page).getAttribute('src');

  await pressButton(page, 'View front of card');
  await pickPhoto(page, 'Replace from library', buildCardPhoto(90));

  await expect(getFrontImage(page)).not.toHaveAttribute('src', firstSource);
});

test('a card photo is removed after a confirmation', async ({
  openDevice,
  patient,
}) => {
  const page = await openProfile(openDevice, patient);
  await addCardFront(page);

  await pressButton(page, 'View front of card');
  await pressButton(page, 'Remove photo');
  await getButton(getSheet(page), 'Remove').click();

  await expect(getButton(page, 'Add front of card')).toBeVisible();
  expect((await patient.api.get('/profile')).cardFrontId).toBeNull();
});

test('a file that is not a photo gets an inline error', async ({
  openDevice,
  patient,
}) => {
  const page = await openProfile(openDevice, patient);

  await addCardFront(page, {
    ...buildCardPhoto(),
    buffer: Buffer.from('text'),
  });

  await expect(page.getByRole('alert')).toContainText('JPEG');
  await expect(getButton(page, 'Add front of card')).toBeVisible();
});
