import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { toLocalDate } from '../../shared/dates/localDate';
import { createFormatter } from '../../shared/region/formatter';
import type { Region } from '../../shared/region/region';
import type { BodyDay, Dose, Plan, Preferences, Records, Symptom } from '../records/model';
import { findActivePlan } from '../records/plans';
import { buildTimeline, getFullRange } from '../records/timeline';
import type { LoadStatus } from './slices/recordsSlice';
import type { RootState } from './store';

// Keeps only the latest result; the default memoizer would retain one per primitive argument.
const createSelector = createSelectorCreator(lruMemoize);

export const selectLoadStatus = (state: RootState): LoadStatus => state.records.status;
export const selectRecords = (state: RootState): Records => state.records.current;
export const selectPlans = (state: RootState): Plan[] => selectRecords(state).plans;
export const selectDoses = (state: RootState): Dose[] => selectRecords(state).doses;
const selectBodyDays = (state: RootState): BodyDay[] => selectRecords(state).bodyDays;
export const selectSymptoms = (state: RootState): Symptom[] => selectRecords(state).symptoms;
export const selectPreferences = (state: RootState): Preferences =>
  selectRecords(state).preferences;
export const selectNow = (state: RootState): number => state.environment.now;
export const selectRegion = (state: RootState): Region => state.environment.region;

export const selectToday = createSelector([selectNow], toLocalDate);
export const selectFormatter = createSelector([selectRegion, selectToday], createFormatter);
export const selectActivePlan = createSelector([selectPlans], findActivePlan);

/** Newest first. */
export const selectArchivedPlans = createSelector([selectPlans], plans =>
  plans.filter(plan => plan.status === 'archived').reverse(),
);

export const selectTimeline = createSelector(
  [selectDoses, selectBodyDays, selectSymptoms],
  (doses, bodyDays, symptoms) => buildTimeline({ doses, bodyDays, symptoms }),
);

export const selectFullRange = createSelector([selectTimeline, selectToday], getFullRange);

/** What is needed to format and parse values. */
export const selectDisplayContext = createSelector(
  [selectFormatter, selectRegion, selectPreferences, selectToday],
  (formatter, { groupingSeparator }, units, today) => ({
    formatter,
    groupingSeparator,
    units,
    today,
  }),
);

export const selectCanUndo = (state: RootState): boolean =>
  state.toast?.offersUndo === true && state.records.undoSnapshot !== null;

/** An error, or a toast that offers Undo, stays until it is dismissed or replaced. */
export const selectIsToastPersistent = (state: RootState): boolean =>
  state.toast?.tone === 'error' || selectCanUndo(state);
