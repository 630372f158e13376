import type { FileSystem } from './fileSystem';

export type StoragePaths = {
  rootDirectory: string;
  backupDirectory: string;
  dataFile: string;
  /** The next data file while it is being written. Its presence marks an unfinished save. */
  pendingFile: string;
  /** The replaced data file, kept until the next one is in place. */
  previousFile: string;
  /** Its presence marks an unfinished wipe. */
  wipeMarkerFile: string;
};

export function getStoragePaths(files: FileSystem): StoragePaths {
  const rootDirectory = `${files.documentDirectory}/daynotch`;
  return {
    rootDirectory,
    backupDirectory: `${rootDirectory}/backups`,
    dataFile: `${rootDirectory}/data.json`,
    pendingFile: `${rootDirectory}/data.pending`,
    previousFile: `${rootDirectory}/data.previous`,
    wipeMarkerFile: `${rootDirectory}/wipe.pending`,
  };
}

/** Lists the full path of each file directly in the root directory. */
export async function listRootFiles(files: FileSystem): Promise<string[]> {
  const { rootDirectory, backupDirectory } = getStoragePaths(files);
  const entries = await files.listDirectory(rootDirectory);
  return entries
    .map(entry => `${rootDirectory}/${entry.name}`)
    .filter(path => path !== backupDirectory);
}

/** Idempotent. Also renews the exclusion from cloud backup. */
export async function createStorageDirectories(files: FileSystem): Promise<void> {
  const { rootDirectory, backupDirectory } = getStoragePaths(files);
  await files.createDirectory(rootDirectory);
  await files.createDirectory(backupDirectory);
}
