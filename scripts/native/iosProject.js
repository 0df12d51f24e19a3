const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const plist = require('plist');
const xcode = require('xcode');

const { assertWellFormedXml, findFiles, readTextFile } = require('./files');

const PROJECT_PATH = 'ios/CheckAhead.xcodeproj/project.pbxproj';
const SOURCE_DIRECTORY = 'ios/CheckAhead';
const APP_FONT_DIRECTORY = 'src/assets/fonts';
// CocoaPods copies this font into the app.
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const FONT_PATTERN = /\.(otf|ttf)$/;

/** Returns the `id` and `filePath` of each versioned file in or under the project item `id`. */
function listProjectFiles(objects, id, parentDirectory) {
  const item = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
  const filePath = path.join(
    parentDirectory,
    item.path?.replaceAll('"', '') ?? '',
  );
  if (item.sourceTree !== '"<group>"' || item.path === 'Pods') {
    return [];
  }
  return item.children
    ? item.children.flatMap(child =>
        listProjectFiles(objects, child.value, filePath),
      )
    : [{ id, filePath }];
}

function assertTargetFiles() {
  const { objects, rootObject } = xcode.project(PROJECT_PATH).parseSync()
    .hash.project;
  const projectFiles = listProjectFiles(
    objects,
    objects.PBXProject[rootObject].mainGroup,
    'ios',
  );
  for (const { filePath } of projectFiles) {
    assert(
      fs.existsSync(filePath),
      `The project lists ${filePath}, which does not exist.`,
    );
  }

  const builtFileIds = Object.values({
    ...objects.PBXSourcesBuildPhase,
    ...objects.PBXResourcesBuildPhase,
  })
    .flatMap(phase => phase.files ?? [])
    .map(buildFile => objects.PBXBuildFile[buildFile.value].fileRef);
  const builtPaths = projectFiles
    .filter(({ id }) => builtFileIds.includes(id))
    .map(({ filePath }) => filePath);
  const expectedPaths = [
    ...findFiles(SOURCE_DIRECTORY, /\.(swift|storyboard|xcassets|xcprivacy)$/),
    ...findFiles(APP_FONT_DIRECTORY, FONT_PATTERN),
  ];
  for (const filePath of expectedPaths) {
    assert(builtPaths.includes(filePath), `${filePath} is in no build phase.`);
  }
}

function assertFontsRegistered() {
  const { UIAppFonts } = plist.parse(
    readTextFile(`${SOURCE_DIRECTORY}/Info.plist`),
  );
  const fontNames = [APP_FONT_DIRECTORY, ICON_FONT_DIRECTORY]
    .flatMap(directory => findFiles(directory, FONT_PATTERN))
    .map(fontPath => path.basename(fontPath));
  assert.deepEqual(
    new Set(UIAppFonts),
    new Set(fontNames),
    `UIAppFonts in Info.plist must list exactly ${fontNames.join(', ')}.`,
  );
}

function assertCatalogImagesExist() {
  for (const contentsPath of findFiles(SOURCE_DIRECTORY, /Contents\.json$/)) {
    const { images = [] } = JSON.parse(readTextFile(contentsPath));
    for (const { filename } of images.filter(image => image.filename)) {
      assert(
        fs.existsSync(path.join(path.dirname(contentsPath), filename)),
        `${contentsPath} lists ${filename}, which does not exist.`,
      );
    }
  }
}

function checkIosProject() {
  const plistPaths = findFiles(
    SOURCE_DIRECTORY,
    /\.(plist|entitlements|xcprivacy)$/,
  );
  const storyboardPaths = findFiles(SOURCE_DIRECTORY, /\.storyboard$/);
  [...plistPaths, ...storyboardPaths].forEach(assertWellFormedXml);
  plistPaths.forEach(plistPath => plist.parse(readTextFile(plistPath)));
  assertTargetFiles();
  assertFontsRegistered();
  assertCatalogImagesExist();
  return `the project and ${plistPaths.length} property lists parse; sources, fonts and images resolve`;
}

module.exports = { checkIosProject };
