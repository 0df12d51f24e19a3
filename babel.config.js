const {
  assertReleaseApiUrl,
  readApiUrl,
} = require('./scripts/native/apiUrlSetting');

module.exports = api => {
  if (api.env('production')) {
    assertReleaseApiUrl(readApiUrl('production'));
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // The FormatJS polyfills use static blocks, which the preset does not compile.
      '@babel/plugin-transform-class-static-block',
      ['module:react-native-dotenv', { allowlist: ['API_URL'], quiet: true }],
    ],
  };
};
