import { ignoreAppError } from '../services/appError.js';
import { resendCoachMessages } from './coach/coachThunks.js';
import { refreshContent } from './content/contentThunks.js';
import { loadEnrollments, storeMergedEnrollments } from './courses/courseThunks.js';
import { defineUserThunk } from './defineUserThunk.js';
import { recordsFailed, recordsLoaded, selectRecordsErrorCode } from './recordsSlice.js';
import { syncReminders } from './routines/reminderThunks.js';
import { loadRoutines } from './routines/routineThunks.js';
import { refreshAccount } from './session/accountThunks.js';
import { selectAccountStage } from './session/sessionSlice.js';
import { loadSparks, syncSparks } from './sparks/sparkThunks.js';
import { syncSubscription } from './subscription/subscriptionThunks.js';

/** Decrypts the few records that Home shows. A failure becomes a notice and changes no file. */
export const loadHomeRecords = defineUserThunk(async ({ dispatch, user }) => {
  try {
    // Recovery writes, and a full disk must not keep the records from opening.
    await user.sparks.recoverAwards().catch(ignoreAppError);
    await Promise.all([loadSparks(), loadEnrollments(), loadRoutines()].map(dispatch));
    dispatch(recordsLoaded());
  } catch (error) {
    ignoreAppError(error);
    dispatch(recordsFailed(error.code));
  }
});

/** The user's explicit choice after the keys were lost. The old files stay untouched. */
export const startNewJournal = defineUserThunk(async ({ dispatch, user }) => {
  await user.records.replaceMissingKeys();
  await dispatch(loadHomeRecords());
});

/**
 * Reconciles the phone with the server, in the background. It runs at launch, on foreground and on
 * reconnect, so a part that fails is tried again then.
 */
export const synchronizeUser = () => async (dispatch, getState) => {
  const runInOrder = async (...thunks) => {
    for (const thunk of thunks) await dispatch(thunk).catch(ignoreAppError);
  };

  if (selectAccountStage(getState()) === 'signedOut') return;
  if (selectRecordsErrorCode(getState()) !== null) await runInOrder(loadHomeRecords());
  await runInOrder(refreshAccount(), syncReminders());
  if (selectAccountStage(getState()) !== 'active') return;
  await Promise.all([
    runInOrder(syncSparks(), storeMergedEnrollments()),
    runInOrder(syncSubscription(), refreshContent(), resendCoachMessages()),
  ]);
};
