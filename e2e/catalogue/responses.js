// JSON.parse revivers that turn the demo data's responses into extreme ones.

const SUFFIXES_BY_KEY = {
  firstName: '-Wilhelmina',
  lastName: '-Featherstonehaugh',
  displayName: '-Vanderhoeven',
  specialty: ' and adolescent endocrinology',
  name: ' and Community Outpatient Center',
  orgName: ' and Community Outpatient Center',
  locationName: ' and Community Outpatient Center',
  addressLine: ', Building C, Apartment 1204',
  insurancePayer: ' of Northern California Preferred',
  reason: ', and questions about the medicines that the hospital prescribed',
  title: ' for outpatient and telehealth appointments',
  text: ' Include anything from the last twelve months, even if it seemed minor.',
};

/** Keeps the start of each value, by which the steps find a record. */
export const lengthenText = (key, value) =>
  value && typeof value === 'string'
    ? value + (SUFFIXES_BY_KEY[key] ?? '')
    : value;

export const removeListItems = (key, value) => {
  if (key === 'items') {
    return [];
  }
  if (key === 'nextCursor') {
    return null;
  }
  return key.endsWith('Count') ? 0 : value;
};
