import { t } from 'i18next';
import { deleteBodyDay, type BodyEntry } from '../../features/records/bodyDays';
import {
  describeDose,
  describeMeasurements,
  describeSymptom,
} from '../../features/records/descriptions';
import { deleteDose } from '../../features/records/doses';
import type { DisplayUnits, Dose } from '../../features/records/model';
import type { CommitOptions, RecordChange } from '../../features/state/thunks/commitThunks';
import type { Formatter } from '../../shared/region/formatter';
import { joinWithDots } from '../../shared/text/joinText';
import type { Confirmation } from '../../shared/ui/sheet/useConfirmation';

/** A question, and the change to commit if it is confirmed. */
export type ConfirmableChange = {
  confirmation: Confirmation;
  change: RecordChange;
  options: CommitOptions;
};

export function createDeletion(
  texts: { title: string; message: string; successMessage: string },
  change: RecordChange,
): ConfirmableChange {
  const { title, message, successMessage } = texts;
  return {
    confirmation: { title, message, confirmLabel: t('common.delete'), isDestructive: true },
    change,
    options: { successMessage, isUndoable: true },
  };
}

export function createDoseDeletion(dose: Dose, formatter: Formatter): ConfirmableChange {
  const message = joinWithDots(
    describeDose(dose, formatter),
    formatter.formatDateTime(dose.takenAt),
  );
  return createDeletion(
    { title: t('dose.deleteTitle'), message, successMessage: t('dose.deleted') },
    records => deleteDose(records, dose.id),
  );
}

export function createBodyDeletion(
  { bodyDay, symptoms }: BodyEntry,
  units: DisplayUnits,
  formatter: Formatter,
): ConfirmableChange {
  const contents = joinWithDots(
    describeMeasurements(bodyDay, units, formatter),
    ...symptoms.map(describeSymptom),
  );
  const texts = {
    title: t('body.deleteTitle', {
      date: formatter.formatDate(bodyDay.date, { weekday: 'short' }),
    }),
    message: t('body.deleteMessage', { contents }),
    successMessage: t('body.deleted'),
  };
  return createDeletion(texts, records => deleteBodyDay(records, bodyDay.id));
}
