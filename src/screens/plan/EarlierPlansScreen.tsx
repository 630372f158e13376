import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../features/state/hooks';
import { selectArchivedPlans, selectDoses } from '../../features/state/selectors';
import { groupByKey } from '../../shared/collections/groupByKey';
import { ArchiveIcon } from '../../shared/ui/icons';
import { MessagePanel } from '../../shared/ui/MessagePanel';
import { StackHeader } from '../../widgets/layout/headers';
import { Screen, ScrollContent } from '../../widgets/layout/Screen';
import type { RootScreenProps } from '../../widgets/navigation/routes';
import { EarlierPlanCard } from '../../widgets/plan/EarlierPlanCard';

export const EarlierPlansScreen = ({
  navigation,
}: RootScreenProps<'EarlierPlans'>): ReactElement => {
  const { t } = useTranslation();
  const plans = useAppSelector(selectArchivedPlans);
  const doses = useAppSelector(selectDoses);
  const dosesByPlan = useMemo(() => groupByKey(doses, dose => dose.planId), [doses]);

  return (
    <Screen header={<StackHeader title={t('plan.earlier.title')} />}>
      <ScrollContent>
        {plans.length === 0 && (
          <MessagePanel
            icon={ArchiveIcon}
            title={t('plan.earlier.emptyTitle')}
            message={t('plan.earlier.emptyMessage')}
          />
        )}
        {plans.map(plan => (
          <EarlierPlanCard
            key={plan.id}
            plan={plan}
            doseCount={dosesByPlan.get(plan.id)?.length ?? 0}
            onActivated={() => navigation.popTo('Tabs', { screen: 'Today' })}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
};
