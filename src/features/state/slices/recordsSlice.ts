import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createEmptyRecords, type Records } from '../../records/model';

export type LoadStatus = 'loading' | 'ready' | 'damaged' | 'newerVersion' | 'wipeIncomplete';

type RecordsState = {
  status: LoadStatus;
  current: Records;
  /** The records before the latest change, if that change can be undone. */
  undoSnapshot: Records | null;
};

const initialState: RecordsState = {
  status: 'loading',
  current: createEmptyRecords(true),
  undoSnapshot: null,
};

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    setRecords: (
      _state,
      { payload }: PayloadAction<{ records: Records; undoSnapshot?: Records }>,
    ) => ({
      status: 'ready' as const,
      // Immer does not descend into a frozen object, which saves a walk over every record.
      current: Object.freeze(payload.records),
      undoSnapshot: payload.undoSnapshot ?? null,
    }),
    setLoadStatus: (_state, { payload }: PayloadAction<Exclude<LoadStatus, 'ready'>>) => ({
      ...initialState,
      status: payload,
    }),
    /** Changes memory only; the first save stores it. */
    acceptDisclaimer: state => {
      state.current.preferences.disclaimerAccepted = true;
    },
  },
});

export const { setRecords, setLoadStatus, acceptDisclaimer } = recordsSlice.actions;
