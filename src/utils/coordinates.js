const DECIMAL = '(-?\\d+\\.\\d+)';
// In order of priority: a link's pin comes before the centre of its viewport.
const LINK_PATTERNS = [
  `!3D${DECIMAL}!4D${DECIMAL}`,
  `MLAT=${DECIMAL}&MLON=${DECIMAL}`,
  `[?&](?:LL|Q|QUERY|COORDINATE|DESTINATION)=${DECIMAL},[+ ]?${DECIMAL}`,
  `(?:GEO:|[/@])${DECIMAL},[+ ]?${DECIMAL}`,
  `#MAP=\\d+/${DECIMAL}/${DECIMAL}`,
].map(source => new RegExp(source));

const NUMBER = '(\\d+(?:[.,]\\d+)?)';
/** Captures the sign, degrees, minutes and seconds. */
const ANGLE = `([+-]?)${NUMBER} ?(?:° ?(?:${NUMBER} ?' ?(?:${NUMBER} ?")?)?)?`;
const PAIR_PATTERN = new RegExp(`^${ANGLE} ?([NS]?)[,; ]+${ANGLE} ?([EW]?)$`);
const LEADING_HEMISPHERES_PATTERN = /^([NS]) ?(.+?)[,; ]+([EW]) ?(.+)$/;

const normalizeCoordinateText = text =>
  text
    .toUpperCase()
    .replace(/[()\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/%2C/g, ',')
    .replace(/(?:%20|\s)+/g, ' ')
    .trim();

const parseDecimal = (text = '0') => Number(text.replace(',', '.'));

const convertAngle = ([sign, degrees, minutes, seconds, hemisphere]) => {
  const magnitude =
    parseDecimal(degrees) +
    parseDecimal(minutes) / 60 +
    parseDecimal(seconds) / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return isNegative ? -magnitude : magnitude;
};

const parseLink = text =>
  LINK_PATTERNS.map(pattern => pattern.exec(text))
    .find(Boolean)
    ?.slice(1)
    .map(Number);

const parsePair = text => {
  const match = PAIR_PATTERN.exec(
    text.replace(LEADING_HEMISPHERES_PATTERN, '$2$1 $4$3'),
  );
  const angles = match && [match.slice(1, 6), match.slice(6)].map(convertAngle);
  // Whole degrees cannot locate a building, and "37,77" is one number with a decimal comma.
  return angles?.every(Number.isInteger) ? null : angles;
};

/** Six decimal places are about 0.1 m. */
const roundAngle = angle => Number(angle.toFixed(6));

/**
 * Reads decimal degrees, degrees with minutes and seconds, or a map link. Returns `{ coordinates }`
 * with `lat` and `lng`, or `{ errorCode }` with 'unreadable', 'linkWithoutCoordinates' or
 * 'outOfRange'.
 */
export const parseCoordinates = input => {
  const text = normalizeCoordinateText(input);
  const isLink = /HTTPS?:|GEO:|\.[A-Z]+\//.test(text);
  const angles = isLink ? parseLink(text) : parsePair(text);
  if (!angles) {
    return { errorCode: isLink ? 'linkWithoutCoordinates' : 'unreadable' };
  }
  const [lat, lng] = angles.map(roundAngle);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? { coordinates: { lat, lng } }
    : { errorCode: 'outOfRange' };
};

export const formatCoordinates = ({ lat, lng }) => `${lat}, ${lng}`;
