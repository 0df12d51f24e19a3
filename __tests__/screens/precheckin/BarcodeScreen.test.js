import { act, screen } from '@testing-library/react-native';
import BarcodeScreen from '../../../src/screens/precheckin/BarcodeScreen';
import { HOUR_MS } from '../../support/appointments';
import {
  APPOINTMENT_PATH,
  SUBMITTED_APPOINTMENT,
  findHeading,
} from '../../support/precheckin';
import { renderScreen } from '../../support/renderScreen';

const renderBarcode = fields =>
  renderScreen(BarcodeScreen, {
    params: { appointmentId: SUBMITTED_APPOINTMENT.id },
    responses: {
      [`GET ${APPOINTMENT_PATH}`]: { ...SUBMITTED_APPOINTMENT, ...fields },
    },
  });

it.each([
  [[], true],
  [['inactive'], false],
  [['background'], false],
  [['background', 'active'], true],
])(
  'after app states %j, bright and awake is %s',
  async (appStates, expected) => {
    const { device } = await renderBarcode();
    await screen.findByLabelText('Check-in barcode');

    for (const appState of appStates) {
      await act(() => device.store.setState({ appState }));
    }

    expect(device.store.getState()).toMatchObject({
      isBrightnessMaximized: expected,
      isKeptAwake: expected,
    });
  },
);

it.each([
  [
    'Arrived',
    {
      status: 'Arrived',
      arrivedAt: '2027-01-09T14:41:00Z',
      allowedActions: [],
    },
  ],
  ['This visit was cancelled', { status: 'Cancelled', allowedActions: [] }],
  [
    'No barcode yet',
    { status: 'PreCheckinReady', allowedActions: ['precheckin'] },
  ],
  [
    'The time for this visit has passed',
    { closesAt: new Date(Date.now() - HOUR_MS).toISOString() },
  ],
])('shows "%s" and no code', async (title, fields) => {
  await renderBarcode(fields);

  expect(await findHeading(title)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Check-in barcode')).toBeNull();
});
