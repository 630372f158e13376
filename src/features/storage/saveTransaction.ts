import { ignoreRejection } from '../../shared/async/ignoreRejection';
import { allocateBackupPath, deleteOtherLatestCopies } from './backupFiles';
import { isIntactFile } from './fileFormat';
import {
  assertFileSize,
  countBase64Bytes,
  deleteOnFailure,
  ensureDeleted,
  pathExists,
  type FileSystem,
} from './fileSystem';
import { quarantineFile } from './quarantineFile';
import { readRecordsFile } from './readRecordsFile';
import { getStoragePaths, listRootFiles } from './storagePaths';

/** Throws on an I/O failure, so that a file is never discarded because one read failed. */
async function isCompleteFile(files: FileSystem, path: string): Promise<boolean> {
  if (!(await pathExists(files, path))) {
    return false;
  }
  const { error } = await readRecordsFile(files, path);
  if (error === 'unreadable') {
    throw new Error(`Cannot read ${path}`);
  }
  return error === undefined || error === 'newerVersion';
}

/** Moves `sourcePath` to the data file's path if the source is complete and the data file is not. */
async function repairDataFile(files: FileSystem, sourcePath: string): Promise<void> {
  const { dataFile } = getStoragePaths(files);
  if (!(await isCompleteFile(files, sourcePath)) || (await isCompleteFile(files, dataFile))) {
    return;
  }
  if (await pathExists(files, dataFile)) {
    await quarantineFile(files, dataFile);
  }
  await files.moveFile(sourcePath, dataFile);
}

/** Deletes the replaced data file, or quarantines it if it was damaged after it had been loaded. */
async function discardPreviousFile(files: FileSystem): Promise<void> {
  const { previousFile } = getStoragePaths(files);
  if (!(await pathExists(files, previousFile))) {
    return;
  }
  const base64 = await files.readBase64(previousFile).catch(() => null);
  if (base64 !== null && isIntactFile(atob(base64))) {
    await ensureDeleted(files, previousFile);
  } else {
    await quarantineFile(files, previousFile);
  }
}

/** Brings storage back to a consistent state after a save that stopped at any step. */
export async function recoverInterruptedSave(files: FileSystem, now: number): Promise<void> {
  const { dataFile, pendingFile, previousFile } = getStoragePaths(files);
  const rootFiles = await listRootFiles(files);
  if (rootFiles.includes(pendingFile)) {
    await repairDataFile(files, previousFile);
    await repairDataFile(files, pendingFile);
  } else if (!rootFiles.includes(previousFile)) {
    return;
  }

  if (await isCompleteFile(files, dataFile)) {
    // The interrupted save's copy may be partial, or hold a change that was rolled back.
    await ignoreRejection(replaceLatestCopy(files, now));
    await discardPreviousFile(files);
  } else if (await pathExists(files, previousFile)) {
    await quarantineFile(files, previousFile);
  }
  await ensureDeleted(files, pendingFile);
}

async function replaceLatestCopy(files: FileSystem, now: number): Promise<void> {
  const copyPath = await allocateBackupPath(files, 'latest', now);
  await deleteOnFailure(files, copyPath, () =>
    files.copyFile(getStoragePaths(files).dataFile, copyPath),
  );
  await deleteOtherLatestCopies(files, copyPath);
}

async function rollBackSave(
  files: FileSystem,
  copyPath: string,
  hadDataFile: boolean,
): Promise<void> {
  const { dataFile, pendingFile, previousFile } = getStoragePaths(files);
  if (hadDataFile) {
    await repairDataFile(files, previousFile);
    await ensureDeleted(files, previousFile);
  } else {
    await ensureDeleted(files, dataFile);
  }
  await ensureDeleted(files, copyPath);
  await ensureDeleted(files, pendingFile);
}

/**
 * Replaces the data file and its latest copy with `base64`, all or nothing. No step moves or
 * copies onto an existing path, which iOS rejects. The final move is the commit point.
 */
export async function replaceDataFile(
  files: FileSystem,
  base64: string,
  now: number,
): Promise<void> {
  const { dataFile, pendingFile, previousFile } = getStoragePaths(files);
  await recoverInterruptedSave(files, now);
  const hadDataFile = await pathExists(files, dataFile);
  const copyPath = await allocateBackupPath(files, 'latest', now);

  try {
    await files.writeBase64(pendingFile, base64);
    await files.copyFile(pendingFile, copyPath);
    await assertFileSize(files, copyPath, countBase64Bytes(base64));
    if (hadDataFile) {
      await files.moveFile(dataFile, previousFile);
    }
    await files.moveFile(pendingFile, dataFile);
  } catch (error) {
    await ignoreRejection(rollBackSave(files, copyPath, hadDataFile));
    throw error;
  }

  await ignoreRejection(deleteOtherLatestCopies(files, copyPath));
  await ignoreRejection(discardPreviousFile(files));
}
