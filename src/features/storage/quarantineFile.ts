import type { FileSystem } from './fileSystem';
import { getStoragePaths, listRootFiles } from './storagePaths';

/** Moves a damaged file to an unused name that nothing but a wipe deletes. */
export async function quarantineFile(files: FileSystem, path: string): Promise<void> {
  const existingPaths = await listRootFiles(files);
  const getPath = (index: number): string =>
    `${getStoragePaths(files).rootDirectory}/damaged-${index}.json`;
  let index = 1;
  while (existingPaths.includes(getPath(index))) {
    index += 1;
  }
  await files.moveFile(path, getPath(index));
}
