import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../features/records/limits';
import { RECORD_TYPES } from '../../features/records/model';
import type { TimelineDay } from '../../features/records/timeline';
import { useAppSelector, useFormatter } from '../../features/state/hooks';
import { selectRegion } from '../../features/state/selectors';
import { addMonths, listMonthWeeks, listWeekDates } from '../../shared/dates/calendar';
import { clampDate } from '../../shared/dates/dateRange';
import type { LocalDate } from '../../shared/dates/localDate';
import { GAP, MIN_TARGET_SIZE } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../shared/theme/typography';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { FadePressable } from '../../shared/ui/FadePressable';
import { IconButton } from '../../shared/ui/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../../shared/ui/icons';
import { useDatePicker } from '../forms/useSystemPicker';
import { RecordMark } from './RecordMark';
import { useWeekCardInsets, WeekRow } from './WeekRow';

type MonthCalendarProps = {
  days: readonly TimelineDay[];
  /** The calendar displays the month of this date. */
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
};

export const MonthCalendar = ({
  days,
  selectedDate,
  onSelect,
}: MonthCalendarProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const cardInsets = useWeekCardInsets();
  const { firstWeekday } = useAppSelector(selectRegion);
  const selectDate = (date: LocalDate): void => onSelect(clampDate(date, LIMITS.dates));
  const datePicker = useDatePicker(selectedDate, selectDate);

  return (
    <Card style={[styles.card, cardInsets]}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeftIcon}
          label={t('log.previousMonth')}
          onPress={() => selectDate(addMonths(selectedDate, -1))}
        />
        <FadePressable
          accessibilityHint={t('log.goToDate')}
          onPress={datePicker.openPicker}
          style={styles.month}
        >
          <AppText variant="heading" isCentered>
            {formatter.formatMonth(selectedDate, 'long')}
          </AppText>
        </FadePressable>
        <IconButton
          icon={ChevronRightIcon}
          label={t('log.nextMonth')}
          onPress={() => selectDate(addMonths(selectedDate, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listWeekDates(selectedDate, firstWeekday).map((date, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatter.formatWeekday(date, 'narrow')}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(selectedDate, firstWeekday).map((dates, index) => (
        <WeekRow
          key={index}
          dates={dates}
          days={days}
          highlightedDate={selectedDate}
          onSelect={onSelect}
        />
      ))}
      <View aria-hidden style={styles.legend}>
        {RECORD_TYPES.map(type => (
          <View key={type} style={styles.legendItem}>
            <RecordMark type={type} />
            <AppText variant="caption" color="textSecondary">
              {t(`records.types.${type}`)}
            </AppText>
          </View>
        ))}
        <View style={styles.legendItem}>
          <View style={styles.plannedMark} />
          <AppText variant="caption" color="textSecondary">
            {t('log.plannedDate')}
          </AppText>
        </View>
      </View>
      {datePicker.element}
    </Card>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    card: { gap: 2, paddingTop: 4 },
    row: { flexDirection: 'row', alignItems: 'center' },
    month: { flex: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
    weekday: { flex: 1, marginBottom: 8 },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: GAP,
      marginTop: 6,
    },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    plannedMark: {
      width: 14,
      height: 14,
      borderRadius: 5,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.dose,
    },
  }),
);
