const { PALETTES } = require('./palettes');

const FONT_FAMILY = 'Inter';

const addLinkRoads = highways =>
  highways.flatMap(highway => [highway, `${highway}_link`]);

const MAIN_ROADS = addLinkRoads(['motorway', 'trunk', 'primary']);
const THROUGH_ROADS = addLinkRoads(['secondary', 'tertiary']);
const STREETS = ['residential', 'unclassified', 'living_street', 'pedestrian'];
const PATHS = ['footway', 'path', 'cycleway', 'steps', 'track'];

const matchTag = (key, values) => ['in', key, ...values];
const matchAreas = (...filters) => [
  'all',
  ['==', '$type', 'Polygon'],
  ['any', ...filters],
];
const matchSurfaceLines = (...filters) => [
  'all',
  ['==', '$type', 'LineString'],
  ['!=', 'tunnel', 'yes'],
  ...filters,
];
const matchRoads = highways => matchSurfaceLines(matchTag('highway', highways));

const buildFillLayer = (id, filter, color, outlineColor = color) => ({
  id,
  type: 'fill',
  filter,
  paint: { 'fill-color': color, 'fill-outline-color': outlineColor },
});

const buildLineLayer = (id, filter, color, width) => ({
  id,
  type: 'line',
  filter,
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: { 'line-color': color, 'line-width': width },
});

const buildAreaLayers = palette => [
  buildFillLayer(
    'campus',
    matchAreas(matchTag('amenity', ['school', 'college', 'university'])),
    palette.campus,
  ),
  buildFillLayer(
    'hospital',
    matchAreas(matchTag('amenity', ['hospital'])),
    palette.hospital,
  ),
  buildFillLayer(
    'park',
    matchAreas(
      matchTag('leisure', ['park', 'garden', 'playground', 'golf_course']),
      matchTag('landuse', ['grass', 'meadow', 'forest', 'cemetery']),
      matchTag('natural', ['wood', 'scrub', 'grassland']),
    ),
    palette.park,
  ),
  buildFillLayer(
    'pitch',
    matchAreas(matchTag('leisure', ['pitch'])),
    palette.pitch,
  ),
  buildFillLayer(
    'water',
    matchAreas(matchTag('natural', ['water', 'bay'])),
    palette.water,
  ),
  buildFillLayer(
    'building',
    matchAreas(['has', 'building']),
    palette.building,
    palette.buildingOutline,
  ),
];

const buildLineLayers = palette => {
  const { street, streetCasing, mainRoad, mainRoadCasing } = palette;
  const roadClasses = [
    { highways: ['service'], width: 3, color: street, casing: streetCasing },
    { highways: STREETS, width: 8, color: street, casing: streetCasing },
    { highways: THROUGH_ROADS, width: 10, color: street, casing: streetCasing },
    {
      highways: MAIN_ROADS,
      width: 12,
      color: mainRoad,
      casing: mainRoadCasing,
    },
  ];
  const waterways = matchSurfaceLines([
    'any',
    matchTag('waterway', ['river', 'canal', 'stream']),
    matchTag('natural', ['coastline']),
  ]);
  const paths = matchSurfaceLines(matchTag('highway', PATHS), [
    'none',
    matchTag('footway', ['sidewalk', 'crossing']),
  ]);
  const railways = matchSurfaceLines(
    matchTag('railway', ['rail', 'light_rail', 'tram']),
  );
  return [
    buildLineLayer('waterway', waterways, palette.water, 3),
    buildLineLayer('path', paths, palette.path, 1.2),
    ...roadClasses.map(({ highways, width, casing }) =>
      buildLineLayer(
        `${highways[0]}-casing`,
        matchRoads(highways),
        casing,
        width + 1.5,
      ),
    ),
    ...roadClasses.map(({ highways, width, color }) =>
      buildLineLayer(highways[0], matchRoads(highways), color, width),
    ),
    buildLineLayer('railway', railways, palette.railway, 0.8),
  ];
};

const buildLabelLayers = palette => {
  const buildLabelLayer = (id, filter, color, layout) => ({
    id,
    type: 'symbol',
    filter,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [FONT_FAMILY],
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': palette.labelHalo,
      'text-halo-width': 1.2,
    },
  });
  return [
    buildLabelLayer(
      'park-label',
      ['all', ['!=', '$type', 'LineString'], matchTag('leisure', ['park'])],
      palette.parkLabel,
      { 'text-size': 11, 'text-max-width': 7 },
    ),
    buildLabelLayer(
      'street-label',
      matchRoads([...MAIN_ROADS, ...THROUGH_ROADS, ...STREETS]),
      palette.streetLabel,
      {
        'symbol-placement': 'line',
        'symbol-spacing': 150,
        'text-max-angle': 25,
        'text-size': 12,
      },
    ),
  ];
};

// An invisible symbol the size of the app's marker, so that no name is placed under the marker.
const MARKER_LAYER = {
  id: 'marker',
  type: 'symbol',
  source: 'marker',
  layout: {
    'text-field': 'M',
    'text-font': [FONT_FAMILY],
    'text-size': 50,
    'text-offset': [0, -0.5],
  },
  paint: { 'text-opacity': 0 },
};

/** Returns a MapLibre style that draws GeoJSON `features` by their OpenStreetMap tags. */
const buildStyle = (features, location, colorScheme) => {
  const palette = PALETTES[colorScheme];
  const featureLayers = [
    ...buildAreaLayers(palette),
    ...buildLineLayers(palette),
    ...buildLabelLayers(palette),
  ];
  return {
    version: 8,
    sources: {
      osm: { type: 'geojson', data: { type: 'FeatureCollection', features } },
      marker: {
        type: 'geojson',
        data: { type: 'Point', coordinates: [location.lng, location.lat] },
      },
    },
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: { 'background-color': palette.land },
      },
      ...featureLayers.map(layer => ({ ...layer, source: 'osm' })),
      MARKER_LAYER,
    ],
  };
};

module.exports = { buildStyle };
