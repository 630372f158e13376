import dayjs from 'dayjs';
import { countDaysBetween, toLocalDate, type LocalDate } from '../../shared/dates/localDate';
import type { Plan } from '../records/model';

export type Schedule = Pick<Plan, 'anchorAt' | 'intervalDays'>;

/**
 * Returns planned date number `index` in epoch milliseconds: the anchor plus
 * `index * intervalDays` calendar days, at the anchor's wall-clock time in the current zone.
 */
export function getPlannedInstant(schedule: Schedule, index: number): number {
  const anchor = dayjs(schedule.anchorAt);
  // Adding zero days would move an anchor in a repeated hour to that hour's first occurrence.
  return (index === 0 ? anchor : anchor.add(index * schedule.intervalDays, 'day')).valueOf();
}

/** Returns the index of the first planned date that falls on or after `date`. */
export function findPlannedIndexFrom(schedule: Schedule, date: LocalDate): number {
  const dayCount = countDaysBetween(toLocalDate(schedule.anchorAt), date);
  const index = Math.max(0, Math.ceil(dayCount / schedule.intervalDays));
  // A time skipped just before midnight moves the preceding planned date onto `date`.
  const precedingFallsOnDate =
    index > 0 && toLocalDate(getPlannedInstant(schedule, index - 1)) === date;
  return precedingFallsOnDate ? index - 1 : index;
}

function findNextIndex(schedule: Schedule, now: number): number {
  let index = findPlannedIndexFrom(schedule, toLocalDate(now));
  while (getPlannedInstant(schedule, index) <= now) {
    index += 1;
  }
  return index;
}

/** Returns the first planned instant after `now`, and the last one at or before it. */
export function getAdjacentPlannedInstants(
  schedule: Schedule,
  now: number,
): { next: number; previous: number | null } {
  const nextIndex = findNextIndex(schedule, now);
  return {
    next: getPlannedInstant(schedule, nextIndex),
    previous: nextIndex > 0 ? getPlannedInstant(schedule, nextIndex - 1) : null,
  };
}

export function listUpcomingPlannedInstants(
  schedule: Schedule,
  now: number,
  count: number,
): number[] {
  const nextIndex = findNextIndex(schedule, now);
  return Array.from({ length: count }, (_, offset) =>
    getPlannedInstant(schedule, nextIndex + offset),
  );
}

export function isPlannedDate(schedule: Schedule, date: LocalDate): boolean {
  return toLocalDate(getPlannedInstant(schedule, findPlannedIndexFrom(schedule, date))) === date;
}
