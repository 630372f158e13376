import { createAuditTimestamps, findById } from './identity';
import type { AuditTimestamps, Plan, Records } from './model';

export type PlanInput = Omit<Plan, keyof AuditTimestamps | 'status'>;

export function findActivePlan(plans: readonly Plan[]): Plan | undefined {
  return plans.find(plan => plan.status === 'active');
}

/** Activates the plan with `planId` and archives all others. Null leaves no active plan. */
export function setActivePlan(records: Records, planId: string | null, now: number): Records {
  if (planId !== null && !findById(records.plans, planId)) {
    throw new Error(`No plan exists with planId ${planId}`);
  }
  const plans = records.plans.map((plan): Plan => {
    const status = plan.id === planId ? 'active' : 'archived';
    return status === plan.status ? plan : { ...plan, status, ...createAuditTimestamps(now, plan) };
  });
  return { ...records, plans };
}

/** Adds `input` as the active plan and archives the previous one. */
export function addPlan(records: Records, input: PlanInput, now: number): Records {
  const plan: Plan = { ...input, status: 'active', ...createAuditTimestamps(now) };
  return setActivePlan({ ...records, plans: [...records.plans, plan] }, plan.id, now);
}

/** Deletes a plan. Its doses are kept, with `planId` set to null. */
export function deletePlan(records: Records, planId: string, now: number): Records {
  return {
    ...records,
    plans: records.plans.filter(plan => plan.id !== planId),
    doses: records.doses.map(dose =>
      dose.planId === planId
        ? { ...dose, planId: null, ...createAuditTimestamps(now, dose) }
        : dose,
    ),
  };
}
