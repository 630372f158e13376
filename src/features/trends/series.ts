import { groupByKey } from '../../shared/collections/groupByKey';
import { compareStrings } from '../../shared/collections/sortedArray';
import { getIsoWeekIndex } from '../../shared/dates/calendar';
import { toDayNumber, type LocalDate } from '../../shared/dates/localDate';
import { roundDecimals } from '../../shared/numbers/roundDecimals';
import { toDisplayValue, type Measurement } from '../records/measurements';
import type { DisplayUnits } from '../records/model';
import type { TimelineDay } from '../records/timeline';

export type DatedPoint = { date: LocalDate; dayNumber: number };

export type SeriesPoint = DatedPoint & {
  value: number;
  /** Set on a weekly average: the number of entries in the mean. */
  entryCount?: number;
};

export const FIGURE_NAMES = ['first', 'last', 'min', 'max', 'change'] as const;
export type Figures = Record<(typeof FIGURE_NAMES)[number], number>;

export type SymptomSeries = { name: string; points: SeriesPoint[] };

const FIGURE_DECIMALS = 2;

/** Lists the entered values of one measurement in the display unit, oldest first. */
export function buildMeasurementSeries(
  days: readonly TimelineDay[],
  measurement: Measurement,
  units: DisplayUnits,
): SeriesPoint[] {
  const points: SeriesPoint[] = [];
  for (const { date, bodyDay } of days) {
    const value = bodyDay?.[measurement] ?? null;
    if (value !== null) {
      points.push({
        date,
        dayNumber: toDayNumber(date),
        value: toDisplayValue(value, measurement, units),
      });
    }
  }
  return points;
}

/** Lists the severities of each symptom name, most frequent name first. */
export function buildSymptomSeries(days: readonly TimelineDay[]): SymptomSeries[] {
  const points: (SeriesPoint & { name: string })[] = [];
  for (const { date, symptoms } of days) {
    for (const { name, severity } of symptoms) {
      points.push({ name, date, dayNumber: toDayNumber(date), value: severity });
    }
  }
  return Array.from(
    groupByKey(points, point => point.name),
    ([name, group]) => ({ name, points: group }),
  ).sort(
    (left, right) =>
      right.points.length - left.points.length || compareStrings(left.name, right.name),
  );
}

export function listDoseDays(days: readonly TimelineDay[]): DatedPoint[] {
  return days
    .filter(day => day.doses.length > 0)
    .map(({ date }) => ({ date, dayNumber: toDayNumber(date) }));
}

/** Returns the mean of each ISO week, positioned at the mean date of that week's entries. */
export function averageByWeek(points: readonly SeriesPoint[]): SeriesPoint[] {
  const weeks = groupByKey(points, point => getIsoWeekIndex(point.dayNumber));
  return Array.from(weeks.values(), week => ({
    date: week[0].date,
    dayNumber: week.reduce((sum, point) => sum + point.dayNumber, 0) / week.length,
    value: roundDecimals(
      week.reduce((sum, point) => sum + point.value, 0) / week.length,
      FIGURE_DECIMALS,
    ),
    entryCount: week.length,
  }));
}

/** `points` must not be empty. Values are already rounded, so `change` matches what is displayed. */
export function computeFigures(points: readonly SeriesPoint[]): Figures {
  const first = points[0].value;
  const last = points[points.length - 1].value;
  let min = first;
  let max = first;
  for (const { value } of points) {
    min = value < min ? value : min;
    max = value > max ? value : max;
  }
  return { first, last, min, max, change: roundDecimals(last - first, FIGURE_DECIMALS) };
}
