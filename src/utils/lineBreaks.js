const NO_BREAK_SPACE = '\u00A0';

/** Stops a line from breaking inside a time such as "10:30 AM" in `text`. */
export const preventTimeBreak = text =>
  text.replace(/(\d:\d\d) /g, `$1${NO_BREAK_SPACE}`);
