import { t } from 'i18next';
import type { Notifier } from './notifier';
import type { ScheduledReminder } from './planReminders';

const CANCEL_POLL_INTERVAL_MS = 100;
const CANCEL_POLL_ATTEMPTS = 30;

/** Makes the phone's pending notifications equal to `reminders`. */
export async function applyReminders(
  notifier: Notifier,
  reminders: readonly ScheduledReminder[],
  isExact: boolean,
): Promise<void> {
  // `cancelAll` completes asynchronously and could remove the notifications scheduled below.
  for (const id of await notifier.listPendingIds()) {
    if (!reminders.some(reminder => reminder.id === id)) {
      await notifier.cancelPending(id);
    }
  }
  // Listed ids are scheduled again: a force-stop on Android clears alarms but not the list.
  for (const reminder of reminders) {
    const fireAt = Date.parse(reminder.fireAt);
    if (fireAt > Date.now()) {
      await notifier.scheduleNotification({
        id: reminder.id,
        fireAt,
        text: t('reminders.notificationText'),
        isExact,
      });
    }
  }
}

/** Removes all pending and displayed notifications. Rejects if any remain after the timeout. */
export async function clearNotifications(notifier: Notifier): Promise<void> {
  await notifier.cancelAll();
  for (let attempt = 0; attempt < CANCEL_POLL_ATTEMPTS; attempt += 1) {
    const remainingIds = [
      ...(await notifier.listPendingIds()),
      ...(await notifier.listDisplayedIds()),
    ];
    if (remainingIds.length === 0) {
      return;
    }
    await new Promise<void>(resolve => setTimeout(resolve, CANCEL_POLL_INTERVAL_MS));
  }
  throw new Error(
    `Notifications remain ${CANCEL_POLL_ATTEMPTS * CANCEL_POLL_INTERVAL_MS} ms after cancelAll`,
  );
}
