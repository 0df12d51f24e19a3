import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import AppointmentListScreen from '../../../src/screens/patient/AppointmentListScreen';
import { HOUR_MS, buildAppointment } from '../../support/appointments';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

const CANCEL_ROUTE = 'POST /appointments/appointment-1/cancel';
const VISIT_AT_TEN = buildAppointment({
  scheduledAt: '2027-01-11T10:00:00-05:00',
});

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

const renderList = (upcomingVisits, { responses, ...options } = {}) =>
  renderScreen(AppointmentListScreen, {
    responses: {
      'GET /appointments': ({ params }) => ({
        items: params.scope === 'upcoming' ? upcomingVisits : [],
        nextCursor: null,
      }),
      ...responses,
    },
    ...options,
  });

const cancelVisit = async () => {
  await pressButton(/^Show actions/);
  await pressButton('Cancel');
  await pressButton('Cancel visit');
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T07:30:00-05:00') });
});

afterEach(() => {
  jest.useRealTimers();
});

it("shows the clinic's time and offers Cancel on a phone in another zone", async () => {
  await renderList([VISIT_AT_TEN], { deviceTimeZone: 'Europe/London' });

  await pressButton(/^Show actions/);

  expect(screen.getByText('10:00 AM EST · Check-up')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});

it('shows 9:00 AM on both sides of a daylight saving change', async () => {
  await renderList([
    buildAppointment({ id: 'before', scheduledAt: '2027-03-12T14:00:00Z' }),
    buildAppointment({ id: 'after', scheduledAt: '2027-03-15T13:00:00Z' }),
  ]);

  expect(await screen.findAllByText('9:00 AM · Check-up')).toHaveLength(2);
});

it.each([
  ['precheckin', 'Pre check-in', 'Precheckin'],
  ['showBarcode', 'Show barcode', 'Barcode'],
])('offers the allowed action %s as "%s"', async (action, label, routeName) => {
  const { onNavigate } = await renderList([
    buildAppointment({ allowedActions: [action, 'directions'] }),
  ]);

  await pressButton(/^Show actions/);
  await pressButton(label);

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: routeName,
    params: { appointmentId: 'appointment-1' },
  });
});

it('replaces Cancel with a call when the cut-off passes on screen', async () => {
  await renderList([VISIT_AT_TEN]);
  await pressButton(/^Show actions/);

  await act(() => jest.advanceTimersByTime(HOUR_MS));

  expect(screen.getByText('Please call the clinic')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

it('offers a call when the server says that the cut-off has passed', async () => {
  const error = new ApiError('rejected', {
    status: 409,
    code: 'past_cutoff',
    message: 'Too late.',
  });
  const { device } = await renderList([VISIT_AT_TEN], {
    responses: { [CANCEL_ROUTE]: error },
  });

  await cancelVisit();
  await pressButton('Call');

  expect(screen.getByText('Please call the clinic')).toBeOnTheScreen();
  expect(device.store.getState().openedLinks).toEqual(['tel:2025550100']);
});

it('sends the version of the visit that it cancels', async () => {
  const { sendRequest } = await renderList([{ ...VISIT_AT_TEN, version: 7 }]);

  await cancelVisit();

  expect(sendRequest).toHaveBeenCalledWith(
    expect.objectContaining({ method: 'POST', data: { expectedVersion: 7 } }),
  );
});

it('removes a cancelled visit from Upcoming before the lists are refetched', async () => {
  await renderList([VISIT_AT_TEN]);
  await screen.findByText('Dr. Maya Okafor');
  mockApi({
    [CANCEL_ROUTE]: {
      ...VISIT_AT_TEN,
      status: 'Cancelled',
      allowedActions: [],
      version: 2,
    },
  });

  await cancelVisit();

  expect(await screen.findByText('No upcoming visits')).toBeOnTheScreen();
});

it('closes the Cancel sheet of a visit that the clinic has cancelled', async () => {
  await renderList([VISIT_AT_TEN], {
    responses: {
      'GET /appointments/appointment-1': {
        ...VISIT_AT_TEN,
        status: 'Cancelled',
        allowedActions: [],
        version: 2,
      },
    },
  });
  await pressButton(/^Show actions/);

  await pressButton('Cancel');

  await screen.findByText('This visit is cancelled');
  await waitFor(() => expect(screen.queryByText('Keep visit')).toBeNull());
});
