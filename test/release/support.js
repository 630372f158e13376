import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

export const readText = path => fs.readFileSync(path, 'utf8');

export function listFiles(directory, pattern) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter(path => pattern.test(path))
    .map(path => `${directory}/${path}`);
}

/** Throws if `xml` is not well formed. */
export function listElements(xml, tagName) {
  const xmlDocument = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    xml,
    'text/xml',
  );
  return Array.from(xmlDocument.getElementsByTagName(tagName));
}

export function runReactNativeCli(...cliArguments) {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    encoding: 'utf8',
  });
}

/** Lists the dependencies that contain native code. */
export function listNativeDependencies() {
  const { dependencies } = JSON.parse(readText('package.json'));
  return Object.keys(dependencies).filter(name => fs.existsSync(`node_modules/${name}/android`));
}
