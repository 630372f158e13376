import { t } from 'i18next';
import { deleteBodyDay, type BodyEntry } from '../../features/records/bodyDays';
import {
  describeAmount,
  describeMeasurements,
  describeSymptom,
} from '../../features/records/descriptions';
import { deleteDose } from '../../features/records/doses';
import type { DisplayUnits, Dose } from '../../features/records/model';
import type { CommitOptions, RecordChange } from '../../features/state/thunks/commitThunks';
import type { Formatter } from '../../shared/region/formatter';
import { joinWithDots } from '../../shared/text/joinText';
import type { Confirmation } from '../../shared/ui/sheet/useConfirmation';

/** The question to ask before a deletion, and the change to commit if it is confirmed. */
export type Deletion = { confirmation: Confirmation; change: RecordChange; options: CommitOptions };

export function createDeletion(
  texts: { title: string; message: string; successMessage: string },
  change: RecordChange,
): Deletion {
  const { title, message, successMessage } = texts;
  return {
    confirmation: { title, message, confirmLabel: t('common.delete'), isDestructive: true },
    change,
    options: { successMessage, isUndoable: true },
  };
}

export function createDoseDeletion(dose: Dose, formatter: Formatter): Deletion {
  const message = joinWithDots(
    describeAmount(dose.amountMg, formatter),
    t(`records.routes.${dose.route}`),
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
): Deletion {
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
