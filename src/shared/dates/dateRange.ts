import dayjs from 'dayjs';
import { findPartitionIndex } from '../collections/sortedArray';
import { addDays, type LocalDate } from './localDate';

/** Whole local days. Both ends are inclusive. */
export type DateRange = { start: LocalDate; end: LocalDate };

export type RangePreset = '7d' | '30d' | '90d' | '1y' | 'all';
export type RangeSelection = { kind: RangePreset } | { kind: 'custom'; range: DateRange };

const PRESET_DAY_COUNTS = { '7d': 7, '30d': 30, '90d': 90 };

/** Resolves `selection` to dates. A preset ends on `today`; "all" resolves to `fullRange`. */
export function resolveRange(
  selection: RangeSelection,
  today: LocalDate,
  fullRange: DateRange,
): DateRange {
  switch (selection.kind) {
    case 'custom':
      return selection.range;
    case 'all':
      return fullRange;
    case '1y':
      return {
        start: addDays(dayjs(today).subtract(1, 'year').format('YYYY-MM-DD'), 1),
        end: today,
      };
    default:
      return { start: addDays(today, 1 - PRESET_DAY_COUNTS[selection.kind]), end: today };
  }
}

/** Returns the items within `range`. `items` must be sorted by ascending date. */
export function sliceByDate<Item extends { date: LocalDate }>(
  items: readonly Item[],
  range: DateRange,
): Item[] {
  return items.slice(
    findPartitionIndex(items, item => item.date >= range.start),
    findPartitionIndex(items, item => item.date > range.end),
  );
}

/** `items` must be sorted by ascending date. */
export function findByDate<Item extends { date: LocalDate }>(
  items: readonly Item[],
  date: LocalDate,
): Item | undefined {
  return sliceByDate(items, { start: date, end: date })[0];
}

export function clampDate(date: LocalDate, { start, end }: DateRange): LocalDate {
  if (date < start) {
    return start;
  }
  return date > end ? end : date;
}
