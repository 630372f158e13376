const fs = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const BUNDLE_DIRECTORY = 'build/bundles';

function getBundlePaths(platform) {
  const basePath = `${BUNDLE_DIRECTORY}/${platform}`;
  return { bundle: `${basePath}.js`, sourceMap: `${basePath}.js.map`, bytecode: `${basePath}.hbc` };
}

/** Lists the modules of a built bundle, relative to the project's root. */
function listBundledFiles(platform) {
  const { sources } = JSON.parse(fs.readFileSync(getBundlePaths(platform).sourceMap, 'utf8'));
  return sources.map(source => path.relative('.', source));
}

/** Maps the name of each npm package in either bundle to its directory. */
function findBundledPackages() {
  const matches = PLATFORMS.flatMap(listBundledFiles).map(file =>
    /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file),
  );
  return new Map(matches.filter(Boolean).map(([directory, name]) => [name, directory]));
}

module.exports = {
  PLATFORMS,
  BUNDLE_DIRECTORY,
  getBundlePaths,
  listBundledFiles,
  findBundledPackages,
};
