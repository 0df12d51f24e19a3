import i18next from '../../i18n';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import describeActiveValue from '../clinic/describeActiveValue';

const LABEL_KEYS = {
  name: 'clinic:locations.name',
  coordinates: 'clinic:map.coordinates',
};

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

const buildBody = (savedValues, edits) => {
  const { coordinates, ...fields } = { ...savedValues, ...edits };
  return { ...fields, ...parseCoordinates(coordinates).coordinates };
};

const describeValue = (name, value) =>
  name === 'active'
    ? describeActiveValue(value)
    : {
        label: i18next.t(LABEL_KEYS[name] ?? `profile:fields.${name}`),
        text: value,
      };

/** @type {import('../form/useRecordSubmit').RecordAdapter} */
export const locationAdapter = {
  buildFormValues: buildLocationFormValues,
  buildBody,
  describeValue,
};
