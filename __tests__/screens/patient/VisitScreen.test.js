import { act, screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import { useAppointmentsQuery } from '../../../src/api/services/appointments';
import VisitScreen from '../../../src/screens/patient/VisitScreen';
import { useConnectionStore } from '../../../src/store/connectionStore';
import { buildAppointment } from '../../support/appointments';
import { buildMessage } from '../../support/messages';
import { buildPage } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

const params = { appointmentId: 'appointment-1' };
const DETAIL_ROUTE = 'GET /appointments/appointment-1';
const MESSAGE_ROUTE = 'GET /messages/message-1';

const renderVisit = fields =>
  renderScreen(VisitScreen, {
    params,
    responses: { [DETAIL_ROUTE]: buildAppointment(fields) },
  });

const VisitWithLoadedList = props => {
  useAppointmentsQuery('upcoming');
  return <VisitScreen {...props} />;
};

const renderOfflineVisit = cachedAppointments => {
  useConnectionStore.setState({ isDeviceOnline: false });
  return renderScreen(VisitWithLoadedList, {
    params,
    responses: {
      'GET /appointments': buildPage(cachedAppointments),
      [DETAIL_ROUTE]: new ApiError('offline'),
    },
  });
};

it.each([
  ['Requested', 'The clinic has your request'],
  ['Confirmed', "You're booked"],
  ['PreCheckinReady', 'Your forms are ready'],
  ['PreCheckedIn', "You're all set"],
  ['Arrived', 'You checked in'],
  ['NoShow', 'This visit was missed'],
  ['Cancelled', 'This visit is cancelled'],
  ['Declined', "The clinic couldn't book this"],
])('explains the status %s', async (status, expectedTitle) => {
  await renderVisit({ status });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('lists the preferred times of a request in order of preference', async () => {
  await renderVisit({
    status: 'Requested',
    scheduledAt: null,
    preferredSlots: ['2027-01-28T19:30:00Z', '2027-01-26T14:00:00Z'],
  });

  const [first, second] = await screen.findAllByText(/ at \d+:\d\d [AP]M/);

  expect(first).toHaveTextContent(/2:30 PM/);
  expect(second).toHaveTextContent(/9:00 AM/);
});

it('offers no pre check-in once the visit has closed', async () => {
  await renderVisit({
    status: 'PreCheckinReady',
    scheduledAt: '2020-01-06T15:00:00Z',
    allowedActions: ['precheckin'],
  });

  expect(
    await screen.findByText('The time for this visit has passed'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Start pre check-in')).toBeNull();
});

it('links to the submission once pre check-in is done', async () => {
  const { onNavigate } = await renderVisit({
    status: 'PreCheckedIn',
    precheckinAt: '2027-01-09T15:00:00Z',
  });

  await userEvent.press(await screen.findByText('Your pre check-in'));

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'Submission',
    params,
  });
});

it('shows the copy from the cached list when offline', async () => {
  await renderOfflineVisit([buildAppointment()]);

  expect(await screen.findByText('Dr. Maya Okafor')).toBeOnTheScreen();
});

it('says when a cached visit was updated', async () => {
  await renderOfflineVisit([buildAppointment()]);

  expect(await screen.findByText(/Updated/)).toBeOnTheScreen();
});

it('gives no update time for a visit that is not cached', async () => {
  await renderOfflineVisit([]);
  await screen.findByText('This needs a connection');

  expect(screen.queryByText(/Updated/)).toBeNull();
});

describe('opened from a message', () => {
  const MESSAGE = buildMessage();

  const failOnce = response =>
    jest
      .fn()
      .mockRejectedValueOnce(new ApiError('server'))
      .mockResolvedValue(response);

  const renderWithMessage = responses =>
    renderScreen(VisitScreen, {
      params: { ...params, messageId: 'message-1' },
      responses,
    });

  it('shows a skeleton while only the message loads', async () => {
    await renderWithMessage({ [DETAIL_ROUTE]: buildAppointment() });
    await screen.findByText('Dr. Maya Okafor');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('offers Retry when the visit had already failed offline', async () => {
    let navigation;
    const VisitWithNavigation = props => {
      navigation = props.navigation;
      return <VisitWithLoadedList {...props} />;
    };
    await renderScreen(VisitWithNavigation, {
      params,
      responses: {
        'GET /appointments': buildPage([buildAppointment()]),
        [DETAIL_ROUTE]: new ApiError('offline'),
        [MESSAGE_ROUTE]: new ApiError('offline'),
      },
    });
    await screen.findByText('Dr. Maya Okafor');

    await act(() => navigation.setParams({ messageId: 'message-1' }));

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });

  it('loads a failed message on Retry', async () => {
    await renderWithMessage({
      [DETAIL_ROUTE]: buildAppointment(),
      [MESSAGE_ROUTE]: failOnce(MESSAGE),
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(MESSAGE.body)).toBeOnTheScreen();
  });

  it('offers one Retry when the visit fails too', async () => {
    await renderWithMessage({
      [DETAIL_ROUTE]: new ApiError('server'),
      [MESSAGE_ROUTE]: new ApiError('server'),
    });
    await screen.findByText("We couldn't load this");

    expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
  });

  it("loads a failed message on the visit's Retry", async () => {
    await renderWithMessage({
      [DETAIL_ROUTE]: failOnce(buildAppointment()),
      [MESSAGE_ROUTE]: failOnce(MESSAGE),
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(MESSAGE.body)).toBeOnTheScreen();
  });
});
