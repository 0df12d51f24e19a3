const MAX_HEADING_LENGTH = 60;

/** As in the PDF, a short first line without a full stop is a heading when more lines follow. */
const parseParagraph = paragraph => {
  const [firstLine, ...otherLines] = paragraph.split(/\r?\n/);
  const hasHeading =
    otherLines.length > 0 &&
    firstLine.length <= MAX_HEADING_LENGTH &&
    !firstLine.includes('.');
  return hasHeading
    ? { heading: firstLine, text: otherLines.join('\n') }
    : { heading: null, text: paragraph };
};

/** Splits the plain text `body` at its blank lines. */
export const splitConsentParagraphs = body =>
  body
    .trim()
    .split(/\r?\n\s*\n/)
    .map(parseParagraph);
