import { useMemo, useState, type ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormatter } from '../../features/state/hooks';
import type { AxesOptions } from '../../features/trends/chartAxes';
import { findNearestIndex, getPointPosition, type Chart } from '../../features/trends/chartLayout';
import type { SeriesPoint } from '../../features/trends/series';
import type { DateRange } from '../../shared/dates/dateRange';
import type { Point } from '../../shared/drawing/shapes';
import { CARD_PADDING } from '../../shared/theme/metrics';
import { createStylesHook, usePalette } from '../../shared/theme/themeContext';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../shared/theme/typography';
import { AppText } from '../../shared/ui/AppText';
import { SvgShapes } from '../../shared/ui/SvgShapes';
import { useContentWidth } from '../../shared/ui/useLayoutMetrics';

const CHART_HEIGHT = 156;
const AXIS_FONT_SIZE = 11;
const TOOLTIP_OFFSET = 10;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type TooltipProps = { text: string; position: Point; chartWidth: number };

const Tooltip = ({ text, position: { x, y }, chartWidth }: TooltipProps): ReactElement => {
  const styles = useStyles();

  // Spacers in the ratio of `x` keep the label over its point and inside the chart.
  return (
    <View style={[styles.tooltipRow, { bottom: CHART_HEIGHT - y + TOOLTIP_OFFSET }]}>
      <View style={{ flexGrow: x }} />
      <View style={styles.tooltip}>
        <AppText
          variant="caption"
          weight="medium"
          color="onFill"
          isCentered
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          {text}
        </AppText>
      </View>
      <View style={{ flexGrow: chartWidth - x }} />
    </View>
  );
};

type InteractiveChartProps = {
  /** Must not be empty. */
  points: readonly SeriesPoint[];
  range: DateRange;
  layoutChart: (points: readonly SeriesPoint[], options: AxesOptions) => Chart;
  describePoint: (point: SeriesPoint) => string;
  summary: string;
};

/** A chart whose values can be read by touch, or stepped through with a screen reader. */
export const InteractiveChart = ({
  points,
  range,
  layoutChart,
  describePoint,
  summary,
}: InteractiveChartProps): ReactElement => {
  const styles = useStyles();
  const palette = usePalette();
  const formatter = useFormatter();
  const width = useContentWidth() - 2 * CARD_PADDING;
  const fontSize =
    AXIS_FONT_SIZE * Math.min(useWindowDimensions().fontScale, FIXED_LAYOUT_MAX_FONT_SCALE);
  const chart = useMemo(
    () =>
      layoutChart(points, {
        frame: { x: 0, y: 0, width, height: CHART_HEIGHT },
        range,
        fontSize,
        formatter,
      }),
    [layoutChart, points, width, range, fontSize, formatter],
  );

  // A selection applies only to the series it was made in.
  const [selection, setSelection] = useState<{ points: readonly SeriesPoint[]; index: number }>();
  const hasSelection = selection?.points === points;
  const index = hasSelection ? selection.index : points.length - 1;
  const position = getPointPosition(chart, points[index]);

  const selectNearest = (event: GestureResponderEvent): void =>
    setSelection({ points, index: findNearestIndex(points, chart, event.nativeEvent.locationX) });

  const stepSelection = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const nextIndex = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
    setSelection({ points, index: Math.max(0, Math.min(points.length - 1, nextIndex)) });
  };

  return (
    <View
      accessible
      focusable
      // On iOS, `role="slider"` does not set the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={points.length}
      aria-valuenow={index + 1}
      aria-valuetext={describePoint(points[index])}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={stepSelection}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearest}
      onResponderMove={selectNearest}
    >
      <View aria-hidden style={styles.drawing}>
        <Svg width={width} height={CHART_HEIGHT}>
          <SvgShapes shapes={chart.shapes} palette={palette} />
          {hasSelection && (
            <Circle
              cx={position.x}
              cy={position.y}
              r={5}
              fill={palette.text}
              stroke={palette.card}
              strokeWidth={2}
            />
          )}
        </Svg>
        {hasSelection && (
          <Tooltip text={describePoint(points[index])} position={position} chartWidth={width} />
        )}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    // Makes `locationX` relative to the chart rather than to a child.
    drawing: { pointerEvents: 'none', userSelect: 'none' },
    tooltipRow: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
    tooltip: {
      flexShrink: 1,
      paddingHorizontal: 10,
      paddingVertical: 3,
      borderRadius: 12,
      backgroundColor: palette.text,
    },
  }),
);
