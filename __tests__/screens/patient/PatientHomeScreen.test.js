import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import PatientHomeScreen from '../../../src/screens/patient/PatientHomeScreen';
import { useConnectionStore } from '../../../src/store/connectionStore';
import {
  HOUR_MS,
  LOCATION,
  ORGANISATION,
  buildAppointment,
} from '../../support/appointments';
import { PROFILE } from '../../support/profile';
import { renderScreen } from '../../support/renderScreen';
import { PATIENT_USER } from '../../support/users';
import { setUpWindow } from '../../support/window';

const renderHome = (appointments, responses) =>
  renderScreen(PatientHomeScreen, {
    deviceState: { pushPermission: 'granted' },
    responses: {
      'GET /appointments': { items: appointments, nextCursor: null },
      ...responses,
    },
  });

const buildStartedVisit = hoursSinceStart =>
  buildAppointment({
    status: 'PreCheckedIn',
    allowedActions: ['showBarcode'],
    scheduledAt: new Date(Date.now() - hoursSinceStart * HOUR_MS).toISOString(),
  });

const findButton = name => screen.findByRole('button', { name });

it('shows skeletons, not the empty state, while loading', async () => {
  await renderScreen(PatientHomeScreen);
  await screen.findByText('Notifications are off');

  expect(screen.getAllByLabelText('Loading')).toHaveLength(3);
  expect(screen.queryByText('Nothing booked yet')).toBeNull();
});

it('offers to request a visit when there is none', async () => {
  await renderHome([]);

  expect(await findButton('Request a visit')).toBeOnTheScreen();
});

it('shows a request as waiting for the clinic', async () => {
  await renderHome([
    buildAppointment({ status: 'Requested', scheduledAt: null }),
  ]);

  expect(await screen.findByText('Waiting for a time')).toBeOnTheScreen();
  expect(
    screen.getByText('1 upcoming · 1 waiting for the clinic'),
  ).toBeOnTheScreen();
});

it('keeps the barcode of a started visit while offline', async () => {
  useConnectionStore.setState({ isDeviceOnline: false });
  await renderHome([buildStartedVisit(1.9)]);

  expect(await findButton('Show barcode')).toBeOnTheScreen();
  expect(screen.getByText(/Your barcode still works/)).toBeOnTheScreen();
});

it('sends a patient who arrived on another day to the front desk', async () => {
  await renderHome([
    buildAppointment({
      status: 'Arrived',
      arrivedAt: new Date().toISOString(),
    }),
  ]);

  expect(
    await screen.findByText(/Please see the front desk/),
  ).toBeOnTheScreen();
});

it('drops a visit that has closed', async () => {
  await renderHome([buildStartedVisit(2.1)]);

  expect(await screen.findByText('Nothing booked yet')).toBeOnTheScreen();
});

it('shows the unread count on Activity Log and the bell', async () => {
  await renderHome([], {
    'GET /messages': {
      items: [{ id: 'message-1', sentAt: '2026-12-30T15:00:00Z' }],
      unreadCount: 2,
    },
  });

  expect(await screen.findByText('2 unread')).toBeOnTheScreen();
  expect(await findButton('Messages, 2 unread')).toBeOnTheScreen();
});

it('loads a failed widget again on Retry', async () => {
  const getProfile = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('server'))
    .mockResolvedValue(PROFILE);
  await renderHome([], { 'GET /profile': getProfile });

  await userEvent.press(await findButton('Retry'));

  expect(await screen.findByText('80% complete')).toBeOnTheScreen();
});

it("calls the next visit's location", async () => {
  const { device } = await renderHome([buildAppointment()]);

  await userEvent.press(await findButton('Call clinic'));

  expect(device.store.getState().openedLinks).toEqual([
    `tel:${LOCATION.phone}`,
  ]);
});

it('asks which location to call when there is no visit', async () => {
  const annex = {
    ...LOCATION,
    id: 'annex',
    name: 'Annex',
    phone: '2025550199',
    active: true,
  };
  const { device } = await renderHome([], {
    'GET /org': {
      ...ORGANISATION,
      locations: [...ORGANISATION.locations, annex],
    },
  });

  await userEvent.press(await findButton('Call clinic'));
  await userEvent.press(await findButton(/Annex/));

  await waitFor(() =>
    expect(device.store.getState().openedLinks).toEqual([`tel:${annex.phone}`]),
  );
});

describe.each([
  { width: 320, fontScale: 1 },
  { width: 390, fontScale: 2 },
])('at width $width and font scale $fontScale', dimensions => {
  setUpWindow(dimensions);

  it("does not truncate the clinic's name", async () => {
    await renderHome([]);
    await screen.findByText('Nothing booked yet');

    expect(screen.getByText(PATIENT_USER.orgName)).not.toHaveProp(
      'numberOfLines',
    );
  });

  it('puts each count of visits on its own line', async () => {
    await renderHome([
      buildAppointment({ status: 'Requested', scheduledAt: null }),
    ]);

    expect(await screen.findByText(/^1 upcoming/)).toHaveProp(
      'children',
      '1 upcoming\n1 waiting for the clinic',
    );
  });
});
