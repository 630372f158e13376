import { t } from 'i18next';
import type { Formatter } from '../../shared/region/formatter';
import type { FieldError } from '../../shared/ui/fieldError';
import { createId } from '../records/identity';
import { LIMITS } from '../records/limits';
import type { Plan, Route } from '../records/model';
import type { PlanInput } from '../records/plans';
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

export type PlanDraft = DateTimeDraft & {
  id: string;
  name: string;
  route: Route | null;
  usualDoseText: string;
  intervalText: string;
};

export type PlanErrors = Partial<Record<'name' | 'usualDose' | 'interval' | 'date', FieldError>>;

const COMPARED_FIELDS = ['name', 'route', 'usualDoseMg', 'intervalDays', 'anchorAt'] as const;

export function createPlanDraft(
  activePlan: Plan | undefined,
  now: number,
  formatter: Formatter,
): PlanDraft {
  return {
    id: createId(),
    name: activePlan?.name ?? '',
    route: activePlan?.route ?? null,
    usualDoseText: activePlan ? formatter.formatNumber(activePlan.usualDoseMg) : '',
    intervalText: activePlan ? formatter.formatNumber(activePlan.intervalDays) : '',
    ...createDateTimeDraft(activePlan?.anchorAt ?? truncateToMinute(now)),
  };
}

export function validatePlanDraft(
  draft: PlanDraft,
  context: NumberContext,
): Validation<PlanInput, PlanErrors> {
  const name = draft.name.trim();
  const usualDose = validateNumberField(draft.usualDoseText, LIMITS.amountMg, 'mg', context);
  const interval = validateNumberField(draft.intervalText, LIMITS.intervalDays, 'days', context);
  const errors = {
    name: validateTextLength(name, LIMITS.planNameCodePoints),
    usualDose: usualDose.error,
    interval: interval.error,
    date: validateDateLimits(draft.date),
  };

  const blocker = describeErrors(Object.values(errors));
  if (blocker) {
    return { errors, blocker };
  }
  if (name === '') {
    return { errors, blocker: t('plan.nameRequired') };
  }
  if (draft.route === null) {
    return { errors, blocker: t('forms.routeRequired') };
  }
  if (usualDose.value === null) {
    return { errors, blocker: t('plan.usualDoseRequired') };
  }
  if (interval.value === null) {
    return { errors, blocker: t('plan.intervalRequired') };
  }

  const input = {
    id: draft.id,
    name,
    route: draft.route,
    usualDoseMg: usualDose.value,
    intervalDays: interval.value,
    anchorAt: resolveTimestamp(draft),
  };
  return { errors, input };
}

export function hasSameValues(input: PlanInput, plan: Plan): boolean {
  return COMPARED_FIELDS.every(field => input[field] === plan[field]);
}
