import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '../features/state/hooks';
import {
  selectIsToastPersistent,
  selectLoadStatus,
  selectPlans,
  selectPreferences,
} from '../features/state/selectors';
import { setRegion } from '../features/state/slices/environmentSlice';
import { hideToast } from '../features/state/slices/toastSlice';
import { refreshClock, restartIfTimeZoneChanged } from '../features/state/thunks/environmentThunks';
import { syncReminders } from '../features/state/thunks/reminderThunks';
import { loadRecords } from '../features/state/thunks/storageThunks';
import { MINUTE_MS } from '../shared/dates/localDate';
import { readRegion } from '../shared/region/readRegion';

const TOAST_DURATION_MS = 3500;

/** Follows the phone's clock, zone and region: each minute, and on return to the foreground. */
function useEnvironmentUpdates(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;

    function checkClock(): void {
      clearTimeout(timeout);
      timeout = setTimeout(checkClock, MINUTE_MS - (Date.now() % MINUTE_MS));
      // On Android a restart from the background would bring the app to the front.
      if (AppState.currentState !== 'background') {
        dispatch(restartIfTimeZoneChanged());
        dispatch(refreshClock());
      }
    }

    checkClock();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        checkClock();
        dispatch(setRegion(readRegion()));
        dispatch(syncReminders());
      }
    });
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [dispatch]);
}

function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLoadStatus);
  const plans = useAppSelector(selectPlans);
  const { reminderEnabled, reminderTime } = useAppSelector(selectPreferences);
  useEffect(() => {
    dispatch(syncReminders());
  }, [dispatch, status, plans, reminderEnabled, reminderTime]);
}

function useToastLifecycle(): void {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const isPersistent = useAppSelector(selectIsToastPersistent);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.text);
    }
  }, [toast]);

  useEffect(() => {
    if (!toast || isPersistent) {
      return undefined;
    }
    const timeout = setTimeout(() => dispatch(hideToast()), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, toast, isPersistent]);
}

/** App-wide side effects. A separate component, so that its updates render no screen. */
export const AppEffects = (): null => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(loadRecords());
  }, [dispatch]);
  useEnvironmentUpdates();
  useReminderSync();
  useToastLifecycle();
  return null;
};
