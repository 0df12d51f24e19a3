const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { assertWellFormedXml, findFiles, readTextFile } = require('./files');

const SOURCE_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = `${SOURCE_DIRECTORY}/java/org/checkahead/app`;

// Matches @color/name in XML and R.color.name in Kotlin, except AppCompat's abc_ resources.
const REFERENCE_PATTERN =
  /(?:@|\bR\.)(color|drawable|mipmap|string|style|xml)[/.](?!abc_)(\w+)/g;

/** Returns each resource that the file at `filePath` defines, as `type/name`. */
function listResources(filePath) {
  const { dir, name } = path.parse(filePath);
  const [directoryType] = path.basename(dir).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${name}`];
  }
  return [...readTextFile(filePath).matchAll(/<(\w+) name="(\w+)"/g)].map(
    ([, type, valueName]) => `${type}/${valueName}`,
  );
}

function assertResourcesExist(sourcePaths) {
  const resources = findFiles(`${SOURCE_DIRECTORY}/res`, /\.\w+$/).flatMap(
    listResources,
  );
  for (const sourcePath of sourcePaths) {
    const references = readTextFile(sourcePath).matchAll(REFERENCE_PATTERN);
    for (const [reference, type, name] of references) {
      assert(
        resources.includes(`${type}/${name}`),
        `${sourcePath}: ${reference} is not defined.`,
      );
    }
  }
}

function assertManifestClassesExist() {
  const manifest = readTextFile(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);
  for (const [, className] of manifest.matchAll(/android:name="(\.[\w.]+)"/g)) {
    const sourcePath = `${PACKAGE_DIRECTORY}${className.replaceAll('.', '/')}.kt`;
    assert(
      fs.existsSync(sourcePath),
      `The manifest declares ${className}, but ${sourcePath} does not exist.`,
    );
  }
}

function checkAndroidProject() {
  const xmlPaths = findFiles(SOURCE_DIRECTORY, /\.xml$/);
  xmlPaths.forEach(assertWellFormedXml);
  assertResourcesExist([...xmlPaths, ...findFiles(PACKAGE_DIRECTORY, /\.kt$/)]);
  assertManifestClassesExist();
  return `${xmlPaths.length} XML files parse; resource and class references resolve`;
}

module.exports = { checkAndroidProject, PACKAGE_DIRECTORY };
