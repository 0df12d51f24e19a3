import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';
import { formatPhoneNumber } from '../../utils/phoneNumber';

/** The form is empty without a `location`. */
export const buildLocationFormValues = location => ({
  name: location?.name ?? '',
  addressLine: location?.addressLine ?? '',
  city: location?.city ?? '',
  postcode: location?.postcode ?? '',
  phone: location ? formatPhoneNumber(location.phone) : '',
  coordinates: location ? formatCoordinates(location) : '',
  active: location?.active ?? true,
});

export const buildLocationRequest = ({ coordinates, ...values }) => ({
  ...values,
  ...parseCoordinates(coordinates).coordinates,
});
