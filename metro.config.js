const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { readApiUrl } = require('./scripts/native/apiUrlSetting');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, so a cached module is valid for one value only.
  cacheVersion: `${readApiUrl('development')} ${readApiUrl('production')}`,
  // Keeps the server's virtual environment out of Metro's file map.
  resolver: { blockList: [/[\\/]\.venv[\\/]/] },
});
