import { createSelector, createSlice } from '@reduxjs/toolkit';
import { calculateProgress, collectContentDates, EMPTY_SPARK_SUMMARY } from '@stillspark/core';

import { selectLocalDate } from '../clockSlice.js';

export const sparksSlice = createSlice({
  name: 'sparks',
  initialState: { summary: EMPTY_SPARK_SUMMARY, pendingEvents: [] },
  // Freezing the payload keeps Immer from walking years of summary.
  reducers: { sparksLoaded: (sparks, action) => Object.freeze(action.payload) },
});

export const { sparksLoaded } = sparksSlice.actions;

const selectSparks = (state) => state.sparks;

/** Returns `{ sparkCount, level, streakDays, activeDayCount }` from confirmed and queued events. */
export const selectProgress = createSelector([selectSparks, selectLocalDate], (sparks, localDate) =>
  calculateProgress({ ...sparks, localDate }),
);

/** Returns the date of each completed step and read article, by dedupe key. */
export const selectContentDates = createSelector([selectSparks], ({ summary, pendingEvents }) =>
  collectContentDates(summary, pendingEvents),
);
