import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describePlan } from '../../features/records/descriptions';
import { findById } from '../../features/records/identity';
import type { Plan } from '../../features/records/model';
import { useAppSelector, useFormatter } from '../../features/state/hooks';
import { selectActivePlan, selectArchivedPlans } from '../../features/state/selectors';
import { joinWithDots } from '../../shared/text/joinText';
import { PickerField } from '../../shared/ui/PickerField';
import { useOptionSheet } from '../../shared/ui/sheet/useOptionSheet';

type PlanFieldProps = { planId: string | null; onChange: (plan: Plan | undefined) => void };

export const PlanField = ({ planId, onChange }: PlanFieldProps): ReactElement => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const chooseOption = useOptionSheet();
  const activePlan = useAppSelector(selectActivePlan);
  const archivedPlans = useAppSelector(selectArchivedPlans);
  const plans = activePlan ? [activePlan, ...archivedPlans] : archivedPlans;

  const choosePlan = async (): Promise<void> => {
    const options = plans.map(plan => ({
      value: plan.id,
      label: plan.name,
      detail: joinWithDots(t(`records.planStatus.${plan.status}`), describePlan(plan, formatter)),
    }));
    const chosenId = await chooseOption(
      t('plan.title'),
      [...options, { value: null, label: t('dose.noPlan') }],
      planId,
    );
    if (chosenId !== undefined) {
      onChange(findById(plans, chosenId));
    }
  };

  return (
    <PickerField
      label={t('plan.title')}
      valueText={findById(plans, planId)?.name ?? t('dose.noPlan')}
      onPress={choosePlan}
    />
  );
};
