import { findMapTiles, layOutTiles } from '../../src/utils/mapTiles';

// At zoom 16, one 256 dp tile spans this many degrees of longitude.
const TILE_DEGREES = 360 / 2 ** 16;

jest.mock('../../src/assets/maps', () => {
  const buildArea = (id, lat, lng) => ({
    center: { lat, lng },
    tiles: [{ id, left: -128, top: -128, sources: { light: 1, dark: 2 } }],
  });
  return {
    MAP_ZOOM: 16,
    MAP_TILE_SIZE: 256,
    MAP_AREA_SIZE: 768,
    MAP_AREAS: [
      buildArea('north', 60, 25),
      buildArea('south', -33.87, 151.2),
      buildArea('southNeighbour', -33.87, 151.202),
    ],
  };
});

describe('findMapTiles', () => {
  it('centres the map on a location that it was built for', () => {
    expect(findMapTiles({ lat: 60, lng: 25 })).toEqual({
      tiles: [
        {
          id: 'north',
          left: -128,
          top: -128,
          size: 256,
          sources: { light: 1, dark: 2 },
        },
      ],
      extent: { left: -384, top: -384, right: 384, bottom: 384 },
    });
  });

  it('moves the tiles left for a point east of the centre', () => {
    const map = findMapTiles({ lat: 60, lng: 25 + TILE_DEGREES / 4 });

    expect(map.tiles[0]).toMatchObject({ left: -192, top: -128 });
  });

  it('moves the extent down for a point north of the centre, at Mercator scale', () => {
    const map = findMapTiles({ lat: 60 + TILE_DEGREES / 8, lng: 25 });

    expect(map.extent).toEqual({
      left: -384,
      top: -320,
      right: 384,
      bottom: 448,
    });
  });

  it('picks the nearer of two overlapping areas', () => {
    const map = findMapTiles({ lat: -33.87, lng: 151.2015 });

    expect(map.tiles[0].id).toBe('southNeighbour');
  });

  it.each([
    ['in another city', { lat: 38.9, lng: -77.03 }],
    ['near the edge of an area', { lat: 60, lng: 25 + TILE_DEGREES }],
    ['at the pole', { lat: 90, lng: 25 }],
    ['without coordinates', {}],
  ])('returns null for a point %s', (_description, point) => {
    expect(findMapTiles(point)).toBeNull();
  });
});

describe('layOutTiles', () => {
  const map = {
    tiles: [{ id: 'only', left: -128, top: -128, size: 256 }],
    extent: { left: -128, top: -128, right: 128, bottom: 128 },
  };

  it('centres the point in a small viewport', () => {
    const [{ frame }] = layOutTiles(map, { width: 200, height: 100 });

    expect(frame).toEqual({ left: -28, top: -78, width: 256, height: 256 });
  });

  it('enlarges the tiles to cover a large viewport', () => {
    const [{ frame }] = layOutTiles(map, { width: 512, height: 256 });

    expect(frame).toEqual({ left: 0, top: -128, width: 512, height: 512 });
  });
});
