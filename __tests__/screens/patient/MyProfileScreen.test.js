import { act, screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import MyProfileScreen from '../../../src/screens/patient/MyProfileScreen';
import { PROFILE } from '../../support/profile';
import { renderScreen } from '../../support/renderScreen';

const renderProfile = responses =>
  renderScreen(MyProfileScreen, {
    responses: { 'GET /profile': PROFILE, ...responses },
  });

const pressFirstButton = async name =>
  userEvent.press((await screen.findAllByRole('button', { name }))[0]);

const takeFrontPhoto = async () => {
  await pressFirstButton('Add front of card');
  await pressFirstButton('Take a photo');
};

it('restores the saved values after a confirmed Discard', async () => {
  await renderProfile();
  await userEvent.paste(await screen.findByLabelText('City'), 'Oakland');

  await pressFirstButton('Discard');
  await screen.findByText('Discard your changes?');
  await pressFirstButton('Discard');

  expect(await screen.findByDisplayValue(PROFILE.city)).toBeOnTheScreen();
});

it('sends only the names and the edited fields', async () => {
  const { sendRequest } = await renderProfile();
  await userEvent.paste(await screen.findByLabelText('City'), 'Oakland');

  await pressFirstButton('Save');

  const { firstName, lastName } = PROFILE;
  expect(sendRequest.mock.lastCall[0].data).toEqual({
    firstName,
    lastName,
    city: 'Oakland',
  });
});

it('shows the progress of a card upload', async () => {
  const { device, sendRequest } = await renderProfile();
  jest
    .spyOn(device.platform.photoPicker, 'pickPhoto')
    .mockResolvedValue({ file: 'photo' });
  await takeFrontPhoto();
  await screen.findByText('Uploading 0%');

  const [{ onUploadProgress }] = sendRequest.mock.lastCall;
  await act(() => onUploadProgress({ progress: 0.4 }));

  expect(screen.getByText('Uploading 40%')).toBeOnTheScreen();
});

it('offers the settings when the camera is denied', async () => {
  const { device } = await renderProfile();
  jest
    .spyOn(device.platform.photoPicker, 'pickPhoto')
    .mockRejectedValue({ code: 'permission' });

  await takeFrontPhoto();
  await pressFirstButton('Open settings');

  expect(device.store.getState().openedLinks).toEqual(['app-settings:']);
});

it.each(['Save', 'Retry'])(
  'removes %s when an edit is discarded after a timeout',
  async buttonLabel => {
    await renderProfile({ 'PUT /profile': new ApiError('timeout') });
    await userEvent.paste(await screen.findByLabelText('City'), 'Oakland');
    await pressFirstButton('Save');
    await screen.findByText('Retry');

    await pressFirstButton('Discard');
    await screen.findByText('Discard your changes?');
    await pressFirstButton('Discard');
    await screen.findByDisplayValue(PROFILE.city);

    expect(screen.queryByText(buttonLabel)).not.toBeOnTheScreen();
  },
);
