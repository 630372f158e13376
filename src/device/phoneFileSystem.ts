import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../features/storage/fileSystem';

// Only the "base64" encoding bypasses the library's slow JavaScript transcoding.
export const phoneFileSystem: FileSystem = {
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  createDirectory: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  listDirectory: async path =>
    (await readDir(path)).map(({ name, size }) => ({ name, sizeBytes: size })),
  readBase64: path => readFile(path, 'base64'),
  writeBase64: (path, base64) => writeFile(path, base64, 'base64'),
  appendBase64: (path, base64) => appendFile(path, base64, 'base64'),
  copyFile,
  moveFile,
  deletePath: unlink,
};
