const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { readTextFile } = require('./files');
const { runReactNativeCli } = require('./reactNativeCli');

const MAXIMUM_BYTECODE_BYTES = 5.5e6;
const SAMPLE_API_URL = 'https://api.example.org';

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|__tests__|scripts|node_modules\/(react-dom|react-native-web))\//;

const HERMES_COMPILER_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
};

const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

/** Builds the bundle with the options of Gradle's and Xcode's release builds. */
function checkReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNativeCli(
    [
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      '--max-workers=2',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { API_URL: SAMPLE_API_URL },
  );
  assert(
    readTextFile(bundlePath).includes(SAMPLE_API_URL),
    'The bundle does not contain API_URL.',
  );

  const { sections } = JSON.parse(readTextFile(sourceMapPath));
  const sources = sections.flatMap(section => section.map.sources);
  const developmentSources = sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(
    developmentSources.length === 0,
    `The bundle contains development code: ${developmentSources.join(', ')}.`,
  );

  execFileSync(HERMES_COMPILER_PATHS[process.platform], [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const { size } = fs.statSync(bytecodePath);
  const sizeSummary = `${formatMegabytes(size)} of Hermes bytecode (limit ${formatMegabytes(MAXIMUM_BYTECODE_BYTES)})`;
  assert(size <= MAXIMUM_BYTECODE_BYTES, sizeSummary);
  return `${sources.length} modules, ${sizeSummary}`;
}

module.exports = { checkReleaseBundle };
