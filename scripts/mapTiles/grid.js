/** The square of tiles that is drawn around each location. Sizes are in dp. */
const ZOOM = 16;
const TILE_SIZE = 256;
const TILES_PER_SIDE = 3;
const GRID_SIZE = TILE_SIZE * TILES_PER_SIDE;
const PIXEL_RATIO = 2;
const MAX_MERCATOR_LATITUDE = 85;

const COORDINATES_PATTERN = /^([+-]?\d+(?:\.\d+)?),([+-]?\d+(?:\.\d+)?)$/;

const parseLocation = text => {
  const match = COORDINATES_PATTERN.exec(text);
  if (!match) {
    throw new Error(`location="${text}" is not <lat,lng> in decimal degrees`);
  }
  const [lat, lng] = match.slice(1).map(Number);
  if (Math.abs(lat) > MAX_MERCATOR_LATITUDE || Math.abs(lng) > 180) {
    throw new Error(
      `location="${text}" is out of range: lat comes first and is within ±${MAX_MERCATOR_LATITUDE}, lng is within ±180`,
    );
  }
  return { lat, lng };
};

/** Map apps copy "lat, lng" with a space, which the shell splits into two arguments. */
const parseLocations = commandArguments =>
  commandArguments
    .join(' ')
    .trim()
    .replace(/\s*,\s*/g, ',')
    .split(/\s+/)
    .map(parseLocation);

/** Returns [west, south, east, north], with a margin so that labels near an edge have their streets. */
const getExtractBounds = ({ lat, lng }) => {
  const lngRadius = (360 / 2 ** ZOOM) * (TILES_PER_SIDE / 2 + 0.5);
  const latRadius = lngRadius * Math.cos((lat * Math.PI) / 180);
  return [lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius];
};

const listGridCells = () =>
  Array.from({ length: TILES_PER_SIDE ** 2 }, (_, index) => ({
    row: Math.floor(index / TILES_PER_SIDE),
    column: index % TILES_PER_SIDE,
  }));

module.exports = {
  GRID_SIZE,
  PIXEL_RATIO,
  TILE_SIZE,
  ZOOM,
  getExtractBounds,
  listGridCells,
  parseLocations,
};
