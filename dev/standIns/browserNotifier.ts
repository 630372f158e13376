import type {
  NotificationPermission,
  NotificationRequest,
  Notifier,
} from '../../src/features/reminders/notifier';
import { createStoredObservable } from './observable';

export const areNotificationsDenied = createStoredObservable('areNotificationsDenied', false);
export const pendingNotifications = createStoredObservable<NotificationRequest[]>(
  'pendingNotifications',
  [],
);
export const displayedNotifications = createStoredObservable<NotificationRequest[]>(
  'displayedNotifications',
  [],
);

function removePending(id: string): void {
  pendingNotifications.setValue(
    pendingNotifications.getValue().filter(request => request.id !== id),
  );
}

/** Displays each pending notification whose fire time has passed. */
export function deliverNotifications(): void {
  for (const request of pendingNotifications
    .getValue()
    .filter(({ fireAt }) => fireAt <= Date.now())) {
    removePending(request.id);
    if (!areNotificationsDenied.getValue()) {
      displayedNotifications.setValue([...displayedNotifications.getValue(), request]);
    }
  }
}

async function getPermission(): Promise<NotificationPermission> {
  return { isGranted: !areNotificationsDenied.getValue(), allowsExactTiming: true };
}

async function grantPermission(): Promise<void> {
  areNotificationsDenied.setValue(false);
  // Returning from the system's settings brings the app to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

export const browserNotifier: Notifier = {
  getPermission,
  requestPermission: getPermission,
  scheduleNotification: async request => {
    if (request.fireAt <= Date.now()) {
      throw new Error(`fireAt ${request.fireAt} is not in the future`);
    }
    removePending(request.id);
    pendingNotifications.setValue([...pendingNotifications.getValue(), request]);
  },
  listPendingIds: async () => {
    deliverNotifications();
    return pendingNotifications.getValue().map(request => request.id);
  },
  listDisplayedIds: async () => displayedNotifications.getValue().map(request => request.id),
  cancelPending: async id => removePending(id),
  cancelAll: async () => {
    pendingNotifications.setValue([]);
    displayedNotifications.setValue([]);
  },
  openNotificationSettings: grantPermission,
  openExactAlarmSettings: grantPermission,
};
