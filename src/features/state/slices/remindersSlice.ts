import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ScheduledReminder } from '../../reminders/planReminders';

/** The outcome of the latest scheduling run. It is derived, and never stored. */
type RemindersState = {
  scheduled: ScheduledReminder[];
  isPermissionDenied: boolean;
  allowsExactTiming: boolean;
  hasSchedulingFailed: boolean;
};

const initialState: RemindersState = {
  scheduled: [],
  isPermissionDenied: false,
  allowsExactTiming: true,
  hasSchedulingFailed: false,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    updateReminderStatus: (state, { payload }: PayloadAction<Partial<RemindersState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { updateReminderStatus } = remindersSlice.actions;
