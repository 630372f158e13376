import { getTimeZone } from 'react-native-localize';
import Restart from 'react-native-restart';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { Device } from '../features/state/device';
import { PhoneDatePicker } from './PhoneDatePicker';
import { phoneFileSystem } from './phoneFileSystem';
import { phoneNotifier } from './phoneNotifier';
import { pickPhoneFile } from './pickPhoneFile';

export const phoneDevice: Device = {
  files: phoneFileSystem,
  notifier: phoneNotifier,
  pickFile: pickPhoneFile,
  DatePicker: PhoneDatePicker,
  shareFile: async (path, mimeType) => {
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
  // Base64 avoids a temporary file. Without `useRenderInContext`, iOS can return a blank image.
  captureView: (view, quality) =>
    captureRef(view, { format: 'jpg', quality, result: 'base64', useRenderInContext: true }),
  getSystemTimeZone: getTimeZone,
  restartApp: () => Restart.restart(),
};
