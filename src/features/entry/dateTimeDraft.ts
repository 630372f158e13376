import {
  MINUTE_MS,
  toEpochMs,
  toLocalDate,
  toLocalTime,
  toTimestamp,
  type LocalDate,
  type LocalTime,
} from '../../shared/dates/localDate';

/** The values of a date field and a time field, with the instant they were initialised from. */
export type DateTimeDraft = { date: LocalDate; time: LocalTime; initialTimestamp: string };

export function createDateTimeDraft(timestamp: string): DateTimeDraft {
  return {
    date: toLocalDate(timestamp),
    time: toLocalTime(timestamp),
    initialTimestamp: timestamp,
  };
}

export function truncateToMinute(epochMs: number): string {
  return toTimestamp(epochMs - (epochMs % MINUTE_MS));
}

/** Unchanged fields resolve to the initial instant, which preserves its seconds and UTC offset. */
export function resolveTimestamp({ date, time, initialTimestamp }: DateTimeDraft): string {
  const isUnchanged =
    date === toLocalDate(initialTimestamp) && time === toLocalTime(initialTimestamp);
  return isUnchanged ? initialTimestamp : toTimestamp(toEpochMs(date, time));
}
