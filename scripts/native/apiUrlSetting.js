const fs = require('node:fs');
const { parseEnv } = require('node:util');

/**
 * Returns the `API_URL` that react-native-dotenv inlines for `mode`: the environment variable, or
 * else the value in the most specific .env file.
 *
 * @param {'development' | 'production'} mode
 */
function readApiUrl(mode) {
  const fileValues = [
    `.env.${mode}.local`,
    '.env.local',
    `.env.${mode}`,
    '.env',
  ]
    .filter(fileName => fs.existsSync(fileName))
    .map(fileName => parseEnv(fs.readFileSync(fileName, 'utf8')).API_URL);
  return [process.env.API_URL, ...fileValues].find(Boolean);
}

function assertReleaseApiUrl(apiUrl = '') {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build requires an https API_URL, in the environment or in .env.production; got API_URL="${apiUrl}".`,
    );
  }
}

module.exports = { assertReleaseApiUrl, readApiUrl };
