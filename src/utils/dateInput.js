// The value of a DateField is `year-month-day` exactly as typed, or '' when all three are empty.

const ISO_DATE_PATTERN = /^(\d{4})\D(\d{1,2})\D(\d{1,2})$/;
const MONTH_FIRST_DATE_PATTERN = /^(\d{1,2})\D(\d{1,2})\D(\d{4})$/;

export const DATE_PART_LENGTHS = { month: 2, day: 2, year: 4 };

export const splitDateInput = value => {
  const [year = '', month = '', day = ''] = value.split('-');
  return { year, month, day };
};

/** Returns `value` with `partName` set to `text`. A pasted or autofilled whole date sets all parts. */
export const updateDateInput = (value, partName, text) => {
  const wholeDate = text.trim().replace(MONTH_FIRST_DATE_PATTERN, '$3-$1-$2');
  if (ISO_DATE_PATTERN.test(wholeDate)) {
    return wholeDate.replace(ISO_DATE_PATTERN, '$1-$2-$3');
  }
  const digits = text.replace(/\D/g, '').slice(0, DATE_PART_LENGTHS[partName]);
  const { year, month, day } = { ...splitDateInput(value), [partName]: digits };
  return year || month || day ? `${year}-${month}-${day}` : '';
};

/** Pads the month and day, so that '1956-3-1' becomes the calendar date '1956-03-01'. */
export const normalizeDateInput = value =>
  value.replace(/-(\d)(?!\d)/g, '-0$1');

/** Returns a form's `values` with the field `dob` as a calendar date. */
export const normalizeBirthDate = values => ({
  ...values,
  dob: normalizeDateInput(values.dob),
});
