import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import type {
  NotificationPermission,
  NotificationRequest,
  Notifier,
} from '../features/reminders/notifier';
import { LIGHT_PALETTE } from '../shared/theme/palette';

const CHANNEL_ID = 'reminders';

async function toPermission(settings: NotificationSettings): Promise<NotificationPermission> {
  // The authorization status does not reflect a blocked Android channel.
  const isAuthorized = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return {
    isGranted: isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID)),
    allowsExactTiming: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function scheduleNotification({
  id,
  fireAt,
  text,
  isExact,
}: NotificationRequest): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('reminders.title'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      body: text,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: LIGHT_PALETTE.dose,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      // An exact alarm requested without the permission is silently dropped.
      alarmManager: {
        type: isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}

export const phoneNotifier: Notifier = {
  getPermission: async () => toPermission(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    toPermission(await notifee.requestPermission({ badge: false, carPlay: false })),
  scheduleNotification,
  listPendingIds: () => notifee.getTriggerNotificationIds(),
  listDisplayedIds: async () =>
    (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []),
  cancelPending: id => notifee.cancelTriggerNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  openNotificationSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};

/** Notifee requires a background handler. A tap only opens the app, so it has nothing to do. */
export function registerBackgroundHandler(): void {
  notifee.onBackgroundEvent(() => Promise.resolve());
}
