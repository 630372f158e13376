import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimelineDay } from '../../features/records/timeline';
import { useFormatter } from '../../features/state/hooks';
import { layoutSeverityChart } from '../../features/trends/chartLayout';
import {
  buildSymptomSeries,
  type SeriesPoint,
  type SymptomSeries,
} from '../../features/trends/series';
import type { DateRange } from '../../shared/dates/dateRange';
import { joinWithCommas, joinWithDots } from '../../shared/text/joinText';
import { CARD_PADDING, GAP, MIN_TARGET_SIZE, RADII } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { FadePressable } from '../../shared/ui/FadePressable';
import { InteractiveChart } from './InteractiveChart';

const COLLAPSED_BAR_COUNT = 6;

type SymptomCardProps = { days: readonly TimelineDay[]; range: DateRange };

export const SymptomCard = ({ days, range }: SymptomCardProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const allSeries = useMemo(() => buildSymptomSeries(days), [days]);
  const [selectedName, setSelectedName] = useState<string>();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSeries = isExpanded ? allSeries : allSeries.slice(0, COLLAPSED_BAR_COUNT);
  const selected = allSeries.find(series => series.name === selectedName) ?? allSeries.at(0);

  const describePoint = ({ date, value }: SeriesPoint): string =>
    joinWithDots(
      formatter.formatDate(date, { weekday: 'short' }),
      t('records.severity', { severity: value }),
    );

  const renderBar = ({ name, points }: SymptomSeries): ReactElement => {
    const countText = t('trends.entryCount', { count: points.length });
    const isSelected = name === selected?.name;
    return (
      <FadePressable
        key={name}
        role="radio"
        aria-label={joinWithCommas(name, countText)}
        aria-checked={isSelected}
        onPress={() => setSelectedName(name)}
        style={[styles.bar, isSelected && styles.selectedBar]}
      >
        <View
          style={[
            styles.barFill,
            { width: `${(100 * points.length) / allSeries[0].points.length}%` },
          ]}
        />
        <View style={styles.barTexts}>
          <AppText variant="label" weight={isSelected ? 'semibold' : 'medium'}>
            {name}
          </AppText>
          <AppText variant="label">{countText}</AppText>
        </View>
      </FadePressable>
    );
  };

  const renderCharts = ({ name, points }: SymptomSeries): ReactElement => {
    const caption = t('trends.severityCaption', { name });
    const summary = joinWithCommas(caption, t('trends.entryCount', { count: points.length }));
    return (
      <>
        <View role="radiogroup" aria-label={t('body.symptoms')} style={styles.bars}>
          {visibleSeries.map(renderBar)}
        </View>
        {allSeries.length > COLLAPSED_BAR_COUNT && (
          <Button
            variant="plain"
            label={
              isExpanded ? t('trends.showFewer') : t('trends.showAll', { total: allSeries.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        <AppText variant="label" color="textSecondary">
          {caption}
        </AppText>
        <InteractiveChart
          points={points}
          range={range}
          layoutChart={layoutSeverityChart}
          describePoint={describePoint}
          summary={summary}
        />
      </>
    );
  };

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('body.symptoms')}
      </AppText>
      {selected ? (
        renderCharts(selected)
      ) : (
        <AppText variant="label" color="textSecondary">
          {t('trends.noSymptoms')}
        </AppText>
      )}
    </Card>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    bars: { gap: 6 },
    bar: {
      justifyContent: 'center',
      minHeight: MIN_TARGET_SIZE,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: palette.card,
      overflow: 'hidden',
      backgroundColor: palette.page,
    },
    selectedBar: { borderColor: palette.symptom },
    barFill: { position: 'absolute', top: 0, bottom: 0, backgroundColor: palette.symptomTint },
    barTexts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: GAP,
      paddingHorizontal: CARD_PADDING,
      paddingVertical: 8,
    },
  }),
);
