import { screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import SignInScreen from '../../../src/screens/auth/SignInScreen';
import { renderScreen } from '../../support/renderScreen';

const pressSignIn = () =>
  userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

it('sends nothing while the fields are empty', async () => {
  const { sendRequest } = await renderScreen(SignInScreen, { user: null });

  await pressSignIn();

  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  expect(sendRequest).not.toHaveBeenCalled();
});

it("shows the server's message for wrong credentials", async () => {
  const message = 'Incorrect username or password';
  await renderScreen(SignInScreen, {
    user: null,
    responses: {
      'POST /auth/signin': new ApiError('rejected', { status: 401, message }),
    },
  });

  await userEvent.paste(screen.getByLabelText('Username'), 'ada');
  await userEvent.paste(screen.getByLabelText('Password'), 'wrong');
  await pressSignIn();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
