import {
  replaceDayIntervals,
  suggestDayIntervals,
  suggestNextInterval,
} from '../../src/utils/weeklyHours';

const buildInterval = (weekday, startTime, endTime) => ({
  locationId: 'location-1',
  weekday,
  startTime,
  endTime,
});

const MONDAY = buildInterval(0, '08:00', '12:00');
const TUESDAY = buildInterval(1, '13:00', '18:00');
const SATURDAY = buildInterval(5, '10:00', '14:00');

it('replaces the intervals of the given weekdays only', () => {
  expect(
    replaceDayIntervals([MONDAY, TUESDAY, SATURDAY], [1, 2], [MONDAY]),
  ).toEqual([
    MONDAY,
    { ...MONDAY, weekday: 1 },
    { ...MONDAY, weekday: 2 },
    SATURDAY,
  ]);
});

it('suggests the nearest earlier working day for a new day', () => {
  expect(
    suggestDayIntervals([MONDAY, TUESDAY, SATURDAY], 3, 'location-2'),
  ).toEqual([TUESDAY]);
});

it('suggests office hours for the first working day', () => {
  expect(suggestDayIntervals([], 0, 'location-2')).toEqual([
    { locationId: 'location-2', startTime: '09:00', endTime: '17:00' },
  ]);
});

it.each([
  ['12:00', '13:00', '17:00'],
  ['12:30', '13:00', '17:00'],
  ['17:00', '18:00', '19:00'],
  ['23:30', '22:00', '23:00'],
])(
  'follows an interval until %s with %s to %s',
  (previousEndTime, startTime, endTime) => {
    expect(
      suggestNextInterval(buildInterval(0, '08:00', previousEndTime)),
    ).toEqual({
      locationId: 'location-1',
      startTime,
      endTime,
    });
  },
);
