import fs from 'node:fs';
import {
  findBundledPackages,
  getBundlePaths,
  listBundledFiles,
  PLATFORMS,
} from '../../scripts/releaseBundles';
import licenses from '../../src/screens/about/licenses.generated.json';
import { listFiles, listNativeDependencies, readText, runReactNativeCli } from './support';

describe.each(PLATFORMS)('the %s release bundle', platform => {
  test('holds no project file outside src/, apart from the entry', () => {
    const otherFiles = listBundledFiles(platform).filter(
      path => fs.existsSync(path) && !/^(src|node_modules)\//.test(path),
    );
    expect(otherFiles.sort()).toEqual(['app.json', 'index.js']);
  });

  test('compiles to less than 5 MB of bytecode', () => {
    expect(fs.statSync(getBundlePaths(platform).bytecode).size).toBeLessThan(5_000_000);
  });
});

test('every dependency is in a release bundle', () => {
  const bundledPackages = findBundledPackages();
  const { dependencies } = JSON.parse(readText('package.json'));
  expect(Object.keys(dependencies).filter(name => !bundledPackages.has(name))).toEqual([]);
});

test('About lists the licence of every bundled package', () => {
  expect(licenses.map(license => license.name).sort()).toEqual(
    ['Inter', ...findBundledPackages().keys()].sort(),
  );
});

test('autolinking finds every native dependency on both platforms', () => {
  const { dependencies } = JSON.parse(runReactNativeCli('config'));
  const linked = Object.values(dependencies).filter(
    ({ platforms }) => platforms.ios && platforms.android,
  );
  expect(linked.map(dependency => dependency.name).sort()).toEqual(listNativeDependencies().sort());
});

test('codegen generates the spec of every dependency that declares one', () => {
  const outputDirectory = 'build/codegen';
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  runReactNativeCli('codegen', '--platform=all', `--outputPath=${outputDirectory}`);
  const specNames = listNativeDependencies().flatMap(
    name => JSON.parse(readText(`node_modules/${name}/package.json`)).codegenConfig?.name ?? [],
  );
  const headerPaths = listFiles(outputDirectory, /\.h$/).join('\n');
  expect(specNames.filter(name => !headerPaths.includes(name))).toEqual([]);
});

test('the version is the same in every project file', () => {
  const { version } = JSON.parse(readText('app.json'));
  expect(JSON.parse(readText('package.json')).version).toBe(version);
  expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
  expect(
    readText('ios/Daynotch.xcodeproj/project.pbxproj').match(/(?<=MARKETING_VERSION = )[^;]+/g),
  ).toEqual([version, version]);
});
