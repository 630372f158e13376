import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findLoggedDose } from '../../features/schedule/loggedDose';
import { getAdjacentPlannedInstants, type Schedule } from '../../features/schedule/plannedDates';
import { useAppSelector, useFormatter } from '../../features/state/hooks';
import { selectDoses, selectNow } from '../../features/state/selectors';
import { toLocalDate } from '../../shared/dates/localDate';
import { GAP } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';

type PlannedDateProps = { label: string; plannedAt: number; isProminent: boolean };

const PlannedDate = ({ label, plannedAt, isProminent }: PlannedDateProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const loggedDose = findLoggedDose(useAppSelector(selectDoses), plannedAt);
  const date = toLocalDate(plannedAt);
  const relativeDay = formatter.formatRelativeDay(date);

  return (
    <View accessible>
      {isProminent ? (
        <View style={styles.prominentRow}>
          <View style={styles.prominentDate}>
            <AppText variant="caption" color="onGradient">
              {label}
            </AppText>
            <AppText variant="heading" color="onGradient">
              {formatter.formatDateTime(plannedAt)}
            </AppText>
          </View>
          <AppText variant="title" color="onGradient">
            {relativeDay}
          </AppText>
        </View>
      ) : (
        <AppText
          variant="caption"
          color="onGradient"
        >{`${label}: ${formatter.formatDate(date, { weekday: 'short' })}, ${relativeDay}`}</AppText>
      )}
      {loggedDose && (
        <AppText variant="caption" color="onGradient">
          {t('today.doseLogged', { dateTime: formatter.formatDateTime(loggedDose.takenAt) })}
        </AppText>
      )}
    </View>
  );
};

/** The next planned date and, once there is one, the previous. A previous date of today is prominent. */
export const PlannedDates = ({ plan }: { plan: Schedule }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useAppSelector(selectNow);
  const { next, previous } = getAdjacentPlannedInstants(plan, now);
  return (
    <View style={styles.dates}>
      <PlannedDate label={t('today.nextPlanned')} plannedAt={next} isProminent />
      {previous !== null && (
        <View style={styles.previous}>
          <PlannedDate
            label={t('today.previousPlanned')}
            plannedAt={previous}
            isProminent={toLocalDate(previous) === toLocalDate(now)}
          />
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    dates: { gap: 10, paddingBottom: GAP },
    prominentRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      justifyContent: 'space-between',
      columnGap: 8,
    },
    prominentDate: { flexShrink: 1 },
    previous: { paddingTop: 10, borderTopWidth: 1, borderTopColor: palette.gradientDivider },
  }),
);
