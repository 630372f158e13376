import { t } from 'i18next';
import { splitDate, type LocalDate } from '../../shared/dates/localDate';
import { countCodePoints } from '../../shared/text/unicodeText';
import type { FieldError } from '../../shared/ui/fieldError';
import { LIMITS } from '../records/limits';

/** Either the checked `input`, or the `blocker` that tells the user why Save is disabled. */
export type Validation<Input, Errors> = { errors: Errors } & (
  { input: Input; blocker?: undefined } | { input?: undefined; blocker: string }
);

export function validateTextLength(text: string, maxCodePoints: number): FieldError | undefined {
  const count = countCodePoints(text);
  return count > maxCodePoints
    ? { message: t('forms.tooLong', { length: count, max: maxCodePoints }) }
    : undefined;
}

export function validateDateLimits(date: LocalDate): FieldError | undefined {
  const { start, end } = LIMITS.dates;
  if (date >= start && date <= end) {
    return undefined;
  }
  return {
    message: t('forms.yearOutOfRange', { min: splitDate(start).year, max: splitDate(end).year }),
  };
}

/** Returns the reason that `errors` disable Save, or undefined if there is no error. */
export function describeErrors(errors: (FieldError | undefined)[]): string | undefined {
  const firstError = errors.find(Boolean);
  // A focused field does not display an incomplete value's error, so the reason repeats it.
  return firstError && (firstError.isIncomplete ? firstError.message : t('forms.correctField'));
}
