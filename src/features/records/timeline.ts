import { groupByKey } from '../../shared/collections/groupByKey';
import type { DateRange } from '../../shared/dates/dateRange';
import { toLocalDate, type LocalDate } from '../../shared/dates/localDate';
import { hasMeasurement } from './measurements';
import type { BodyDay, Dose, Records, RecordType, Symptom } from './model';

/** All records of one date in the current time zone. */
export type TimelineDay = {
  date: LocalDate;
  doses: readonly Dose[];
  bodyDay: BodyDay | null;
  symptoms: readonly Symptom[];
};

const EMPTY: readonly never[] = [];

/** Groups `records` by local date, oldest first, in linear time. Empty dates are omitted. */
export function buildTimeline(
  records: Pick<Records, 'doses' | 'bodyDays' | 'symptoms'>,
): TimelineDay[] {
  const dosesByDate = groupByKey(records.doses, dose => toLocalDate(dose.takenAt));
  const symptomsByBodyDay = groupByKey(records.symptoms, symptom => symptom.bodyDayId);
  const doseDates = Array.from(dosesByDate.keys());
  const timeline: TimelineDay[] = [];
  let doseDateIndex = 0;

  function appendDay(date: LocalDate, bodyDay: BodyDay | null): void {
    const doses = dosesByDate.get(date) ?? EMPTY;
    const symptoms = (bodyDay && symptomsByBodyDay.get(bodyDay.id)) ?? EMPTY;
    timeline.push({ date, doses, bodyDay, symptoms });
    if (doses.length > 0) {
      doseDateIndex += 1;
    }
  }

  for (const bodyDay of records.bodyDays) {
    while (doseDateIndex < doseDates.length && doseDates[doseDateIndex] < bodyDay.date) {
      appendDay(doseDates[doseDateIndex], null);
    }
    appendDay(bodyDay.date, bodyDay);
  }
  while (doseDateIndex < doseDates.length) {
    appendDay(doseDates[doseDateIndex], null);
  }
  return timeline;
}

/** Returns the smallest range that contains `today` and every record. */
export function getFullRange(timeline: readonly TimelineDay[], today: LocalDate): DateRange {
  const first = timeline.at(0)?.date ?? today;
  const last = timeline.at(-1)?.date ?? today;
  // After westward travel the newest body day can be dated tomorrow.
  return { start: first < today ? first : today, end: last > today ? last : today };
}

/** Counts one type of record on `day`. Weight and waist together are one "body" record. */
export function countDayRecords(day: TimelineDay, type: RecordType): number {
  switch (type) {
    case 'dose':
      return day.doses.length;
    case 'body':
      return day.bodyDay && hasMeasurement(day.bodyDay) ? 1 : 0;
    case 'symptom':
      return day.symptoms.length;
  }
}
