import { screen, userEvent, waitFor } from '@testing-library/react-native';
import VisitTimeScreen from '../../../src/screens/staff/VisitTimeScreen';
import { ORGANISATION } from '../../support/appointments';
import { pressButton } from '../../support/buttons';
import { renderScreen } from '../../support/renderScreen';
import {
  buildStaffAppointment,
  buildStaffRequest,
} from '../../support/staffAppointments';
import { STAFF_USER } from '../../support/users';

const SLOT = '2027-01-14T14:00:00Z';

const renderTimeForm = (action, appointment) =>
  renderScreen(VisitTimeScreen, {
    user: STAFF_USER,
    params: { appointmentId: 'appointment-1', action },
    responses: {
      'GET /org': ORGANISATION,
      'GET /slots': { items: [SLOT] },
      'GET /staff/appointments/appointment-1': appointment,
    },
  });

jest.useFakeTimers({ now: new Date('2027-01-09T15:00:00Z') });

it('moves the visit with the version that was on screen', async () => {
  const { sendRequest } = await renderTimeForm(
    'move',
    buildStaffAppointment({ version: 3 }),
  );

  await userEvent.press(await screen.findByRole('radio', { name: '9:00 AM' }));
  await pressButton('Move visit');

  await waitFor(() =>
    expect(sendRequest.mock.lastCall[0]).toMatchObject({
      url: '/staff/appointments/appointment-1/move',
      data: { scheduledAt: SLOT, expectedVersion: 3 },
    }),
  );
});

it('warns that a patient without the app will not hear of a move', async () => {
  await renderTimeForm(
    'move',
    buildStaffAppointment({ hasAccount: false, notificationsEnabled: false }),
  );

  expect(await screen.findByText(/^Ada doesn't use the app/)).toBeOnTheScreen();
});

it('shows the times that a request asked for', async () => {
  await renderTimeForm(
    'confirm',
    buildStaffRequest({ preferredSlots: [SLOT] }),
  );

  expect(
    await screen.findByText('Asked for: Thu, Jan 14 at 9:00 AM'),
  ).toBeOnTheScreen();
});

it('shows the current state of a visit that can no longer be moved', async () => {
  await renderTimeForm(
    'move',
    buildStaffAppointment({ status: 'Cancelled', allowedActions: [] }),
  );

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
