import { ignoreAppError } from '../../services/appError.js';
import { updateSettings } from '../settingsSlice.js';
import { selectProgress } from '../sparks/sparksSlice.js';

// If the write fails, the level is shown once more after the next launch.
const storeCurrentLevel = (settingName) => (dispatch, getState) =>
  dispatch(updateSettings({ [settingName]: selectProgress(getState()).level })).catch(
    ignoreAppError,
  );

/** Records that the animation and the haptic of the current level have played. */
export const markLevelCelebrated = () => storeCurrentLevel('celebratedLevel');

/** Removes the level-up card until the next level. */
export const acknowledgeLevel = () => storeCurrentLevel('acknowledgedLevel');
