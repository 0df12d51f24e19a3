// These patterns match the server's parse_number.
const PLAIN_NUMBER_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
const GROUPED_NUMBER_PATTERN = /^[+-]?\d{1,3}([, ]\d{3})+(\.\d*)?$/;
const AMBIGUOUS_NUMBER_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

const normalizeNumberText = text =>
  text.normalize('NFKC').replace('\u2212', '-').trim();

/** The comma in "1,200" can be a thousands separator or a decimal comma. */
export const hasAmbiguousComma = text =>
  AMBIGUOUS_NUMBER_PATTERN.test(normalizeNumberText(text));

/** Reads "72.5", "72,5", "1,200.5" and "1 200". Returns null when `text` is not one number. */
export const parseNumberInput = text => {
  const numberText = normalizeNumberText(text);
  if (hasAmbiguousComma(numberText)) {
    return null;
  }
  if (PLAIN_NUMBER_PATTERN.test(numberText)) {
    return Number(numberText.replace(',', '.'));
  }
  return GROUPED_NUMBER_PATTERN.test(numberText)
    ? Number(numberText.replace(/[, ]/g, ''))
    : null;
};
