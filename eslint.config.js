const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const DEV_IMPORTS = {
  group: ['**/dev/**', 'react-dom', 'react-native-web'],
  message: 'The phone app must not import development code.',
};

const DEVICE_IMPORTS = {
  group: [
    '**/platform/native',
    '**/platform/native/**',
    '@adrianso/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sayem314/*',
    'react-native-biometrics',
    'react-native-bootsplash',
    'react-native-device-info',
    'react-native-encrypted-storage',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-share',
    'react-native-signature-canvas',
    'react-native-vision-camera*',
  ],
  message: 'Get device capabilities from usePlatform().',
};

const DEVICE_MODULES = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'BackHandler', 'Linking', 'Share'],
  message: DEVICE_IMPORTS.message,
};

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', 'build/', '**/*.d.ts'] },
  // Babel's ESLint parser cannot read the Flow annotations that codegen requires.
  { ignores: ['src/platform/native/specs/'] },
  ...reactNativeConfig,
  {
    languageOptions: { globals: { Response: 'readonly' } },
    rules: {
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['dev/**', 'e2e/**', 'scripts/**', '__tests__/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.node } },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [DEVICE_MODULES], patterns: [DEV_IMPORTS, DEVICE_IMPORTS] },
      ],
    },
  },
  {
    files: ['index.js', 'src/platform/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
];
