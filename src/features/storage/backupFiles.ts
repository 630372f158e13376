import { toTimestamp } from '../../shared/dates/localDate';
import { deleteOnFailure, ensureDeleted, type FileSystem } from './fileSystem';
import { getStoragePaths } from './storagePaths';

export const RETAINED_BACKUP_COUNT = 7;

/** "latest" is the copy that every save writes. It does not count toward the retained seven. */
export type BackupKind = 'daily' | 'prerestore' | 'latest';

export type BackupFile = {
  fileName: string;
  path: string;
  kind: BackupKind;
  /** Orders backups independently of the clock. */
  sequence: number;
  createdAt: string;
  sizeBytes: number;
};

const FILE_NAME_PATTERN = /^(\d+)-(daily|prerestore|latest)-(\d+)\.json$/;

/** Lists backups newest first. The copy of the latest save precedes all others. */
export async function listBackupFiles(files: FileSystem): Promise<BackupFile[]> {
  const { backupDirectory } = getStoragePaths(files);
  const entries = await files.listDirectory(backupDirectory);
  const backups = entries.flatMap(({ name, sizeBytes }): BackupFile[] => {
    const match = FILE_NAME_PATTERN.exec(name);
    if (!match) {
      return [];
    }
    const [, sequence, kind, epochMs] = match;
    return [
      {
        fileName: name,
        path: `${backupDirectory}/${name}`,
        kind: kind as BackupKind,
        sequence: Number(sequence),
        createdAt: toTimestamp(Number(epochMs)),
        sizeBytes,
      },
    ];
  });
  backups.sort((left, right) => right.sequence - left.sequence);
  return [...backups.filter(isLatestCopy), ...backups.filter(isRetainedBackup)];
}

export function isLatestCopy(backup: BackupFile): boolean {
  return backup.kind === 'latest';
}

export function isRetainedBackup(backup: BackupFile): boolean {
  return !isLatestCopy(backup);
}

/** Returns an unused path whose sequence number exceeds that of every existing backup. */
export async function allocateBackupPath(
  files: FileSystem,
  kind: BackupKind,
  now: number,
): Promise<string> {
  const backups = await listBackupFiles(files);
  const sequence = Math.max(0, ...backups.map(backup => backup.sequence)) + 1;
  const fileName = `${String(sequence).padStart(6, '0')}-${kind}-${now}.json`;
  return `${getStoragePaths(files).backupDirectory}/${fileName}`;
}

/** Writes `base64` as a backup. It receives a backup's name only after it has been read back. */
export async function writeBackup(
  files: FileSystem,
  base64: string,
  kind: BackupKind,
  now: number,
): Promise<void> {
  const temporaryPath = `${getStoragePaths(files).backupDirectory}/backup.pending`;
  const path = await allocateBackupPath(files, kind, now);
  await deleteOnFailure(files, temporaryPath, async () => {
    await files.writeBase64(temporaryPath, base64);
    if ((await files.readBase64(temporaryPath)) !== base64) {
      throw new Error(`Content read from ${temporaryPath} differs from the content written`);
    }
    await deleteOnFailure(files, path, () => files.moveFile(temporaryPath, path));
  });
}

export async function pruneBackups(files: FileSystem): Promise<void> {
  const retained = (await listBackupFiles(files)).filter(isRetainedBackup);
  for (const backup of retained.slice(RETAINED_BACKUP_COUNT)) {
    await ensureDeleted(files, backup.path);
  }
}

export async function deleteOtherLatestCopies(
  files: FileSystem,
  retainedPath: string,
): Promise<void> {
  for (const copy of (await listBackupFiles(files)).filter(isLatestCopy)) {
    if (copy.path !== retainedPath) {
      await ensureDeleted(files, copy.path);
    }
  }
}
