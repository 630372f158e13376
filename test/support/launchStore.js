import { createAppStore } from '../../src/features/state/store';
import { loadRecords } from '../../src/features/state/thunks/storageThunks';
import { createRecordStorage } from '../../src/features/storage/recordStorage';
import { createMemoryFileSystem } from './memoryFileSystem';
import { createMemoryNotifier } from './memoryNotifier';

export const DATA_FILE = '/documents/daynotch/data.json';

export async function createMemoryDevice(storedRecords) {
  const files = createMemoryFileSystem();
  if (storedRecords) {
    await createRecordStorage(files).writeRecords(storedRecords, Date.now());
  }
  return {
    files,
    notifier: createMemoryNotifier(),
    getSystemTimeZone: () => 'Europe/Berlin',
    restartApp: jest.fn(),
  };
}

export async function launchStore(device) {
  const store = createAppStore(device);
  await store.dispatch(loadRecords());
  return store;
}
