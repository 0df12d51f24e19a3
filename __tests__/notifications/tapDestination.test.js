import { getTapDestination } from '../../src/notifications/tapDestination';
import { buildAppointment, LOCATION } from '../support/appointments';

const messageId = 'message-1';
const appointmentId = 'appointment-1';
const VISIT_ROUTE = { name: 'Visit', params: { appointmentId, messageId } };

const buildTap = action => ({ messageId, appointmentId, action });

it('opens a message that is about no visit', () => {
  const tap = { messageId, appointmentId: null, action: null };

  expect(getTapDestination(tap)).toEqual({
    name: 'Message',
    params: { messageId },
  });
});

it.each([null, 'visit'])('opens the visit for action=%s', action => {
  expect(getTapDestination(buildTap(action), buildAppointment())).toEqual(
    VISIT_ROUTE,
  );
});

it.each([
  ['precheckin', 'precheckin', 'Precheckin', { appointmentId }],
  ['barcode', 'showBarcode', 'Barcode', { appointmentId }],
  ['directions', 'directions', 'Directions', { location: LOCATION }],
])('opens the screen of action=%s', (action, allowedAction, name, params) => {
  const appointment = buildAppointment({ allowedActions: [allowedAction] });

  expect(getTapDestination(buildTap(action), appointment)).toEqual({
    name,
    params,
  });
});

it.each(['precheckin', 'barcode', 'directions'])(
  'falls back to the visit when it no longer allows action=%s',
  action => {
    const appointment = buildAppointment({ allowedActions: [] });

    expect(getTapDestination(buildTap(action), appointment)).toEqual(
      VISIT_ROUTE,
    );
  },
);

it('falls back to the visit when it could not be loaded', () => {
  expect(getTapDestination(buildTap('barcode'))).toEqual(VISIT_ROUTE);
});
