// A calendar date is a `YYYY-MM-DD` string and a wall-clock time is `HH:mm`. Neither has a time
// zone, so arithmetic on them uses UTC, which has no skipped hours or days.

import { TZDate } from '@date-fns/tz';
import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import i18next from '../i18n';
import { memoizeByArguments } from './memoize';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const DAY_MS = 24 * 60 * 60 * 1000;

const getUtcTimestamp = (calendarDate, wallClockTime = '00:00') =>
  Date.parse(`${calendarDate}T${wallClockTime}Z`);

// Each operation on a TZDate makes several Intl calls, which are slow with the phone's polyfill.
const parseAsUtc = (calendarDate, wallClockTime) =>
  new TZDate(getUtcTimestamp(calendarDate, wallClockTime), 'UTC');

/** Returns the `calendarDate` and `wallClockTime` of `timestamp` in UTC. */
export const splitUtcTimestamp = timestamp => {
  const [calendarDate, time] = new Date(timestamp).toISOString().split('T');
  return { calendarDate, wallClockTime: time.slice(0, 5) };
};

/** `patternName` is a key of `time.patterns`. */
export const formatWithPattern = memoizeByArguments(
  (calendarDate, wallClockTime, patternName) =>
    format(
      parseAsUtc(calendarDate, wallClockTime),
      i18next.t(`time.patterns.${patternName}`),
    ),
);

export const convertToCalendarDate = date => format(date, 'yyyy-MM-dd');

export const isValidCalendarDate = text => {
  const timestamp = getUtcTimestamp(text);
  // Date.parse rolls 30 February over to March, so the result is compared with the input.
  return (
    CALENDAR_DATE_PATTERN.test(text) &&
    !Number.isNaN(timestamp) &&
    new Date(timestamp).toISOString().startsWith(text)
  );
};

export const formatCalendarDate = (calendarDate, patternName = 'date') =>
  formatWithPattern(calendarDate, '00:00', patternName);

/** Returns "Born Mar 14, 1956". */
export const formatBirthDate = birthDate =>
  i18next.t('profile:born', { date: formatCalendarDate(birthDate) });

export const formatWallClockTime = wallClockTime =>
  formatWithPattern('2000-01-01', wallClockTime, 'time');

export const addCalendarDays = (calendarDate, dayCount) =>
  splitUtcTimestamp(getUtcTimestamp(calendarDate) + dayCount * DAY_MS)
    .calendarDate;

export const countDaysBetween = (startDate, endDate) =>
  (getUtcTimestamp(endDate) - getUtcTimestamp(startDate)) / DAY_MS;

export const calculateAge = (birthDate, today) =>
  differenceInYears(parseAsUtc(today), parseAsUtc(birthDate));
