import {
  buildFollowUpItems,
  buildTimeOffRange,
  formatTimeOffHours,
} from '../../src/utils/timeOff';

const DATES = { startDate: '2027-03-01', endDate: '2027-03-01' };
const TIMES = { startTime: '13:00', endTime: '17:00' };

describe('buildTimeOffRange', () => {
  it('pads typed dates and leaves out the times of whole days', () => {
    expect(
      buildTimeOffRange({
        startDate: '2027-3-1',
        endDate: '2027-3-1',
        isAllDay: true,
        ...TIMES,
      }),
    ).toEqual(DATES);
  });

  it('includes the times of a partial day', () => {
    expect(buildTimeOffRange({ ...DATES, ...TIMES, isAllDay: false })).toEqual({
      ...DATES,
      ...TIMES,
    });
  });

  it('returns null while a date is incomplete', () => {
    expect(buildTimeOffRange({ ...DATES, endDate: '202-03-01' })).toBeNull();
  });
});

it.each([
  [{ startTime: null, endTime: null }, 'All day'],
  [TIMES, '1:00 PM – 5:00 PM'],
  [{ startTime: null, endTime: '11:00' }, '12:00 AM – 11:00 AM'],
  [{ ...TIMES, endDate: '2027-03-03' }, 'Leaves at 1:00 PM, back at 5:00 PM'],
])('formats the hours of %j as %j', (fields, expectedText) => {
  expect(formatTimeOffHours({ ...DATES, ...fields })).toBe(expectedText);
});

it('groups affected visits with the patients to call first', () => {
  const items = buildFollowUpItems([
    { id: 'with-push', status: 'Cancelled', notificationsEnabled: true },
    { id: 'kept', status: 'Confirmed', notificationsEnabled: false },
    { id: 'without-push', status: 'Cancelled', notificationsEnabled: false },
  ]);

  expect(items.map(item => item.id)).toEqual([
    'call',
    'without-push',
    'stillBooked',
    'kept',
    'notified',
    'with-push',
  ]);
});
