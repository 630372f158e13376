import type { View } from 'react-native';
import type { DatePickerComponent } from '../../shared/ui/datePicker';
import type { ShareFile } from '../export/exportFiles';
import type { Notifier } from '../reminders/notifier';
import type { FileSystem } from '../storage/fileSystem';
import type { PickFile } from '../storage/pickBackupFile';

/** Everything that the app needs from the phone. The entry point passes it to `<App>`. */
export type Device = {
  files: FileSystem;
  notifier: Notifier;
  shareFile: ShareFile;
  pickFile: PickFile;
  DatePicker: DatePickerComponent;
  /** Resolves to a base64 JPEG of a mounted view, at the screen's pixel ratio. */
  captureView: (view: View, jpegQuality: number) => Promise<string>;
  /** The system's current zone, which can differ from the one that the JavaScript engine cached. */
  getSystemTimeZone: () => string;
  restartApp: () => void;
};
