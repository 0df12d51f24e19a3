import {
  addCalendarDays,
  countDaysBetween,
  formatCalendarDate,
} from '../../src/utils/calendarDate';
import { createClinicTime } from '../../src/utils/clinicTime';

const INSTANT = '2027-01-11T15:00:00Z';
const { DateTimeFormat } = Intl;
const clinicTime = createClinicTime('America/New_York', 'America/New_York');

let formatCount = 0;

jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((...options) => {
  const formatter = new DateTimeFormat(...options);
  return {
    format: date => {
      formatCount += 1;
      return formatter.format(date);
    },
  };
});

it.each([
  ['addCalendarDays', 0, () => addCalendarDays('2027-01-11', 1)],
  ['countDaysBetween', 0, () => countDaysBetween('2027-01-11', '2027-03-15')],
  ['formatCalendarDate', 0, () => formatCalendarDate('2027-01-11')],
  ['getCalendarDate', 1, () => clinicTime.getCalendarDate(INSTANT)],
  ['formatInstant', 1, () => clinicTime.formatInstant(INSTANT, 'time')],
])('repeats %s with %d Intl calls', (_name, expectedCount, runOperation) => {
  runOperation();
  formatCount = 0;

  runOperation();

  expect(formatCount).toBe(expectedCount);
});
