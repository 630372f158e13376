// A file system in IndexedDB that rejects the same calls as iOS.
import { createStore, get, promisifyRequest } from 'idb-keyval';
import { createId } from '../../src/features/records/identity';
import { countBase64Bytes, type FileSystem } from '../../src/features/storage/fileSystem';
import { createObservable, createStoredObservable } from './observable';

/** Each base64 chunk of a file is stored under its own key. */
type FileEntry = { chunkKeys: string[]; sizeBytes: number };
type FileIndex = Record<string, FileEntry | 'directory'>;

const INDEX_KEY = 'index';
const EMPTY_FILE: FileEntry = { chunkKeys: [], sizeBytes: 0 };
const database = createStore('daynotch-preview', 'files');

export const isDiskFull = createStoredObservable('isDiskFull', false);
export const fileIndex = createObservable<FileIndex>({
  '/documents': 'directory',
  '/cache': 'directory',
});

export async function loadFileIndex(): Promise<void> {
  fileIndex.setValue((await get(INDEX_KEY, database)) ?? fileIndex.getValue());
}

function listChunkKeys(index: FileIndex): string[] {
  return Object.values(index).flatMap(entry => (entry === 'directory' ? [] : entry.chunkKeys));
}

/** Stores `index` and `newChunks`, and deletes unreferenced chunks, in one transaction. */
async function commitIndex(
  index: FileIndex,
  newChunks: Record<string, string> = {},
): Promise<void> {
  const referencedKeys = new Set(listChunkKeys(index));
  const obsoleteKeys = listChunkKeys(fileIndex.getValue()).filter(key => !referencedKeys.has(key));
  const transaction = database('readwrite', store => {
    obsoleteKeys.forEach(key => store.delete(key));
    Object.entries(newChunks).forEach(([key, chunk]) => store.put(chunk, key));
    store.put(index, INDEX_KEY);
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  });
  fileIndex.setValue(index);
  await transaction;
}

function getFile(path: string): FileEntry {
  const entry = fileIndex.getValue()[path];
  if (!entry || entry === 'directory') {
    throw new Error(`ENOENT: no file at ${path}`);
  }
  return entry;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function assertExistence(path: string, shouldExist: boolean): void {
  if (path in fileIndex.getValue() !== shouldExist) {
    throw new Error(`${shouldExist ? 'ENOENT' : 'EEXIST'}: ${path}`);
  }
}

function omitPath(path: string): FileIndex {
  return Object.fromEntries(
    Object.entries(fileIndex.getValue()).filter(([other]) => !`${other}/`.startsWith(`${path}/`)),
  );
}

async function appendChunk(path: string, file: FileEntry, base64: string): Promise<void> {
  assertExistence(getParentPath(path), true);
  if (isDiskFull.getValue()) {
    throw new Error(`ENOENT: cannot write ${path}`);
  }
  const key = createId();
  const entry = {
    chunkKeys: [...file.chunkKeys, key],
    sizeBytes: file.sizeBytes + countBase64Bytes(base64),
  };
  await commitIndex({ ...fileIndex.getValue(), [path]: entry }, { [key]: base64 });
}

export function readChunks(path: string): Promise<string[]> {
  return Promise.all(getFile(path).chunkKeys.map(key => get(key, database)));
}

async function readBase64(path: string): Promise<string> {
  const chunks = await readChunks(path);
  return chunks.length === 1 ? chunks[0] : btoa(chunks.map(chunk => atob(chunk)).join(''));
}

export const browserFileSystem: FileSystem = {
  documentDirectory: '/documents',
  cacheDirectory: '/cache',
  createDirectory: async path => {
    if (!(path in fileIndex.getValue())) {
      await browserFileSystem.createDirectory(getParentPath(path));
      await commitIndex({ ...fileIndex.getValue(), [path]: 'directory' });
    }
  },
  listDirectory: async directory => {
    assertExistence(directory, true);
    return Object.entries(fileIndex.getValue())
      .filter(([path]) => getParentPath(path) === directory)
      .map(([path, entry]) => ({
        name: path.slice(directory.length + 1),
        sizeBytes: entry === 'directory' ? 0 : entry.sizeBytes,
      }));
  },
  readBase64,
  writeBase64: (path, base64) => appendChunk(path, EMPTY_FILE, base64),
  appendBase64: async (path, base64) => appendChunk(path, getFile(path), base64),
  copyFile: async (source, destination) => {
    assertExistence(destination, false);
    await appendChunk(destination, EMPTY_FILE, await readBase64(source));
  },
  moveFile: async (source, destination) => {
    assertExistence(getParentPath(destination), true);
    assertExistence(destination, false);
    await commitIndex({ ...omitPath(source), [destination]: getFile(source) });
  },
  deletePath: async path => {
    assertExistence(path, true);
    await commitIndex(omitPath(path));
  },
};
