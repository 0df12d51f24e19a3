import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import EditLocationScreen from '../../../src/screens/staff/EditLocationScreen';
import { ORGANISATION } from '../../support/appointments';
import { buildPage } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

const renderWithCoordinates = async (text, responses) => {
  const rendered = await renderScreen(EditLocationScreen, {
    user: STAFF_USER,
    params: { location: ORGANISATION.locations[0] },
    responses,
  });
  await fireEvent.changeText(screen.getByLabelText('Coordinates'), text);
  return rendered;
};

const pressSave = () =>
  userEvent.press(screen.getByRole('button', { name: 'Save' }));

it.each([
  ['37.7705, -122.4445', 'Map included'],
  ['40.7128, -74.006', 'No map in this version'],
])('reports the map at %s as %j', async (text, expectedStatus) => {
  await renderWithCoordinates(text);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

it('sends pasted coordinates as numbers', async () => {
  const { sendRequest } = await renderWithCoordinates(
    '40.71280° N, 74.00600° W',
  );

  await pressSave();

  expect(sendRequest.mock.lastCall[0].data).toMatchObject({
    lat: 40.7128,
    lng: -74.006,
  });
});

it('keeps what a colleague changed after the form opened', async () => {
  const savedLocation = { ...ORGANISATION.locations[0], name: 'Main Clinic' };
  const { sendRequest } = await renderWithCoordinates('40.7128, -74.006', {
    'GET /staff/locations': buildPage([savedLocation]),
  });

  await pressSave();

  expect(sendRequest.mock.lastCall[0].data).toMatchObject({
    name: 'Main Clinic',
    lat: 40.7128,
  });
});

it('explains why a short link cannot be saved', async () => {
  const { sendRequest } = await renderWithCoordinates(
    'https://maps.app.goo.gl/Xy12abCD',
  );

  await pressSave();

  expect(screen.getByText(/^This link has no coordinates/)).toBeOnTheScreen();
  expect(sendRequest).not.toHaveBeenCalledWith(
    expect.objectContaining({ method: 'PUT' }),
  );
});
