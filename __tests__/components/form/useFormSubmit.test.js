import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import MyProfileScreen from '../../../src/screens/patient/MyProfileScreen';
import { PROFILE } from '../../support/profile';
import { renderScreen } from '../../support/renderScreen';

it('withdraws Retry when the user edits the values that it would send', async () => {
  await renderScreen(MyProfileScreen, {
    responses: {
      'GET /profile': PROFILE,
      'PUT /profile': new ApiError('timeout'),
    },
  });
  await fireEvent.changeText(await screen.findByLabelText('City'), 'Oakland');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('button', { name: 'Retry' });

  await fireEvent.changeText(screen.getByLabelText('City'), 'Oakland, CA');

  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});
