import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  createNewDoseDraft,
  createNextDoseDraft,
  createSavedDoseDraft,
  getPlanDefaults,
  validateDoseDraft,
  type DoseDraft,
} from '../../features/entry/doseDraft';
import { saveDose } from '../../features/records/doses';
import { findById } from '../../features/records/identity';
import { LIMITS } from '../../features/records/limits';
import type { Plan } from '../../features/records/model';
import { useAppSelector } from '../../features/state/hooks';
import {
  selectActivePlan,
  selectDisplayContext,
  selectDoses,
} from '../../features/state/selectors';
import { countCodePoints } from '../../shared/text/unicodeText';
import { Card } from '../../shared/ui/Card';
import { FieldRow } from '../../shared/ui/Field';
import { TextField } from '../../shared/ui/TextField';
import { DoseNotices } from '../../widgets/dose/DoseNotices';
import { PlanField } from '../../widgets/dose/PlanField';
import { SitePicker } from '../../widgets/dose/SitePicker';
import { DATE_TIME_MIN_WIDTHS, DateField, TimeField } from '../../widgets/forms/dateTimeFields';
import { EntryButtons } from '../../widgets/forms/EntryButtons';
import { FormScreen } from '../../widgets/forms/FormScreen';
import { RouteControl } from '../../widgets/forms/RouteControl';
import { useFormActions } from '../../widgets/forms/useFormActions';
import type { RootScreenProps } from '../../widgets/navigation/routes';
import { createDoseDeletion } from '../../widgets/records/recordDeletion';

export const DoseFormScreen = ({
  route: { params },
}: RootScreenProps<'DoseForm'>): ReactElement => {
  const { t } = useTranslation();
  const context = useAppSelector(selectDisplayContext);
  const activePlan = useAppSelector(selectActivePlan);
  const doses = useAppSelector(selectDoses);
  const { formatter, today } = context;

  const [savedDose] = useState(() => findById(doses, params?.doseId));
  const [initialDraft, setInitialDraft] = useState(() =>
    savedDose
      ? createSavedDoseDraft(savedDose, formatter)
      : createNewDoseDraft(activePlan, params?.date, Date.now(), formatter),
  );
  // The fields that the user has touched. They take precedence over the values of a chosen plan.
  const [edits, setEdits] = useState<Partial<DoseDraft>>({});
  const [planDefaults, setPlanDefaults] = useState<Partial<DoseDraft>>({});
  const [isAddingAnother, setIsAddingAnother] = useState(false);

  const draft = { ...initialDraft, ...planDefaults, ...edits };
  const hasChanges = !shallowEqual(draft, initialDraft);
  const { submitChange, confirmAndSubmit } = useFormActions(hasChanges);
  const {
    input,
    errors,
    blocker: validationBlocker,
  } = validateDoseDraft(draft, Date.now(), context);
  const blocker = isAddingAnother && !hasChanges ? t('dose.changeRequired') : validationBlocker;

  const editDraft = (changes: Partial<DoseDraft>): void =>
    setEdits(current => ({ ...current, ...changes }));

  const choosePlan = (plan: Plan | undefined): void => {
    editDraft({ planId: plan?.id ?? null });
    if (plan && !savedDose) {
      setPlanDefaults(getPlanDefaults(plan, formatter));
    }
  };

  const startNextDose = (): void => {
    setInitialDraft(createNextDoseDraft(draft));
    setEdits({});
    setPlanDefaults({});
    setIsAddingAnother(true);
  };

  const saveDraft = (onSaved?: () => void): void => {
    if (input) {
      submitChange(
        (records, now) => saveDose(records, input, now),
        { successMessage: t('dose.saved') },
        onSaved,
      );
    }
  };

  const buttons = (
    <EntryButtons
      isSaveDisabled={blocker !== undefined}
      onSave={() => saveDraft()}
      onSaveAndAddAnother={savedDose ? undefined : () => saveDraft(startNextDose)}
      onDelete={savedDose && (() => confirmAndSubmit(createDoseDeletion(savedDose, formatter)))}
    />
  );

  return (
    <FormScreen
      title={t(savedDose ? 'dose.editTitle' : 'dose.newTitle')}
      blocker={blocker}
      buttons={buttons}
    >
      <Card>
        <FieldRow minWidths={DATE_TIME_MIN_WIDTHS}>
          <DateField
            label={t('forms.date')}
            value={draft.date}
            maxDate={today}
            error={errors.date}
            onChange={date => editDraft({ date })}
          />
          <TimeField
            label={t('forms.time')}
            value={draft.time}
            error={errors.time}
            onChange={time => editDraft({ time })}
          />
        </FieldRow>
        <FieldRow minWidths={DATE_TIME_MIN_WIDTHS}>
          <PlanField planId={draft.planId} onChange={choosePlan} />
          <TextField
            label={t('dose.amount')}
            unit={t('records.units.mg')}
            inputMode="decimal"
            value={draft.amountText}
            error={errors.amount}
            onChangeText={amountText => editDraft({ amountText })}
          />
        </FieldRow>
        <RouteControl
          value={draft.route}
          onChange={route => editDraft(route === 'oral' ? { route, site: null } : { route })}
        />
      </Card>
      <DoseNotices draft={draft} />
      {draft.route === 'injection' && (
        <Card>
          <SitePicker value={draft.site} onChange={site => editDraft({ site })} />
        </Card>
      )}
      <Card>
        <TextField
          label={t('dose.notes')}
          counter={`${countCodePoints(draft.notes)}/${LIMITS.notesCodePoints}`}
          multiline
          value={draft.notes}
          error={errors.notes}
          onChangeText={notes => editDraft({ notes })}
        />
      </Card>
    </FormScreen>
  );
};
