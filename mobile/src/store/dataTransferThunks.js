import { AppError, ignoreAppError, runStorageOperation } from '../services/appError.js';
import { selectIsAppCovered } from './appLock/appLockSlice.js';
import { runSystemDialog } from './appLock/appLockThunks.js';
import { defineUserThunk } from './defineUserThunk.js';
import { syncReminders } from './routines/reminderThunks.js';
import { selectSettings, updateSettings } from './settingsSlice.js';
import { loadHomeRecords } from './syncThunks.js';

/** Returns a progress callback that ends the transfer, by throwing, once `signal` is aborted. */
const createProgressHandler =
  ({ signal, onProgress }) =>
  (fraction) => {
    if (signal.aborted) throw new AppError('transfer_aborted');
    onProgress(fraction);
  };

/** A failure must not stop a sign-out. The next launch removes the files. */
export const removeSharedFiles =
  () =>
  (dispatch, getState, { device }) =>
    runStorageOperation(() => device.documents.removeCachedDocuments()).catch(ignoreAppError);

/** Does nothing while the app is covered: the share sheet would open above the lock screen. */
export const shareDocument = (document) => async (dispatch, getState) => {
  if (!selectIsAppCovered(getState())) await dispatch(runSystemDialog(document.openShareSheet));
};

/** Writes the export of the signed-in user, or of `expiredUserId`. */
export const createExport =
  (transfer, expiredUserId) =>
  (dispatch, getState, { session }) =>
    session.getUserServices(expiredUserId ?? session.getCurrentUserId()).dataTransfer.createExport({
      isSignedIn: expiredUserId === undefined,
      onProgress: createProgressHandler(transfer),
    });

export const createBackup = defineUserThunk(({ user }, transfer) =>
  user.dataTransfer.createBackup({ onProgress: createProgressHandler(transfer) }),
);

const recordBackupDate = defineUserThunk(async ({ dispatch, getState }, backupDate) => {
  const { lastBackupDate } = selectSettings(getState());
  if (lastBackupDate !== null && lastBackupDate >= backupDate) return;
  await dispatch(updateSettings({ lastBackupDate: backupDate }));
});

/** Resolves to the chosen document, or to null when the user cancels. */
export const pickDocument =
  () =>
  (dispatch, getState, { device }) =>
    runStorageOperation(() => dispatch(runSystemDialog(device.documents.pickDocument)));

/** Resolves to `{ source, summary }`, and changes nothing. */
export const previewRestore = defineUserThunk(({ user }, transfer, document) =>
  user.dataTransfer.previewRestore({ document, onProgress: createProgressHandler(transfer) }),
);

/** Merges a previewed `source`. It is not aborted when the user leaves the screen. */
export const applyRestore = defineUserThunk(async ({ dispatch, user }, { onProgress }, source) => {
  try {
    const { backupDate } = await user.dataTransfer.applyRestore({ source, onProgress });
    if (backupDate !== null) await dispatch(recordBackupDate(backupDate)).catch(ignoreAppError);
  } catch (error) {
    throw error.code === 'storage_failed'
      ? new AppError('restore_incomplete', { cause: error })
      : error;
  } finally {
    await dispatch(loadHomeRecords());
    await dispatch(syncReminders()).catch(ignoreAppError);
  }
});
