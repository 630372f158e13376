import fs from 'node:fs';
import { selectLoadStatus, selectRecords } from '../../src/features/state/selectors';
import { commitChange } from '../../src/features/state/thunks/commitThunks';
import {
  listBackups,
  readBackup,
  restoreRecords,
  wipeAllData,
} from '../../src/features/state/thunks/storageThunks';
import { createRecordStorage } from '../../src/features/storage/recordStorage';
import { buildVersionedRecords, DAY_MS, NOW } from '../support/builders';
import { createMemoryDevice, DATA_FILE, launchStore } from '../support/launchStore';
import { createMemoryFileSystem } from '../support/memoryFileSystem';

const OLD_RECORDS = buildVersionedRecords('old');
const NEW_RECORDS = buildVersionedRecords('new');
const NO_RECORDS = expect.objectContaining({ plans: [], doses: [] });

const PLATFORMS = ['ios', 'android'];
const FAULT_KINDS = [
  { outcome: 'crash', effect: 'none' },
  { outcome: 'crash', effect: 'partial' },
  { outcome: 'fail', effect: 'none' },
  { outcome: 'fail', effect: 'partial' },
];

/** Stores `backupCount` daily backups ending `ageDays` ago, then `OLD_RECORDS`, which none of them holds. */
async function storeHistory(files, backupCount, ageDays) {
  const storage = createRecordStorage(files);
  for (let index = backupCount - 1; index >= 0; index -= 1) {
    await storage.writeRecords(buildVersionedRecords(index), NOW - (ageDays + index) * DAY_MS);
  }
  await storage.writeRecords(OLD_RECORDS, NOW - ageDays * DAY_MS);
}

async function storeDamagedHistory(files) {
  await storeHistory(files, 7, 0);
  files.setContent(DATA_FILE, 'damaged');
}

const saveNewRecords = store => store.dispatch(commitChange(() => NEW_RECORDS));
const restoreNewRecords = store => store.dispatch(restoreRecords(NEW_RECORDS, 'Restored'));

const FIRST_SAVE = {
  name: 'first save',
  before: NO_RECORDS,
  prepareFiles: async () => {},
  runAction: saveNewRecords,
};
const LATER_SAVE = {
  name: 'later save',
  before: OLD_RECORDS,
  prepareFiles: files => storeHistory(files, 1, 0),
  runAction: saveNewRecords,
};
const PRUNING = {
  name: 'backup with pruning',
  before: OLD_RECORDS,
  prepareFiles: files => storeHistory(files, 7, 1),
  runAction: saveNewRecords,
};
const RESTORE = {
  name: 'restore',
  before: OLD_RECORDS,
  prepareFiles: files => storeHistory(files, 7, 0),
  runAction: restoreNewRecords,
};
const RECOVERY = {
  name: 'recovery',
  prepareFiles: storeDamagedHistory,
  runAction: restoreNewRecords,
};
const WIPE = {
  name: 'wipe',
  prepareFiles: async files => {
    await storeDamagedHistory(files);
    await createRecordStorage(files).restoreRecords(OLD_RECORDS, NOW);
  },
  runAction: async store => {
    await store.dispatch(wipeAllData());
    return selectLoadStatus(store.getState()) === 'ready';
  },
};

/** Runs a scenario with `fault`. `isConfirmed` is true if the user would have seen it succeed. */
async function runScenario(platform, { prepareFiles, runAction }, fault) {
  const files = createMemoryFileSystem(platform);
  const device = { ...(await createMemoryDevice()), files };
  await prepareFiles(files);
  const store = await launchStore(device);

  files.injectFault(fault);
  const isConfirmed = (await runAction(store)) && !files.hasCrashed();
  const operationCount = files.getOperationCount();
  files.injectFault(null);
  return { device, store, fault, isConfirmed, operationCount };
}

async function listFaults(platform, scenario) {
  const { operationCount } = await runScenario(platform, scenario, null);
  return FAULT_KINDS.flatMap(kind =>
    Array.from({ length: operationCount }, (_, operationIndex) => ({ ...kind, operationIndex })),
  );
}

async function checkEveryFault(platform, scenario, assertOutcome) {
  for (const fault of await listFaults(platform, scenario)) {
    try {
      await assertOutcome(await runScenario(platform, scenario, fault));
    } catch (error) {
      throw new Error(`With fault ${JSON.stringify(fault)}: ${error.message}`);
    }
  }
}

/** Relaunches the app, which must open without a recovery screen. */
async function relaunchAndRead(device) {
  const state = (await launchStore(device)).getState();
  expect(selectLoadStatus(state)).toBe('ready');
  return selectRecords(state);
}

