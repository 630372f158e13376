import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  createPlanDraft,
  hasSameValues,
  validatePlanDraft,
  type PlanDraft,
} from '../../features/entry/planDraft';
import { addPlan, setActivePlan } from '../../features/records/plans';
import { useAppSelector } from '../../features/state/hooks';
import {
  selectActivePlan,
  selectArchivedPlans,
  selectDisplayContext,
} from '../../features/state/selectors';
import { Card, ListCard } from '../../shared/ui/Card';
import { FieldRow } from '../../shared/ui/Field';
import { ArchiveIcon, CirclePauseIcon } from '../../shared/ui/icons';
import { ListRow } from '../../shared/ui/ListRow';
import { Notice } from '../../shared/ui/Notice';
import { TextField } from '../../shared/ui/TextField';
import { DATE_TIME_MIN_WIDTHS, DateField, TimeField } from '../../widgets/forms/dateTimeFields';
import { EntryButtons } from '../../widgets/forms/EntryButtons';
import { FormScreen } from '../../widgets/forms/FormScreen';
import { RouteControl } from '../../widgets/forms/RouteControl';
import { useFormActions } from '../../widgets/forms/useFormActions';
import type { RootScreenProps } from '../../widgets/navigation/routes';
import { PlannedDatesPreview } from '../../widgets/plan/PlannedDatesPreview';

export const PlanFormScreen = ({ navigation }: RootScreenProps<'PlanForm'>): ReactElement => {
  const { t } = useTranslation();
  const context = useAppSelector(selectDisplayContext);
  const archivedPlanCount = useAppSelector(selectArchivedPlans).length;
  // Captured at mount, so that the form does not change while it closes after a save.
  const [activePlan] = useState(useAppSelector(selectActivePlan));
  const [initialDraft] = useState(() => createPlanDraft(activePlan, Date.now(), context.formatter));
  const [draft, setDraft] = useState(initialDraft);

  const hasChanges = !shallowEqual(draft, initialDraft);
  const { submitChange, confirmAndSubmit, confirmDiscard } = useFormActions(hasChanges, () =>
    navigation.popTo('Tabs', { screen: 'Today' }),
  );
  const { input, errors, blocker: validationBlocker } = validatePlanDraft(draft, context);
  const blocker =
    input && activePlan && hasSameValues(input, activePlan)
      ? t('plan.changeRequired')
      : validationBlocker;

  const editDraft = (changes: Partial<PlanDraft>): void =>
    setDraft(current => ({ ...current, ...changes }));

  const savePlan = (): void => {
    if (input) {
      submitChange((records, now) => addPlan(records, input, now), {
        successMessage: t('plan.saved'),
      });
    }
  };

  const deactivatePlan = (): Promise<void> =>
    confirmAndSubmit({
      confirmation: {
        title: t('plan.deactivateTitle'),
        message: t('plan.deactivateMessage'),
        confirmLabel: t('plan.deactivate'),
      },
      change: (records, now) => setActivePlan(records, null, now),
      options: { successMessage: t('plan.deactivated') },
    });

  // Activating an earlier plan closes this form, so its changes are settled first.
  const openEarlierPlans = async (): Promise<void> => {
    if (!hasChanges || (await confirmDiscard())) {
      setDraft(initialDraft);
      navigation.navigate('EarlierPlans');
    }
  };

  return (
    <FormScreen
      title={t('plan.title')}
      blocker={blocker}
      buttons={<EntryButtons isSaveDisabled={blocker !== undefined} onSave={savePlan} />}
    >
      <Card>
        <TextField
          label={t('plan.name')}
          value={draft.name}
          error={errors.name}
          autoCorrect={false}
          onChangeText={name => editDraft({ name })}
        />
        <RouteControl value={draft.route} onChange={route => editDraft({ route })} />
        <FieldRow>
          <TextField
            label={t('plan.usualDose')}
            unit={t('records.units.mg')}
            inputMode="decimal"
            value={draft.usualDoseText}
            error={errors.usualDose}
            onChangeText={usualDoseText => editDraft({ usualDoseText })}
          />
          <TextField
            label={t('plan.interval')}
            unit={t('records.units.days')}
            inputMode="numeric"
            value={draft.intervalText}
            error={errors.interval}
            onChangeText={intervalText => editDraft({ intervalText })}
          />
        </FieldRow>
        <FieldRow minWidths={DATE_TIME_MIN_WIDTHS}>
          <DateField
            label={t('plan.anchorDate')}
            value={draft.date}
            error={errors.date}
            onChange={date => editDraft({ date })}
          />
          <TimeField
            label={t('plan.anchorTime')}
            value={draft.time}
            onChange={time => editDraft({ time })}
          />
        </FieldRow>
      </Card>
      <Notice text={t(activePlan ? 'plan.replacesActive' : 'plan.anchorHelp')} />
      {input && <PlannedDatesPreview schedule={input} />}
      {(activePlan || archivedPlanCount > 0) && (
        <ListCard>
          <ListRow
            icon={ArchiveIcon}
            label={t('plan.earlier.title')}
            value={String(archivedPlanCount)}
            onPress={openEarlierPlans}
          />
          {activePlan && (
            <ListRow icon={CirclePauseIcon} label={t('plan.deactivate')} onPress={deactivatePlan} />
          )}
        </ListCard>
      )}
    </FormScreen>
  );
};
