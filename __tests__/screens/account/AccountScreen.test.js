import { screen, userEvent } from '@testing-library/react-native';
import AccountScreen from '../../../src/screens/account/AccountScreen';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

it.each(['App lock', 'Delete account', 'Enter an access code'])(
  'does not offer "%s" to staff',
  async title => {
    await renderScreen(AccountScreen, { user: STAFF_USER });

    expect(screen.getByText('Signed in as rosa.ibarra')).toBeOnTheScreen();
    expect(screen.queryByText(title)).toBeNull();
  },
);

it('leaves the lock off when the biometric check fails', async () => {
  await renderScreen(AccountScreen, {
    deviceState: { biometricResult: 'failure' },
  });

  await userEvent.press(screen.getByRole('switch'));

  expect(await screen.findByText(/nothing changed/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

it('says what the lock needs on a phone without a screen lock', async () => {
  await renderScreen(AccountScreen, {
    deviceState: { biometricResult: 'unavailable' },
  });

  expect(await screen.findByText(/set up a screen lock/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});
