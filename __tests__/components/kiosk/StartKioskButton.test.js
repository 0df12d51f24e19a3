import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import StartKioskButton from '../../../src/components/kiosk/StartKioskButton';
import { clearSession, getSession } from '../../../src/store/sessionStore';
import { LOCATION, ORGANISATION } from '../../support/appointments';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

const SECOND_LOCATION = { ...LOCATION, id: 'location-2', name: 'Cole Valley' };

const openSheet = async ({ locations = [LOCATION], responses }) => {
  const rendered = await renderScreen(() => <StartKioskButton />, {
    user: STAFF_USER,
    responses: { 'GET /org': { ...ORGANISATION, locations }, ...responses },
  });
  await userEvent.press(screen.getByRole('button', { name: 'Kiosk' }));
  await screen.findByText(LOCATION.name);
  return rendered;
};

const pressStart = () =>
  userEvent.press(screen.getByRole('button', { name: 'Start kiosk mode' }));

it('asks for the location when the clinic has several', async () => {
  await openSheet({ locations: [LOCATION, SECOND_LOCATION] });

  await pressStart();

  expect(screen.getByText('Choose where this kiosk stands.')).toBeOnTheScreen();
});

it('starts the kiosk at the chosen location', async () => {
  const { sendRequest } = await openSheet({
    locations: [LOCATION, SECOND_LOCATION],
  });

  await userEvent.press(screen.getByRole('radio', { name: /Cole Valley/ }));
  await pressStart();

  expect(sendRequest).toHaveBeenLastCalledWith(
    expect.objectContaining({ data: { locationId: SECOND_LOCATION.id } }),
  );
});

it('starts the kiosk when a 401 ends the staff session before the response', async () => {
  const respondAfterRevocation = () => {
    clearSession();
    return {
      token: 'kiosk-token',
      organisation: ORGANISATION,
      location: LOCATION,
    };
  };
  await openSheet({
    responses: { 'POST /auth/kiosk': respondAfterRevocation },
  });

  await pressStart();

  await waitFor(() => expect(getSession()?.token).toBe('kiosk-token'));
});

it('shows a failure in the sheet', async () => {
  await openSheet({
    responses: { 'POST /auth/kiosk': new ApiError('offline') },
  });

  await pressStart();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
