import { ignoreRejection } from '../../shared/async/ignoreRejection';
import { detectForeignFormat, parseUntrustedFile, type ParsedFile } from './fileFormat';

export const MAX_BACKUP_FILE_BYTES = 50_000_000;
const FORMAT_PREFIX_BYTES = 1024;

/** A file that is read where the user keeps it. The app makes no copy. */
export type PickedFile = {
  /** Null if the document provider does not report a size. */
  sizeBytes: number | null;
  readPrefix: (byteCount: number) => Promise<string>;
  readText: () => Promise<string>;
  releaseAccess: () => Promise<void>;
};

/** Opens the system file picker. Resolves to null if the user cancels. */
export type PickFile = () => Promise<PickedFile | null>;

async function parsePickedFile(file: PickedFile): Promise<ParsedFile> {
  if (file.sizeBytes === 0) {
    return { error: 'empty' };
  }
  if ((file.sizeBytes ?? 0) > MAX_BACKUP_FILE_BYTES) {
    return { error: 'tooLarge' };
  }
  // UTF-8 decoding is slow on a phone, so a photo or video is rejected from its prefix.
  const foreignFormat = detectForeignFormat(await file.readPrefix(FORMAT_PREFIX_BYTES));
  if (foreignFormat) {
    return { error: foreignFormat };
  }
  const text = await file.readText();
  return text.length > MAX_BACKUP_FILE_BYTES ? { error: 'tooLarge' } : parseUntrustedFile(text);
}

/** Lets the user pick a file and checks it fully. Resolves to null if the user cancels. */
export async function pickBackupFile(pickFile: PickFile): Promise<ParsedFile | null> {
  try {
    const file = await pickFile();
    return (
      file && (await parsePickedFile(file).finally(() => ignoreRejection(file.releaseAccess())))
    );
  } catch {
    return { error: 'unreadable' };
  }
}
