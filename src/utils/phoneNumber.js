const NORTH_AMERICAN_PATTERN = /^(\+1)?([2-9]\d{2})(\d{3})(\d{4})$/;

/** Groups a normalized North American number. Any other number is returned unchanged. */
export const formatPhoneNumber = phone =>
  phone.replace(NORTH_AMERICAN_PATTERN, '$1 ($2) $3-$4').trim();
