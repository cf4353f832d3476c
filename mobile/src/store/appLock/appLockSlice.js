import { createSlice } from '@reduxjs/toolkit';
import { MINUTE_MS } from '@stillspark/core';

const GRACE_PERIOD_MS = MINUTE_MS / 2;
// Android reports 'background' for as long as its share sheet or document picker is open.
const SYSTEM_DIALOG_GRACE_PERIOD_MS = 3 * MINUTE_MS;

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState: {
    // The lock of the signed-in user, and of each expired user that was checked. Null without a PIN.
    locksByUserId: {},
    currentUserId: null,
    isUnlocked: false,
    isSystemDialogOpen: false,
    // `{ startTimestamp, durationMs }` while the app is out of the foreground.
    gracePeriod: null,
    graceExpiryCount: 0,
  },
  reducers: {
    lockLoaded(appLock, { payload: { userId, lock } }) {
      appLock.locksByUserId[userId] = lock;
    },
    userOpened(appLock, { payload: userId }) {
      appLock.currentUserId = userId;
    },
    appUnlocked(appLock) {
      appLock.isUnlocked = true;
    },
    systemDialogToggled(appLock, { payload: isOpen }) {
      appLock.isSystemDialogOpen = isOpen;
    },
    foregroundLeft(appLock, { payload: timestamp }) {
      const durationMs = appLock.isSystemDialogOpen
        ? SYSTEM_DIALOG_GRACE_PERIOD_MS
        : GRACE_PERIOD_MS;
      appLock.gracePeriod ??= { startTimestamp: timestamp, durationMs };
    },
    foregroundEntered(appLock, { payload: timestamp }) {
      if (appLock.gracePeriod === null) return;
      const elapsedMs = timestamp - appLock.gracePeriod.startTimestamp;
      // A negative duration means that the clock was set back.
      if (elapsedMs < 0 || elapsedMs > appLock.gracePeriod.durationMs) {
        appLock.isUnlocked = false;
        appLock.graceExpiryCount += 1;
      }
      appLock.gracePeriod = null;
    },
  },
});

export const {
  lockLoaded,
  userOpened,
  appUnlocked,
  systemDialogToggled,
  foregroundLeft,
  foregroundEntered,
} = appLockSlice.actions;

/** Returns the lock of `userId`, by default the signed-in user: null without a PIN, undefined until loaded. */
export const selectLock = ({ appLock }, userId = appLock.currentUserId) =>
  appLock.locksByUserId[userId];

export const selectHasLock = (state) => Boolean(selectLock(state));

export const selectIsLocked = (state) => selectHasLock(state) && !state.appLock.isUnlocked;

/** Returns true while the lock screen or the app switcher's cover hides the app. */
export const selectIsAppCovered = (state) =>
  selectIsLocked(state) || (selectHasLock(state) && state.appLock.gracePeriod !== null);

export const selectIsSystemDialogOpen = (state) => state.appLock.isSystemDialogOpen;

export const selectGraceExpiryCount = (state) => state.appLock.graceExpiryCount;
