import { deleteDose, saveDose } from '../../src/features/records/doses';
import {
  selectCanUndo,
  selectDoses,
  selectLoadStatus,
  selectPreferences,
  selectRecords,
} from '../../src/features/state/selectors';
import { commitChange, undoLastChange } from '../../src/features/state/thunks/commitThunks';
import {
  acquireRestartLock,
  restartIfTimeZoneChanged,
} from '../../src/features/state/thunks/environmentThunks';
import { restoreRecords, wipeAllData } from '../../src/features/state/thunks/storageThunks';
import { buildDoseInput, buildRecords } from '../support/builders';
import { createMemoryDevice, DATA_FILE, launchStore } from '../support/launchStore';

const STORED_RECORDS = buildRecords({ doses: [{}] });

const addDose = id =>
  commitChange((records, now) => saveDose(records, buildDoseInput({ id }), now), {
    successMessage: 'Saved',
  });
const deleteStoredDose = () =>
  commitChange(records => deleteDose(records, 'dose-0'), {
    successMessage: 'Deleted',
    isUndoable: true,
  });

let device;
let store;
const listDoseIds = source => selectDoses(source.getState()).map(dose => dose.id);

beforeEach(async () => {
  device = await createMemoryDevice(STORED_RECORDS);
  store = await launchStore(device);
});

describe('commit', () => {
  test('neither the change nor its toast appears before the file is in place', async () => {
    const statesDuringWrite = [];
    const { moveFile } = device.files;
    device.files.moveFile = (...paths) => {
      statesDuringWrite.push([listDoseIds(store), store.getState().toast]);
      return moveFile(...paths);
    };
    await store.dispatch(addDose('new'));
    expect(statesDuringWrite.at(-1)).toEqual([['dose-0'], null]);
  });

  test('a failed write changes nothing and shows an error', async () => {
    device.files.rejectWrites();
    expect(await store.dispatch(addDose('new'))).toBe(false);
    expect(store.getState()).toMatchObject({
      records: { current: STORED_RECORDS },
      toast: { tone: 'error' },
    });
  });

  test('concurrent changes are all stored', async () => {
    await Promise.all(['a', 'b', 'c'].map(id => store.dispatch(addDose(id))));
    expect(listDoseIds(await launchStore(device))).toEqual(['dose-0', 'a', 'b', 'c']);
  });

  test('a change queued behind a restore starts from the restored records', async () => {
    store.dispatch(restoreRecords(buildRecords({ doses: [{ id: 'restored' }] }), 'Restored'));
    await store.dispatch(addDose('new'));
    expect(listDoseIds(store)).toEqual(['restored', 'new']);
  });

  test('a damaged data file is not overwritten', async () => {
    device.files.setContent(DATA_FILE, 'damaged');
    await (await launchStore(device)).dispatch(addDose('new'));
    expect(String(device.files.getContent(DATA_FILE))).toBe('damaged');
  });

  test('the first save stores disclaimerAccepted', async () => {
    const newDevice = await createMemoryDevice();
    await (await launchStore(newDevice)).dispatch(addDose('new'));
    expect(selectPreferences((await launchStore(newDevice)).getState()).disclaimerAccepted).toBe(
      true,
    );
  });
});

test.each(['readBase64', 'listDirectory'])(
  'a launch at which %s fails is not a first launch',
  async operation => {
    device.files[operation] = () => Promise.reject(new Error('ENOENT'));
    expect(selectLoadStatus((await launchStore(device)).getState())).toBe('damaged');
  },
);

describe('undo', () => {
  beforeEach(() => store.dispatch(deleteStoredDose()));

  test('stores the deleted record again, with every field', async () => {
    await store.dispatch(undoLastChange());
    expect(selectRecords((await launchStore(device)).getState())).toEqual(STORED_RECORDS);
  });

  test('cannot revert a later change', async () => {
    store.dispatch(addDose('new'));
    await store.dispatch(undoLastChange());
    expect(listDoseIds(store)).toEqual(['new']);
  });

  test('is offered again after its write fails', async () => {
    device.files.rejectWrites();
    await store.dispatch(undoLastChange());
    expect(selectCanUndo(store.getState())).toBe(true);
  });
});

describe('wipe', () => {
  test('also removes a write that was queued before it', async () => {
    store.dispatch(addDose('new'));
    await store.dispatch(wipeAllData());
    expect(device.files.listFilePaths()).toEqual([]);
  });

  test('waits until displayed notifications are gone', async () => {
    device.notifier.displayedIds.add('displayed');
    await store.dispatch(wipeAllData());
    expect(device.notifier.displayedIds.size).toBe(0);
  });

  test('is reported as incomplete if a deletion silently fails', async () => {
    device.files.deletePath = async () => {};
    await store.dispatch(wipeAllData());
    expect(selectLoadStatus(store.getState())).toBe('wipeIncomplete');
  });

  test('cannot be followed by an undo', async () => {
    await store.dispatch(deleteStoredDose());
    await store.dispatch(wipeAllData());
    await store.dispatch(undoLastChange());
    expect(device.files.listFilePaths()).toEqual([]);
  });
});

describe('restart', () => {
  function countRestartsIn(timeZone) {
    device.getSystemTimeZone = () => timeZone;
    store.dispatch(restartIfTimeZoneChanged());
    return device.restartApp.mock.calls.length;
  }

  test('does not happen in the same zone', () => {
    expect(countRestartsIn('Europe/Berlin')).toBe(0);
  });

  test('waits for a restart lock to be released', () => {
    const releaseLock = store.dispatch(acquireRestartLock());
    expect(countRestartsIn('Asia/Tokyo')).toBe(0);
    releaseLock();
    expect(countRestartsIn('Asia/Tokyo')).toBe(1);
  });

  test('waits for a queued write', async () => {
    const write = store.dispatch(addDose('new'));
    expect(countRestartsIn('Asia/Tokyo')).toBe(0);
    await write;
    expect(countRestartsIn('Asia/Tokyo')).toBe(1);
  });
});
