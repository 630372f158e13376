import { fromByteArray } from 'base64-js';
import type { DateRange } from '../../shared/dates/dateRange';
import {
  assertFileSize,
  countBase64Bytes,
  deleteOnFailure,
  ensureDeleted,
  type FileSystem,
} from '../storage/fileSystem';

/** Opens the system share sheet. Resolves normally if the user dismisses it. */
export type ShareFile = (path: string, mimeType: string) => Promise<void>;

/** Appends one complete base64 chunk to the file being exported. */
export type AppendChunk = (base64: string) => Promise<void>;

const MIME_TYPES = { csv: 'text/csv', pdf: 'application/pdf', json: 'application/json' };

export type ExportFile = {
  /** The part of the file name between "daynotch-" and the extension. */
  label: string;
  extension: keyof typeof MIME_TYPES;
  writeContent: (appendChunk: AppendChunk) => Promise<void>;
};

// Android can share only from the cache directory.
function getExportDirectory(files: FileSystem): string {
  return `${files.cacheDirectory}/exports`;
}

export function getRangeLabel({ start, end }: DateRange): string {
  return `${start}-to-${end}`;
}

export function encodeUtf8Base64(text: string): string {
  return fromByteArray(new TextEncoder().encode(text));
}

/**
 * Writes `file` and opens the share sheet. A failure leaves no file behind. A shared file is
 * kept until the next launch, because the receiving app reads it after the sheet has closed.
 */
export async function writeAndShareFile(
  { files, shareFile }: { files: FileSystem; shareFile: ShareFile },
  file: ExportFile,
): Promise<void> {
  const path = `${getExportDirectory(files)}/daynotch-${file.label}.${file.extension}`;
  await files.createDirectory(getExportDirectory(files));
  await deleteOnFailure(files, path, async () => {
    let byteCount = 0;
    await files.writeBase64(path, '');
    await file.writeContent(base64 => {
      byteCount += countBase64Bytes(base64);
      return files.appendBase64(path, base64);
    });
    await assertFileSize(files, path, byteCount);
    await shareFile(path, MIME_TYPES[file.extension]);
  });
}

export function deleteExportedFiles(files: FileSystem): Promise<void> {
  return ensureDeleted(files, getExportDirectory(files));
}
