import { findPartitionIndex, insertSorted } from '../../shared/collections/sortedArray';
import type { DateRange } from '../../shared/dates/dateRange';
import { toLocalDate } from '../../shared/dates/localDate';
import { createAuditTimestamps, findById } from './identity';
import type { AuditTimestamps, Dose, Records } from './model';

export type DoseInput = Omit<Dose, keyof AuditTimestamps>;

/** Inserts `input`, or replaces the dose with the same id. */
export function saveDose(records: Records, input: DoseInput, now: number): Records {
  const dose: Dose = {
    ...input,
    planId: findById(records.plans, input.planId)?.id ?? null,
    site: input.route === 'injection' ? input.site : null,
    ...createAuditTimestamps(now, findById(records.doses, input.id)),
  };
  const otherDoses = deleteDose(records, dose.id).doses;
  return { ...records, doses: insertSorted(otherDoses, dose, ({ takenAt }) => takenAt) };
}

export function deleteDose(records: Records, doseId: string): Records {
  return { ...records, doses: records.doses.filter(dose => dose.id !== doseId) };
}

/** Returns the doses taken within `range` in the current time zone. */
export function listDosesInRange(doses: readonly Dose[], range: DateRange): Dose[] {
  return doses.slice(
    findPartitionIndex(doses, dose => toLocalDate(dose.takenAt) >= range.start),
    findPartitionIndex(doses, dose => toLocalDate(dose.takenAt) > range.end),
  );
}
