import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { DateRange } from '../../shared/dates/dateRange';
import {
  addDays,
  countDaysBetween,
  toDayNumber,
  type LocalDate,
} from '../../shared/dates/localDate';
import {
  createTextShape,
  type Frame,
  type Shape,
  type TextStyle,
} from '../../shared/drawing/shapes';
import type { Formatter } from '../../shared/region/formatter';

export type AxesOptions = {
  frame: Frame;
  range: DateRange;
  fontSize: number;
  formatter: Formatter;
};

export type Axes = {
  /** Maps a day number to an x coordinate. */
  scaleX: ScaleLinear<number, number>;
  /** Maps a value to a y coordinate. */
  scaleY: ScaleLinear<number, number>;
  shapes: Shape[];
};

const TARGET_TICK_COUNT = 3;
const MIN_VALUE_SPAN = 1;
const DIGIT_WIDTH_EM = 0.62;
const THREE_LABELS_WIDTH_EM = 17;
// Longer ranges are labelled with month and year instead of day and month.
const MAX_DAY_LABEL_SPAN_DAYS = 300;

/** Returns round tick values whose range covers `min` to `max`. */
export function computeValueTicks(min: number, max: number): number[] {
  const padding = Math.max(0, MIN_VALUE_SPAN - (max - min)) / 2;
  return scaleLinear()
    .domain([min - padding, max + padding])
    .nice(TARGET_TICK_COUNT)
    .ticks(TARGET_TICK_COUNT);
}

/** Lays out grid lines at ascending `valueTicks`, and date labels across `range`. */
export function layoutAxes(
  valueTicks: readonly number[],
  { frame, range, fontSize, formatter }: AxesOptions,
): Axes {
  const style: TextStyle = { size: fontSize, weight: 'regular', color: 'textSecondary' };
  const valueLabels = valueTicks.map(formatter.formatNumber);
  const labelLength = Math.max(...valueLabels.map(label => label.length));
  const left = frame.x + (labelLength * DIGIT_WIDTH_EM + 1) * fontSize;
  const right = frame.x + frame.width;
  const labelBaseline = frame.y + frame.height - 0.4 * fontSize;
  const pointInset = 0.5 * fontSize;

  const scaleX = scaleLinear(
    [toDayNumber(range.start), toDayNumber(range.end)],
    [left + pointInset, right - pointInset],
  );
  const scaleY = scaleLinear(
    [valueTicks[0], valueTicks[valueTicks.length - 1]],
    [labelBaseline - 1.8 * fontSize, frame.y + 0.8 * fontSize],
  );

  const shapes: Shape[] = [
    {
      kind: 'path',
      data: valueTicks.map(tick => `M${left} ${scaleY(tick)}H${right}`).join(''),
      stroke: 'track',
      strokeWidth: 1,
    },
    ...valueTicks.map((tick, index) =>
      createTextShape(valueLabels[index], frame.x, scaleY(tick) + 0.35 * fontSize, style),
    ),
  ];

  const spanDays = countDaysBetween(range.start, range.end);
  const formatLabel = (date: LocalDate): string =>
    spanDays > MAX_DAY_LABEL_SPAN_DAYS
      ? formatter.formatMonth(date, 'short')
      : formatter.formatDate(date, { year: 'never' });
  if (spanDays > 0) {
    shapes.push(createTextShape(formatLabel(range.start), left, labelBaseline, style));
    shapes.push(createTextShape(formatLabel(range.end), right, labelBaseline, style, 'end'));
  }
  const fitsThreeLabels = right - left >= THREE_LABELS_WIDTH_EM * fontSize;
  if (spanDays === 0 || (spanDays > 1 && fitsThreeLabels)) {
    const middle = addDays(range.start, Math.floor(spanDays / 2));
    shapes.push(
      createTextShape(
        formatLabel(middle),
        scaleX(toDayNumber(middle)),
        labelBaseline,
        style,
        'middle',
      ),
    );
  }
  return { scaleX, scaleY, shapes };
}
