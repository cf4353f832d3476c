import { createSelector, createSlice } from '@reduxjs/toolkit';
import { HOUR_MS } from '@stillspark/core';

import { selectLocalDate, selectTimestamp } from '../clockSlice.js';
import { selectTips } from '../content/contentSlice.js';

const CHECK_IN_EDIT_WINDOW_MS = HOUR_MS;

export const moodsSlice = createSlice({
  name: 'moods',
  initialState: { latestCheckIn: null },
  reducers: { latestCheckInChanged: (moods, action) => ({ latestCheckIn: action.payload }) },
});

export const { latestCheckInChanged } = moodsSlice.actions;

/** Returns the check-in that a tap corrects, or null when a tap starts a new one. */
export function selectEditableCheckIn(state) {
  const checkIn = state.moods.latestCheckIn;
  if (checkIn?.date !== selectLocalDate(state)) return null;
  const ageMs = selectTimestamp(state) - Date.parse(checkIn.createdAt);
  return ageMs < CHECK_IN_EDIT_WINDOW_MS ? checkIn : null;
}

export const selectFeelingWords = createSelector([selectTips], (tips) =>
  [...new Set(tips.flatMap((tip) => tip.feelings))].sort(),
);

/** Returns the first tip that has the feeling word chosen last, or null. */
export function selectMatchingTip(state) {
  const feeling = selectEditableCheckIn(state)?.feelings.at(-1);
  return selectTips(state).find((tip) => tip.feelings.includes(feeling)) ?? null;
}
