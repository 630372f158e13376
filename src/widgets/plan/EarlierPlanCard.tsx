import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describePlan } from '../../features/records/descriptions';
import type { Plan } from '../../features/records/model';
import { deletePlan, setActivePlan } from '../../features/records/plans';
import { useAppDispatch, useFormatter } from '../../features/state/hooks';
import { commitChange } from '../../features/state/thunks/commitThunks';
import { joinWithCommas, joinWithDots } from '../../shared/text/joinText';
import { BadgeSummary } from '../../shared/ui/BadgeSummary';
import { Button, ButtonRow } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { createDeletion } from '../records/recordDeletion';
import { ROUTE_ICONS } from '../records/recordIcons';
import { useConfirmedDeletion } from '../records/useConfirmedDeletion';

type EarlierPlanCardProps = { plan: Plan; doseCount: number; onActivated: () => void };

export const EarlierPlanCard = ({
  plan,
  doseCount,
  onActivated,
}: EarlierPlanCardProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const confirmDeletion = useConfirmedDeletion();

  const handleActivate = async (): Promise<void> => {
    const options = { successMessage: t('plan.earlier.activated') };
    if (
      await dispatch(commitChange((records, now) => setActivePlan(records, plan.id, now), options))
    ) {
      onActivated();
    }
  };

  const handleDelete = (): void => {
    const texts = {
      title: t('plan.earlier.deleteTitle', { name: plan.name }),
      message: t('plan.earlier.deleteMessage', { count: doseCount }),
      successMessage: t('plan.earlier.deleted'),
    };
    confirmDeletion(createDeletion(texts, (records, now) => deletePlan(records, plan.id, now)));
  };

  const anchorText = t('plan.earlier.anchor', {
    date: formatter.formatDateTime(plan.anchorAt, { year: 'always' }),
  });
  return (
    <Card>
      <BadgeSummary
        icon={ROUTE_ICONS[plan.route]}
        tone="dose"
        overline={joinWithDots(t('records.doseCount', { count: doseCount }), anchorText)}
        title={plan.name}
        detail={describePlan(plan, formatter)}
      />
      <ButtonRow>
        <Button
          layout="row"
          variant="dangerTint"
          label={t('common.delete')}
          accessibleName={joinWithCommas(t('common.delete'), plan.name)}
          onPress={handleDelete}
        />
        <Button
          layout="row"
          variant="secondary"
          label={t('plan.earlier.activate')}
          accessibleName={joinWithCommas(t('plan.earlier.activate'), plan.name)}
          onPress={handleActivate}
        />
      </ButtonRow>
    </Card>
  );
};
