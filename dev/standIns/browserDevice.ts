import { toByteArray } from 'base64-js';
import type { Device } from '../../src/features/state/device';
import type { PickedFile } from '../../src/features/storage/pickBackupFile';
import { getTimeZoneName } from '../../src/shared/dates/timeZone';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileSystem, readChunks } from './browserFileSystem';
import { browserNotifier } from './browserNotifier';
import { captureSvgView } from './captureSvgView';

async function downloadFile(path: string, mimeType: string): Promise<void> {
  const parts = (await readChunks(path)).map(chunk => toByteArray(chunk) as BlobPart);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  URL.revokeObjectURL(link.href);
}

function toPickedFile(file: File): PickedFile {
  return {
    sizeBytes: file.size,
    readPrefix: byteCount => file.slice(0, byteCount).text(),
    readText: () => file.text(),
    releaseAccess: () => Promise.resolve(),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserDevice: Device = {
  files: browserFileSystem,
  notifier: browserNotifier,
  shareFile: downloadFile,
  pickFile,
  DatePicker: BrowserDatePicker,
  captureView: captureSvgView,
  getSystemTimeZone: getTimeZoneName,
  restartApp: () => location.reload(),
};
