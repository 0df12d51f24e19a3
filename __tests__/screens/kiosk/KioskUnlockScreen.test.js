import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import KioskUnlockScreen from '../../../src/screens/kiosk/KioskUnlockScreen';
import { getSession } from '../../../src/store/sessionStore';
import { renderScreen } from '../../support/renderScreen';
import { advanceTime } from '../../support/timers';
import { KIOSK_USER, PATIENT_USER, STAFF_USER } from '../../support/users';

jest.useFakeTimers();

const renderUnlockForm = signInResponse =>
  renderScreen(KioskUnlockScreen, {
    user: KIOSK_USER,
    responses: { 'POST /auth/signin': signInResponse },
  });

const submitCredentials = async () => {
  await userEvent.paste(screen.getByLabelText('Username'), 'someone');
  await userEvent.paste(screen.getByLabelText('Password'), 'secret');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
};

it.each([
  ['a patient', PATIENT_USER],
  ["another clinic's staff", { ...STAFF_USER, orgId: 'org-2' }],
])('stays in kiosk mode after a sign-in by %s', async (_description, user) => {
  await renderUnlockForm({ token: 'new-token', user });

  await submitCredentials();

  await screen.findByText('Only staff of this clinic can leave kiosk mode.');
  expect(getSession().user.role).toBe('kiosk');
});

it('revokes the session of a refused sign-in', async () => {
  const { sendRequest } = await renderUnlockForm({
    token: 'new-token',
    user: PATIENT_USER,
  });

  await submitCredentials();

  await waitFor(() =>
    expect(sendRequest).toHaveBeenLastCalledWith({
      method: 'POST',
      url: '/auth/signout',
      token: 'new-token',
    }),
  );
});

it('says so when the sign-in cannot be sent', async () => {
  await renderUnlockForm(new ApiError('offline'));

  await submitCredentials();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('returns to scanning after 30 idle seconds', async () => {
  const { onNavigate } = await renderUnlockForm();

  await advanceTime(30000);

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ type: 'GO_BACK' }),
  );
});

it('stays open while someone types', async () => {
  const { onNavigate } = await renderUnlockForm();
  await advanceTime(20000);

  await userEvent.type(screen.getByLabelText('Username'), 'r');
  await advanceTime(20000);

  expect(onNavigate).not.toHaveBeenCalled();
});
