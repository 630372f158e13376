import { insertSorted } from '../../shared/collections/sortedArray';
import { findByDate } from '../../shared/dates/dateRange';
import type { LocalDate } from '../../shared/dates/localDate';
import { createAuditTimestamps, findById } from './identity';
import { hasMeasurement } from './measurements';
import type { AuditTimestamps, BodyDay, Records, Symptom } from './model';
import { applySpellings } from './symptomNames';

export type SymptomInput = Omit<Symptom, 'bodyDayId'>;
export type BodyDayInput = Omit<BodyDay, keyof AuditTimestamps> & { symptoms: SymptomInput[] };

/** A body day joined with its symptoms. */
export type BodyEntry = { bodyDay: BodyDay; symptoms: readonly Symptom[] };

export function findBodyEntry(records: Records, date: LocalDate): BodyEntry | undefined {
  const bodyDay = findByDate(records.bodyDays, date);
  if (!bodyDay) {
    return undefined;
  }
  return {
    bodyDay,
    symptoms: records.symptoms.filter(symptom => symptom.bodyDayId === bodyDay.id),
  };
}

export function isEmptyBodyDay(input: BodyDayInput): boolean {
  return !hasMeasurement(input) && input.symptoms.length === 0;
}

/**
 * Inserts `input`, or replaces the body day with the same id. An empty day is deleted.
 * Throws if another body day has `input.date`.
 */
export function saveBodyDay(records: Records, input: BodyDayInput, now: number): Records {
  const remaining = deleteBodyDay(records, input.id);
  if (isEmptyBodyDay(input)) {
    return remaining;
  }
  if (findByDate(remaining.bodyDays, input.date)) {
    throw new Error(`A body day already exists with date ${input.date}`);
  }

  const { symptoms, ...fields } = input;
  const bodyDay = {
    ...fields,
    ...createAuditTimestamps(now, findById(records.bodyDays, input.id)),
  };
  const typedNames = symptoms.map(symptom => symptom.name);
  return {
    ...records,
    bodyDays: insertSorted(remaining.bodyDays, bodyDay, ({ date }) => date),
    symptoms: applySpellings(remaining.symptoms, typedNames).concat(
      symptoms.map(({ id, name, severity }) => ({ id, bodyDayId: bodyDay.id, name, severity })),
    ),
  };
}

export function deleteBodyDay(records: Records, bodyDayId: string): Records {
  return {
    ...records,
    bodyDays: records.bodyDays.filter(bodyDay => bodyDay.id !== bodyDayId),
    symptoms: records.symptoms.filter(symptom => symptom.bodyDayId !== bodyDayId),
  };
}
