import fs from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { FONT_FAMILIES } from '../../src/shared/theme/typography';
import { listElements, listFiles, listNativeDependencies, readText } from './support';

const SOURCE_DIRECTORY = 'android/app/src';
const MAIN_MANIFEST = readText(`${SOURCE_DIRECTORY}/main/AndroidManifest.xml`);
const BUILD_SCRIPT = readText('android/app/build.gradle');

const getPermissionName = element =>
  element.getAttribute('android:name').replace('android.permission.', '');

function listRemovedPermissions() {
  return listElements(
    readText(`${SOURCE_DIRECTORY}/release/AndroidManifest.xml`),
    'uses-permission',
  )
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(getPermissionName);
}

function readManifest(path) {
  return path.endsWith('.aar')
    ? strFromU8(unzipSync(fs.readFileSync(path))['AndroidManifest.xml'])
    : readText(path);
}

function listResourceNames() {
  return listFiles(`${SOURCE_DIRECTORY}/main/res`, /\.\w+$/).flatMap(path => {
    const [, type, name] = path.match(/res\/([a-z]+)[^/]*\/(\w+)/);
    return type === 'values'
      ? listElements(readText(path), '*').map(
          element => `@${element.tagName}/${element.getAttribute('name')}`,
        )
      : `@${type}/${name}`;
  });
}

test.each(listFiles(SOURCE_DIRECTORY, /\.xml$/))(
  '%s parses and names only resources that exist',
  path => {
    const [rootElement] = listElements(readText(path), '*');
    // Resources named abc_* belong to AppCompat.
    const references = rootElement.toString().match(/@[a-z]+\/(?!abc_)\w+/g) ?? [];
    expect(listResourceNames()).toEqual(expect.arrayContaining(references));
  },
);

test('the manifest names only classes that exist', () => {
  const classPaths = MAIN_MANIFEST.match(/(?<=android:name="\.)\w+/g).map(
    name => `${SOURCE_DIRECTORY}/main/java/app/daynotch/${name}.kt`,
  );
  expect(listFiles(SOURCE_DIRECTORY, /\.kt$/).sort()).toEqual(classPaths.sort());
});

test('the release has no INTERNET permission', () => {
  expect(listRemovedPermissions()).toContain('INTERNET');
});

test('the permissions that remain in the release are exactly those explained in docs/privacy.md', () => {
  const manifests = listNativeDependencies()
    .flatMap(name =>
      listFiles(
        `node_modules/${name}/android`,
        /^(src\/main\/AndroidManifest\w*\.xml|libs\/.*\.aar)$/,
      ),
    )
    .map(readManifest);
  const declared = [MAIN_MANIFEST, ...manifests]
    .flatMap(xml => listElements(xml, 'uses-permission'))
    .map(getPermissionName);
  const remaining = declared.filter(name => !listRemovedPermissions().includes(name));
  expect(new Set(remaining)).toEqual(
    new Set(readText('docs/privacy.md').match(/(?<=^\| `)[A-Z_]+(?=`)/gm)),
  );
});

test('cloud backup is off', () => {
  expect(listElements(MAIN_MANIFEST, 'application')[0].getAttribute('android:allowBackup')).toBe(
    'false',
  );
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes the files of the app', tagName => {
  const rulesName = listElements(MAIN_MANIFEST, 'application')[0]
    .getAttribute('android:dataExtractionRules')
    .slice(1);
  const [rules] = listElements(readText(`${SOURCE_DIRECTORY}/main/res/${rulesName}.xml`), tagName);
  const domains = Array.from(rules.getElementsByTagName('exclude'), element =>
    element.getAttribute('domain'),
  );
  expect(domains).toEqual(
    expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
  );
});

test('the release is never signed with the debug key', () => {
  expect(BUILD_SCRIPT.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
});

test.each(Object.values(FONT_FAMILIES))('the font %s is among the assets', family => {
  const [, assetDirectory] = BUILD_SCRIPT.match(/assets\.srcDir\("(.+)"\)/);
  expect(fs.readdirSync(`android/app/${assetDirectory}/fonts`)).toContain(`${family}.ttf`);
});
