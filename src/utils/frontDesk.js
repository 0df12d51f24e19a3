import { compareStartTimes } from './appointments';
import { hasPassed } from './instants';

const STATUSES_THAT_NEED_FORMS = ['Confirmed', 'PreCheckinReady', 'Arrived'];
const DAY_SECTIONS = [
  'waiting',
  'otherDay',
  'late',
  'expected',
  'arrived',
  'missed',
  'noShow',
];

export const isMissingForms = ({ status, precheckinAt }) =>
  !precheckinAt && STATUSES_THAT_NEED_FORMS.includes(status);

/** Returns 'atDesk', 'notOpen' or 'open' for a visit's detail that satisfies isMissingForms. */
export const getMissingFormsState = ({ status, hasAccount }) => {
  if (status === 'Arrived' || !hasAccount) {
    return 'atDesk';
  }
  return status === 'Confirmed' ? 'notOpen' : 'open';
};

/** Lists the names of a visit's flags. Missing forms count only when the visit `isToday`. */
export const listFlags = (appointment, isToday) => {
  const flags = {
    declinedConsent: appointment.hasDeclinedConsent,
    flaggedAnswer: appointment.hasFlaggedAnswer,
    formsNotDone: isToday && isMissingForms(appointment),
    otherDay: appointment.arrivedOnOtherDay,
    otherLocation: appointment.arrivedAtOtherLocation,
  };
  return Object.keys(flags).filter(name => flags[name]);
};

/** Returns the member of DAY_SECTIONS that holds a booked visit at `now`. */
export const getDaySection = (appointment, now) => {
  const { status, scheduledAt, endsAt, closesAt, arrivedOnOtherDay } =
    appointment;
  if (status === 'NoShow') {
    return 'noShow';
  }
  if (arrivedOnOtherDay) {
    return 'otherDay';
  }
  if (status === 'Arrived') {
    return hasPassed(endsAt, now) ? 'arrived' : 'waiting';
  }
  if (hasPassed(closesAt, now)) {
    return 'missed';
  }
  return hasPassed(scheduledAt, now) ? 'late' : 'expected';
};

/** Returns a 'title' item for each non-empty section, followed by its 'visit' items. */
export const buildDayItems = (appointments, now) =>
  DAY_SECTIONS.flatMap(section => {
    const visitItems = appointments
      .filter(appointment => getDaySection(appointment, now) === section)
      .map(appointment => ({ type: 'visit', id: appointment.id, appointment }));
    return visitItems.length > 0
      ? [{ type: 'title', id: section }, ...visitItems]
      : [];
  });

/** Returns the allowed action that a visit's card offers in the day's list, or undefined. */
export const findDayAction = (appointment, isToday, now) => {
  const isMissed = getDaySection(appointment, now) === 'missed';
  return appointment.allowedActions.find(action =>
    isMissed ? action === 'noShow' : isToday && action === 'arrive',
  );
};

/** Returns the allowed action that moves the visit forward, or undefined. */
export const findMainAction = ({ allowedActions }, isToday) =>
  ['confirm', isToday ? 'arrive' : 'openPrecheckin'].find(action =>
    allowedActions.includes(action),
  );

/**
 * Lists the open requests among `appointments`. If `selectedAppointment` is no longer one of them,
 * it keeps its position, with `hasLeftQueue` set.
 */
export const buildRequestItems = (appointments, selectedAppointment) => {
  const requests = appointments.filter(({ status }) => status === 'Requested');
  if (
    !selectedAppointment ||
    requests.some(({ id }) => id === selectedAppointment.id)
  ) {
    return requests;
  }
  return [{ ...selectedAppointment, hasLeftQueue: true }, ...requests].sort(
    compareStartTimes,
  );
};
