// A calendar date is a `YYYY-MM-DD` string and a wall-clock time is `HH:mm`. Neither has a time
// zone, so arithmetic on them uses UTC, which has no skipped hours or days.

import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import i18next from '../i18n';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const parseAsUtc = (calendarDate, wallClockTime = '00:00') =>
  new TZDate(`${calendarDate}T${wallClockTime}Z`, 'UTC');

/** Formats a Date or TZDate in its own zone. `patternName` is a key of `time.patterns`. */
export const formatWithPattern = (date, patternName) =>
  format(date, i18next.t(`time.patterns.${patternName}`));

export const convertToCalendarDate = date => format(date, 'yyyy-MM-dd');

export const isValidCalendarDate = text => {
  const timestamp = Date.parse(`${text}T00:00Z`);
  // Date.parse rolls 30 February over to March, so the result is compared with the input.
  return (
    CALENDAR_DATE_PATTERN.test(text) &&
    !Number.isNaN(timestamp) &&
    new Date(timestamp).toISOString().startsWith(text)
  );
};

export const formatCalendarDate = (calendarDate, patternName = 'date') =>
  formatWithPattern(parseAsUtc(calendarDate), patternName);

/** Returns "Born Mar 14, 1956". */
export const formatBirthDate = birthDate =>
  i18next.t('profile:born', { date: formatCalendarDate(birthDate) });

export const formatWallClockTime = wallClockTime =>
  formatWithPattern(parseAsUtc('2000-01-01', wallClockTime), 'time');

export const addCalendarDays = (calendarDate, dayCount) =>
  convertToCalendarDate(addDays(parseAsUtc(calendarDate), dayCount));

export const countDaysBetween = (startDate, endDate) =>
  differenceInCalendarDays(parseAsUtc(endDate), parseAsUtc(startDate));

export const calculateAge = (birthDate, today) =>
  differenceInYears(parseAsUtc(today), parseAsUtc(birthDate));
