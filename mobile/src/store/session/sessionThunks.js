import { ignoreAppError } from '../../services/appError.js';
import { loadAppLock } from '../appLock/appLockThunks.js';
import { loadCachedContent } from '../content/contentThunks.js';
import { removeSharedFiles } from '../dataTransferThunks.js';
import { cancelAllReminders } from '../routines/reminderThunks.js';
import { loadSettings } from '../settingsSlice.js';
import { loadSparks } from '../sparks/sparkThunks.js';
import { loadHomeRecords, synchronizeUser } from '../syncThunks.js';
import {
  accountReceived,
  launchStatusChanged,
  signedOutStateLoaded,
  userClosed,
} from './sessionSlice.js';

/** Loads what Home needs from the phone, then shows the account. It awaits no request. */
export const openUser =
  () =>
  async (dispatch, getState, { session }) => {
    await Promise.all(
      [loadSettings(), loadAppLock(), loadSparks(), loadCachedContent()].map(dispatch),
    );
    await dispatch(loadHomeRecords());
    dispatch(accountReceived(session.getState().account));
    dispatch(synchronizeUser());
  };

/** Finishes erasures on the phone, then sends the account deletions that still wait. */
export const completePendingRemovals =
  () =>
  async (dispatch, getState, { session }) => {
    await session.completeErasures();
    dispatch(signedOutStateLoaded(session.getState()));
    await session.completeDeletions();
    dispatch(signedOutStateLoaded(session.getState()));
  };

const closeUser =
  () =>
  async (dispatch, getState, { session }) => {
    dispatch(signedOutStateLoaded(session.getState()));
    dispatch(userClosed());
    await Promise.all([cancelAllReminders(), removeSharedFiles()].map(dispatch));
    // The default settings will do. A failure here must not stop the erasure that may follow.
    await dispatch(loadSettings()).catch(ignoreAppError);
  };

/** Signs in with the response of a sign-up or sign-in request. */
export const startSession =
  (response) =>
  async (dispatch, getState, { session }) => {
    await session.completeErasures();
    await session.startSession(response);
    try {
      await dispatch(openUser());
    } catch (error) {
      // The session is stored, so the retry is a launch and not another sign-in.
      dispatch(launchStatusChanged('failed'));
      ignoreAppError(error);
    }
  };

/** Handles a 401. Only the token is removed. */
export const expireSession =
  () =>
  async (dispatch, getState, { session }) => {
    await session.expireSession();
    await dispatch(closeUser());
  };

/** Signs out. The user's writing stays hidden on the phone unless `shouldErase` is set. */
export const signOut =
  ({ shouldErase }) =>
  async (dispatch, getState, { session }) => {
    await session.endSession({ shouldErase });
    await dispatch(closeUser());
    await session.completeErasures();
  };

/** Erases the writing of a user in `expiredUsers`. */
export const eraseExpiredUser =
  (userId) =>
  async (dispatch, getState, { session }) => {
    await session.requestErasure(userId, { shouldDeleteAccount: false });
    await session.completeErasures();
    dispatch(signedOutStateLoaded(session.getState()));
  };

/** Erases the phone and signs out at once. The request is repeated until the server answers it. */
export const deleteAccount =
  () =>
  async (dispatch, getState, { session }) => {
    await session.requestErasure(session.getCurrentUserId(), { shouldDeleteAccount: true });
    await dispatch(closeUser());
    await dispatch(completePendingRemovals()).catch(ignoreAppError);
  };
