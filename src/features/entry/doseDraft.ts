import { t } from 'i18next';
import { MINUTE_MS, toLocalDate, type LocalDate } from '../../shared/dates/localDate';
import { getTimeZoneName } from '../../shared/dates/timeZone';
import type { Formatter } from '../../shared/region/formatter';
import type { FieldError } from '../../shared/ui/fieldError';
import type { DoseInput } from '../records/doses';
import { createId } from '../records/identity';
import { LIMITS } from '../records/limits';
import type { Dose, Plan, Route, Site } from '../records/model';
import {
  createDateTimeDraft,
  resolveTimestamp,
  truncateToMinute,
  type DateTimeDraft,
} from './dateTimeDraft';
import { validateNumberField, type NumberContext } from './numberField';
import {
  describeErrors,
  validateDateLimits,
  validateTextLength,
  type Validation,
} from './validation';

export type DoseDraft = DateTimeDraft & {
  id: string;
  planId: string | null;
  amountText: string;
  route: Route | null;
  site: Site | null;
  notes: string;
  /** The zone that `initialTimestamp` was entered in. */
  initialTimeZone: string;
  currentTimeZone: string;
};

export type DoseErrors = Partial<Record<'date' | 'time' | 'amount' | 'notes', FieldError>>;

/** Returns the draft fields that choosing `plan` fills on a new dose. */
export function getPlanDefaults(
  plan: Plan,
  formatter: Formatter,
): Pick<DoseDraft, 'amountText' | 'route'> {
  return { amountText: formatter.formatNumber(plan.usualDoseMg), route: plan.route };
}

export function createNewDoseDraft(
  plan: Plan | undefined,
  date: LocalDate | undefined,
  now: number,
  formatter: Formatter,
): DoseDraft {
  const timeZone = getTimeZoneName();
  return {
    id: createId(),
    ...createDateTimeDraft(truncateToMinute(now)),
    date: date ?? toLocalDate(now),
    planId: plan?.id ?? null,
    ...(plan ? getPlanDefaults(plan, formatter) : { amountText: '', route: null }),
    site: null,
    notes: '',
    initialTimeZone: timeZone,
    currentTimeZone: timeZone,
  };
}

export function createSavedDoseDraft(dose: Dose, formatter: Formatter): DoseDraft {
  return {
    id: dose.id,
    ...createDateTimeDraft(dose.takenAt),
    planId: dose.planId,
    amountText: formatter.formatNumber(dose.amountMg),
    route: dose.route,
    site: dose.site,
    notes: dose.notes,
    initialTimeZone: dose.tz,
    currentTimeZone: getTimeZoneName(),
  };
}

/** Returns the draft that follows "Save and add another". */
export function createNextDoseDraft(savedDraft: DoseDraft): DoseDraft {
  return { ...savedDraft, id: createId(), site: null, notes: '' };
}

function validateTakenAt(draft: DoseDraft, now: number): Pick<DoseErrors, 'date' | 'time'> {
  const limitError = validateDateLimits(draft.date);
  if (limitError) {
    return { date: limitError };
  }
  const latestAllowed = now + LIMITS.doseFutureMinutes * MINUTE_MS;
  if (Date.parse(resolveTimestamp(draft)) <= latestAllowed) {
    return {};
  }
  return draft.date > toLocalDate(now)
    ? { date: { message: t('forms.futureDate') } }
    : { time: { message: t('dose.futureTime', { minutes: LIMITS.doseFutureMinutes }) } };
}

export function validateDoseDraft(
  draft: DoseDraft,
  now: number,
  context: NumberContext,
): Validation<DoseInput, DoseErrors> {
  const amount = validateNumberField(draft.amountText, LIMITS.amountMg, 'mg', context);
  const errors = {
    ...validateTakenAt(draft, now),
    amount: amount.error,
    notes: validateTextLength(draft.notes, LIMITS.notesCodePoints),
  };

  const blocker = describeErrors(Object.values(errors));
  if (blocker) {
    return { errors, blocker };
  }
  if (amount.value === null) {
    return { errors, blocker: t('dose.amountRequired') };
  }
  if (draft.route === null) {
    return { errors, blocker: t('forms.routeRequired') };
  }

  const takenAt = resolveTimestamp(draft);
  const input = {
    id: draft.id,
    planId: draft.planId,
    takenAt,
    tz: takenAt === draft.initialTimestamp ? draft.initialTimeZone : draft.currentTimeZone,
    amountMg: amount.value,
    route: draft.route,
    site: draft.site,
    notes: draft.notes,
  };
  return { errors, input };
}
