const TITLE_PATTERN = /^(dr|prof|mr|mrs|ms|mx)\.?\s+/i;

/** Returns "Ada Quinlan". */
export const formatShortName = ({ firstName, lastName }) =>
  `${firstName} ${lastName}`;

/** Returns "Ada Rose Quinlan". */
export const formatFullName = ({ firstName, middleName, lastName }) =>
  [firstName, middleName, lastName].filter(Boolean).join(' ');

/** Returns "MO" for "Dr. Maya Okafor" and for "Maya Okafor, NP". */
export const getInitials = name => {
  const [nameWithoutSuffix] = name.replace(TITLE_PATTERN, '').split(',');
  const [firstWord, ...otherWords] = nameWithoutSuffix.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
};
