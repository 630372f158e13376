import fs from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import plist from 'plist';
import { FONT_FAMILIES } from '../../src/shared/theme/typography';
import { listElements, listFiles, readText } from './support';

const APP_DIRECTORY = 'ios/Daynotch';
const FONT_FILES = Object.values(FONT_FAMILIES).map(family => `${family}.ttf`);

const { objects, rootObject } = parseXcodeProject(
  readText('ios/Daynotch.xcodeproj/project.pbxproj'),
);
const infoPlist = plist.parse(readText(`${APP_DIRECTORY}/Info.plist`));

/** Lists the source files under a group. `pod install` creates those in the Pods group. */
function listReferencedFiles(objectId, parentDirectory) {
  const { sourceTree, children, path: relativePath = '' } = objects[objectId];
  if (sourceTree !== '<group>' || relativePath === 'Pods') {
    return [];
  }
  const fullPath = path.join(parentDirectory, relativePath);
  return children
    ? children.flatMap(childId => listReferencedFiles(childId, fullPath))
    : [fullPath];
}

test('the Xcode project names only files that exist', () => {
  const referencedFiles = listReferencedFiles(objects[rootObject].mainGroup, 'ios');
  expect(referencedFiles).toContain(`${APP_DIRECTORY}/AppDelegate.swift`);
  expect(referencedFiles.filter(file => !fs.existsSync(file))).toEqual([]);
});

test('the fonts, their licence and the privacy manifest are copied into the app', () => {
  const { files } = Object.values(objects).find(object => object.isa === 'PBXResourcesBuildPhase');
  const resourceNames = files.map(id => path.basename(objects[objects[id].fileRef].path));
  expect(resourceNames).toEqual(
    expect.arrayContaining([...FONT_FILES, 'OFL.txt', 'PrivacyInfo.xcprivacy']),
  );
});

test('Info.plist registers every font of the theme', () => {
  expect(infoPlist.UIAppFonts).toEqual(FONT_FILES);
});

test('Info.plist has only the purpose string that the linked libraries require', () => {
  expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(plist.parse(readText(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test.each(listFiles(APP_DIRECTORY, /(icon|image)set\/Contents\.json$/))(
  '%s names exactly the images beside it',
  contentsPath => {
    const { images } = JSON.parse(readText(contentsPath));
    const imageFiles = fs
      .readdirSync(path.dirname(contentsPath))
      .filter(name => name.endsWith('.png'));
    expect(new Set(images.map(image => image.filename))).toEqual(new Set(imageFiles));
  },
);

test.each([
  ['image', 'imageset'],
  ['namedColor', 'colorset'],
])('the %s of the launch screen is in the asset catalog', (tagName, extension) => {
  const [element] = listElements(
    readText(`${APP_DIRECTORY}/${infoPlist.UILaunchStoryboardName}.storyboard`),
    tagName,
  );
  expect(fs.readdirSync(`${APP_DIRECTORY}/Images.xcassets`)).toContain(
    `${element.getAttribute('name')}.${extension}`,
  );
});
