import { parseOwnFile, type ParsedFile } from './fileFormat';
import type { FileSystem } from './fileSystem';

/** Reads the data file or a backup. Never rejects: an I/O failure is the error "unreadable". */
export async function readRecordsFile(files: FileSystem, path: string): Promise<ParsedFile> {
  try {
    return parseOwnFile(atob(await files.readBase64(path)));
  } catch {
    return { error: 'unreadable' };
  }
}
