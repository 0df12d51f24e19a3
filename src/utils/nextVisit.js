import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import i18next from '../i18n';
import { countDaysBetween } from './calendarDate';
import { hasPassed } from './instants';

/**
 * Picks the visit for Home from the upcoming `appointments`, which are earliest first. A booked
 * visit comes before a request, and an attended one gives way to any other once its slot ends.
 */
export const findNextVisit = (appointments, now) => {
  const activeAppointments = appointments.filter(
    ({ status, endsAt }) => status !== 'Arrived' || !hasPassed(endsAt, now),
  );
  return (
    activeAppointments.find(({ scheduledAt }) => scheduledAt) ??
    activeAppointments[0] ??
    appointments[0]
  );
};

/** A barcode is valid from its issue, so a kiosk also accepts it days before the visit. */
export const hasArrivedOnOtherDay = (
  { arrivedAt, scheduledAt },
  { getCalendarDate },
) =>
  Boolean(arrivedAt) &&
  getCalendarDate(arrivedAt) !== getCalendarDate(scheduledAt);

/** Returns "In 2 days", "In 49 min" or the like. Hours round down, so that nobody is late. */
export const formatCountdown = (scheduledAt, now, { getCalendarDate }) => {
  const translateCountdown = (key, count) =>
    i18next.t(`home:countdown.${key}`, { count });
  const hourCount = differenceInHours(scheduledAt, now);
  const minuteCount = differenceInMinutes(scheduledAt, now, {
    roundingMethod: 'ceil',
  });

  if (hourCount >= 24) {
    return translateCountdown(
      'days',
      countDaysBetween(getCalendarDate(now), getCalendarDate(scheduledAt)),
    );
  }
  if (hourCount >= 1) {
    return translateCountdown('hours', hourCount);
  }
  if (minuteCount >= 1) {
    return translateCountdown('minutes', minuteCount);
  }
  return minuteCount === 0
    ? translateCountdown('now')
    : translateCountdown('started', -minuteCount);
};
