const assert = require('node:assert/strict');

const { PACKAGE_DIRECTORY } = require('./androidProject');
const { findFiles, readTextFile } = require('./files');
const { runReactNativeCli } = require('./reactNativeCli');

const MODULE_PATH = `${PACKAGE_DIRECTORY}/push/WebPushModule.kt`;

/** Returns the Kotlin declaration that implements each abstract method in `javaSource`. */
const listExpectedOverrides = javaSource =>
  [...javaSource.matchAll(/public abstract \w+ (\w+)\((.*)\);/g)].map(
    ([, methodName, parameters]) =>
      `override fun ${methodName}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`,
  );

/** Generates the native interfaces of the app and its libraries for both systems. */
function checkCodegen(outputDirectory) {
  runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);

  const [specPath] = findFiles(
    outputDirectory,
    /NativeWebPushAndroidSpec\.java$/,
  );
  assert(specPath, 'NativeWebPushAndroidSpec.java was not generated.');
  const expectedOverrides = listExpectedOverrides(readTextFile(specPath));
  assert(expectedOverrides.length > 0, `${specPath} has no abstract method.`);

  const moduleSource = readTextFile(MODULE_PATH);
  for (const declaration of expectedOverrides) {
    assert(
      moduleSource.includes(declaration),
      `${MODULE_PATH} lacks "${declaration}".`,
    );
  }
  return `WebPushModule.kt overrides the ${expectedOverrides.length} generated methods`;
}

module.exports = { checkCodegen };
