// Collects the licence of each package in the release bundles. Requires `npm run bundle` first.
const fs = require('node:fs');
const { findBundledPackages } = require('./releaseBundles');

const OUTPUT_PATH = 'src/screens/about/licenses.generated.json';

/** Joins hard-wrapped lines, so that paragraphs wrap to the screen. */
function readParagraphs(filePath) {
  const paragraphs = fs
    .readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function findLicenseFile(directory) {
  const fileName = fs.readdirSync(directory).find(name => /^licen[cs]e/i.test(name));
  return fileName && `${directory}/${fileName}`;
}

function readLicense([name, directory]) {
  const { license, author, repository } = JSON.parse(
    fs.readFileSync(`${directory}/package.json`, 'utf8'),
  );
  // The packages of React Native's monorepo share its licence file.
  const licenseFile = findLicenseFile(
    name.startsWith('@react-native/') ? 'node_modules/react-native' : directory,
  );
  const attribution = [license, author?.name ?? author, repository?.url ?? repository]
    .filter(Boolean)
    .join('\n');
  return { name, license, text: licenseFile ? readParagraphs(licenseFile) : attribution };
}

const licenses = [
  { name: 'Inter', license: 'OFL-1.1', text: readParagraphs('assets/fonts/OFL.txt') },
  ...Array.from(findBundledPackages(), readLicense).sort((left, right) =>
    left.name.localeCompare(right.name),
  ),
];
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
