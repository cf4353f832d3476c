import { ignoreAppError } from '../services/appError.js';
import { applyAppStateToLock } from './appLock/appLockThunks.js';
import { refreshClock } from './clockSlice.js';
import { removeSharedFiles } from './dataTransferThunks.js';
import { defineUserThunk } from './defineUserThunk.js';
import { cancelAllReminders, subscribeToReminderTaps } from './routines/reminderThunks.js';
import { openLink } from './session/linkThunks.js';
import {
  launchStarted,
  launchStatusChanged,
  selectIsLaunchRunning,
  selectLaunchStatus,
  signedOutStateLoaded,
} from './session/sessionSlice.js';
import { completePendingRemovals, expireSession, openUser } from './session/sessionThunks.js';
import { loadSettings } from './settingsSlice.js';
import { synchronizeUser } from './syncThunks.js';

/** Restores the app from the phone's storage. It awaits no request. */
export const launchApp =
  () =>
  async (dispatch, getState, { device, session }) => {
    // The button, a reconnect and the return to the foreground can all retry at once.
    if (selectIsLaunchRunning(getState())) return;
    dispatch(launchStarted());
    dispatch(refreshClock());
    session.setUnauthorizedHandler(() => dispatch(expireSession()));
    try {
      await session.loadSession();
      dispatch(signedOutStateLoaded(session.getState()));
      await dispatch(session.getCurrentUserId() === null ? loadSettings() : openUser());
    } catch (error) {
      dispatch(launchStatusChanged('failed'));
      return ignoreAppError(error);
    }
    dispatch(launchStatusChanged('ready'));
    dispatch(completePendingRemovals()).catch(ignoreAppError);
    dispatch(removeSharedFiles()).catch(ignoreAppError);
    // A sign-out that was interrupted may have left reminders behind.
    if (session.getCurrentUserId() === null) dispatch(cancelAllReminders());
    const initialUrl = await device.links.getInitialUrl();
    if (initialUrl) dispatch(openLink(initialUrl));
  };

const resumeBackgroundWork = () => (dispatch, getState) => {
  const launchStatus = selectLaunchStatus(getState());
  if (launchStatus === 'failed') dispatch(launchApp());
  if (launchStatus !== 'ready') return;
  dispatch(refreshClock());
  dispatch(completePendingRemovals()).catch(ignoreAppError);
  dispatch(synchronizeUser());
};

const flushDrafts = defineUserThunk(({ user }) => user.drafts.flushDrafts());

const handleAppStateChange = (appState) => (dispatch) => {
  dispatch(applyAppStateToLock(appState));
  if (appState === 'active') dispatch(resumeBackgroundWork());
  else dispatch(flushDrafts()).catch(ignoreAppError);
};

/** Connects the store to the device's events, and returns a function that disconnects it. */
export const subscribeToDevice =
  () =>
  (dispatch, getState, { device }) => {
    const unsubscribeFunctions = [
      device.clock.subscribeToTicks(() => dispatch(refreshClock())),
      device.network.subscribeToReconnect(() => dispatch(resumeBackgroundWork())),
      device.appState.subscribeToChanges((appState) => dispatch(handleAppStateChange(appState))),
      device.links.subscribeToUrls((url) => dispatch(openLink(url))),
      dispatch(subscribeToReminderTaps()),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