async function readValidBackups(store) {
  const backups = await store.dispatch(listBackups());
  const parsedFiles = await Promise.all(backups.map(backup => store.dispatch(readBackup(backup))));
  return parsedFiles.flatMap(file => file.records ?? []);
}

beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));

describe.each(PLATFORMS)('with a fault at every file operation on %s', platform => {
  describe.each([FIRST_SAVE, LATER_SAVE, PRUNING, RESTORE])('of a $name', scenario => {
    test('the next launch opens the confirmed records, or after a crash the old or the new', () =>
      checkEveryFault(platform, scenario, async ({ device, fault, isConfirmed }) => {
        const reportedRecords = isConfirmed ? NEW_RECORDS : scenario.before;
        const allowedRecords =
          fault.outcome === 'crash' ? [scenario.before, NEW_RECORDS] : [reportedRecords];
        expect(allowedRecords).toContainEqual(await relaunchAndRead(device));
      }));

    test('the next save succeeds', () =>
      checkEveryFault(platform, scenario, async ({ device, store, fault }) => {
        const runningStore = fault.outcome === 'crash' ? await launchStore(device) : store;
        await runningStore.dispatch(commitChange(() => buildVersionedRecords('next')));
        expect(await relaunchAndRead(device)).toEqual(buildVersionedRecords('next'));
      }));

    test('the newest valid backup equals the records that open', () =>
      checkEveryFault(platform, scenario, async ({ device }) => {
        const store = await launchStore(device);
        const [newestBackup = NO_RECORDS] = await readValidBackups(store);
        expect(selectRecords(store.getState())).toEqual(newestBackup);
      }));
  });

  test.each([RESTORE, RECOVERY])(
    'of a $name, the old records stay in the data file or a backup',
    scenario =>
      checkEveryFault(platform, scenario, async ({ device }) => {
        const store = await launchStore(device);
        expect([
          selectRecords(store.getState()),
          ...(await readValidBackups(store)),
        ]).toContainEqual(OLD_RECORDS);
      }),
  );

  test('of a recovery, the next launch opens the restored records or offers recovery again', () =>
    checkEveryFault(platform, RECOVERY, async ({ device, isConfirmed }) => {
      const state = (await launchStore(device)).getState();
      const outcome =
        selectLoadStatus(state) === 'ready' ? selectRecords(state) : selectLoadStatus(state);
      expect(isConfirmed ? [NEW_RECORDS] : [NEW_RECORDS, 'damaged']).toContainEqual(outcome);
    }));

  test('of a recovery, the damaged file is kept', () =>
    checkEveryFault(platform, RECOVERY, async ({ device }) => {
      await launchStore(device);
      expect(device.files.listFilePaths().map(device.files.getContent).map(String)).toContain(
        'damaged',
      );
    }));

  test('of a wipe, a confirmed wipe leaves no file', () =>
    checkEveryFault(platform, WIPE, async ({ device, isConfirmed }) => {
      expect(isConfirmed ? device.files.listFilePaths() : []).toEqual([]);
    }));

  test('of a wipe, the next launch completes any wipe that had started', () =>
    checkEveryFault(platform, WIPE, async ({ device, fault }) => {
      const hasStarted =
        fault.operationIndex > 0 || fault.outcome === 'fail' || fault.effect !== 'none';
      expect(await relaunchAndRead(device)).toEqual(hasStarted ? NO_RECORDS : OLD_RECORDS);
      expect(device.files.listFilePaths().length === 0).toBe(hasStarted);
    }));

  test('of a later save, a second crash during the next launch loses nothing', async () => {
    const crashes = (await listFaults(platform, LATER_SAVE)).filter(
      fault => fault.outcome === 'crash',
    );
    for (const firstCrash of crashes) {
      for (let operationIndex = 0, hasCrashed = true; hasCrashed; operationIndex += 1) {
        const { device } = await runScenario(platform, LATER_SAVE, firstCrash);
        device.files.injectFault({ outcome: 'crash', effect: 'partial', operationIndex });
        await launchStore(device);
        hasCrashed = device.files.hasCrashed();
        device.files.injectFault(null);
        expect([OLD_RECORDS, NEW_RECORDS]).toContainEqual(await relaunchAndRead(device));
      }
    }
  });
});

test('the documentation states the number of fault points', async () => {
  const scenarios = [FIRST_SAVE, LATER_SAVE, PRUNING, RESTORE, RECOVERY, WIPE];
  const faultLists = await Promise.all(
    PLATFORMS.flatMap(platform => scenarios.map(scenario => listFaults(platform, scenario))),
  );
  const [, documentedCount] = fs
    .readFileSync('docs/testing.md', 'utf8')
    .match(/([\d,]+) fault points/);
  expect(documentedCount).toBe(faultLists.flat().length.toLocaleString('en'));
});
