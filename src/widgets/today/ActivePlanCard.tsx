import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describePlan } from '../../features/records/descriptions';
import type { Plan } from '../../features/records/model';
import { findLoggedDose } from '../../features/schedule/loggedDose';
import { getAdjacentPlannedInstants } from '../../features/schedule/plannedDates';
import { useAppSelector, useFormatter } from '../../features/state/hooks';
import { selectActivePlan, selectDoses, selectNow } from '../../features/state/selectors';
import { toLocalDate, toLocalTime } from '../../shared/dates/localDate';
import { joinWithCommas } from '../../shared/text/joinText';
import { CARD_PADDING, GAP, RADII } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { FadePressable } from '../../shared/ui/FadePressable';
import { Icon } from '../../shared/ui/Icon';
import { ChevronRightIcon } from '../../shared/ui/icons';
import { useRootNavigation } from '../navigation/routes';

const LoggedDoseLine = ({ plannedAt }: { plannedAt: number }): ReactElement | null => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dose = findLoggedDose(useAppSelector(selectDoses), plannedAt);
  return dose ? (
    <AppText variant="caption" color="onGradient">
      {t('today.doseLogged', { dateTime: formatter.formatDateTime(dose.takenAt) })}
    </AppText>
  ) : null;
};

const PlannedDates = ({ plan }: { plan: Plan }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const now = useAppSelector(selectNow);
  const { next, previous } = getAdjacentPlannedInstants(plan, now);

  const renderPrevious = (instant: number): ReactElement => {
    const date = toLocalDate(instant);
    return (
      <View accessible style={styles.previous}>
        {date === toLocalDate(now) ? (
          <AppText weight="semibold" color="onGradient">
            {t('today.plannedToday', { time: formatter.formatTime(toLocalTime(instant)) })}
          </AppText>
        ) : (
          <AppText variant="caption" color="onGradient">
            {t('today.previousPlanned', {
              date: formatter.formatDate(date, { weekday: 'short' }),
              relativeDay: formatter.formatRelativeDay(date),
            })}
          </AppText>
        )}
        <LoggedDoseLine plannedAt={instant} />
      </View>
    );
  };

  return (
    <View style={styles.dates}>
      <View accessible>
        <View style={styles.next}>
          <View style={styles.nextDate}>
            <AppText variant="caption" color="onGradient">
              {t('today.nextPlanned')}
            </AppText>
            <AppText variant="heading" color="onGradient">
              {formatter.formatDateTime(next)}
            </AppText>
          </View>
          <AppText variant="title" color="onGradient">
            {formatter.formatRelativeDay(toLocalDate(next))}
          </AppText>
        </View>
        <LoggedDoseLine plannedAt={next} />
      </View>
      {previous !== null && renderPrevious(previous)}
    </View>
  );
};

export const ActivePlanCard = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const plan = useAppSelector(selectActivePlan);
  const openEditor = (): void => navigation.navigate('PlanForm');

  if (!plan) {
    return (
      <View style={[styles.card, styles.noPlan]}>
        <AppText weight="semibold" color="onGradient">
          {t('plan.none')}
        </AppText>
        <Button
          layout="compact"
          variant="secondary"
          label={t('today.setUpPlan')}
          onPress={openEditor}
        />
      </View>
    );
  }

  const detail = describePlan(plan, formatter);
  return (
    <View style={styles.card}>
      <FadePressable
        aria-label={joinWithCommas(t('plan.title'), plan.name, detail)}
        onPress={openEditor}
        style={styles.summary}
      >
        <View style={styles.summaryTexts}>
          <AppText weight="semibold" color="onGradient">
            {plan.name}
          </AppText>
          <AppText variant="label" color="onGradient">
            {detail}
          </AppText>
        </View>
        <Icon source={ChevronRightIcon} color="onGradient" size={20} />
      </FadePressable>
      <PlannedDates plan={plan} />
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    card: {
      paddingHorizontal: CARD_PADDING,
      paddingVertical: 4,
      borderRadius: RADII.control,
      backgroundColor: palette.gradientShade,
    },
    noPlan: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: GAP,
      paddingVertical: CARD_PADDING,
    },
    summary: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: GAP },
    summaryTexts: { flex: 1 },
    dates: { gap: 10, paddingBottom: GAP },
    next: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      justifyContent: 'space-between',
      columnGap: 8,
    },
    nextDate: { flexShrink: 1 },
    previous: { paddingTop: 10, borderTopWidth: 1, borderTopColor: palette.gradientDivider },
  }),
);
