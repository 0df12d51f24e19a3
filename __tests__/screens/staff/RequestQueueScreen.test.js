import { screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import RequestQueueScreen from '../../../src/screens/staff/RequestQueueScreen';
import { renderScreen } from '../../support/renderScreen';
import {
  buildStaffAppointment,
  buildStaffRequest,
  getInstantInHours,
} from '../../support/staffAppointments';
import { STAFF_USER } from '../../support/users';

const renderQueue = (items, responses) =>
  renderScreen(RequestQueueScreen, {
    user: STAFF_USER,
    responses: {
      'GET /staff/appointments': { items, nextCursor: null },
      ...responses,
    },
  });

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

const confirmOnlyTime = async () => {
  await userEvent.press(await screen.findByRole('radio'));
  await pressButton('Confirm');
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('disables Confirm until a time is selected', async () => {
  await renderQueue([buildStaffRequest()]);

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('disables a preferred time that has passed', async () => {
  await renderQueue([
    buildStaffRequest({ preferredSlots: [-1, 24].map(getInstantInHours) }),
  ]);

  expect(await screen.findByRole('radio', { name: /Passed$/ })).toBeDisabled();
});

it('points to Other time when every preferred time has passed', async () => {
  await renderQueue([
    buildStaffRequest({ preferredSlots: [getInstantInHours(-1)] }),
  ]);

  expect(
    await screen.findByText(/^Every preferred time has passed/),
  ).toBeOnTheScreen();
});

it('confirms with the version that was on screen', async () => {
  const request = buildStaffRequest({ version: 4 });
  const { sendRequest } = await renderQueue([request]);

  await confirmOnlyTime();

  expect(sendRequest).toHaveBeenCalledWith(
    expect.objectContaining({
      data: { scheduledAt: request.preferredSlots[0], expectedVersion: 4 },
    }),
  );
});

it('keeps the selected time when confirming fails offline', async () => {
  await renderQueue([buildStaffRequest()], {
    'POST /staff/appointments/appointment-1/confirm': new ApiError('offline'),
  });

  await confirmOnlyTime();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('radio')).toBeChecked();
});

it('requires a reason to decline', async () => {
  await renderQueue([buildStaffRequest()]);
  await pressButton('Decline');
  await userEvent.paste(await screen.findByLabelText('Reason'), '  ');

  await pressButton('Decline request');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

it.each([
  ['Declined consent', { hasDeclinedConsent: true }],
  ['Flagged answer', { hasFlaggedAnswer: true }],
])('shows the %s flag under Confirmed', async (label, fields) => {
  await renderQueue([
    buildStaffAppointment({ status: 'PreCheckedIn', ...fields }),
  ]);

  await userEvent.press(screen.getByRole('tab', { name: 'Confirmed' }));

  expect(await screen.findByText(label)).toBeOnTheScreen();
});
