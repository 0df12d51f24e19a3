const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on PATH. */
const findChromiumPath = () => {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap(
    directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH || candidatePaths.find(fs.existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return executablePath;
};

module.exports = { findChromiumPath };
