import i18next from '../i18n';
import { formatWallClockTime, isValidCalendarDate } from './calendarDate';
import { normalizeDateInput } from './dateInput';
import { formatTimeRange } from './weeklyHours';

const FOLLOW_UPS = ['call', 'stillBooked', 'notified'];

/** Returns the API's range for the time off form's values, or null while a date is incomplete. */
export const buildTimeOffRange = ({
  isAllDay,
  startTime,
  endTime,
  ...values
}) => {
  const startDate = normalizeDateInput(values.startDate);
  const endDate = normalizeDateInput(values.endDate);
  if (!isValidCalendarDate(startDate) || !isValidCalendarDate(endDate)) {
    return null;
  }
  return isAllDay
    ? { startDate, endDate }
    : { startDate, endDate, startTime, endTime };
};

/** `formatDate` formats one calendar date. */
export const formatTimeOffDates = ({ startDate, endDate }, formatDate) =>
  startDate === endDate
    ? formatDate(startDate)
    : i18next.t('clinic:range', {
        start: formatDate(startDate),
        end: formatDate(endDate),
      });

/** The API gives midnight as a null `startTime` or `endTime`. */
export const formatTimeOffHours = timeOff => {
  if (!timeOff.startTime && !timeOff.endTime) {
    return i18next.t('clinic:timeOff.allDay');
  }
  const startTime = timeOff.startTime ?? '00:00';
  const endTime = timeOff.endTime ?? '00:00';
  return timeOff.startDate === timeOff.endDate
    ? formatTimeRange({ startTime, endTime })
    : i18next.t('clinic:timeOff.multiDayHours', {
        start: formatWallClockTime(startTime),
        end: formatWallClockTime(endTime),
      });
};

const getFollowUp = visit => {
  if (visit.status !== 'Cancelled') {
    return 'stillBooked';
  }
  return visit.notificationsEnabled ? 'notified' : 'call';
};

/**
 * Groups the `visits` that time off affects by what staff must do, most urgent first. Each group is
 * a title item `{ id, followUp, count }`, followed by items `{ id, followUp, visit }`.
 */
export const buildFollowUpItems = visits =>
  FOLLOW_UPS.flatMap(followUp => {
    const items = visits
      .filter(visit => getFollowUp(visit) === followUp)
      .map(visit => ({ id: visit.id, followUp, visit }));
    return items.length > 0
      ? [{ id: followUp, followUp, count: items.length }, ...items]
      : [];
  });
