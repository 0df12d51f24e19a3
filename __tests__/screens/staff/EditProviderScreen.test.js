import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import EditProviderScreen from '../../../src/screens/staff/EditProviderScreen';
import { LOCATION, ORGANISATION } from '../../support/appointments';
import { pressButton } from '../../support/buttons';
import { MONDAY_HOURS, STAFF_PROVIDER } from '../../support/providers';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

const renderEditor = ({ locations = [LOCATION], responses } = {}) =>
  renderScreen(EditProviderScreen, {
    user: STAFF_USER,
    params: { provider: STAFF_PROVIDER },
    responses: { 'GET /org': { ...ORGANISATION, locations }, ...responses },
  });

const saveAndGetRequestBody = async sendRequest => {
  await pressButton('Save');
  return sendRequest.mock.lastCall[0].data;
};

it('reads a visit length that is typed with its unit', async () => {
  const { sendRequest } = await renderEditor();

  await fireEvent.changeText(screen.getByLabelText('Visit length'), ' 45 min');

  expect(await saveAndGetRequestBody(sendRequest)).toMatchObject({
    visitMinutes: 45,
  });
});

it('moves hours to another location', async () => {
  const { sendRequest } = await renderEditor({
    locations: [
      LOCATION,
      { ...LOCATION, id: 'location-2', name: 'Cole Valley' },
    ],
  });

  await pressButton(/^Monday/);
  await pressButton(`Location: ${LOCATION.name}`);
  await userEvent.press(screen.getByRole('radio', { name: /Cole Valley/ }));

  expect(await saveAndGetRequestBody(sendRequest)).toMatchObject({
    weeklyHours: [{ ...MONDAY_HOURS, locationId: 'location-2' }],
  });
});

it("removes a day's hours", async () => {
  const { sendRequest } = await renderEditor();

  await pressButton(/^Monday/);
  await pressButton('Remove these hours');

  expect(await saveAndGetRequestBody(sendRequest)).toMatchObject({
    weeklyHours: [],
  });
});

it('keeps what a colleague changed after the form opened', async () => {
  const tuesdayHours = { ...MONDAY_HOURS, weekday: 1 };
  const { sendRequest } = await renderEditor({
    responses: {
      'GET /staff/providers/provider-1': {
        ...STAFF_PROVIDER,
        visitMinutes: 20,
        weeklyHours: [MONDAY_HOURS, tuesdayHours],
      },
    },
  });

  await pressButton(/^Monday/);
  await pressButton('Remove these hours');

  expect(await saveAndGetRequestBody(sendRequest)).toMatchObject({
    visitMinutes: 20,
    weeklyHours: [tuesdayHours],
  });
});

it("shows the server's message about overlapping hours", async () => {
  const message = 'Two sets of hours overlap on Monday.';
  await renderEditor({
    responses: {
      'PUT /staff/providers/provider-1': new ApiError('rejected', {
        status: 422,
        message,
        fields: { weeklyHours: message },
      }),
    },
  });
  await screen.findByText('Monday');

  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('asks for a location before hours can be set', async () => {
  await renderEditor({ locations: [] });

  expect(await screen.findByText('Add a location first')).toBeOnTheScreen();
});
