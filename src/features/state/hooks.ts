import { createContext, useContext, useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { resolveRange, type DateRange, type RangeSelection } from '../../shared/dates/dateRange';
import type { Formatter } from '../../shared/region/formatter';
import type { Device } from './device';
import { selectFormatter, selectFullRange, selectToday } from './selectors';
import type { AppDispatch, RootState } from './store';
import { acquireRestartLock } from './thunks/environmentThunks';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice requires a DeviceContext provider');
  }
  return device;
}

export function useFormatter(): Formatter {
  return useAppSelector(selectFormatter);
}

/** Defers the restart that follows a change of time zone for as long as `isLocked` is true. */
export function useRestartLock(isLocked: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => (isLocked ? dispatch(acquireRestartLock()) : undefined), [dispatch, isLocked]);
}

export function useDateRange(selection: RangeSelection): DateRange {
  return useAppSelector(
    state => resolveRange(selection, selectToday(state), selectFullRange(state)),
    shallowEqual,
  );
}
