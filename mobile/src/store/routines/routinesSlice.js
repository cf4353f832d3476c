import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { listRoutinesForDate, MAX_ROUTINE_COUNT } from '@stillspark/core';

import { selectLocalDate } from '../clockSlice.js';

const routineAdapter = createEntityAdapter({
  sortComparer: (first, second) => (first.time + first.id < second.time + second.id ? -1 : 1),
});

const removeCheck = (checks, checkId) => checks.filter((check) => check.id !== checkId);

/** Every routine by time of day, and the checks that were read for `checkDate` or made since. */
export const routinesSlice = createSlice({
  name: 'routines',
  initialState: routineAdapter.getInitialState({
    // Null until the routines have been decrypted.
    checkDate: null,
    checks: [],
    unreadableCount: 0,
    // The outcome of the last sync: 'granted', 'requestable', 'denied' or 'failed'.
    reminderStatus: null,
  }),
  reducers: {
    routinesLoaded(state, { payload: { records, unreadableCount } }) {
      routineAdapter.setAll(state, records);
      state.unreadableCount = unreadableCount;
    },
    checksLoaded(state, { payload: { checkDate, checks } }) {
      state.checkDate = checkDate;
      state.checks = checks;
    },
    routineSaved: routineAdapter.setOne,
    routineRemoved: routineAdapter.removeOne,
    checkSaved(state, { payload: check }) {
      state.checks = [...removeCheck(state.checks, check.id), check];
    },
    checkRemoved(state, { payload: checkId }) {
      state.checks = removeCheck(state.checks, checkId);
    },
    reminderStatusChanged(state, action) {
      state.reminderStatus = action.payload;
    },
  },
  selectors: {
    selectCheckDate: (state) => state.checkDate,
    selectAreRoutinesLoaded: (state) => state.checkDate !== null,
    selectUnreadableRoutineCount: (state) => state.unreadableCount,
    selectCanAddRoutine: (state) => state.ids.length < MAX_ROUTINE_COUNT,
    /** Returns why reminders do not arrive, or null when they do. */
    selectReminderProblem: ({ reminderStatus }) =>
      reminderStatus === 'granted' ? null : reminderStatus,
  },
});

export const {
  routinesLoaded,
  checksLoaded,
  routineSaved,
  routineRemoved,
  checkSaved,
  checkRemoved,
  reminderStatusChanged,
} = routinesSlice.actions;

export const {
  selectCheckDate,
  selectAreRoutinesLoaded,
  selectUnreadableRoutineCount,
  selectCanAddRoutine,
  selectReminderProblem,
} = routinesSlice.selectors;

export const { selectAll: selectRoutines, selectById: selectRoutineById } =
  routineAdapter.getSelectors((state) => state.routines);

export const selectTodayRoutines = createSelector(
  [selectRoutines, selectLocalDate],
  listRoutinesForDate,
);

/** Returns the ids of the routines ticked today, including routines deleted since. */
export const selectCheckedRoutineIds = createSelector(
  [(state) => state.routines.checks, selectLocalDate],
  (checks, localDate) =>
    checks.filter((check) => check.date === localDate).map((check) => check.routineId),
);
