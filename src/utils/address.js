/** Returns the street on one line and the city and postcode on the next, without empty parts. */
export const formatAddress = ({ addressLine, city, postcode }) =>
  [addressLine, `${city} ${postcode}`.trim()].filter(Boolean).join('\n');
