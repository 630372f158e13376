import { toLocalDate } from '../../../shared/dates/localDate';
import { getAdjacentPlannedInstants } from '../../schedule/plannedDates';
import { selectActivePlan, selectNow, selectToday } from '../selectors';
import { setNow } from '../slices/environmentSlice';
import type { AppThunk } from '../store';

/** Advances the store's clock if midnight or a planned time has passed. */
export function refreshClock(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const now = Date.now();
    const plan = selectActivePlan(state);
    const hasNextPlannedDateChanged =
      plan &&
      getAdjacentPlannedInstants(plan, now).next !==
        getAdjacentPlannedInstants(plan, selectNow(state)).next;
    if (hasNextPlannedDateChanged || toLocalDate(now) !== selectToday(state)) {
      dispatch(setNow(now));
    }
  };
}

/** Returns the function that releases the lock. */
export function acquireRestartLock(): AppThunk<() => void> {
  return (_dispatch, _getState, { restartLocks }) => {
    const token = Symbol('restartLock');
    restartLocks.add(token);
    return () => {
      restartLocks.delete(token);
    };
  };
}

/**
 * Restarts the app if the system's zone is no longer `launchTimeZone`, unless that would lose
 * typed input or interrupt a write. Hermes caches the UTC offset for the life of the runtime.
 */
export function restartIfTimeZoneChanged(): AppThunk {
  return (_dispatch, _getState, { device, launchTimeZone, restartLocks, storageQueue }) => {
    if (
      device.getSystemTimeZone() !== launchTimeZone &&
      restartLocks.size === 0 &&
      storageQueue.isIdle()
    ) {
      device.restartApp();
    }
  };
}
