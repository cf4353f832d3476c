import { ignoreAppError } from '../../services/appError.js';
import { defineUserThunk } from '../defineUserThunk.js';
import { sparksLoaded } from './sparksSlice.js';

export const loadSparks = defineUserThunk(async ({ dispatch, user }) => {
  dispatch(sparksLoaded(await user.sparks.loadSparks()));
});

export const syncSparks = defineUserThunk(async ({ dispatch, user }) => {
  await user.sparks.recoverAwards().catch(ignoreAppError);
  try {
    await user.sparks.syncSparks();
  } finally {
    await dispatch(loadSparks());
  }
});

/** The save is complete by now. Reporting a failed read would make the user save a second copy. */
const publishAward = defineUserThunk(async ({ dispatch }) => {
  await dispatch(loadSparks()).catch(ignoreAppError);
  dispatch(syncSparks()).catch(ignoreAppError);
});

/** Awards `{ dedupeKey, localDate }`. Resolves to the sparks added: 0 for a known key. */
export const awardSparks = defineUserThunk(async ({ dispatch, user }, event) => {
  const awardedSparks = await user.sparks.awardEvent(event);
  if (awardedSparks > 0) await dispatch(publishAward());
  return awardedSparks;
});

/** Saves `record`, then awards `event`. A failed save rejects and awards nothing. */
export const saveRecordWithAward = defineUserThunk(
  async ({ dispatch, user }, { collectionName, record, event }) => {
    const awardedSparks = await user.sparks.saveRecordWithAward(collectionName, record, event);
    if (awardedSparks > 0) await dispatch(publishAward());
    return awardedSparks;
  },
);
