import { toEpochMs, toLocalDate, toTimestamp, type LocalTime } from '../../shared/dates/localDate';
import type { Plan } from '../records/model';
import { findPlannedIndexFrom, getPlannedInstant } from '../schedule/plannedDates';

export const REMINDER_COUNT = 8;

export type ScheduledReminder = { id: string; fireAt: string; planId: string };

/** Lists reminders for the first eight planned dates whose `reminderTime` is after `now`. */
export function planReminders(
  plan: Plan,
  reminderTime: LocalTime,
  now: number,
): ScheduledReminder[] {
  const reminders: ScheduledReminder[] = [];
  let index = findPlannedIndexFrom(plan, toLocalDate(now));
  while (reminders.length < REMINDER_COUNT) {
    const fireAt = toEpochMs(toLocalDate(getPlannedInstant(plan, index)), reminderTime);
    if (fireAt > now) {
      // An id derived from the fire time makes rescheduling idempotent.
      reminders.push({ id: `reminder-${fireAt}`, fireAt: toTimestamp(fireAt), planId: plan.id });
    }
    index += 1;
  }
  return reminders;
}
