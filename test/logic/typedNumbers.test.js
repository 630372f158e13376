import fc from 'fast-check';
import { createBodyDraft, validateBodyDraft } from '../../src/features/entry/bodyDraft';
import { validateNumberField } from '../../src/features/entry/numberField';
import { findBodyEntry, saveBodyDay } from '../../src/features/records/bodyDays';
import { LIMITS } from '../../src/features/records/limits';
import { getDisplayLimits } from '../../src/features/records/measurements';
import { parseUntrustedFile, serializeRecords } from '../../src/features/storage/fileFormat';
import typedNumberCases from '../cases/typed-numbers.json';
import {
  buildContext,
  buildRecords,
  IMPERIAL_UNITS,
  METRIC_UNITS,
  NOW,
  TIME_ZONES,
  TODAY,
} from '../support/builders';

const MEASUREMENT_FIELDS = {
  'weight kg': ['weightKg', METRIC_UNITS],
  'weight lb': ['weightKg', IMPERIAL_UNITS],
  'waist cm': ['waistCm', METRIC_UNITS],
  'waist in': ['waistCm', IMPERIAL_UNITS],
};

const MESSAGE_PATTERNS = {
  ambiguous: /two ways/,
  'not a number': /just a number/,
  'out of range': /number from .+ to /,
  'too many decimals': /at most \d decimals|whole number/,
  required: /^$/,
};

/** Types `text` into the body form, saves it to a file, and reopens the entry. */
function enterMeasurement(field, text, locale) {
  const [measurement, units] = MEASUREMENT_FIELDS[field];
  const context = buildContext(locale, units);
  const draft = createBodyDraft(TODAY, undefined, context);
  draft.measurementTexts[measurement] = text;
  const { input, errors } = validateBodyDraft(draft, context);
  if (!input) {
    return { message: errors[measurement].message };
  }
  const { records } = parseUntrustedFile(serializeRecords(saveBodyDay(buildRecords(), input, NOW)));
  return {
    shownText: createBodyDraft(TODAY, findBodyEntry(records, TODAY), context).measurementTexts[
      measurement
    ],
  };
}

function enterNumber(field, text, locale = 'en-US') {
  if (field in MEASUREMENT_FIELDS) {
    return enterMeasurement(field, text, locale);
  }
  const context = buildContext(locale);
  const [limits, unit] =
    field === 'amount mg' ? [LIMITS.amountMg, 'mg'] : [LIMITS.intervalDays, 'days'];
  const { value, error } = validateNumberField(text, limits, unit, context);
  return value === null
    ? { message: error?.message ?? '' }
    : { shownText: context.formatter.formatNumber(value) };
}

test.each(typedNumberCases.filter(row => !row.refused))(
  '$locale $field accepts "$typed"',
  ({ locale, field, typed, shownAfterSaving }) => {
    const shownText = shownAfterSaving.toLocaleString(locale, { useGrouping: false });
    expect(enterNumber(field, typed, locale)).toEqual({ shownText });
  },
);

test.each(typedNumberCases.filter(row => row.refused))(
  '$locale $field refuses "$typed": $refused',
  ({ locale, field, typed, refused }) => {
    expect(enterNumber(field, typed, locale).message).toMatch(MESSAGE_PATTERNS[refused]);
  },
);

test.each(['2²', '½', '.', ',', 'Infinity', '2..5', '2.5.', '2-3', 'mg'])(
  '"%s" is not a number',
  text => {
    expect(enterNumber('amount mg', text).message).toBe('Enter just a number, in mg.');
  },
);

test('a negative amount is out of range', () => {
  expect(enterNumber('amount mg', '-2').message).toBe('Enter a number from 0.001 to 1000 mg.');
});

test('an ambiguous number names both readings', () => {
  expect(enterNumber('amount mg', '1,500').message).toBe(
    'This can be read two ways. Type 1.5 or 1500.',
  );
});

test('limits in a message are in the display unit, rounded inward', () => {
  expect(enterNumber('weight lb', '44').message).toBe('Enter a number from 44.1 to 881.84 lb.');
});

describe.each(TIME_ZONES)('in %s', zone => {
  test.each(Object.keys(MEASUREMENT_FIELDS))('any two-decimal %s comes back as typed', field => {
    setTimeZone(zone);
    const { min, max } = getDisplayLimits(...MEASUREMENT_FIELDS[field]);
    const bounds = { min: Math.round(min * 100), max: Math.round(max * 100) };
    fc.assert(
      fc.property(fc.integer(bounds), hundredths => {
        const text = String(hundredths / 100);
        expect(enterNumber(field, text)).toEqual({ shownText: text });
      }),
      { numRuns: 300, examples: [[bounds.min], [bounds.max]] },
    );
  });
});
