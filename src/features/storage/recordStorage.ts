import { ignoreRejection } from '../../shared/async/ignoreRejection';
import type { Records } from '../records/model';
import { listBackupFiles, pruneBackups, type BackupFile } from './backupFiles';
import { ensureDailyBackup, preserveCurrentRecords } from './backupPolicy';
import { serializeRecords, type ParsedFile } from './fileFormat';
import { ensureDeleted, pathExists, type FileSystem } from './fileSystem';
import { readRecordsFile } from './readRecordsFile';
import { recoverInterruptedSave, replaceDataFile } from './saveTransaction';
import { createStorageDirectories, getStoragePaths, listRootFiles } from './storagePaths';

export type ReadResult =
  | { status: 'ready'; records: Records }
  | { status: 'empty' | 'damaged' | 'newerVersion' | 'wipeIncomplete' };

/** Persistent storage of the records. Calls must not overlap; the store's queue serialises them. */
export type RecordStorage = {
  readRecords: (now: number) => Promise<ReadResult>;
  /** Resolves once the data file and its copy are written. On rejection, neither has changed. */
  writeRecords: (records: Records, now: number) => Promise<void>;
  /** As `writeRecords`, after backing up the current file or quarantining a damaged one. */
  restoreRecords: (records: Records, now: number) => Promise<void>;
  listBackups: () => Promise<BackupFile[]>;
  readBackup: (backup: BackupFile) => Promise<ParsedFile>;
  /**
   * Deletes every file, then runs `deleteExternalData`. Until both have succeeded,
   * `readRecords` reports "wipeIncomplete".
   */
  deleteAll: (deleteExternalData: () => Promise<void>) => Promise<void>;
};

export function createRecordStorage(files: FileSystem): RecordStorage {
  const { backupDirectory, dataFile, wipeMarkerFile } = getStoragePaths(files);

  async function readRecords(now: number): Promise<ReadResult> {
    // Existing records must open even if the disk is too full for these two steps.
    await ignoreRejection(createStorageDirectories(files));
    if (await pathExists(files, wipeMarkerFile)) {
      return { status: 'wipeIncomplete' };
    }
    await ignoreRejection(recoverInterruptedSave(files, now));

    if ((await listRootFiles(files)).length === 0 && (await listBackupFiles(files)).length === 0) {
      return { status: 'empty' };
    }
    const { records, error } = await readRecordsFile(files, dataFile);
    if (records) {
      return { status: 'ready', records };
    }
    return { status: error === 'newerVersion' ? 'newerVersion' : 'damaged' };
  }

  async function writeRecords(records: Records, now: number): Promise<void> {
    const base64 = btoa(serializeRecords(records));
    await createStorageDirectories(files);
    await replaceDataFile(files, base64, now);
    await ignoreRejection(ensureDailyBackup(files, base64, now));
  }

  async function restoreRecords(records: Records, now: number): Promise<void> {
    await createStorageDirectories(files);
    await preserveCurrentRecords(files, now);
    await replaceDataFile(files, btoa(serializeRecords(records)), now);
    // Pruning comes last, so a failed restore cannot evict the backup being restored.
    await ignoreRejection(pruneBackups(files));
  }

  async function deleteAll(deleteExternalData: () => Promise<void>): Promise<void> {
    // A full disk must not prevent a wipe, so the marker is best-effort.
    await ignoreRejection(files.writeBase64(wipeMarkerFile, ''));
    await ensureDeleted(files, backupDirectory);
    for (const path of await listRootFiles(files)) {
      if (path !== wipeMarkerFile) {
        await ensureDeleted(files, path);
      }
    }
    await deleteExternalData();
    await createStorageDirectories(files);
    await ensureDeleted(files, wipeMarkerFile);
  }

  return {
    readRecords,
    writeRecords,
    restoreRecords,
    listBackups: () => listBackupFiles(files),
    readBackup: backup => readRecordsFile(files, backup.path),
    deleteAll,
  };
}
