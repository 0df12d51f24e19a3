import {
  buildDayItems,
  buildRequestItems,
  findMainAction,
  getDaySection,
  listFlags,
} from '../../src/utils/frontDesk';
import {
  buildStaffAppointment,
  buildStaffRequest,
  getInstantInHours,
} from '../support/staffAppointments';

const buildVisitAtTen = fields =>
  buildStaffAppointment({ scheduledAt: '2027-01-11T10:00Z', ...fields });
const parseTime = time => Date.parse(`2027-01-11T${time}Z`);

it.each([
  [{ status: 'PreCheckedIn' }, '09:59', 'expected'],
  [{ status: 'PreCheckedIn' }, '10:00', 'late'],
  [{ status: 'PreCheckedIn' }, '12:00', 'missed'],
  [{ status: 'Arrived' }, '10:29', 'waiting'],
  [{ status: 'Arrived' }, '10:30', 'arrived'],
  [{ status: 'Arrived', arrivedOnOtherDay: true }, '09:00', 'otherDay'],
  [{ status: 'NoShow' }, '10:10', 'noShow'],
])(
  'getDaySection puts a 10:00 visit with %j at %s in %s',
  (fields, time, expected) => {
    expect(getDaySection(buildVisitAtTen(fields), parseTime(time))).toBe(
      expected,
    );
  },
);

it('buildDayItems lists the waiting room first and omits empty sections', () => {
  const appointments = [
    buildVisitAtTen({ id: 'visit-1' }),
    buildVisitAtTen({ id: 'visit-2', status: 'Arrived' }),
  ];

  const items = buildDayItems(appointments, parseTime('09:50'));

  expect(items.map(item => item.id)).toEqual([
    'waiting',
    'visit-2',
    'expected',
    'visit-1',
  ]);
});

it.each([
  [{ hasDeclinedConsent: true }, false, ['declinedConsent']],
  [{ hasFlaggedAnswer: true }, false, ['flaggedAnswer']],
  [{ arrivedOnOtherDay: true }, false, ['otherDay']],
  [{ arrivedAtOtherLocation: true }, false, ['otherLocation']],
  [{ status: 'Arrived' }, true, ['formsNotDone']],
  [{ status: 'Arrived', precheckinAt: '2027-01-10T10:00Z' }, true, []],
  [{ status: 'Cancelled' }, true, []],
])('listFlags for %j with isToday=%s is %j', (fields, isToday, expected) => {
  expect(listFlags(buildVisitAtTen(fields), isToday)).toEqual(expected);
});

it.each([
  [['confirm', 'decline'], false, 'confirm'],
  [['openPrecheckin', 'arrive'], false, 'openPrecheckin'],
  [['openPrecheckin', 'arrive'], true, 'arrive'],
  [['arrive', 'move'], false, undefined],
])(
  'findMainAction of %j with isToday=%s is %s',
  (allowedActions, isToday, expected) => {
    expect(findMainAction({ allowedActions }, isToday)).toBe(expected);
  },
);

it('buildRequestItems keeps the position of a selected request that left the queue', () => {
  const [first, selected, last] = [1, 2, 3].map(hours =>
    buildStaffRequest({
      id: `request-${hours}`,
      preferredSlots: [getInstantInHours(hours)],
    }),
  );

  expect(buildRequestItems([first, last], selected)).toEqual([
    first,
    { ...selected, hasLeftQueue: true },
    last,
  ]);
});
