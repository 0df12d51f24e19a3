const assert = require('node:assert/strict');
const fs = require('node:fs');

const { dependencies } = require('../../package.json');
const linkingConfig = require('../../react-native.config');
const { runReactNativeCli } = require('./reactNativeCli');

const LIBRARY_NAMES = Object.keys(dependencies).filter(
  name => name !== 'react-native',
);

// The entry in a package's root directory that shows that it has code for the platform.
const NATIVE_ENTRY_PATTERNS = { android: /^android$/, ios: /\.podspec$/ };

const hasNativeCode = (packageName, platform) =>
  fs
    .readdirSync(`node_modules/${packageName}`)
    .some(entry => NATIVE_ENTRY_PATTERNS[platform].test(entry));

const isExcluded = (packageName, platform) =>
  linkingConfig.dependencies[packageName]?.platforms[platform] === null;

function checkAutolinking() {
  const resolvedPackages = JSON.parse(
    runReactNativeCli(['config']),
  ).dependencies;

  return Object.keys(NATIVE_ENTRY_PATTERNS)
    .map(platform => {
      const linkedNames = Object.keys(resolvedPackages).filter(
        name => resolvedPackages[name].platforms[platform],
      );
      const expectedNames = LIBRARY_NAMES.filter(
        name => hasNativeCode(name, platform) && !isExcluded(name, platform),
      );
      assert.deepEqual(linkedNames.sort(), expectedNames.sort());
      return `${linkedNames.length} libraries on ${platform}`;
    })
    .join(', ');
}

module.exports = { checkAutolinking };
