import { screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import TimeTile from '../../../src/components/frontDesk/TimeTile';
import TodayScreen from '../../../src/screens/staff/TodayScreen';
import { ORGANISATION } from '../../support/appointments';
import { pressButton } from '../../support/buttons';
import { buildPage } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { buildStaffAppointment } from '../../support/staffAppointments';
import { advanceTime } from '../../support/timers';
import { STAFF_USER } from '../../support/users';

// Each render of a visit's card renders one TimeTile.
jest.mock('../../../src/components/frontDesk/TimeTile', () =>
  jest.fn(
    jest.requireActual('../../../src/components/frontDesk/TimeTile').default,
  ),
);

const buildInstant = time => `2027-01-11T${time}:00-05:00`;

const VISIT = buildStaffAppointment({ scheduledAt: buildInstant('10:30') });

const renderToday = (time, listResponse, responses) => {
  jest.useFakeTimers({ now: Date.parse(buildInstant(time)) });
  return renderScreen(TodayScreen, {
    user: STAFF_USER,
    responses: { 'GET /staff/appointments': listResponse, ...responses },
  });
};

afterEach(() => jest.useRealTimers());

it.each([
  ['09:20', 'Just arrived'],
  ['09:36', 'Waiting 16 min'],
  ['10:25', 'Waiting 1 h 5 min'],
  ['11:00', 'Arrived 9:20 AM'],
])(
  'at %s, describes a 09:20 arrival for 10:30 as "%s"',
  async (time, expected) => {
    const visit = {
      ...VISIT,
      status: 'Arrived',
      arrivedAt: buildInstant('09:20'),
    };

    await renderToday(time, buildPage([visit]));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

it('says how late a patient is', async () => {
  await renderToday('10:42', buildPage([VISIT]));

  expect(await screen.findByText('12 min late')).toBeOnTheScreen();
});

it('marks a visit that closed without an arrival as a no-show, with Undo', async () => {
  const visit = { ...VISIT, allowedActions: ['arrive', 'noShow'] };
  await renderToday('12:31', buildPage([visit]), {
    'POST /staff/appointments/appointment-1/no-show': {
      ...visit,
      status: 'NoShow',
    },
  });

  await pressButton('Mark no-show: Ada Quinlan');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it("does not render another visit's card again after an arrival", async () => {
  const otherVisit = {
    ...VISIT,
    id: 'appointment-2',
    scheduledAt: buildInstant('11:00'),
    patient: { ...VISIT.patient, firstName: 'Ben' },
  };
  let visit = VISIT;
  await renderToday('10:00', () => buildPage([visit, otherVisit]), {
    'POST /staff/appointments/appointment-1/arrive': () =>
      (visit = {
        ...VISIT,
        status: 'Arrived',
        arrivedAt: buildInstant('10:00'),
      }),
  });
  await screen.findByText('Ben Quinlan');
  TimeTile.mockClear();

  await pressButton('Mark arrived: Ada Quinlan');
  await screen.findByText('Just arrived');

  const instants = TimeTile.mock.calls.map(([props]) => props.instant);
  expect(instants).toEqual([VISIT.scheduledAt]);
});

it('points a clinic without bookable hours to its set-up', async () => {
  await renderToday('10:00', buildPage([]), {
    'GET /org': { ...ORGANISATION, providers: [] },
  });

  expect(
    await screen.findByRole('button', { name: 'Open Clinic' }),
  ).toBeOnTheScreen();
});

it("advances to the next day at the clinic's midnight", async () => {
  await renderToday('23:59', buildPage([]));

  await advanceTime(60000);

  expect(screen.getByText('Tuesday, January 12')).toBeOnTheScreen();
});

it('opens the scanner from Scan', async () => {
  const { onNavigate } = await renderToday('10:00', buildPage([]));

  await userEvent.press(screen.getByRole('button', { name: 'Scan' }));

  expect(onNavigate.mock.lastCall[0].payload.name).toBe('StaffScan');
});

it.each([
  ['offline', 'This needs a connection'],
  ['server', "We couldn't load this"],
])('shows the %s error state', async (kind, title) => {
  await renderToday('10:00', new ApiError(kind));

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
