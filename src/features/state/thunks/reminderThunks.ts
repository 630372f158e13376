import { t } from 'i18next';
import { updatePreferences } from '../../records/preferences';
import { applyReminders } from '../../reminders/applyReminders';
import { planReminders } from '../../reminders/planReminders';
import { selectActivePlan, selectLoadStatus, selectPreferences } from '../selectors';
import { updateReminderStatus } from '../slices/remindersSlice';
import { showErrorToast } from '../slices/toastSlice';
import type { AppThunk } from '../store';
import { commitChange } from './commitThunks';

function commitReminderEnabled(reminderEnabled: boolean): AppThunk<Promise<boolean>> {
  return commitChange(records =>
    records.preferences.reminderEnabled === reminderEnabled
      ? records
      : updatePreferences(records, { reminderEnabled }),
  );
}

/** Makes the phone's notifications match the store. Never rejects: a failure is set in the state. */
export function syncReminders(): AppThunk<Promise<void>> {
  return (dispatch, getState, { device: { notifier }, reminderQueue }) =>
    reminderQueue.enqueueTask(async () => {
      if (selectLoadStatus(getState()) !== 'ready') {
        return;
      }
      const plan = selectActivePlan(getState());
      const { reminderEnabled, reminderTime } = selectPreferences(getState());
      try {
        const { isGranted, allowsExactTiming } = await notifier.getPermission();
        const scheduled =
          reminderEnabled && isGranted && plan ? planReminders(plan, reminderTime, Date.now()) : [];
        if (reminderEnabled || isGranted) {
          dispatch(updateReminderStatus({ isPermissionDenied: !isGranted }));
        }
        if (reminderEnabled && !isGranted) {
          // Not awaited: a wipe holds `storageQueue` while it waits for `reminderQueue`.
          dispatch(commitReminderEnabled(false));
        }
        await applyReminders(notifier, scheduled, allowsExactTiming);
        dispatch(
          updateReminderStatus({ scheduled, allowsExactTiming, hasSchedulingFailed: false }),
        );
      } catch {
        if (reminderEnabled && !getState().reminders.hasSchedulingFailed) {
          dispatch(
            showErrorToast({ text: t('reminders.schedulingFailedToast'), outlivesScreen: true }),
          );
        }
        dispatch(updateReminderStatus({ scheduled: [], hasSchedulingFailed: true }));
      }
    });
}

/** Turning reminders on requests the permission first, and leaves them off if it is denied. */
export function setRemindersEnabled(isEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    if (!isEnabled) {
      await dispatch(commitReminderEnabled(false));
      return;
    }
    try {
      const { isGranted } = await device.notifier.requestPermission();
      dispatch(updateReminderStatus({ isPermissionDenied: !isGranted }));
      await dispatch(commitReminderEnabled(isGranted));
    } catch {
      dispatch(showErrorToast({ text: t('reminders.schedulingFailed') }));
    }
  };
}
