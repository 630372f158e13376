import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeAmount,
  describeBodyDay,
  describeSymptom,
} from '../../features/records/descriptions';
import { useAppSelector } from '../../features/state/hooks';
import { selectDisplayContext, selectDoses, selectTimeline } from '../../features/state/selectors';
import { findByDate } from '../../shared/dates/dateRange';
import { toLocalDate } from '../../shared/dates/localDate';
import { joinWithDots } from '../../shared/text/joinText';
import { createStylesHook } from '../../shared/theme/themeContext';
import { BadgeSummary, type BadgeSummaryProps } from '../../shared/ui/BadgeSummary';
import { Card } from '../../shared/ui/Card';
import { FadePressable } from '../../shared/ui/FadePressable';
import { Icon } from '../../shared/ui/Icon';
import { ChevronRightIcon, NotebookTextIcon } from '../../shared/ui/icons';
import { MessagePanel } from '../../shared/ui/MessagePanel';
import { SCROLL_CONTENT_LAYOUT } from '../layout/Screen';
import { useRootNavigation } from '../navigation/routes';
import { QuickAddButtons } from '../records/QuickAddButtons';
import { getBodyDayBadge, ROUTE_ICONS } from '../records/recordIcons';
import { SymptomTags } from '../records/SymptomTags';

const EntryCard = ({
  onPress,
  ...summary
}: BadgeSummaryProps & { onPress: () => void }): ReactElement => (
  <FadePressable onPress={onPress}>
    <Card>
      <BadgeSummary {...summary} trailing={<Icon source={ChevronRightIcon} size={20} />} />
    </Card>
  </FadePressable>
);

/** The quick-add buttons, the last dose and today's body entry. */
export const LatestEntries = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { formatter, units, today } = useAppSelector(selectDisplayContext);
  const lastDose = useAppSelector(selectDoses).at(-1);
  const day = findByDate(useAppSelector(selectTimeline), today);

  return (
    <View style={styles.page}>
      <View style={styles.column}>
        <QuickAddButtons />
        {lastDose && (
          <EntryCard
            icon={ROUTE_ICONS[lastDose.route]}
            tone="dose"
            overline={joinWithDots(
              t('today.lastDose'),
              formatter.formatRelativeDay(toLocalDate(lastDose.takenAt)),
            )}
            title={joinWithDots(
              describeAmount(lastDose.amountMg, formatter),
              lastDose.site
                ? t(`records.sites.${lastDose.site}`)
                : t(`records.routes.${lastDose.route}`),
            )}
            detail={formatter.formatDateTime(lastDose.takenAt)}
            onPress={() => navigation.navigate('DoseForm', { doseId: lastDose.id })}
          />
        )}
        {day?.bodyDay && (
          <EntryCard
            {...getBodyDayBadge(day.bodyDay)}
            overline={t('today.bodyEntry')}
            title={describeBodyDay(day.bodyDay, units, formatter)}
            onPress={() => navigation.navigate('BodyForm', { date: today, isEditing: true })}
          >
            <SymptomTags labels={day.symptoms.map(describeSymptom)} />
          </EntryCard>
        )}
        {!lastDose && !day && (
          <MessagePanel
            icon={NotebookTextIcon}
            title={t('today.emptyTitle')}
            message={t('today.emptyMessage')}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    page: { flexGrow: 1, paddingTop: 8, backgroundColor: palette.page },
    column: SCROLL_CONTENT_LAYOUT,
  }),
);
