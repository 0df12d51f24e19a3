const path = require('node:path');

const { GRID_SIZE, PIXEL_RATIO, ZOOM } = require('./grid');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
// Module scripts need an HTTP origin. Its requests are answered from disk and never sent.
const ORIGIN = 'https://map-tiles.invalid';

/** Returns a PNG of the whole tile grid, centred on `location`. */
const renderMap = async (browser, style, location) => {
  const page = await browser.newPage({
    viewport: { width: GRID_SIZE, height: GRID_SIZE },
    deviceScaleFactor: PIXEL_RATIO,
  });
  await page.route(`${ORIGIN}/**`, route => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: path.join(PROJECT_DIRECTORY, pathname) });
  });
  await page.goto(`${ORIGIN}/scripts/mapTiles/map.html`);
  await page.evaluate(options => window.drawMap(options), {
    style,
    center: location,
    // MapLibre counts zoom levels in 512 dp tiles.
    zoom: ZOOM - 1,
  });
  const image = await page.screenshot();
  await page.close();
  return image;
};

module.exports = { renderMap };
