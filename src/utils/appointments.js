import { hasPassed } from './instants';

const ENDED_STATUSES = ['Cancelled', 'Declined', 'NoShow'];
const ACTIONS_BEFORE_CUTOFF = ['cancel', 'reschedule'];

/** Returns the booked time, or the first preferred time of a visit that was never booked. */
export const getStartTime = ({ scheduledAt, preferredSlots }) =>
  scheduledAt ?? preferredSlots[0];

/**
 * Applies the server's deadlines that have passed at `now` to a cached `appointment`. From
 * `closesAt` on, the result has `isClosed` set and allows no action.
 */
export const applyDeadlines = (appointment, now) => {
  const { allowedActions, cancellationCutoffAt, closesAt } = appointment;
  if (closesAt && hasPassed(closesAt, now)) {
    return { ...appointment, isClosed: true, allowedActions: [] };
  }
  if (
    cancellationCutoffAt &&
    now > Date.parse(cancellationCutoffAt) &&
    allowedActions.includes('cancel')
  ) {
    return {
      ...appointment,
      allowedActions: allowedActions
        .filter(action => !ACTIONS_BEFORE_CUTOFF.includes(action))
        .concat('callClinic'),
    };
  }
  return appointment;
};

/** `error` is that of the latest write. It covers a phone whose clock is behind the server's. */
export const isPastCutoff = ({ allowedActions }, error) =>
  allowedActions.includes('callClinic') || error?.code === 'past_cutoff';

/** Returns the status, or 'Expired' if the visit closed before the clinic recorded an outcome. */
export const getDisplayStatus = ({ status, isClosed }) => {
  const hasOutcome = status === 'Arrived' || ENDED_STATUSES.includes(status);
  return isClosed && !hasOutcome ? 'Expired' : status;
};

/** Returns 'upcoming' or 'past'. */
export const getScope = ({ status, isClosed }) =>
  isClosed || ENDED_STATUSES.includes(status) ? 'past' : 'upcoming';

/** Maps each ID to the copy with the highest `version`. The first of equal versions wins. */
export const indexLatestVersions = appointments => {
  const appointmentsById = new Map();
  for (const appointment of appointments) {
    const indexedCopy = appointmentsById.get(appointment.id);
    if (!indexedCopy || appointment.version > indexedCopy.version) {
      appointmentsById.set(appointment.id, appointment);
    }
  }
  return appointmentsById;
};

export const compareStartTimes = (first, second) =>
  Date.parse(getStartTime(first)) - Date.parse(getStartTime(second));

/** Lists the `appointments` that are in `scope` at `now`: upcoming earliest first, past latest first. */
export const listInScope = (appointments, scope, now) => {
  const direction = scope === 'past' ? -1 : 1;
  return Array.from(indexLatestVersions(appointments).values())
    .map(appointment => applyDeadlines(appointment, now))
    .filter(appointment => getScope(appointment) === scope)
    .sort((first, second) => direction * compareStartTimes(first, second));
};
