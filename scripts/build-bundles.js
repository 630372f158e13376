// Builds the release bundle of each platform with Metro, and compiles it to Hermes bytecode.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { BUNDLE_DIRECTORY, getBundlePaths, PLATFORMS } = require('./releaseBundles');

const COMPILER_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const compilerPath = `node_modules/hermes-compiler/hermesc/${COMPILER_DIRECTORIES[process.platform]}/hermesc`;

fs.mkdirSync(BUNDLE_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  const { bundle, sourceMap, bytecode } = getBundlePaths(platform);
  const metroArguments = [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
  ];
  execFileSync(process.execPath, metroArguments, { stdio: 'inherit' });
  // As in a native release build, the source map takes debug information out of the bytecode.
  execFileSync(
    compilerPath,
    ['-emit-binary', '-O', '-w', '-output-source-map', `-out=${bytecode}`, bundle],
    { stdio: 'inherit' },
  );
  console.log(`${bytecode}: ${fs.statSync(bytecode).size} bytes`);
}
