import {
  createBodyDraft,
  hasChangedValues,
  validateBodyDraft,
} from '../../src/features/entry/bodyDraft';
import {
  createNewDoseDraft,
  createSavedDoseDraft,
  validateDoseDraft,
} from '../../src/features/entry/doseDraft';
import { createPlanDraft, validatePlanDraft } from '../../src/features/entry/planDraft';
import { createSymptomSuggester } from '../../src/features/entry/symptomSuggestions';
import { findBodyEntry } from '../../src/features/records/bodyDays';
import {
  buildContext,
  buildDoseInput,
  buildPlanInput,
  buildRecords,
  IMPERIAL_UNITS,
  NOW,
  TODAY,
} from '../support/builders';

const context = buildContext();

describe('plan draft', () => {
  const validateEdits = edits =>
    validatePlanDraft(
      { ...createPlanDraft(buildPlanInput(), NOW, context.formatter), ...edits },
      context,
    );

  test('a first plan has no preset value, and its anchor is now', () => {
    expect(createPlanDraft(undefined, NOW + 42_000, context.formatter)).toMatchObject({
      name: '',
      route: null,
      usualDoseText: '',
      intervalText: '',
      initialTimestamp: '2027-01-07T09:24:00.000Z',
    });
  });

  test('the name is trimmed', () => {
    expect(validateEdits({ name: '  Evening  ' }).input.name).toBe('Evening');
  });

  test('the name limit counts code points', () => {
    expect(validateEdits({ name: '😀'.repeat(60) }).errors.name).toBeUndefined();
    expect(validateEdits({ name: '😀'.repeat(61) }).errors.name.message).toBe(
      'Use at most 60 characters. This has 61.',
    );
  });

  test('a two-digit year is refused', () => {
    expect(validateEdits({ date: '0027-01-04' }).errors.date.message).toBe(
      'Choose a year from 1900 to 2100.',
    );
  });
});

describe('dose draft', () => {
  const validateNewDose = edits =>
    validateDoseDraft(
      { ...createNewDoseDraft(buildPlanInput(), undefined, NOW, context.formatter), ...edits },
      NOW,
      context,
    );
  const validateSavedDose = (dose, edits) =>
    validateDoseDraft(
      { ...createSavedDoseDraft(buildDoseInput(dose), context.formatter), ...edits },
      NOW,
      context,
    );

  test('five minutes ahead is accepted', () => {
    expect(validateNewDose({ time: '10:29' }).input.takenAt).toBe('2027-01-07T09:29:00.000Z');
  });

  test('six minutes ahead is an error of the time field', () => {
    expect(validateNewDose({ time: '10:30' }).errors.time.message).toMatch(
      '5 minutes in the future',
    );
  });

  test('tomorrow is an error of the date field', () => {
    expect(validateNewDose({ date: '2027-01-08' }).errors.date.message).toBe(
      'This date is in the future.',
    );
  });

  test('an untouched time keeps its instant and zone, even in a repeated hour', () => {
    const dose = { takenAt: '2026-10-25T01:30:45.000Z', tz: 'Asia/Tokyo' };
    expect(validateSavedDose(dose, { notes: 'Edited' }).input).toMatchObject(dose);
  });

  test('a changed time takes the current zone', () => {
    expect(validateSavedDose({ tz: 'Asia/Tokyo' }, { time: '07:00' }).input).toMatchObject({
      takenAt: '2027-01-04T06:00:00.000Z',
      tz: 'Europe/Berlin',
    });
  });

  test('notes over the limit block saving', () => {
    expect(validateNewDose({ notes: 'x'.repeat(501) }).blocker).toBe(
      'Correct the marked field to save.',
    );
  });
});

describe('body draft', () => {
  const emptyDraft = createBodyDraft(TODAY, undefined, context);
  const addSymptoms = (...rows) => ({
    ...emptyDraft,
    symptoms: rows.map(([name, severity]) => ({ id: name, name, severity })),
  });
  const loadDraft = (bodyDay, draftContext) =>
    createBodyDraft(
      bodyDay.date,
      findBodyEntry(buildRecords({ bodyDays: [bodyDay] }), bodyDay.date),
      draftContext,
    );

  test('an untouched weight keeps its stored value when displayed in another unit', () => {
    const imperialContext = buildContext('en-US', IMPERIAL_UNITS);
    const draft = loadDraft({ date: TODAY, weightKg: 88.13 }, imperialContext);
    draft.measurementTexts.waistCm = '40';
    expect(validateBodyDraft(draft, imperialContext).input).toMatchObject({
      weightKg: 88.13,
      waistCm: 101.6,
    });
  });

  test('a new entry cannot be in the future', () => {
    expect(
      validateBodyDraft({ ...emptyDraft, date: '2027-01-08' }, context).errors.date.message,
    ).toBe('This date is in the future.');
  });

  test('a stored entry dated tomorrow stays editable', () => {
    const draft = loadDraft({ date: '2027-01-08', weightKg: 88 }, context);
    expect(validateBodyDraft(draft, context).input.date).toBe('2027-01-08');
  });

  test.each(['café ACHE', ' Café   ache ', 'Cafe\u0301 ache'])(
    '"%s" duplicates "Café ache"',
    name => {
      const { errors } = validateBodyDraft(addSymptoms(['Café ache', 1], [name, 2]), context);
      expect(errors.symptomNames).toEqual([
        undefined,
        { message: 'This symptom is already listed for this day.' },
      ]);
    },
  );

  test.each([
    [['Tired', null], 'Choose a severity for each symptom.'],
    [[' ', 2], 'Enter a name for each symptom.'],
    [['', null], 'Enter a weight, a waist or a symptom.'],
  ])('the symptom row %j blocks saving', (row, blocker) => {
    expect(validateBodyDraft(addSymptoms(row), context).blocker).toBe(blocker);
  });

  test('a blank symptom row is not a change', () => {
    expect(hasChangedValues(addSymptoms(['', null]), emptyDraft)).toBe(false);
  });
});

describe('symptom suggestions', () => {
  const suggestNames = createSymptomSuggester(
    ['Nausea', 'Headache', 'Tired', 'Nausea'].map(name => ({ name })),
  );

  test('there are none without past symptoms', () => {
    expect(createSymptomSuggester([])('n', [])).toEqual([]);
  });

  test.each([
    ['hea', ['Headache']],
    ['nausae', ['Nausea']],
    ['', ['Nausea', 'Tired', 'Headache']],
  ])('"%s" suggests %j', (query, expected) => {
    expect(suggestNames(query, [])).toEqual(expected);
  });

  test('a name that the day already holds is excluded', () => {
    expect(suggestNames('', ['nausea', 'TIRED'])).toEqual(['Headache']);
  });
});
