// Weekly hours are a list of `{ locationId, weekday, startTime, endTime }`. Weekday 0 is Monday.

import i18next from '../i18n';
import { formatWallClockTime } from './calendarDate';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const MONDAY_TO_FRIDAY = WEEKDAYS.slice(0, 5);

const DEFAULT_START_HOUR = 9;
const DEFAULT_END_HOUR = 17;
const LATEST_START_HOUR = 22;

const buildInterval = (locationId, startHour, endHour) => {
  const formatHour = hour => `${String(hour).padStart(2, '0')}:00`;
  return {
    locationId,
    startTime: formatHour(startHour),
    endTime: formatHour(endHour),
  };
};

export const formatWeekday = weekday => i18next.t(`clinic:weekdays.${weekday}`);

export const formatTimeRange = ({ startTime, endTime }) =>
  i18next.t('clinic:range', {
    start: formatWallClockTime(startTime),
    end: formatWallClockTime(endTime),
  });

/**
 * Returns a label or null for each of a day's `intervals`. A run of intervals at one location names
 * it once, after the last of them. `locations` are the clinic's active ones.
 */
export const listLocationLabels = (intervals, locations) =>
  intervals.map(({ locationId }, index) => {
    if (intervals[index + 1]?.locationId === locationId) {
      return null;
    }
    const location = locations.find(({ id }) => id === locationId);
    if (!location) {
      return i18next.t('clinic:hours.inactiveLocation');
    }
    return locations.length > 1 ? location.name : null;
  });

/** Returns a day's `intervals` as one line of text. */
export const formatDayIntervals = (intervals, locations) => {
  const ranges = listLocationLabels(intervals, locations).map(
    (location, index) => {
      const range = formatTimeRange(intervals[index]);
      return location
        ? i18next.t('clinic:hours.rangeAtLocation', { range, location })
        : range;
    },
  );
  return ranges.join(', ') || i18next.t('clinic:hours.notWorking');
};

export const listDayIntervals = (weeklyHours, weekday) =>
  weeklyHours.filter(interval => interval.weekday === weekday);

/** Returns `weeklyHours`, ordered by weekday, with `intervals` on each of `weekdays`. */
export const replaceDayIntervals = (weeklyHours, weekdays, intervals) =>
  WEEKDAYS.flatMap(weekday =>
    weekdays.includes(weekday)
      ? intervals.map(interval => ({ ...interval, weekday }))
      : listDayIntervals(weeklyHours, weekday),
  );

/** Returns the intervals of the nearest earlier working day, or office hours at `locationId`. */
export const suggestDayIntervals = (weeklyHours, weekday, locationId) => {
  const earlierInterval = weeklyHours.findLast(
    interval => interval.weekday < weekday,
  );
  return earlierInterval
    ? listDayIntervals(weeklyHours, earlierInterval.weekday)
    : [buildInterval(locationId, DEFAULT_START_HOUR, DEFAULT_END_HOUR)];
};

/** Returns an interval at the same location that starts on the next full hour after `endTime`. */
export const suggestNextInterval = ({ locationId, endTime }) => {
  const startHour = Math.min(parseInt(endTime, 10) + 1, LATEST_START_HOUR);
  const endHour = Math.max(startHour + 1, DEFAULT_END_HOUR);
  return buildInterval(locationId, startHour, endHour);
};
