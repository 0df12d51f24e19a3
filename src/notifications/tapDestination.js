import { CommonActions, StackActions } from '@react-navigation/native';

const ROUTES_BY_ACTION = {
  precheckin: { name: 'Precheckin', requiredAction: 'precheckin' },
  barcode: { name: 'Barcode', requiredAction: 'showBarcode' },
  directions: { name: 'Directions', requiredAction: 'directions' },
};

/**
 * Returns the route `name` and `params` for `tap`, a PushOpenEvent. An action falls back to the
 * visit unless `appointment` is known and still allows it.
 */
export const getTapDestination = (tap, appointment) => {
  const { messageId, appointmentId, action } = tap;
  if (!appointmentId) {
    return { name: 'Message', params: { messageId } };
  }
  const route = ROUTES_BY_ACTION[action];
  if (!route || !appointment?.allowedActions.includes(route.requiredAction)) {
    return { name: 'Visit', params: { appointmentId, messageId } };
  }
  const { location } = appointment;
  return {
    name: route.name,
    params: action === 'directions' ? { location } : { appointmentId },
  };
};

/** `navigate` reuses a screen of the same name, with its state, so another visit is pushed. */
export const buildTapAction = ({ name, params }, currentRoute) =>
  params.appointmentId === currentRoute.params?.appointmentId
    ? CommonActions.navigate(name, params)
    : StackActions.push(name, params);
