import { refreshClock } from '../clockSlice.js';
import { defineUserThunk } from '../defineUserThunk.js';
import { routeRequested } from '../session/sessionSlice.js';
import { updateSettings } from '../settingsSlice.js';
import {
  appUnlocked,
  foregroundEntered,
  foregroundLeft,
  lockLoaded,
  selectIsSystemDialogOpen,
  systemDialogToggled,
  userOpened,
} from './appLockSlice.js';

// Wherever `userId` is optional, it defaults to the signed-in user. Sign in passes an expired user.

export const loadLock =
  (userId) =>
  async (dispatch, getState, { session }) => {
    const lock = await session.getUserServices(userId).appLock.readLock();
    dispatch(lockLoaded({ userId, lock }));
  };

/** Runs `operation(appLockService)`, and then shows the stored lock, also after a rejection. */
const runLockOperation =
  (operation, userId) =>
  async (dispatch, getState, { session }) => {
    const ownerId = userId ?? session.getCurrentUserId();
    try {
      return await operation(session.getUserServices(ownerId).appLock);
    } finally {
      dispatch(refreshClock());
      await dispatch(loadLock(ownerId));
    }
  };

export const loadAppLock = defineUserThunk(async ({ dispatch, user }) => {
  await dispatch(loadLock(user.userId));
  dispatch(userOpened(user.userId));
});

export const applyAppStateToLock =
  (appState) =>
  (dispatch, getState, { device }) => {
    const timestamp = device.clock.getNow().getTime();
    // iOS reports 'inactive' for its biometric prompt as it does for the app switcher.
    if (appState === 'inactive' && selectIsSystemDialogOpen(getState())) return;
    dispatch(appState === 'active' ? foregroundEntered(timestamp) : foregroundLeft(timestamp));
  };

/** Runs `openDialog`, which opens the share sheet, the document picker or the biometric prompt. */
export const runSystemDialog = (openDialog) => async (dispatch) => {
  dispatch(systemDialogToggled(true));
  try {
    return await openDialog();
  } finally {
    dispatch(systemDialogToggled(false));
  }
};

export const verifyPin = (pin, userId) =>
  runLockOperation((appLock) => appLock.verifyPin(pin), userId);

/** Resolves to true on a match. `promptTexts` is `{ promptMessage, cancelLabel }`. */
export const verifyBiometrics = (promptTexts, userId) => (dispatch) => {
  const openPrompt = (appLock) =>
    dispatch(runSystemDialog(() => appLock.verifyBiometrics(promptTexts)));
  return dispatch(runLockOperation(openPrompt, userId));
};

export const checkBiometricsAvailability =
  () =>
  (dispatch, getState, { device }) =>
    device.biometrics.checkAvailability();

export const setIsBiometricsEnabled = (isEnabled) =>
  runLockOperation((appLock) => appLock.setIsBiometricsEnabled(isEnabled));

/** Turns the lock on, or changes its PIN. The app stays open. */
export const setPin = (pin) => async (dispatch) => {
  dispatch(appUnlocked());
  await dispatch(updateSettings({ hasSeenLockOffer: true }));
  await dispatch(runLockOperation((appLock) => appLock.setPin(pin)));
};

export const removeLock = () => runLockOperation((appLock) => appLock.removeLock());

export const requestPinReset = () => runLockOperation((appLock) => appLock.requestReset());

/** Removes the lock, and asks for a new PIN. */
export const completePinReset = () => async (dispatch) => {
  await dispatch(runLockOperation((appLock) => appLock.completeReset()));
  dispatch(routeRequested({ name: 'ChoosePin' }));
};

export const setIsWindowSecure =
  (isSecure) =>
  (dispatch, getState, { device }) =>
    device.appWindow.setIsSecure(isSecure);

export const moveAppToBackground =
  () =>
  (dispatch, getState, { device }) =>
    device.appWindow.moveToBackground();
