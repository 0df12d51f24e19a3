import { createOption } from './questions';

export const MAX_OPTION_COUNT = 100;

const LINE_BREAK_PATTERN = /[\n\r\v\f\u2028\u2029]/;
// Word copies its bullet as the private-use character U+F0B7.
const BULLET_PATTERN = /^\s*([•◦▪☐\uf0b7]|[*–-]\s)/;

/** Sets the text of the option `optionId`. Each further line of `text` becomes an option after it. */
export const setOptionText = (options, optionId, text) => {
  const [firstLine = '', ...otherLines] = LINE_BREAK_PATTERN.test(text)
    ? text
        .split(LINE_BREAK_PATTERN)
        .map(line => line.replace(BULLET_PATTERN, '').trim())
        .filter(Boolean)
    : [text];

  return options.flatMap(option =>
    option.id === optionId
      ? [{ ...option, text: firstLine }, ...otherLines.map(createOption)]
      : option,
  );
};
