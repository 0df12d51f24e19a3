import { createClinicTime } from '../../src/utils/clinicTime';
import { findNextVisit, formatCountdown } from '../../src/utils/nextVisit';
import { buildAppointment } from '../support/appointments';

// 10:00 AM in New York.
const SCHEDULED_AT = '2027-01-11T15:00:00Z';

describe('findNextVisit', () => {
  const request = buildAppointment({ status: 'Requested', scheduledAt: null });
  const arrived = buildAppointment({
    status: 'Arrived',
    scheduledAt: SCHEDULED_AT,
  });
  const later = buildAppointment({ scheduledAt: '2027-01-11T16:00:00Z' });

  it.each([
    ['a booked visit before a request', [request, later], '14:00', later],
    ['a request when nothing is booked', [request], '14:00', request],
    ['an attended visit during its slot', [arrived, later], '15:29', arrived],
    ['the following visit after that slot', [arrived, later], '15:30', later],
    ['an attended visit when it is the only one', [arrived], '15:30', arrived],
    ['nothing from an empty list', [], '14:00', undefined],
  ])('picks %s', (_description, appointments, time, expected) => {
    expect(findNextVisit(appointments, Date.parse(`2027-01-11T${time}Z`))).toBe(
      expected,
    );
  });
});

describe('formatCountdown', () => {
  const clinicTime = createClinicTime('America/New_York', 'Europe/London');

  it.each([
    ['2027-01-10T04:00:00Z', 'In 2 days'],
    ['2027-01-10T14:00:00Z', 'In 1 day'],
    ['2027-01-10T15:01:00Z', 'In 23 hours'],
    ['2027-01-11T13:10:00Z', 'In 1 hour'],
    ['2027-01-11T14:11:30Z', 'In 49 min'],
    ['2027-01-11T15:00:30Z', 'Now'],
    ['2027-01-11T15:10:00Z', 'Started 10 min ago'],
  ])('at %s returns "%s"', (now, expected) => {
    expect(formatCountdown(SCHEDULED_AT, Date.parse(now), clinicTime)).toBe(
      expected,
    );
  });
});
