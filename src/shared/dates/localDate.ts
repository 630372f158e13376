// These run once per record, so they use Date directly: dayjs is about ten times slower here.

/** A calendar date without a time zone, as YYYY-MM-DD. */
export type LocalDate = string;
/** A wall-clock time, as HH:mm. */
export type LocalTime = string;
/** Epoch milliseconds, or an ISO 8601 timestamp. */
export type Instant = number | string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function toTimestamp(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** Returns the date of `instant` in the current time zone. */
export function toLocalDate(instant: Instant): LocalDate {
  const date = new Date(instant);
  const year = String(date.getFullYear()).padStart(4, '0');
  return `${year}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Returns the wall-clock time of `instant` in the current time zone. */
export function toLocalTime(instant: Instant): LocalTime {
  const date = new Date(instant);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/**
 * Resolves a wall-clock time in the current time zone to epoch milliseconds.
 * A skipped time moves forward, and a repeated time resolves to its first occurrence.
 */
export function toEpochMs(date: LocalDate, time: LocalTime): number {
  const { year, month, day } = splitDate(date);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute).getTime();
}

/** Returns the numeric fields of `date`; `month` is 1 to 12. */
export function splitDate(date: LocalDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

function fromDayNumber(dayNumber: number): LocalDate {
  return toTimestamp(dayNumber * DAY_MS).slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Counts calendar days; the result is negative if `end` precedes `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return toDayNumber(end) - toDayNumber(start);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}
