// The name is always present. A middle name and a group number do not apply to everyone.
const COUNTED_FIELDS_BY_SECTION = {
  name: ['lastName'],
  contact: ['phone', 'email'],
  address: ['addressLine', 'city', 'postcode'],
  insurance: ['insurancePayer', 'memberId'],
  card: ['cardFrontId', 'cardBackId'],
};

/** `firstMissingSection` is undefined for a complete `profile`. */
export const calculateProfileCompleteness = profile => {
  const isFilled = fieldName => Boolean(profile[fieldName]);
  const fieldNames = Object.values(COUNTED_FIELDS_BY_SECTION).flat();
  const filledCount = fieldNames.filter(isFilled).length;

  return {
    percent: Math.round((100 * filledCount) / fieldNames.length),
    firstMissingSection: Object.keys(COUNTED_FIELDS_BY_SECTION).find(
      section => !COUNTED_FIELDS_BY_SECTION[section].every(isFilled),
    ),
  };
};
