import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createBodyDraft,
  hasChangedValues,
  isMovingEntry,
  validateBodyDraft,
  type BodyDraft,
} from '../../features/entry/bodyDraft';
import { findBodyEntry, isEmptyBodyDay, saveBodyDay } from '../../features/records/bodyDays';
import { describeUnit } from '../../features/records/descriptions';
import { MEASUREMENTS } from '../../features/records/measurements';
import { useAppSelector } from '../../features/state/hooks';
import { selectDisplayContext, selectRecords } from '../../features/state/selectors';
import { findByDate } from '../../shared/dates/dateRange';
import { addDays, toLocalDate, type LocalDate } from '../../shared/dates/localDate';
import { Card } from '../../shared/ui/Card';
import { FieldRow } from '../../shared/ui/Field';
import { Notice } from '../../shared/ui/Notice';
import { TextField } from '../../shared/ui/TextField';
import { SymptomEditor } from '../../widgets/body/SymptomEditor';
import { DateField } from '../../widgets/forms/dateTimeFields';
import { EntryButtons } from '../../widgets/forms/EntryButtons';
import { FormScreen } from '../../widgets/forms/FormScreen';
import { useFormActions } from '../../widgets/forms/useFormActions';
import type { RootScreenProps } from '../../widgets/navigation/routes';
import { createBodyDeletion } from '../../widgets/records/recordDeletion';

export const BodyFormScreen = ({
  route: { params },
}: RootScreenProps<'BodyForm'>): ReactElement => {
  const { t } = useTranslation();
  const context = useAppSelector(selectDisplayContext);
  const records = useAppSelector(selectRecords);
  const { formatter, units, today } = context;

  const loadDraft = (date: LocalDate): BodyDraft =>
    createBodyDraft(date, findBodyEntry(records, date), context);
  const [initialDraft, setInitialDraft] = useState(() =>
    loadDraft(params?.date ?? toLocalDate(Date.now())),
  );
  const [draft, setDraft] = useState(initialDraft);
  const { savedEntry } = draft;

  const hasTypedValues = hasChangedValues(draft, initialDraft);
  const { submitChange, confirmAndSubmit, confirmDiscard } = useFormActions(
    hasTypedValues || isMovingEntry(draft),
  );
  const { input, errors, blocker } = validateBodyDraft(draft, context);
  const formatDay = (date: LocalDate): string => formatter.formatDate(date, { weekday: 'short' });

  const openDate = (date: LocalDate): void => {
    const loadedDraft = loadDraft(date);
    setInitialDraft(loadedDraft);
    setDraft(loadedDraft);
  };

  const changeDate = async (date: LocalDate): Promise<void> => {
    const occupant = findByDate(records.bodyDays, date);
    // Someone who chose "Log body/symptom" and picks a free date is backfilling, not moving an entry.
    const keepsValues = occupant ? occupant.id === draft.id : !savedEntry || params?.isEditing;
    if (keepsValues) {
      setDraft(current => ({ ...current, date }));
      return;
    }
    const message = t(occupant ? 'body.discardForExisting' : 'body.discardForNew', {
      date: formatDay(date),
    });
    if (!hasTypedValues || (await confirmDiscard(message))) {
      openDate(date);
    }
  };

  const deleteEntry =
    savedEntry && (() => confirmAndSubmit(createBodyDeletion(savedEntry, units, formatter)));

  const saveDraft = (onSaved?: () => void): void => {
    if (input && isEmptyBodyDay(input)) {
      deleteEntry?.();
    } else if (input) {
      submitChange(
        (current, now) => saveBodyDay(current, input, now),
        { successMessage: t('body.saved') },
        onSaved,
      );
    }
  };

  const canAddAnother = !savedEntry && draft.date < today;
  const buttons = (
    <EntryButtons
      isSaveDisabled={!input}
      onSave={() => saveDraft()}
      onSaveAndAddAnother={
        canAddAnother ? () => saveDraft(() => openDate(addDays(draft.date, 1))) : undefined
      }
      onDelete={deleteEntry}
    />
  );
  const isRequestedEntry = params?.isEditing && params.date === initialDraft.date;

  return (
    <FormScreen
      title={t(savedEntry ? 'body.editTitle' : 'body.newTitle')}
      blocker={blocker}
      buttons={buttons}
    >
      <Card>
        <DateField
          label={t('forms.date')}
          value={draft.date}
          maxDate={today}
          error={errors.date}
          onChange={changeDate}
        />
        <FieldRow>
          {MEASUREMENTS.map(measurement => (
            <TextField
              key={measurement}
              label={t(`records.measurements.${measurement}`)}
              unit={describeUnit(measurement, units)}
              inputMode="decimal"
              value={draft.measurementTexts[measurement]}
              error={errors[measurement]}
              onChangeText={text =>
                setDraft({
                  ...draft,
                  measurementTexts: { ...draft.measurementTexts, [measurement]: text },
                })
              }
            />
          ))}
        </FieldRow>
      </Card>
      {isMovingEntry(draft) ? (
        <Notice
          isAnnounced
          text={t('body.moving', { from: formatDay(initialDraft.date), to: formatDay(draft.date) })}
        />
      ) : (
        savedEntry && !isRequestedEntry && <Notice isAnnounced text={t('body.existingEntry')} />
      )}
      <SymptomEditor
        key={draft.id}
        symptoms={draft.symptoms}
        errors={errors.symptomNames}
        onChange={symptoms => setDraft({ ...draft, symptoms })}
      />
    </FormScreen>
  );
};
