const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { XMLValidator } = require('fast-xml-parser');

const readTextFile = filePath => fs.readFileSync(filePath, 'utf8');

/** Returns the paths, at any depth under `directory`, that match `pattern`. */
const findFiles = (directory, pattern) =>
  fs
    .readdirSync(directory, { recursive: true })
    .filter(relativePath => pattern.test(relativePath))
    .map(relativePath => path.join(directory, relativePath));

function assertWellFormedXml(filePath) {
  const { err } = XMLValidator.validate(readTextFile(filePath));
  assert(!err, `${filePath}:${err?.line}: ${err?.msg}`);
}

module.exports = { assertWellFormedXml, findFiles, readTextFile };
