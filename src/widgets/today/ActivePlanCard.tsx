import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describePlan } from '../../features/records/descriptions';
import { useAppSelector, useFormatter } from '../../features/state/hooks';
import { selectActivePlan } from '../../features/state/selectors';
import { joinWithCommas } from '../../shared/text/joinText';
import { CARD_PADDING, GAP, RADII } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { FadePressable } from '../../shared/ui/FadePressable';
import { Icon } from '../../shared/ui/Icon';
import { ChevronRightIcon } from '../../shared/ui/icons';
import { useRootNavigation } from '../navigation/routes';
import { PlannedDates } from './PlannedDates';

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
  }),
);
