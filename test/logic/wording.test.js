import fs from 'node:fs';
import i18next from 'i18next';

function flattenWording(value, key) {
  return typeof value === 'string'
    ? [{ key, text: value }]
    : Object.entries(value).flatMap(([name, child]) =>
        flattenWording(child, key ? `${key}.${name}` : name),
      );
}

const WORDING = flattenWording(i18next.getResourceBundle('en', 'translation'));

// These state what the app does not do.
const DISCLAIMER_KEY = /^(about\.disclaimer|today\.welcome\.notice)/;

test.each([
  [
    'a recommendation',
    /recommend|suggest|should|rotat|next site|least used|titrat|concentration|take your/i,
  ],
  [
    'a judgement',
    /\b(miss(ed)?|late|overdue|due|skipped|adherence|streaks?|goals?|targets?|BMI|on track|good|bad|healthy|improv\w*)\b/i,
  ],
  ['a prediction', /predict|forecast|project(ed|ion)|smooth|fitted|drug level|half-life/i],
  ['a correlation', /correlat|side effect|effective|caused by|after (a|your) dose/i],
  [
    'a medicine or a built-in symptom',
    /glutide|patide|insulin|metformin|ozempic|wegovy|mounjaro|nausea|headache|fatigue/i,
  ],
])('no wording expresses %s', (_description, pattern) => {
  expect(
    WORDING.filter(({ key, text }) => !DISCLAIMER_KEY.test(key) && pattern.test(text)),
  ).toEqual([]);
});

test('every translation key is used', () => {
  const sourcePaths = fs
    .readdirSync('src', { recursive: true })
    .filter(path => /\.tsx?$/.test(path));
  const source = sourcePaths.map(path => fs.readFileSync(`src/${path}`, 'utf8')).join('\n');

  function isUsed(key) {
    const segments = key.replace(/_(zero|one|other)$/, '').split('.');
    const prefixes = segments.map((_, index) => segments.slice(0, index + 1).join('.'));
    const isUsedLiterally = prefixes.slice(1).some(prefix => source.includes(`'${prefix}'`));
    return isUsedLiterally || prefixes.some(prefix => source.includes(`\`${prefix}.\${`));
  }

  expect(WORDING.map(({ key }) => key).filter(key => !isUsed(key))).toEqual([]);
});
