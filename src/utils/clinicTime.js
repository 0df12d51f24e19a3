import { TZDate, tzName, tzOffset } from '@date-fns/tz';
import i18next from '../i18n';
import {
  countDaysBetween,
  formatCalendarDate,
  formatWithPattern,
  splitUtcTimestamp,
} from './calendarDate';
import { MINUTE_MS } from './instants';

const RELATIVE_DAY_KEYS = {
  [-1]: 'time.yesterday',
  0: 'time.today',
  1: 'time.tomorrow',
};

/**
 * Returns functions that show instants (ISO strings or timestamps) in the clinic's `timeZone`.
 * A `patternName` is a key of `time.patterns` in the common translations.
 */
export const createClinicTime = (timeZone, deviceTimeZone) => {
  // This takes one Intl call, where formatting a TZDate takes six or more.
  const splitInstant = instant => {
    const date = new Date(instant);
    const offsetMs = Math.round(tzOffset(timeZone, date) * MINUTE_MS);
    return splitUtcTimestamp(date.getTime() + offsetMs);
  };

  const formatInstant = (instant, patternName) => {
    const { calendarDate, wallClockTime } = splitInstant(instant);
    return formatWithPattern(calendarDate, wallClockTime, patternName);
  };

  const getCalendarDate = (instant = Date.now()) =>
    splitInstant(instant).calendarDate;

  // tzName builds a formatter on each call, which takes milliseconds with the phone's polyfill.
  const zoneLabelsByOffset = {};

  /** Returns an abbreviation such as "EST", or '' when the device's clock shows the same time. */
  const getZoneLabel = instant => {
    const date = new Date(instant);
    const offset = tzOffset(timeZone, date);
    if (offset === tzOffset(deviceTimeZone, date)) {
      return '';
    }
    zoneLabelsByOffset[offset] ??= tzName(timeZone, date, 'short');
    return zoneLabelsByOffset[offset];
  };

  /** Returns "10:00 AM" or "10:00 AM EST". */
  const formatTime = instant =>
    `${formatInstant(instant, 'time')} ${getZoneLabel(instant)}`.trim();

  /** Uses `patternName` for a date in this year, and a pattern with the year for any other. */
  const formatDate = (calendarDate, patternName) => {
    const isThisYear =
      calendarDate.slice(0, 4) === getCalendarDate().slice(0, 4);
    return formatCalendarDate(calendarDate, isThisYear ? patternName : 'date');
  };

  /** Returns "Today", "Tomorrow", "Yesterday" or the result of formatDate. */
  const formatRelativeDate = (calendarDate, patternName = 'shortDay') => {
    const relativeKey =
      RELATIVE_DAY_KEYS[countDaysBetween(getCalendarDate(), calendarDate)];
    return relativeKey
      ? i18next.t(relativeKey)
      : formatDate(calendarDate, patternName);
  };

  /** Returns "Today at 10:30 AM" or "Mon, Jan 11 at 10:30 AM". */
  const formatVisitTime = instant =>
    i18next.t('time.dayAtTime', {
      day: formatRelativeDate(getCalendarDate(instant)),
      time: formatTime(instant),
    });

  /** Returns the ISO instant at which the clinic's clocks show `wallClockTime` on `calendarDate`. */
  const convertToInstant = (calendarDate, wallClockTime) => {
    const [year, month, day] = calendarDate.split('-').map(Number);
    const [hour, minute] = wallClockTime.split(':').map(Number);
    const date = new TZDate(year, month - 1, day, hour, minute, timeZone);
    return new Date(date.getTime()).toISOString();
  };

  return {
    formatInstant,
    formatTime,
    formatDate,
    formatRelativeDate,
    formatVisitTime,
    getCalendarDate,
    getZoneLabel,
    convertToInstant,
  };
};
