export type NotificationPermission = {
  /** False if notifications are blocked for the app or for the reminder channel. */
  isGranted: boolean;
  /** False if Android may delay delivery because exact alarms are not permitted. */
  allowsExactTiming: boolean;
};

export type NotificationRequest = { id: string; fireAt: number; text: string; isExact: boolean };

/** The phone's local notifications. */
export type Notifier = {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces any pending notification with the same id. Rejects if `fireAt` is not in the future. */
  scheduleNotification: (request: NotificationRequest) => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  listDisplayedIds: () => Promise<string[]>;
  cancelPending: (id: string) => Promise<void>;
  /** Removes pending and displayed notifications. May resolve before they are gone. */
  cancelAll: () => Promise<void>;
  openNotificationSettings: () => Promise<void>;
  openExactAlarmSettings: () => Promise<void>;
};
