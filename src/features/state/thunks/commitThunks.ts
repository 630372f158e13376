import { t } from 'i18next';
import type { Records } from '../../records/model';
import { updatePreferences } from '../../records/preferences';
import { selectLoadStatus, selectRecords } from '../selectors';
import { setNow } from '../slices/environmentSlice';
import { setRecords } from '../slices/recordsSlice';
import { hideErrorToast, showErrorToast, showToast } from '../slices/toastSlice';
import type { AppThunk } from '../store';

/** Computes the next records. Returning `records` itself skips the write. */
export type RecordChange = (records: Records, now: number) => Records;

export type CommitOptions = { successMessage?: string; isUndoable?: boolean };

/**
 * The one path of every change: compute from the current records, write, then display.
 * Resolves to whether the change was stored. A failure shows an error toast and changes nothing.
 */
export function commitChange(
  applyChange: RecordChange,
  options: CommitOptions = {},
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { storage, storageQueue }) =>
    storageQueue.enqueueTask(async () => {
      // In any other status the store holds placeholder records, which must never reach the disk.
      if (selectLoadStatus(getState()) !== 'ready') {
        return false;
      }
      const now = Date.now();
      const previous = selectRecords(getState());
      let records: Records;
      try {
        records = applyChange(previous, now);
        if (records === previous) {
          return true;
        }
        if (!records.preferences.disclaimerAccepted) {
          records = updatePreferences(records, { disclaimerAccepted: true });
        }
        await storage.writeRecords(records, now);
      } catch {
        dispatch(showErrorToast({ text: t('forms.saveFailed') }));
        return false;
      }

      dispatch(setNow(Date.now()));
      dispatch(setRecords({ records, undoSnapshot: options.isUndoable ? previous : undefined }));
      dispatch(
        options.successMessage
          ? showToast({ text: options.successMessage, offersUndo: options.isUndoable })
          : hideErrorToast(),
      );
      return true;
    });
}

export function undoLastChange(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The snapshot is read inside the queue, so an undo cannot revert a change queued before it.
    const restoreSnapshot: RecordChange = records => getState().records.undoSnapshot ?? records;
    if (!(await dispatch(commitChange(restoreSnapshot, { successMessage: t('forms.undone') })))) {
      dispatch(showErrorToast({ text: t('forms.undoFailed'), offersUndo: true }));
    }
  };
}
