import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readRegion } from '../../../shared/region/readRegion';
import type { Region } from '../../../shared/region/region';

type EnvironmentState = {
  /** Advanced only when something displayed depends on it, so that an idle app does not render. */
  now: number;
  region: Region;
};

export const environmentSlice = createSlice({
  name: 'environment',
  initialState: (): EnvironmentState => ({ now: Date.now(), region: readRegion() }),
  reducers: {
    setNow: (state, { payload }: PayloadAction<number>) => {
      state.now = payload;
    },
    setRegion: (state, { payload }: PayloadAction<Region>) => {
      // Assigning field by field keeps the object's identity if nothing changed.
      Object.assign(state.region, payload);
    },
  },
});

export const { setNow, setRegion } = environmentSlice.actions;
