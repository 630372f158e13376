import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { describeUnit } from '../../features/records/descriptions';
import type { Measurement } from '../../features/records/measurements';
import type { TimelineDay } from '../../features/records/timeline';
import { useAppSelector } from '../../features/state/hooks';
import { selectDisplayContext } from '../../features/state/selectors';
import type { AxesOptions } from '../../features/trends/chartAxes';
import { layoutLineChart } from '../../features/trends/chartLayout';
import {
  averageByWeek,
  buildMeasurementSeries,
  computeFigures,
  FIGURE_NAMES,
  type DatedPoint,
  type SeriesPoint,
} from '../../features/trends/series';
import { getIsoWeekKey, getWeekStart, MONDAY } from '../../shared/dates/calendar';
import type { DateRange } from '../../shared/dates/dateRange';
import { joinWithCommas, joinWithDots } from '../../shared/text/joinText';
import { usePalette } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { FigureRow } from './FigureRow';
import { InteractiveChart } from './InteractiveChart';

const DoseLegend = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      <Svg width={2} height={14}>
        <Path d="M1 0V14" stroke={usePalette().dose} strokeDasharray={[3, 2.5]} />
      </Svg>
      <AppText variant="caption" color="textSecondary">
        {t('records.types.dose')}
      </AppText>
    </View>
  );
};

type MeasurementCardProps = {
  measurement: Measurement;
  days: readonly TimelineDay[];
  doseDays: readonly DatedPoint[];
  range: DateRange;
  isWeekly: boolean;
};

export const MeasurementCard = ({
  measurement,
  days,
  doseDays,
  range,
  isWeekly,
}: MeasurementCardProps): ReactElement => {
  const { t } = useTranslation();
  const { formatter, units } = useAppSelector(selectDisplayContext);
  const entries = useMemo(
    () => buildMeasurementSeries(days, measurement, units),
    [days, measurement, units],
  );
  const points = useMemo(() => (isWeekly ? averageByWeek(entries) : entries), [entries, isWeekly]);
  const layoutChart = useCallback(
    (series: readonly SeriesPoint[], options: AxesOptions) =>
      layoutLineChart(series, doseDays, options),
    [doseDays],
  );
  const title = t(`records.measurements.${measurement}`);
  const unit = describeUnit(measurement, units);

  const describePoint = ({ date, value, entryCount }: SeriesPoint): string => {
    const valueText = `${formatter.formatNumber(value)} ${unit}`;
    if (entryCount === undefined) {
      return joinWithDots(formatter.formatDate(date, { weekday: 'short' }), valueText);
    }
    const monday = formatter.formatDate(getWeekStart(date, MONDAY));
    return t('trends.weekPoint', {
      monday,
      value: valueText,
      week: getIsoWeekKey(date),
      count: entryCount,
    });
  };

  const renderChart = (): ReactElement => {
    const values = computeFigures(entries);
    const figures = FIGURE_NAMES.map(name => ({
      label: t(`trends.figures.${name}`),
      value:
        name === 'change'
          ? `${formatter.formatSignedNumber(values.change)} ${unit}`
          : formatter.formatNumber(values[name]),
    }));
    const summary = joinWithCommas(
      t('trends.lineChart', { title, unit }),
      t('trends.entryCount', { count: entries.length }),
      ...figures.map(({ label, value }) => `${label} ${value}`),
    );
    return (
      <>
        <InteractiveChart
          points={points}
          range={range}
          layoutChart={layoutChart}
          describePoint={describePoint}
          summary={summary}
        />
        {entries.length > 1 ? (
          <FigureRow figures={figures} />
        ) : (
          <AppText weight="medium">{describePoint(entries[0])}</AppText>
        )}
      </>
    );
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {`${title} `}
          <AppText variant="label" color="textSecondary">
            {unit}
          </AppText>
        </AppText>
        {entries.length > 0 && doseDays.length > 0 && <DoseLegend />}
      </View>
      {entries.length > 0 && renderChart()}
      {entries.length < 2 && (
        <AppText variant="label" color="textSecondary">
          {t('trends.tooFewValues')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
