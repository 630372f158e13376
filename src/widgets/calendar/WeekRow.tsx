import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { RECORD_TYPES } from '../../features/records/model';
import { countDayRecords, type TimelineDay } from '../../features/records/timeline';
import { isPlannedDate } from '../../features/schedule/plannedDates';
import { useAppSelector, useFormatter } from '../../features/state/hooks';
import { selectActivePlan, selectToday } from '../../features/state/selectors';
import { findByDate } from '../../shared/dates/dateRange';
import { splitDate, type LocalDate } from '../../shared/dates/localDate';
import { joinWithCommas } from '../../shared/text/joinText';
import { MIN_TARGET_SIZE, RADII } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../shared/theme/typography';
import { AppText } from '../../shared/ui/AppText';
import { FadePressable } from '../../shared/ui/FadePressable';
import { useContentWidth } from '../../shared/ui/useLayoutMetrics';
import { RecordMark } from './RecordMark';

const MAX_CARD_PADDING = 10;

/** Returns card insets that leave each of seven columns the minimum touch target width. */
export function useWeekCardInsets(): ViewStyle {
  const spareWidthPerSide = (useContentWidth() - 7 * MIN_TARGET_SIZE) / 2;
  const paddingHorizontal = Math.min(Math.max(spareWidthPerSide, 2), MAX_CARD_PADDING);
  return {
    paddingHorizontal,
    marginHorizontal: Math.min(0, spareWidthPerSide - paddingHorizontal),
  };
}

type WeekRowProps = {
  /** Seven cells; null leaves a cell blank. */
  dates: (LocalDate | null)[];
  days: readonly TimelineDay[];
  highlightedDate: LocalDate;
  showsWeekdays?: boolean;
  onSelect: (date: LocalDate) => void;
};

export const WeekRow = ({
  dates,
  days,
  highlightedDate,
  showsWeekdays,
  onSelect,
}: WeekRowProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const activePlan = useAppSelector(selectActivePlan);

  const renderDay = (date: LocalDate, index: number): ReactElement => {
    const day = findByDate(days, date);
    const types = RECORD_TYPES.filter(type => day && countDayRecords(day, type) > 0);
    const isPlanned = activePlan !== undefined && isPlannedDate(activePlan, date);
    const weekdayText = formatter.formatWeekday(date, 'short');
    const dayOfMonth = splitDate(date).day;
    // Voice control requires the accessible name to contain the visible text.
    const accessibleName = joinWithCommas(
      showsWeekdays
        ? `${weekdayText} ${dayOfMonth}`
        : formatter.formatDate(date, { weekday: 'long', month: 'long' }),
      date === today && t('dates.today'),
      ...types.map(type => t(`records.types.${type}`)),
      isPlanned && t('log.plannedDate'),
    );
    return (
      <FadePressable
        key={index}
        aria-label={accessibleName}
        accessibilityState={{ selected: date === highlightedDate }}
        onPress={() => onSelect(date)}
        style={[
          styles.cell,
          date === highlightedDate && styles.highlighted,
          isPlanned && styles.planned,
        ]}
      >
        {showsWeekdays && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
          >
            {weekdayText}
          </AppText>
        )}
        <AppText
          weight={date === today ? 'bold' : 'medium'}
          color={date > today ? 'textSecondary' : 'text'}
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          {dayOfMonth}
        </AppText>
        <View style={styles.marks}>
          {types.map(type => (
            <RecordMark key={type} type={type} />
          ))}
        </View>
      </FadePressable>
    );
  };

  return (
    <View style={styles.row}>
      {dates.map((date, index) =>
        date ? renderDay(date, index) : <View key={index} style={styles.cell} />,
      )}
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    cell: {
      flex: 1,
      alignItems: 'center',
      minHeight: 48,
      paddingVertical: 6,
      borderRadius: RADII.day,
      borderWidth: 1,
      borderColor: palette.card,
    },
    highlighted: { borderColor: palette.accentTint, backgroundColor: palette.accentTint },
    planned: { borderStyle: 'dashed', borderColor: palette.dose },
    marks: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: 10 },
  }),
);
