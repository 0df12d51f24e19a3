// The handlers check nothing: any credentials sign in, and a write stores a fixed result.

const { randomBytes } = require('node:crypto');
const {
  ORGANISATION,
  PRECHECKIN_FORMS,
  REQUESTED_STATE,
  addHours,
  buildAppointment,
} = require('./records');

const SLOT_DAY_OFFSETS = [1, 2, 3, 4, 5, 6, 7];
const SLOT_UTC_HOURS = [17, 18, 19, 22, 23];

const generateToken = () => randomBytes(16).toString('hex');

const getTimestamp = () => new Date().toISOString();

const buildPage = items => ({ items, nextCursor: null });

const countUnread = messages => messages.filter(({ readAt }) => !readAt).length;

const createSession = ({ records }) => ({
  token: generateToken(),
  user: records.user,
});

const updateAppointment = (appointment, changes) =>
  Object.assign(appointment, changes, {
    updatedAt: getTimestamp(),
    version: appointment.version + 1,
  });

const listAppointments = ({ records, query }) => {
  const isPastScope = query.get('scope') === 'past';
  return buildPage(
    records.appointments.filter(({ status }) =>
      isPastScope ? status === 'Cancelled' : status !== 'Cancelled',
    ),
  );
};

const listSlots = ({ query }) => ({
  items: SLOT_DAY_OFFSETS.flatMap(dayOffset =>
    SLOT_UTC_HOURS.map(hour =>
      addHours(query.get('from'), dayOffset * 24 + hour),
    ),
  ),
});

const requestAppointment = ({ records, body: { reason, preferredSlots } }) => {
  const appointment = buildAppointment({ reason, preferredSlots });
  records.appointments.push(appointment);
  return appointment;
};

const rescheduleAppointment = ({ record, body: { reason, preferredSlots } }) =>
  updateAppointment(record, {
    ...REQUESTED_STATE,
    reason,
    preferredSlots,
    rescheduleCount: record.rescheduleCount + 1,
  });

const cancelAppointment = ({ record }) =>
  updateAppointment(record, {
    status: 'Cancelled',
    allowedActions: [],
    checkinToken: null,
  });

const submitPrecheckin = ({ record }) =>
  updateAppointment(record, {
    status: 'PreCheckedIn',
    allowedActions: ['cancel', 'reschedule', 'showBarcode', 'directions'],
    precheckinAt: getTimestamp(),
    checkinToken: { token: generateToken(), expiresAt: record.closesAt },
  });

const scanToken = ({ records: { user, appointments } }) => {
  const [{ id, provider, location, preferredSlots }] = appointments;
  return {
    appointmentId: id,
    patientName: `${user.firstName} ${user.lastName}`,
    providerName: provider.displayName,
    locationName: location.name,
    scheduledAt: preferredSlots[0],
    arrivedAt: getTimestamp(),
    isOtherDay: false,
    isOtherLocation: false,
  };
};

const markMessageRead = ({ records, record }) => {
  record.readAt = getTimestamp();
  return { unreadCount: countUnread(records.messages) };
};

/**
 * Keyed by the method and path in openapi.json. `status` defaults to 200. `handle` returns the
 * response body, and gets `records`, `query`, `body`, and the `record` whose ID is in the path.
 */
const ROUTES = {
  'GET /health': { handle: () => ({ status: 'ok' }) },
  'POST /auth/signup': { status: 201, handle: createSession },
  'POST /auth/signin': { handle: createSession },
  'POST /auth/signout': { status: 204 },
  'GET /auth/me': { handle: ({ records }) => records.user },
  'GET /org': { handle: () => ORGANISATION },
  'POST /org/link': { handle: () => ORGANISATION },
  'GET /profile': { handle: ({ records }) => records.profile },
  'PUT /profile': {
    handle: ({ records, body: { expectedVersion, ...fields } }) =>
      Object.assign(records.profile, fields, {
        updatedAt: getTimestamp(),
        version: records.profile.version + 1,
      }),
  },
  'GET /slots': { handle: listSlots },
  'GET /appointments': { handle: listAppointments },
  'POST /appointments': { status: 201, handle: requestAppointment },
  'GET /appointments/{appointmentId}': { handle: ({ record }) => record },
  'POST /appointments/{appointmentId}/cancel': { handle: cancelAppointment },
  'POST /appointments/{appointmentId}/reschedule': {
    handle: rescheduleAppointment,
  },
  'GET /appointments/{appointmentId}/precheckin': {
    handle: () => PRECHECKIN_FORMS,
  },
  'POST /appointments/{appointmentId}/precheckin': { handle: submitPrecheckin },
  'POST /checkin/scan': { handle: scanToken },
  'GET /messages': {
    handle: ({ records: { messages } }) => ({
      ...buildPage(messages),
      unreadCount: countUnread(messages),
    }),
  },
  'GET /messages/{messageId}': { handle: ({ record }) => record },
  'POST /messages/{messageId}/read': { handle: markMessageRead },
  'GET /device/push-config': { handle: () => ({ vapidPublicKey: null }) },
  'POST /device/push-token': { status: 204 },
  'DELETE /device/push-token': { status: 204 },
};

/** Returns `{ route, record }`, or null if no route matches or its record is absent. */
const matchRoute = (records, method, path) => {
  const route = Object.keys(ROUTES).find(template =>
    new RegExp(`^${template.replace(/{\w+}/, '[^/]+')}$`).test(
      `${method} ${path}`,
    ),
  );
  if (!route?.includes('{')) {
    return route ? { route } : null;
  }
  const [, collectionName, recordId] = path.split('/');
  const record = records[collectionName].find(({ id }) => id === recordId);
  return record ? { route, record } : null;
};

module.exports = { ROUTES, matchRoute };
