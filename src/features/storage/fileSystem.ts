import { ignoreRejection } from '../../shared/async/ignoreRejection';

export type DirectoryEntry = { name: string; sizeBytes: number };

/**
 * The file operations that storage and export are written over. The contract is the weaker of
 * the iOS and Android behaviour: no operation is atomic, and error codes are meaningless.
 */
export type FileSystem = {
  documentDirectory: string;
  cacheDirectory: string;
  /** Creates `path` and its parents if missing, and excludes `path` from cloud backup. */
  createDirectory: (path: string) => Promise<void>;
  /** Rejects if `path` is missing. */
  listDirectory: (path: string) => Promise<DirectoryEntry[]>;
  readBase64: (path: string) => Promise<string>;
  writeBase64: (path: string, base64: string) => Promise<void>;
  /** `base64` must be a complete, padded encoding on its own. */
  appendBase64: (path: string, base64: string) => Promise<void>;
  /** `destination` must not exist. */
  copyFile: (source: string, destination: string) => Promise<void>;
  /** `destination` must not exist. May copy and then delete `source`. */
  moveFile: (source: string, destination: string) => Promise<void>;
  /** Deletes recursively. Rejects if `path` is missing, and may resolve without deleting. */
  deletePath: (path: string) => Promise<void>;
};

export function countBase64Bytes(base64: string): number {
  const paddingLength = base64.slice(-2).split('=').length - 1;
  return (base64.length / 4) * 3 - paddingLength;
}

async function findEntry(files: FileSystem, path: string): Promise<DirectoryEntry | undefined> {
  const separatorIndex = path.lastIndexOf('/');
  const entries = await files.listDirectory(path.slice(0, separatorIndex));
  return entries.find(entry => entry.name === path.slice(separatorIndex + 1));
}

/** Lists the parent directory, because a failed read does not show that a file is missing. */
export async function pathExists(files: FileSystem, path: string): Promise<boolean> {
  return (await findEntry(files, path)) !== undefined;
}

export async function assertFileSize(
  files: FileSystem,
  path: string,
  expectedBytes: number,
): Promise<void> {
  const actualBytes = (await findEntry(files, path))?.sizeBytes;
  if (actualBytes !== expectedBytes) {
    throw new Error(`Expected ${expectedBytes} bytes at ${path}, found ${actualBytes}`);
  }
}

/** Deletes `path` if it exists, and verifies that it is gone. */
export async function ensureDeleted(files: FileSystem, path: string): Promise<void> {
  if (!(await pathExists(files, path))) {
    return;
  }
  await files.deletePath(path);
  if (await pathExists(files, path)) {
    throw new Error(`${path} still exists after deletePath`);
  }
}

/** Runs `writeFile`. If it rejects, deletes the partial file at `path` and rethrows. */
export async function deleteOnFailure(
  files: FileSystem,
  path: string,
  writeFile: () => Promise<void>,
): Promise<void> {
  try {
    await writeFile();
  } catch (error) {
    await ignoreRejection(ensureDeleted(files, path));
    throw error;
  }
}
