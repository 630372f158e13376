// Fakes of the native libraries. Each reproduces the behaviour listed in docs/native-libraries.md.
import { Platform } from 'react-native';
import { JPEG_BASE64 } from '../../support/builders';
import { createMemoryFileSystem } from '../../support/memoryFileSystem';

const CANCEL_DELAY_MS = 150;
const INEXACT_ALARM_TYPES = [0, 1];

/** The state of the simulated phone. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    files: createMemoryFileSystem(Platform.OS),
    backupExclusions: new Set(),
    sharedFiles: [],
    pickedContent: null,
    timeZone: 'Europe/Berlin',
    restartCount: 0,
    isChannelBlocked: false,
    allowsExactAlarms: false,
    channels: new Map(),
    triggers: new Map(),
  });
}

const decodeContent = (base64, encoding) => Buffer.from(base64, 'base64').toString(encoding);
const encodeContent = (content, encoding) => Buffer.from(content, encoding).toString('base64');

const PICKED_URI = Platform.select({
  ios: 'file:///iCloud/my%20backup.json',
  android: 'content://downloads/document%3A7',
});
const READABLE_PICKED_PATH = Platform.select({
  ios: 'file:///iCloud/my backup.json',
  android: PICKED_URI,
});

async function readBase64(path) {
  return path === READABLE_PICKED_PATH
    ? encodeContent(phone.pickedContent)
    : phone.files.readBase64(path);
}

export const fileSystemModule = {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  mkdir: async (path, options) => {
    await phone.files.createDirectory(path);
    if (options?.NSURLIsExcludedFromBackupKey) {
      phone.backupExclusions.add(path);
    }
  },
  readDir: async path =>
    (await phone.files.listDirectory(path)).map(({ name, sizeBytes }) => ({
      name,
      size: sizeBytes,
    })),
  readFile: async (path, encoding) => decodeContent(await readBase64(path), encoding),
  read: async (path, length, position, encoding) =>
    Buffer.from(await readBase64(path), 'base64').toString(encoding, position, position + length),
  writeFile: (path, content, encoding) =>
    phone.files.writeBase64(path, encodeContent(content, encoding)),
  appendFile: (path, content, encoding) =>
    phone.files.appendBase64(path, encodeContent(content, encoding)),
  copyFile: (source, destination) => phone.files.copyFile(source, destination),
  moveFile: (source, destination) => phone.files.moveFile(source, destination),
  unlink: path => phone.files.deletePath(path),
};

export const shareModule = {
  open: async ({ url, type, failOnCancel = true }) => {
    if (!url.startsWith(Platform.select({ ios: 'file:///', android: 'file:///cache/' }))) {
      throw new Error(`Cannot share ${url}`);
    }
    phone.sharedFiles.push({ type, path: url.replace('file://', '') });
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  },
};

export const viewShotModule = {
  captureRef: async (_view, { format, result, useRenderInContext }) => {
    const isBlank = Platform.OS === 'ios' && !useRenderInContext;
    return format === 'jpg' && result === 'base64' && !isBlank ? JPEG_BASE64 : '';
  },
};

export const documentPickerModule = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  releaseSecureAccess: async () => null,
  pick: async () => {
    if (phone.pickedContent === null) {
      throw Object.assign(new Error('user canceled the document picker'), {
        code: 'OPERATION_CANCELED',
      });
    }
    return [{ uri: PICKED_URI, size: Buffer.byteLength(phone.pickedContent) }];
  },
};

async function getNotificationSettings() {
  return { authorizationStatus: 1, ios: {}, android: { alarm: phone.allowsExactAlarms ? 1 : 0 } };
}

/** Only Notifee's native half is replaced, so its own argument validation runs. */
export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: () => {},
  removeListeners: () => {},
  getNotificationSettings,
  requestPermission: getNotificationSettings,
  isChannelBlocked: async () => phone.isChannelBlocked,
  createChannel: async channel => phone.channels.set(channel.id, channel),
  createTriggerNotification: async (notification, trigger) => {
    const isAlarmAllowed =
      phone.allowsExactAlarms || INEXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);
    const willFire =
      Platform.OS === 'ios' ||
      (isAlarmAllowed && phone.channels.has(notification.android.channelId));
    phone.triggers.set(notification.id, { notification, trigger, willFire });
  },
  getTriggerNotificationIds: async () => [...phone.triggers.keys()],
  getDisplayedNotifications: async () => [],
  cancelTriggerNotification: async id => phone.triggers.delete(id),
  cancelAllNotificationsWithIds: async ids => ids.forEach(id => phone.triggers.delete(id)),
  cancelAllNotifications: async () => {
    setTimeout(() => phone.triggers.clear(), CANCEL_DELAY_MS);
  },
};
