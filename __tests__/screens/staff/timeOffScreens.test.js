import { screen } from '@testing-library/react-native';
import AddTimeOffScreen from '../../../src/screens/staff/AddTimeOffScreen';
import ProviderScheduleScreen from '../../../src/screens/staff/ProviderScheduleScreen';
import TimeOffScreen from '../../../src/screens/staff/TimeOffScreen';
import { ORGANISATION } from '../../support/appointments';
import { pressButton } from '../../support/buttons';
import { buildPage } from '../../support/mockApi';
import { STAFF_PROVIDER } from '../../support/providers';
import { renderScreen } from '../../support/renderScreen';
import { buildStaffAppointment } from '../../support/staffAppointments';
import { STAFF_USER } from '../../support/users';

const PROVIDER_URL = '/staff/providers/provider-1';
const VISIT = buildStaffAppointment();
const TIME_OFF = {
  id: 'time-off-1',
  startDate: '2099-01-11',
  endDate: '2099-01-11',
  startTime: null,
  endTime: null,
  note: '',
};

jest.useFakeTimers();

it.each(['9:00 AM – 5:00 PM', 'Jan 11, 2099'])(
  "shows %j on the provider's page",
  async expectedText => {
    await renderScreen(ProviderScheduleScreen, {
      user: STAFF_USER,
      params: { providerId: 'provider-1' },
      responses: {
        'GET /org': ORGANISATION,
        [`GET ${PROVIDER_URL}`]: STAFF_PROVIDER,
        [`GET ${PROVIDER_URL}/time-off`]: buildPage([TIME_OFF]),
      },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('asks what happens to a booked visit before it saves time off', async () => {
  await renderScreen(AddTimeOffScreen, {
    user: STAFF_USER,
    params: { provider: STAFF_PROVIDER },
    responses: {
      [`GET ${PROVIDER_URL}/overlapping-visits`]: buildPage([VISIT]),
    },
  });

  await pressButton('Save time off');

  expect(await screen.findByText('Cancel 1 booked visit?')).toBeOnTheScreen();
});

it.each([
  ['2025550143', 'Call (202) 555-0143'],
  ['', /^No phone number/],
])(
  'lists a patient with no notifications and the phone %j as %s',
  async (phone, expectedText) => {
    const visit = {
      ...VISIT,
      status: 'Cancelled',
      notificationsEnabled: false,
      patient: { ...VISIT.patient, phone },
    };

    await renderScreen(TimeOffScreen, {
      user: STAFF_USER,
      params: { provider: STAFF_PROVIDER, timeOff: TIME_OFF },
      responses: {
        'GET /staff/time-off/time-off-1/visits': buildPage([visit]),
      },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
