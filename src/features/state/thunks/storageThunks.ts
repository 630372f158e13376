import { t } from 'i18next';
import { ignoreRejection } from '../../../shared/async/ignoreRejection';
import { deleteExportedFiles } from '../../export/exportFiles';
import { createEmptyRecords, type Records } from '../../records/model';
import { clearNotifications } from '../../reminders/applyReminders';
import type { BackupFile } from '../../storage/backupFiles';
import type { ParsedFile } from '../../storage/fileFormat';
import { selectLoadStatus, selectRegion } from '../selectors';
import { setNow } from '../slices/environmentSlice';
import { setLoadStatus, setRecords } from '../slices/recordsSlice';
import { showErrorToast, showToast } from '../slices/toastSlice';
import type { AppThunk, RootState } from '../store';

function createInitialRecords(state: RootState): Records {
  return createEmptyRecords(selectRegion(state).usesMetricSystem);
}

/** Must run inside `storageQueue`. */
function performWipe(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, storage, reminderQueue }) => {
    dispatch(setLoadStatus('loading'));
    try {
      await storage.deleteAll(async () => {
        await deleteExportedFiles(device.files);
        await reminderQueue.enqueueTask(() => clearNotifications(device.notifier));
      });
    } catch {
      // Saving stays blocked: the next launch would erase anything entered now.
      dispatch(setLoadStatus('wipeIncomplete'));
      return;
    }
    dispatch(setRecords({ records: createInitialRecords(getState()) }));
    dispatch(showToast({ text: t('wipe.done') }));
  };
}

export function wipeAllData(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storageQueue }) =>
    storageQueue.enqueueTask(() => dispatch(performWipe()));
}

/** Loads the data file, completes an interrupted wipe, and deletes earlier exports. */
export function loadRecords(): AppThunk<Promise<void>> {
  return (dispatch, getState, { device, storage, storageQueue }) =>
    storageQueue.enqueueTask(async () => {
      await ignoreRejection(deleteExportedFiles(device.files));
      const result = await storage
        .readRecords(Date.now())
        .catch(() => ({ status: 'damaged' as const }));
      switch (result.status) {
        case 'ready':
          dispatch(setRecords({ records: result.records }));
          break;
        case 'empty':
          dispatch(setRecords({ records: createInitialRecords(getState()) }));
          break;
        case 'wipeIncomplete':
          await dispatch(performWipe());
          break;
        default:
          dispatch(setLoadStatus(result.status));
      }
    });
}

export function retryLoad(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadRecords());
    if (selectLoadStatus(getState()) !== 'ready') {
      dispatch(showErrorToast({ text: t('recovery.retryFailed') }));
    }
  };
}

/** Replaces all records, after preserving the current ones. Resolves to whether it succeeded. */
export function restoreRecords(
  records: Records,
  successMessage: string,
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { storage, storageQueue }) =>
    storageQueue.enqueueTask(async () => {
      const now = Date.now();
      try {
        await storage.restoreRecords(records, now);
      } catch {
        dispatch(showErrorToast({ text: t('backup.restoreFailed') }));
        return false;
      }
      dispatch(setNow(Date.now()));
      dispatch(setRecords({ records }));
      dispatch(showToast({ text: successMessage }));
      return true;
    });
}

export function restoreEmptyRecords(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(restoreRecords(createInitialRecords(getState()), t('recovery.startedEmpty')));
}

export function listBackups(): AppThunk<Promise<BackupFile[]>> {
  return (_dispatch, _getState, { storage, storageQueue }) =>
    storageQueue.enqueueTask(storage.listBackups);
}

export function readBackup(backup: BackupFile): AppThunk<Promise<ParsedFile>> {
  return (_dispatch, _getState, { storage, storageQueue }) =>
    storageQueue.enqueueTask(() => storage.readBackup(backup));
}
