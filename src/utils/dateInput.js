// The value of a DateField is `year-month-day` exactly as typed, or '' when all three are empty.

const ISO_DATE_PATTERN = /^(\d{4})\D(\d{1,2})\D(\d{1,2})$/;
const MONTH_FIRST_DATE_PATTERN = /^(\d{1,2})\D(\d{1,2})\D(\d{4})$/;

const DATE_PART_LENGTHS = { month: 2, day: 2, year: 4 };
const MAX_LEADING_DIGITS = { month: 1, day: 3 };

export const splitDateInput = value => {
  const [year = '', month = '', day = ''] = value.split('-');
  return { year, month, day };
};

/** Returns `value` with `partName` set to `text`. A pasted or autofilled whole date sets all parts. */
export const updateDateInput = (value, partName, text) => {
  const completeDate = text
    .trim()
    .replace(MONTH_FIRST_DATE_PATTERN, '$3-$1-$2');
  if (ISO_DATE_PATTERN.test(completeDate)) {
    return completeDate.replace(ISO_DATE_PATTERN, '$1-$2-$3');
  }
  const digits = text.replace(/\D/g, '').slice(0, DATE_PART_LENGTHS[partName]);
  const { year, month, day } = { ...splitDateInput(value), [partName]: digits };
  return year || month || day ? `${year}-${month}-${day}` : '';
};

/** Whether no digit can follow `text` in the 'month' or 'day' part, as with month '3' or '12'. */
export const isDatePartComplete = (partName, text) =>
  text.length === 1
    ? Number(text) > MAX_LEADING_DIGITS[partName]
    : text.length === DATE_PART_LENGTHS[partName];

export const isOnlyYearIncomplete = value => {
  const { year, month, day } = splitDateInput(value);
  return Boolean(month && day) && year.length < DATE_PART_LENGTHS.year;
};

/** Pads the month and day, so that '1956-3-1' becomes the calendar date '1956-03-01'. */
export const normalizeDateInput = value =>
  value.replace(/-(\d)(?!\d)/g, '-0$1');

/** Returns a form's `values` with the field `dob` as a calendar date. */
export const normalizeBirthDate = values => ({
  ...values,
  dob: normalizeDateInput(values.dob),
});
