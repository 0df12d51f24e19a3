import { getButton, getSheet, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { buildCardPhoto, pickPhoto } from './support/insuranceCard';
import {
  openWizard,
  signAndContinue,
  submitWizard,
} from './support/precheckin';
import { bookVisit } from './support/records';

test('a card photo from the wizard stays in the submission after its removal from the profile', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient);
  const page = await openWizard(openDevice, patient);
  await pressButton(page, 'Confirm visit');
  await pressButton(page, 'Add front of card');
  await pickPhoto(page, 'Take a photo', buildCardPhoto());
  await expect(getButton(page, 'View front of card')).toBeVisible();
  await pressButton(page, 'Continue');
  await signAndContinue(page);
  await submitWizard(page);
  await patient.api.delete('/profile/insurance-card/front');

  const otherPage = await openDevice({ account: patient });
  await pressButton(otherPage, 'Show barcode');
  await pressButton(otherPage, 'See what you submitted');
  await pressButton(otherPage, 'View front of card');

  await expect(
    getSheet(otherPage).getByLabel('Insurance card photo'),
  ).toBeVisible();
});
