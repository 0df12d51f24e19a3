const path = require('node:path');
const { chromium } = require('@playwright/test');

const { findChromiumPath } = require('../findChromiumPath');
const { buildStyle } = require('./buildStyle');
const { parseLocations } = require('./grid');
const { COLOR_SCHEMES } = require('./palettes');
const { readFeatures } = require('./readFeatures');
const { renderMap } = require('./renderMap');
const { writeAssets } = require('./writeAssets');

const USAGE = 'Usage: npm run build:maps -- <extract.osm.pbf> <lat,lng>...';
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../src/assets/maps');

const renderArea = async (browser, extractPath, location) => {
  console.log(`Drawing ${location.lat},${location.lng}`);
  const features = readFeatures(extractPath, location);
  const images = {};
  for (const colorScheme of COLOR_SCHEMES) {
    const style = buildStyle(features, location, colorScheme);
    images[colorScheme] = await renderMap(browser, style, location);
  }
  return { location, images };
};

const buildMapTiles = async ([extractPath, ...locationArguments]) => {
  if (locationArguments.length === 0) {
    throw new Error(USAGE);
  }
  const locations = parseLocations(locationArguments);
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    // Software WebGL, so the build needs no GPU.
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
  });
  const areas = [];
  try {
    for (const location of locations) {
      areas.push(await renderArea(browser, extractPath, location));
    }
  } finally {
    await browser.close();
  }
  await writeAssets(OUTPUT_DIRECTORY, areas);
  console.log(`Wrote ${OUTPUT_DIRECTORY}`);
};

buildMapTiles(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
