import * as v from 'valibot';
import { memoizeByKey } from '../../shared/collections/memoizeByKey';
import { compareStrings } from '../../shared/collections/sortedArray';
import { toTimestamp } from '../../shared/dates/localDate';
import type { NumberLimits } from '../../shared/numbers/parseTypedNumber';
import { roundDecimals } from '../../shared/numbers/roundDecimals';
import { countCodePoints } from '../../shared/text/unicodeText';
import { LIMITS } from './limits';
import { hasMeasurement } from './measurements';
import {
  LENGTH_UNITS,
  ROUTES,
  SCHEMA_VERSION,
  SEVERITIES,
  SITES,
  WEIGHT_UNITS,
  type Records,
} from './model';
import { applySpellings, getSymptomKey } from './symptomNames';

// The round trip rejects dates such as 31 February, which Date would normalise.
function isTimestamp(text: string): boolean {
  return /^[12]/.test(text) && !Number.isNaN(Date.parse(text)) && toTimestamp(text) === text;
}

function isLocalDate(text: string): boolean {
  return (
    isTimestamp(`${text}T00:00:00.000Z`) && text >= LIMITS.dates.start && text <= LIMITS.dates.end
  );
}

function createRangeSchema({ min, max }: NumberLimits): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createDecimalSchema(limits: NumberLimits): v.GenericSchema<number> {
  return v.pipe(
    createRangeSchema(limits),
    v.check(value => roundDecimals(value, limits.maxDecimals) === value),
  );
}

function createTextSchema(maxCodePoints: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(text => countCodePoints(text) <= maxCodePoints),
  );
}

function createNameSchema(maxCodePoints: number): v.GenericSchema<string> {
  return v.pipe(
    createTextSchema(maxCodePoints),
    v.check(text => text.trim() !== ''),
  );
}

const identifierSchema = v.pipe(v.string(), v.nonEmpty());
const timestampSchema = v.pipe(v.string(), v.check(isTimestamp));
const auditEntries = { createdAt: timestampSchema, updatedAt: timestampSchema };

const planSchema = v.object({
  id: identifierSchema,
  name: createNameSchema(LIMITS.planNameCodePoints),
  route: v.picklist(ROUTES),
  usualDoseMg: createDecimalSchema(LIMITS.amountMg),
  intervalDays: createDecimalSchema(LIMITS.intervalDays),
  anchorAt: timestampSchema,
  status: v.picklist(['active', 'archived']),
  ...auditEntries,
});

const doseSchema = v.object({
  id: identifierSchema,
  planId: v.nullable(identifierSchema),
  takenAt: timestampSchema,
  tz: identifierSchema,
  amountMg: createDecimalSchema(LIMITS.amountMg),
  route: v.picklist(ROUTES),
  site: v.nullable(v.picklist(SITES)),
  notes: createTextSchema(LIMITS.notesCodePoints),
  ...auditEntries,
});

const bodyDaySchema = v.object({
  id: identifierSchema,
  date: v.pipe(v.string(), v.check(isLocalDate)),
  weightKg: v.nullable(createRangeSchema(LIMITS.weightKg)),
  waistCm: v.nullable(createRangeSchema(LIMITS.waistCm)),
  ...auditEntries,
});

const symptomSchema = v.object({
  id: identifierSchema,
  bodyDayId: identifierSchema,
  name: createNameSchema(LIMITS.symptomNameCodePoints),
  severity: v.picklist(SEVERITIES),
});

const preferencesSchema = v.object({
  weightUnit: v.picklist(WEIGHT_UNITS),
  lengthUnit: v.picklist(LENGTH_UNITS),
  reminderEnabled: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  disclaimerAccepted: v.boolean(),
  schemaVersion: v.literal(SCHEMA_VERSION),
});

const recordsSchema: v.GenericSchema<unknown, Records> = v.object({
  plans: v.array(planSchema),
  doses: v.array(doseSchema),
  bodyDays: v.array(bodyDaySchema),
  symptoms: v.array(symptomSchema),
  preferences: preferencesSchema,
});

function hasUniqueKeys<Item>(items: readonly Item[], getKey: (item: Item) => string): boolean {
  return new Set(items.map(getKey)).size === items.length;
}

function satisfiesInvariants({ plans, doses, bodyDays, symptoms }: Records): boolean {
  const planIds = new Set(plans.map(plan => plan.id));
  const bodyDayIds = new Set(bodyDays.map(bodyDay => bodyDay.id));
  const bodyDayIdsWithSymptom = new Set(symptoms.map(symptom => symptom.bodyDayId));
  const getNameKey = memoizeByKey(getSymptomKey);
  const collections: { id: string }[][] = [plans, doses, bodyDays, symptoms];

  return (
    collections.every(items => hasUniqueKeys(items, item => item.id)) &&
    plans.filter(plan => plan.status === 'active').length <= 1 &&
    doses.every(dose => dose.planId === null || planIds.has(dose.planId)) &&
    doses.every(dose => dose.route === 'injection' || dose.site === null) &&
    hasUniqueKeys(bodyDays, bodyDay => bodyDay.date) &&
    bodyDays.every(bodyDay => hasMeasurement(bodyDay) || bodyDayIdsWithSymptom.has(bodyDay.id)) &&
    symptoms.every(symptom => bodyDayIds.has(symptom.bodyDayId)) &&
    hasUniqueKeys(symptoms, symptom => `${symptom.bodyDayId} ${getNameKey(symptom.name)}`)
  );
}

/** Checks untrusted `input` against the data model. Returns normalised records, or null. */
export function validateRecords(input: unknown): Records | null {
  const result = v.safeParse(recordsSchema, input, { abortEarly: true });
  if (!result.success || !satisfiesInvariants(result.output)) {
    return null;
  }
  const { doses, bodyDays, symptoms } = result.output;
  const names = Array.from(new Set(symptoms.map(symptom => symptom.name)));
  return {
    ...result.output,
    doses: doses.sort((left, right) => compareStrings(left.takenAt, right.takenAt)),
    bodyDays: bodyDays.sort((left, right) => compareStrings(left.date, right.date)),
    symptoms: applySpellings(symptoms, names),
  };
}
