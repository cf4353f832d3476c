import { ROUTINE_ACTIVITIES } from '@stillspark/core';

import { AppError, ignoreAppError } from '../../services/appError.js';
import { createTaskQueue } from '../../services/taskQueue.js';
import { updateAccount } from '../session/accountThunks.js';
import { selectAccountStage, selectUser } from '../session/sessionSlice.js';
import { selectSettings, updateSettings } from '../settingsSlice.js';
import { openActivity } from './activityThunks.js';
import { reminderStatusChanged, selectAreRoutinesLoaded, selectRoutines } from './routinesSlice.js';

const NIGHTLY_REMINDER = { id: 'nightly', days: [0, 1, 2, 3, 4, 5, 6], activity: 'journal' };

// The phone has one list of notifications, whoever is signed in. Changes to it run one at a time,
// and each reads the state when its turn comes.
const enqueueTask = createTaskQueue();

function selectEnabledReminders(state) {
  const routines = selectRoutines(state).filter((routine) => routine.enabled);
  if (!selectSettings(state).isNightlyReminderEnabled) return routines;
  return [{ ...NIGHTLY_REMINDER, time: selectUser(state).reminderTime }, ...routines];
}

async function cancelReminders(reminders, shouldKeep = () => false) {
  for (const id of await reminders.listScheduledIds()) {
    if (!shouldKeep(id)) await reminders.cancel(id);
  }
}

async function scheduleReminders(reminders, state) {
  const enabledReminders = selectEnabledReminders(state);
  const isEnabled = (id) => enabledReminders.some((reminder) => reminder.id === id);
  const isUnreadableRoutine = (id) => id !== NIGHTLY_REMINDER.id && !selectAreRoutinesLoaded(state);
  // Cancelling first keeps the number of pending notifications within iOS's limit throughout.
  await cancelReminders(reminders, (id) => isEnabled(id) || isUnreadableRoutine(id));
  for (const reminder of enabledReminders) await reminders.schedule(reminder);
}

const reportFailure = (cause) => (dispatch) => {
  dispatch(reminderStatusChanged('failed'));
  throw new AppError('reminders_failed', { cause });
};

/** Makes the phone's notifications match the state. It is idempotent and sends no request. */
export const syncReminders =
  () =>
  (dispatch, getState, { reminders }) =>
    enqueueTask(async () => {
      const permission = await reminders.getPermission();
      const canRemind = permission === 'granted' && selectAccountStage(getState()) === 'active';
      await (canRemind ? scheduleReminders(reminders, getState()) : cancelReminders(reminders));
      dispatch(reminderStatusChanged(permission));
    }).catch((error) => dispatch(reportFailure(error)));

/** Asks for permission where the system still allows the question, then syncs. */
export const enableReminders =
  () =>
  async (dispatch, getState, { reminders }) => {
    await reminders.requestPermission().catch((error) => dispatch(reportFailure(error)));
    await dispatch(syncReminders());
  };

/** Resolves at once, so that it never delays a sign-out. The next launch repeats a failed run. */
export const cancelAllReminders =
  () =>
  async (dispatch, getState, { reminders }) => {
    enqueueTask(() => cancelReminders(reminders)).catch(() => {});
  };

/** Syncs in the background after a saved change. A failure is shown through `reminderStatus`. */
export const applyReminderChange =
  ({ shouldRequestPermission }) =>
  (dispatch) => {
    dispatch(shouldRequestPermission ? enableReminders() : syncReminders()).catch(ignoreAppError);
  };

export const setNightlyReminderEnabled = (isEnabled) => async (dispatch) => {
  try {
    await dispatch(updateSettings({ isNightlyReminderEnabled: isEnabled }));
  } finally {
    // The switch shows the new value even when storing it failed.
    dispatch(applyReminderChange({ shouldRequestPermission: isEnabled }));
  }
};

/** The time belongs to the account, so this needs the server. */
export const setNightlyReminderTime = (reminderTime) => async (dispatch) => {
  await dispatch(updateAccount({ reminderTime }));
  dispatch(applyReminderChange({ shouldRequestPermission: true }));
};

export const subscribeToReminderTaps =
  () =>
  (dispatch, getState, { reminders }) =>
    reminders.subscribeToTaps((activity) => {
      if (ROUTINE_ACTIVITIES.includes(activity)) dispatch(openActivity(activity));
    });
