import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppSelector, useFormatter } from '../../features/state/hooks';
import { selectRegion, selectTimeline, selectToday } from '../../features/state/selectors';
import { listWeekDates } from '../../shared/dates/calendar';
import { CARD_PADDING, CONTENT_COLUMN, GAP, RADII } from '../../shared/theme/metrics';
import { usePalette } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Logo } from '../../shared/ui/Logo';
import { useWeekCardInsets, WeekRow } from '../calendar/WeekRow';
import { useRootNavigation } from '../navigation/routes';
import { ActivePlanCard } from './ActivePlanCard';

const CURVE_HEIGHT = 14;

/** The part of Today that lies on the gradient, down to its curved lower edge. */
export const TodayHeader = (): ReactElement => {
  const { t } = useTranslation();
  const palette = usePalette();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const weekCardInsets = useWeekCardInsets();
  const today = useAppSelector(selectToday);
  const timeline = useAppSelector(selectTimeline);
  const { firstWeekday } = useAppSelector(selectRegion);

  return (
    <>
      <View style={styles.column}>
        <View style={styles.brandRow}>
          <Logo size={28} />
          <AppText role="heading" variant="heading" color="onGradient" style={styles.brand}>
            {t('common.appName')}
          </AppText>
          <AppText variant="label" color="onGradient">
            {formatter.formatDate(today, { weekday: 'short' })}
          </AppText>
        </View>
        <ActivePlanCard />
        <Card style={[styles.week, weekCardInsets]}>
          <WeekRow
            dates={listWeekDates(today, firstWeekday)}
            days={timeline}
            highlightedDate={today}
            showsWeekdays
            onSelect={date => navigation.navigate('Tabs', { screen: 'Log', params: { date } })}
          />
        </Card>
      </View>
      <View aria-hidden style={styles.curve}>
        <Svg width="100%" height={CURVE_HEIGHT} viewBox="0 0 100 14" preserveAspectRatio="none">
          <Path d="M0 0Q50 22 100 0V14H0Z" fill={palette.page} />
        </Svg>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, gap: GAP, paddingTop: 8, paddingBottom: 10 },
  brandRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: CARD_PADDING - GAP,
  },
  brand: { flexGrow: 1 },
  week: { paddingVertical: 10, borderRadius: RADII.control },
  // The overlap hides a seam at fractional pixel heights.
  curve: { marginBottom: -1 },
});
