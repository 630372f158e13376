import { toLocalDate } from '../../shared/dates/localDate';
import {
  allocateBackupPath,
  isLatestCopy,
  isRetainedBackup,
  listBackupFiles,
  pruneBackups,
  writeBackup,
} from './backupFiles';
import { pathExists, type FileSystem } from './fileSystem';
import { quarantineFile } from './quarantineFile';
import { readRecordsFile } from './readRecordsFile';
import { getStoragePaths } from './storagePaths';

/** Writes `base64` as a backup unless the newest daily backup is from the same local date. */
export async function ensureDailyBackup(
  files: FileSystem,
  base64: string,
  now: number,
): Promise<void> {
  const newestDaily = (await listBackupFiles(files)).find(backup => backup.kind === 'daily');
  if (!newestDaily || toLocalDate(newestDaily.createdAt) !== toLocalDate(now)) {
    await writeBackup(files, base64, 'daily', now);
    await pruneBackups(files);
  }
}

async function ensurePreRestoreBackup(
  files: FileSystem,
  base64: string,
  now: number,
): Promise<void> {
  // Retries of a failing restore must not fill the retained seven with identical files.
  const newest = (await listBackupFiles(files)).find(isRetainedBackup);
  const newestBase64 =
    newest?.kind === 'prerestore' ? await files.readBase64(newest.path).catch(() => null) : null;
  if (newestBase64 !== base64) {
    await writeBackup(files, base64, 'prerestore', now);
  }
}

/**
 * Preserves the files that a restore replaces: the data file or, if that is damaged, its latest
 * copy. The first valid one is backed up, and each damaged one before it is quarantined.
 */
export async function preserveCurrentRecords(files: FileSystem, now: number): Promise<void> {
  const { dataFile } = getStoragePaths(files);
  const copyPaths = (await listBackupFiles(files)).filter(isLatestCopy).map(copy => copy.path);
  const paths = (await pathExists(files, dataFile)) ? [dataFile, ...copyPaths] : copyPaths;

  for (const path of paths) {
    const { records, error } = await readRecordsFile(files, path);
    if (records) {
      await ensurePreRestoreBackup(files, await files.readBase64(path), now);
      return;
    }
    if (error === 'unreadable' && path !== dataFile) {
      // The failure may be transient and this the only good copy, so it stays restorable.
      await files.moveFile(path, await allocateBackupPath(files, 'prerestore', now));
    } else {
      await quarantineFile(files, path);
    }
  }
}
