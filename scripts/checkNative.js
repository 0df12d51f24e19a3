// Checks the phone builds as far as is possible without Xcode and the Android SDK.

const fs = require('node:fs');
const path = require('node:path');

const { checkAndroidProject } = require('./native/androidProject');
const { checkAutolinking } = require('./native/autolinking');
const { checkCodegen } = require('./native/codegen');
const { checkIosProject } = require('./native/iosProject');
const { checkReleaseBundle } = require('./native/releaseBundle');

const OUTPUT_DIRECTORY = path.resolve('build/check-native');

// Each check returns a summary or throws.
const CHECKS = {
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  Autolinking: checkAutolinking,
  Codegen: () => checkCodegen(OUTPUT_DIRECTORY),
  'Android bundle': () => checkReleaseBundle('android', OUTPUT_DIRECTORY),
  'iOS bundle': () => checkReleaseBundle('ios', OUTPUT_DIRECTORY),
};

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    console.log(`PASS ${name}: ${runCheck()}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${error.message}`);
    process.exitCode = 1;
  }
}
