import { findPartitionIndex } from '../../shared/collections/sortedArray';
import {
  buildCirclesPath,
  buildPolylinePath,
  type Point,
  type Shape,
} from '../../shared/drawing/shapes';
import { SEVERITIES } from '../records/model';
import { computeValueTicks, layoutAxes, type Axes, type AxesOptions } from './chartAxes';
import { downsampleSeries } from './downsample';
import { computeFigures, type DatedPoint, type SeriesPoint } from './series';

/** The scales of a chart, and all its shapes in painting order. */
export type Chart = Axes;

// Lengths are in layout units: points on the screen and in the PDF.
const MIN_MARKER_SPACING = 14;
const MIN_POINT_SPACING = 8;
const TICK_LENGTH = 6;
const DOWNSAMPLE_BUCKET_WIDTH = 2;
const MAX_LARGE_DOT_COUNT = 40;
const MAX_CROWDED_MARKER_COUNT = 2;

function getPlotWidth({ scaleX }: Axes): number {
  const [left, right] = scaleX.range();
  return right - left;
}

function getDaysPerUnit(axes: Axes): number {
  const [firstDay, lastDay] = axes.scaleX.domain();
  return (lastDay - firstDay) / getPlotWidth(axes);
}

export function getPointPosition({ scaleX, scaleY }: Axes, point: SeriesPoint): Point {
  return { x: scaleX(point.dayNumber), y: scaleY(point.value) };
}

/** Drops each point that would be painted within `minSpacing` of the previous one. */
function dropOverlapping<Item extends DatedPoint>(
  points: readonly Item[],
  axes: Axes,
  minSpacing: number,
): Item[] {
  const minDays = minSpacing * getDaysPerUnit(axes);
  const kept: Item[] = [];
  let nextDayNumber = -Infinity;
  for (const point of points) {
    if (point.dayNumber >= nextDayNumber) {
      kept.push(point);
      nextDayNumber = point.dayNumber + minDays;
    }
  }
  return kept;
}

function layoutDoseMarkers(doseDays: readonly DatedPoint[], axes: Axes): Shape {
  const [bottom, top] = axes.scaleY.range();
  const crowdedCount = doseDays.length - dropOverlapping(doseDays, axes, MIN_MARKER_SPACING).length;
  const isCrowded = crowdedCount > MAX_CROWDED_MARKER_COUNT;
  const end = isCrowded ? bottom + TICK_LENGTH : top;
  return {
    kind: 'path',
    data: dropOverlapping(doseDays, axes, DOWNSAMPLE_BUCKET_WIDTH)
      .map(day => `M${axes.scaleX(day.dayNumber).toFixed(1)} ${bottom}V${end}`)
      .join(''),
    stroke: 'dose',
    strokeWidth: 1,
    dashPattern: isCrowded ? undefined : [1.5, 4],
  };
}

/** Lays out straight lines through `points`, which must not be empty. */
export function layoutLineChart(
  points: readonly SeriesPoint[],
  doseDays: readonly DatedPoint[],
  options: AxesOptions,
): Chart {
  const { min, max } = computeFigures(points);
  const axes = layoutAxes(computeValueTicks(min, max), options);
  const isSparse = points.length * MIN_POINT_SPACING <= getPlotWidth(axes);
  const drawnPoints = isSparse
    ? points
    : downsampleSeries(points, DOWNSAMPLE_BUCKET_WIDTH * getDaysPerUnit(axes));
  const positions = drawnPoints.map(point => getPointPosition(axes, point));

  const shapes = [...axes.shapes];
  if (doseDays.length > 0) {
    shapes.push(layoutDoseMarkers(doseDays, axes));
  }
  if (points.length > 1) {
    shapes.push({
      kind: 'path',
      data: buildPolylinePath(positions),
      stroke: 'body',
      strokeWidth: isSparse ? 2 : 1.5,
    });
  }
  if (isSparse) {
    const data = buildCirclesPath(positions, options.fontSize / 4);
    shapes.push({ kind: 'path', data, fill: 'card', stroke: 'body', strokeWidth: 1.4 });
  }
  return { ...axes, shapes };
}

/** Lays out one dot per entry on the fixed severity scale. */
export function layoutSeverityChart(points: readonly SeriesPoint[], options: AxesOptions): Chart {
  const axes = layoutAxes(SEVERITIES, options);
  const positions = SEVERITIES.flatMap(severity =>
    dropOverlapping(
      points.filter(point => point.value === severity),
      axes,
      1,
    ),
  ).map(point => getPointPosition(axes, point));
  const data = buildCirclesPath(positions, points.length > MAX_LARGE_DOT_COUNT ? 2.5 : 5);
  return { ...axes, shapes: [...axes.shapes, { kind: 'path', data, fill: 'symptom' }] };
}

/** Returns the index of the point whose date is nearest to the coordinate `x`. */
export function findNearestIndex(points: readonly SeriesPoint[], chart: Chart, x: number): number {
  const dayNumber = chart.scaleX.invert(x);
  const after = Math.min(
    points.length - 1,
    findPartitionIndex(points, point => point.dayNumber >= dayNumber),
  );
  const before = Math.max(0, after - 1);
  return dayNumber - points[before].dayNumber <= points[after].dayNumber - dayNumber
    ? before
    : after;
}
