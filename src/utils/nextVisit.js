import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import i18next from '../i18n';
import { countDaysBetween } from './calendarDate';

/**
 * Picks the visit for Home from the upcoming `appointments`, which are earliest first. A booked
 * visit comes before a request, and an attended one gives way to any other once its slot ends.
 */
export const findNextVisit = (appointments, now) => {
  const unfinished = appointments.filter(
    ({ status, endsAt }) => status !== 'Arrived' || now < Date.parse(endsAt),
  );
  return (
    unfinished.find(({ scheduledAt }) => scheduledAt) ??
    unfinished[0] ??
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
  const translate = (key, count) =>
    i18next.t(`home:countdown.${key}`, { count });
  const hourCount = differenceInHours(scheduledAt, now);
  const minuteCount = differenceInMinutes(scheduledAt, now, {
    roundingMethod: 'ceil',
  });

  if (hourCount >= 24) {
    return translate(
      'days',
      countDaysBetween(getCalendarDate(now), getCalendarDate(scheduledAt)),
    );
  }
  if (hourCount >= 1) {
    return translate('hours', hourCount);
  }
  if (minuteCount >= 1) {
    return translate('minutes', minuteCount);
  }
  return minuteCount === 0
    ? translate('now')
    : translate('started', -minuteCount);
};
