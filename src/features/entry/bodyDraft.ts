import { t } from 'i18next';
import type { LocalDate } from '../../shared/dates/localDate';
import type { FieldError } from '../../shared/ui/fieldError';
import {
  isEmptyBodyDay,
  type BodyDayInput,
  type BodyEntry,
  type SymptomInput,
} from '../records/bodyDays';
import { createId } from '../records/identity';
import { LIMITS } from '../records/limits';
import {
  getDisplayLimits,
  getDisplayUnit,
  toDisplayValue,
  toMetricValue,
  type Measurement,
} from '../records/measurements';
import type { BodyDay, DisplayUnits, Severity } from '../records/model';
import { getSymptomKey } from '../records/symptomNames';
import { validateNumberField, type NumberContext, type NumberFieldResult } from './numberField';
import {
  describeErrors,
  validateDateLimits,
  validateTextLength,
  type Validation,
} from './validation';

export type SymptomDraft = { id: string; name: string; severity: Severity | null };

export type BodyDraft = {
  id: string;
  date: LocalDate;
  /** Field text in the display unit, keyed by the stored field. */
  measurementTexts: Record<Measurement, string>;
  symptoms: SymptomDraft[];
  /** The stored entry being edited, if any. */
  savedEntry: BodyEntry | undefined;
};

export type BodyErrors = Partial<Record<'date' | Measurement, FieldError>> & {
  /** Indexed like `BodyDraft.symptoms`. */
  symptomNames: (FieldError | undefined)[];
};

export type BodyContext = NumberContext & { units: DisplayUnits; today: LocalDate };

function formatStoredValue(
  bodyDay: BodyDay | undefined,
  measurement: Measurement,
  context: BodyContext,
): string {
  const value = bodyDay?.[measurement] ?? null;
  return value === null
    ? ''
    : context.formatter.formatNumber(toDisplayValue(value, measurement, context.units));
}

export function createBodyDraft(
  date: LocalDate,
  savedEntry: BodyEntry | undefined,
  context: BodyContext,
): BodyDraft {
  return {
    id: savedEntry?.bodyDay.id ?? createId(),
    date,
    measurementTexts: {
      weightKg: formatStoredValue(savedEntry?.bodyDay, 'weightKg', context),
      waistCm: formatStoredValue(savedEntry?.bodyDay, 'waistCm', context),
    },
    symptoms: savedEntry?.symptoms.map(({ id, name, severity }) => ({ id, name, severity })) ?? [],
    savedEntry,
  };
}

export function createSymptomDraft(): SymptomDraft {
  return { id: createId(), name: '', severity: null };
}

/** Returns the symptom rows with trimmed names, without rows that are entirely blank. */
function listFilledSymptoms(draft: BodyDraft): SymptomDraft[] {
  return draft.symptoms
    .map(symptom => ({ ...symptom, name: symptom.name.trim() }))
    .filter(symptom => symptom.name !== '' || symptom.severity !== null);
}

/** True if the measurements or symptoms differ. The date and blank rows are not compared. */
export function hasChangedValues(draft: BodyDraft, initialDraft: BodyDraft): boolean {
  const serializeValues = (source: BodyDraft): string =>
    JSON.stringify([source.measurementTexts, listFilledSymptoms(source)]);
  return serializeValues(draft) !== serializeValues(initialDraft);
}

/** True if saving `draft` would move a stored entry to another date. */
export function isMovingEntry({ date, savedEntry }: BodyDraft): boolean {
  return savedEntry !== undefined && savedEntry.bodyDay.date !== date;
}

function validateMeasurement(
  draft: BodyDraft,
  measurement: Measurement,
  context: BodyContext,
): NumberFieldResult {
  const text = draft.measurementTexts[measurement];
  const savedDay = draft.savedEntry?.bodyDay;
  // The displayed text is rounded, so converting it back would alter an untouched value.
  if (savedDay && text === formatStoredValue(savedDay, measurement, context)) {
    return { value: savedDay[measurement] };
  }
  const { units } = context;
  const limits = getDisplayLimits(measurement, units);
  const { value, error } = validateNumberField(
    text,
    limits,
    getDisplayUnit(measurement, units),
    context,
  );
  return { value: value === null ? null : toMetricValue(value, measurement, units), error };
}

function validateDate({ date, savedEntry }: BodyDraft, today: LocalDate): FieldError | undefined {
  // After westward travel a stored date can be tomorrow's, and it must stay editable.
  const isNewFutureDate = date > today && date !== savedEntry?.bodyDay.date;
  return isNewFutureDate ? { message: t('forms.futureDate') } : validateDateLimits(date);
}

function validateSymptomNames(symptoms: SymptomDraft[]): (FieldError | undefined)[] {
  const keys = symptoms.map(symptom => getSymptomKey(symptom.name));
  return symptoms.map((symptom, index) => {
    const isDuplicate = keys[index] !== '' && keys.indexOf(keys[index]) < index;
    return isDuplicate
      ? { message: t('body.duplicateSymptom') }
      : validateTextLength(symptom.name.trim(), LIMITS.symptomNameCodePoints);
  });
}

function hasSeverity(symptom: SymptomDraft): symptom is SymptomInput {
  return symptom.severity !== null;
}

export function validateBodyDraft(
  draft: BodyDraft,
  context: BodyContext,
): Validation<BodyDayInput, BodyErrors> {
  const weight = validateMeasurement(draft, 'weightKg', context);
  const waist = validateMeasurement(draft, 'waistCm', context);
  const errors = {
    date: validateDate(draft, context.today),
    weightKg: weight.error,
    waistCm: waist.error,
    symptomNames: validateSymptomNames(draft.symptoms),
  };

  const blocker = describeErrors(Object.values(errors).flat());
  if (blocker) {
    return { errors, blocker };
  }
  const symptoms = listFilledSymptoms(draft);
  if (symptoms.some(symptom => symptom.name === '')) {
    return { errors, blocker: t('body.symptomNameRequired') };
  }
  if (!symptoms.every(hasSeverity)) {
    return { errors, blocker: t('body.severityRequired') };
  }

  const input = {
    id: draft.id,
    date: draft.date,
    weightKg: weight.value,
    waistCm: waist.value,
    symptoms,
  };
  const isEmptyNewDay = isEmptyBodyDay(input) && !draft.savedEntry;
  return isEmptyNewDay ? { errors, blocker: t('body.valueRequired') } : { errors, input };
}
