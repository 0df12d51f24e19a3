import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';
import { pickChangedValues } from '../../utils/formChanges';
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

/** Applies the user's edits to `savedLocation`, which a colleague may have changed meanwhile. */
export const buildLocationRequest = (values, initialValues, savedLocation) => {
  const { coordinates, ...fields } = {
    ...buildLocationFormValues(savedLocation),
    ...pickChangedValues(values, initialValues),
  };
  return { ...fields, ...parseCoordinates(coordinates).coordinates };
};
