import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { createTaskQueue, type TaskQueue } from '../../shared/async/taskQueue';
import { createRecordStorage, type RecordStorage } from '../storage/recordStorage';
import type { Device } from './device';
import { environmentSlice } from './slices/environmentSlice';
import { recordsSlice } from './slices/recordsSlice';
import { remindersSlice } from './slices/remindersSlice';
import { toastSlice } from './slices/toastSlice';

/** The extra argument of every thunk. */
type Services = {
  device: Device;
  storage: RecordStorage;
  /** Serialises every use of `storage` together with the state change that follows from it. */
  storageQueue: TaskQueue;
  /** Separate from `storageQueue`, so that a stalled notification call cannot block a save. */
  reminderQueue: TaskQueue;
  /** One token per form or export that a restart would interrupt. */
  restartLocks: Set<symbol>;
  launchTimeZone: string;
};

const rootReducer = combineSlices(environmentSlice, recordsSlice, remindersSlice, toastSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export function createAppStore(device: Device): AppStore {
  const services: Services = {
    device,
    storage: createRecordStorage(device.files),
    storageQueue: createTaskQueue(),
    reminderQueue: createTaskQueue(),
    restartLocks: new Set(),
    launchTimeZone: device.getSystemTimeZone(),
  };
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
