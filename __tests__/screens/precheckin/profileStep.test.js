import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/buttons';
import { renderWizard, signAndContinue } from '../../support/precheckin';
import { PROFILE } from '../../support/profile';

/** Returns the function that lets the server answer the upload. */
const startCardUpload = async () => {
  let resolveUpload;
  const { device } = await renderWizard(
    {},
    {
      'GET /profile': jest
        .fn(() => ({ ...PROFILE, cardFrontId: 'image-1' }))
        .mockReturnValueOnce(PROFILE),
      'PUT /profile/insurance-card/front': new Promise(resolve => {
        resolveUpload = resolve;
      }),
    },
  );
  device.platform.photoPicker.pickPhoto = async () => ({ file: 'photo' });
  await pressButton('Confirm visit');
  await pressButton('Add front of card');
  await pressButton('Take a photo');
  await screen.findByText('Uploading your photo');
  return () => act(() => resolveUpload({ ...PROFILE, cardFrontId: 'image-1' }));
};

it('does not continue while a card photo uploads', async () => {
  await startCardUpload();

  expect(
    screen.getByRole('button', { name: 'Uploading your photo' }),
  ).toBeDisabled();
});

it('shows an uploaded card photo on Review', async () => {
  const finishUpload = await startCardUpload();

  await finishUpload();
  await pressButton('Continue');
  await signAndContinue();

  expect(screen.getByLabelText('View front of card')).toBeOnTheScreen();
});
