import { applyDeadlines, listInScope } from '../../src/utils/appointments';
import { buildAppointment } from '../support/appointments';

const scheduledAt = '2027-01-11T15:00:00Z';
const DAY_BEFORE = Date.parse('2027-01-10T15:00:00Z');
const CLOSING_TIME = Date.parse('2027-01-11T17:00:00Z');

const listIds = (...parameters) =>
  listInScope(...parameters).map(({ id }) => id);

describe('applyDeadlines', () => {
  it.each([
    ['13:00:00', ['cancel', 'reschedule', 'showBarcode']],
    ['13:00:01', ['showBarcode', 'callClinic']],
    ['16:59:59', ['showBarcode', 'callClinic']],
    ['17:00:00', []],
  ])('at %s, a visit at 15:00 allows %j', (time, expectedActions) => {
    const appointment = buildAppointment({
      scheduledAt,
      allowedActions: ['cancel', 'reschedule', 'showBarcode'],
    });

    const result = applyDeadlines(
      appointment,
      Date.parse(`2027-01-11T${time}Z`),
    );

    expect(result.allowedActions).toEqual(expectedActions);
  });

  it('offers no call for a cancelled visit', () => {
    const appointment = buildAppointment({
      scheduledAt,
      status: 'Cancelled',
      allowedActions: [],
    });

    expect(
      applyDeadlines(appointment, Date.parse(scheduledAt)).allowedActions,
    ).toEqual([]);
  });
});

describe('listInScope', () => {
  const earlier = buildAppointment({ id: 'earlier', scheduledAt });
  const later = buildAppointment({
    id: 'later',
    scheduledAt: '2027-01-11T11:00:00-05:00',
  });

  it('orders upcoming visits earliest first', () => {
    expect(listIds([later, earlier], 'upcoming', DAY_BEFORE)).toEqual([
      'earlier',
      'later',
    ]);
  });

  it('orders past visits latest first', () => {
    const now = Date.parse('2027-02-01T00:00:00Z');

    expect(listIds([earlier, later], 'past', now)).toEqual([
      'later',
      'earlier',
    ]);
  });

  it('moves a visit from upcoming to past when it closes', () => {
    expect(listIds([earlier, later], 'upcoming', CLOSING_TIME)).toEqual([
      'later',
    ]);
    expect(listIds([earlier, later], 'past', CLOSING_TIME)).toEqual([
      'earlier',
    ]);
  });

  it('keeps a request upcoming after its preferred time', () => {
    const request = buildAppointment({
      status: 'Requested',
      scheduledAt: null,
      preferredSlots: [scheduledAt],
    });

    expect(listIds([request], 'upcoming', CLOSING_TIME)).toEqual([request.id]);
  });

  it('ignores an older copy of a visit', () => {
    const cancelled = { ...earlier, status: 'Cancelled', version: 2 };

    expect(listIds([earlier, cancelled], 'upcoming', DAY_BEFORE)).toEqual([]);
  });
});
