const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { getExtractBounds } = require('./grid');

const runOsmium = osmiumArguments => {
  try {
    return execFileSync('osmium', osmiumArguments, {
      maxBuffer: Infinity,
      stdio: 'pipe',
    });
  } catch (error) {
    throw error.code === 'ENOENT'
      ? new Error('osmium is not on PATH: install osmium-tool')
      : error;
  }
};

const exportGeoJson = (extractPath, bounds) => {
  // `osmium export` reads its input twice, so it cannot take a pipe.
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'maps-'));
  const clippedPath = path.join(temporaryDirectory, 'clipped.osm.pbf');
  try {
    runOsmium([
      'extract',
      extractPath,
      `--bbox=${bounds}`,
      // Keeps parks and lakes whole when their relation crosses the bounds.
      '--strategy=smart',
      `--output=${clippedPath}`,
    ]);
    return JSON.parse(
      runOsmium(['export', clippedPath, '--output-format=geojson']),
    );
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
};

/** Returns the GeoJSON features around `location`. Their properties are OpenStreetMap tags. */
const readFeatures = (extractPath, location) => {
  const { features } = exportGeoJson(extractPath, getExtractBounds(location));
  if (!features.some(feature => feature.properties.highway)) {
    throw new Error(
      `extract="${extractPath}" has no streets near ${location.lat},${location.lng}`,
    );
  }
  return features;
};

module.exports = { readFeatures };
