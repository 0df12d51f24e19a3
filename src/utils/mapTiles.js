import {
  MAP_AREAS,
  MAP_AREA_SIZE,
  MAP_TILE_SIZE,
  MAP_ZOOM,
} from '../assets/maps';

const WORLD_SIZE = MAP_TILE_SIZE * 2 ** MAP_ZOOM;
const AREA_RADIUS = MAP_AREA_SIZE / 2;
// A point nearer than this to an area's edge would leave part of a phone's map view blank.
const MIN_EDGE_DISTANCE = 256;

/** Web Mercator, in dp from latitude 0 and longitude 0. `y` grows southward. */
const projectPoint = ({ lat, lng }) => ({
  x: (lng / 360) * WORLD_SIZE,
  y:
    (-Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * WORLD_SIZE,
});

const locateArea = (area, origin) => {
  const center = projectPoint(area.center);
  // Whole dp keep neighbouring tiles from showing a seam.
  const x = Math.round(center.x - origin.x);
  const y = Math.round(center.y - origin.y);
  const edgeDistance = AREA_RADIUS - Math.max(Math.abs(x), Math.abs(y));
  return { tiles: area.tiles, x, y, edgeDistance };
};

/**
 * Returns the bundled map around a point, or null when this build has none.
 * Offsets and sizes are in dp, with the point at (0, 0).
 *
 * @param {{lat: number, lng: number}} point
 * @returns {?{
 *   tiles: {id: string, sources: {light: *, dark: *}, left: number, top: number, size: number}[],
 *   extent: {left: number, top: number, right: number, bottom: number},
 * }}
 */
export const findMapTiles = point => {
  const origin = projectPoint(point);
  const [nearestArea] = MAP_AREAS.map(area => locateArea(area, origin))
    .filter(area => area.edgeDistance >= MIN_EDGE_DISTANCE)
    .sort((first, second) => second.edgeDistance - first.edgeDistance);
  if (!nearestArea) {
    return null;
  }
  const { tiles, x, y } = nearestArea;
  return {
    tiles: tiles.map(tile => ({
      ...tile,
      left: x + tile.left,
      top: y + tile.top,
      size: MAP_TILE_SIZE,
    })),
    extent: {
      left: x - AREA_RADIUS,
      top: y - AREA_RADIUS,
      right: x + AREA_RADIUS,
      bottom: y + AREA_RADIUS,
    },
  };
};

/**
 * Gives each tile of a findMapTiles result its `frame` in a viewport that has the point at its
 * centre. The tiles are enlarged when they would not cover the viewport.
 */
export const layOutTiles = ({ tiles, extent }, { width, height }) => {
  const scale = Math.max(
    1,
    width / 2 / Math.min(-extent.left, extent.right),
    height / 2 / Math.min(-extent.top, extent.bottom),
  );
  return tiles.map(({ id, sources, left, top, size }) => ({
    id,
    sources,
    frame: {
      left: Math.round(width / 2 + left * scale),
      top: Math.round(height / 2 + top * scale),
      width: Math.ceil(size * scale),
      height: Math.ceil(size * scale),
    },
  }));
};
