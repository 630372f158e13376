import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeDose,
  describeBodyDay,
  describeSymptom,
} from '../../features/records/descriptions';
import type { BodyDay, Dose } from '../../features/records/model';
import type { TimelineDay } from '../../features/records/timeline';
import { useAppSelector } from '../../features/state/hooks';
import { selectDisplayContext } from '../../features/state/selectors';
import { toLocalTime } from '../../shared/dates/localDate';
import { joinWithDots } from '../../shared/text/joinText';
import { RADII } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';
import { useRootNavigation } from '../navigation/routes';
import { createBodyDeletion, createDoseDeletion } from '../records/recordDeletion';
import { getBodyDayBadge, ROUTE_ICONS } from '../records/recordIcons';
import { useConfirmedDeletion } from '../records/useConfirmedDeletion';
import { LogRow } from './LogRow';

/** The records of one day: its doses, latest first, then its body entry. */
export const DayGroup = memo(({ day }: { day: TimelineDay }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const confirmDeletion = useConfirmedDeletion();
  const { formatter, units, today } = useAppSelector(selectDisplayContext);
  const { date, symptoms } = day;

  const renderDose = (dose: Dose): ReactElement => (
    <LogRow
      key={dose.id}
      timeText={formatter.formatTime(toLocalTime(dose.takenAt))}
      title={describeDose(dose, formatter)}
      detail={joinWithDots(
        dose.site && t(`records.sites.${dose.site}`),
        dose.notes.replace(/\s+/g, ' ').trim(),
      )}
      icon={ROUTE_ICONS[dose.route]}
      tone="dose"
      onPress={() => navigation.navigate('DoseForm', { doseId: dose.id })}
      onDelete={() => confirmDeletion(createDoseDeletion(dose, formatter))}
    />
  );

  const renderBodyDay = (bodyDay: BodyDay): ReactElement => {
    const isWeightOnly = bodyDay.waistCm === null && symptoms.length === 0;
    return (
      <LogRow
        timeText={t('log.wholeDay')}
        title={describeBodyDay(bodyDay, units, formatter)}
        detail={isWeightOnly ? t('records.measurements.weightKg') : ''}
        symptomLabels={symptoms.map(describeSymptom)}
        {...getBodyDayBadge(bodyDay)}
        onPress={() => navigation.navigate('BodyForm', { date, isEditing: true })}
        onDelete={() =>
          confirmDeletion(createBodyDeletion({ bodyDay, symptoms }, units, formatter))
        }
      />
    );
  };

  const dateText =
    date === today
      ? t('dates.todayWith', { detail: formatter.formatDate(date, { month: 'long' }) })
      : formatter.formatDate(date, { weekday: 'long', month: 'long' });
  const countText = ` · ${t('records.recordCount', { count: day.doses.length + (day.bodyDay ? 1 : 0) })}`;

  return (
    <View style={styles.group}>
      <AppText role="heading" variant="label" weight="medium" isCentered style={styles.heading}>
        {dateText}
        <AppText variant="label" color="textSecondary">
          {countText}
        </AppText>
      </AppText>
      <View style={styles.rows}>
        {day.doses.map(renderDose).reverse()}
        {day.bodyDay && renderBodyDay(day.bodyDay)}
      </View>
    </View>
  );
});

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    group: { borderRadius: RADII.card, backgroundColor: palette.input },
    heading: { paddingVertical: 10, paddingHorizontal: 16 },
    rows: { borderRadius: RADII.card, overflow: 'hidden', backgroundColor: palette.card },
  }),
);
