import type { SeriesPoint } from './series';

/**
 * Reduces `points` to the lowest and the highest of each run of `bucketDays` days.
 * The first point, the last point and therefore both overall extremes are always kept.
 */
export function downsampleSeries(
  points: readonly SeriesPoint[],
  bucketDays: number,
): readonly SeriesPoint[] {
  if (bucketDays <= 2 || points.length <= 2) {
    return points;
  }
  const keptIndexes = new Set([0]);
  let index = 0;
  while (index < points.length) {
    const bucketEnd = points[index].dayNumber + bucketDays;
    let lowIndex = index;
    let highIndex = index;
    for (; index < points.length && points[index].dayNumber < bucketEnd; index += 1) {
      lowIndex = points[index].value < points[lowIndex].value ? index : lowIndex;
      highIndex = points[index].value > points[highIndex].value ? index : highIndex;
    }
    keptIndexes.add(Math.min(lowIndex, highIndex)).add(Math.max(lowIndex, highIndex));
  }
  keptIndexes.add(points.length - 1);
  return Array.from(keptIndexes, keptIndex => points[keptIndex]);
}
