import { isRetainedBackup } from '../../src/features/storage/backupFiles';
import { createRecordStorage } from '../../src/features/storage/recordStorage';
import { buildVersionedRecords, DAY_MS, NOW } from '../support/builders';
import { DATA_FILE } from '../support/launchStore';
import { createMemoryFileSystem } from '../support/memoryFileSystem';

describe.each(['ios', 'android'])('on %s', platform => {
  let files;
  let storage;

  beforeEach(() => {
    files = createMemoryFileSystem(platform);
    storage = createRecordStorage(files);
  });

  const saveVersion = (version, dayOffset = 0) =>
    storage.writeRecords(buildVersionedRecords(version), NOW + dayOffset * DAY_MS);

  async function saveDailyVersions(dayCount) {
    for (let version = 1; version <= dayCount; version += 1) {
      await saveVersion(version, version);
    }
  }

  async function listRetainedVersions() {
    const backups = (await storage.listBackups()).filter(isRetainedBackup);
    const parsedFiles = await Promise.all(backups.map(storage.readBackup));
    return parsedFiles.map(({ records }) => Number(records.doses[0].notes.match(/\d+/)));
  }

  test('an empty directory is a first launch', async () => {
    expect(await storage.readRecords(NOW)).toEqual({ status: 'empty' });
  });

  test('a second save replaces the first', async () => {
    await saveDailyVersions(2);
    expect(await storage.readRecords(NOW)).toEqual({
      status: 'ready',
      records: buildVersionedRecords(2),
    });
  });

  test('a missing data file beside backups is damage', async () => {
    await saveVersion(1);
    await files.deletePath(DATA_FILE);
    expect(await storage.readRecords(NOW)).toEqual({ status: 'damaged' });
  });

  test('a changed value is damage', async () => {
    await saveVersion(1);
    files.setContent(DATA_FILE, String(files.getContent(DATA_FILE)).replace('2.5', '3.5'));
    expect(await storage.readRecords(NOW)).toEqual({ status: 'damaged' });
  });

  test('a file from a newer version is reported and not modified', async () => {
    const newerFile = '{"format":"daynotch","schemaVersion":2}';
    await saveVersion(1);
    files.setContent(DATA_FILE, newerFile);
    expect(await storage.readRecords(NOW)).toEqual({ status: 'newerVersion' });
    expect(String(files.getContent(DATA_FILE))).toBe(newerFile);
  });

  test('the newest backup holds the latest save', async () => {
    await saveVersion(1);
    await saveVersion(2);
    const [newest] = await storage.listBackups();
    expect(await storage.readBackup(newest)).toEqual({ records: buildVersionedRecords(2) });
  });

  test('only the first change of a day makes a backup', async () => {
    await saveVersion(1);
    await saveVersion(2);
    await saveVersion(3, 1);
    expect(await listRetainedVersions()).toEqual([3, 1]);
  });

  test('the last seven backups are kept', async () => {
    await saveDailyVersions(9);
    expect(await listRetainedVersions()).toEqual([9, 8, 7, 6, 5, 4, 3]);
  });

  test('a clock set back does not evict the newest backup', async () => {
    await saveDailyVersions(7);
    await saveVersion(8, -4000);
    expect(await listRetainedVersions()).toEqual([8, 7, 6, 5, 4, 3, 2]);
  });

  test('a failed daily backup does not fail the save', async () => {
    files.rejectWrites(path => path.endsWith('backup.pending'));
    await saveVersion(1);
    expect(await storage.readRecords(NOW)).toEqual({
      status: 'ready',
      records: buildVersionedRecords(1),
    });
  });

  test('a save fails if its copy cannot be written', async () => {
    files.rejectWrites(path => path.includes('latest'));
    await expect(saveVersion(1)).rejects.toThrow('ENOENT');
    expect(files.listFilePaths()).toEqual([]);
  });

  test('the oldest of seven backups can be restored', async () => {
    await saveDailyVersions(7);
    const { records } = await storage.readBackup((await storage.listBackups()).at(-1));
    await storage.restoreRecords(records, NOW);
    expect(await storage.readRecords(NOW)).toEqual({
      status: 'ready',
      records: buildVersionedRecords(1),
    });
  });

  test('a restore backs up the current records first', async () => {
    await saveVersion(1);
    await saveVersion(2);
    await storage.restoreRecords(buildVersionedRecords(9), NOW);
    expect(await listRetainedVersions()).toEqual([2, 1]);
  });

  test('a restore does not proceed if the current records cannot be backed up', async () => {
    await saveVersion(1);
    files.rejectWrites(path => path.endsWith('backup.pending'));
    await expect(storage.restoreRecords(buildVersionedRecords(9), NOW)).rejects.toThrow('ENOENT');
    expect(await storage.readRecords(NOW)).toEqual({
      status: 'ready',
      records: buildVersionedRecords(1),
    });
  });

  test('repeated failures of a restore evict no backup', async () => {
    await saveDailyVersions(7);
    files.rejectWrites(path => path.endsWith('data.pending'));
    for (let attempt = 0; attempt < 3; attempt += 1) {
      await expect(storage.restoreRecords(buildVersionedRecords(1), NOW)).rejects.toThrow('ENOENT');
    }
    expect(await listRetainedVersions()).toEqual([7, 7, 6, 5, 4, 3, 2, 1]);
  });

  test('each damaged data file is quarantined under its own name', async () => {
    await saveVersion(1);
    for (const content of ['first damage', 'second damage']) {
      files.setContent(DATA_FILE, content);
      await storage.restoreRecords(buildVersionedRecords(1), NOW);
    }
    const quarantinedPaths = files.listFilePaths().filter(path => path.includes('damaged'));
    expect(quarantinedPaths.map(files.getContent).map(String)).toEqual([
      'first damage',
      'second damage',
    ]);
  });

  test('a save quarantines a data file that was damaged while the app was running', async () => {
    await saveVersion(1);
    const damagedContent = String(files.getContent(DATA_FILE)).replace('2.5', '3.5');
    files.setContent(DATA_FILE, damagedContent);
    await saveVersion(2);
    expect(String(files.getContent('/documents/daynotch/damaged-1.json'))).toBe(damagedContent);
  });

  test('a save quarantines nothing if the data file is intact', async () => {
    await saveDailyVersions(2);
    expect(files.listFilePaths().filter(path => !path.includes('/backups/'))).toEqual([DATA_FILE]);
  });

  test('recovering from an older backup keeps the latest save as a backup', async () => {
    await saveVersion(1);
    await saveVersion(2);
    files.setContent(DATA_FILE, 'damaged');
    await storage.restoreRecords(buildVersionedRecords(1), NOW);
    expect(await listRetainedVersions()).toEqual([2, 1]);
  });

  test('a wipe succeeds on a full disk', async () => {
    await saveDailyVersions(2);
    files.rejectWrites();
    await storage.deleteAll(async () => {});
    expect(files.listFilePaths()).toEqual([]);
  });
});
