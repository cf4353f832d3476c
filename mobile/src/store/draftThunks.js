import { selectUser } from './session/sessionSlice.js';

/**
 * Returns the draft service of the user on screen. An editor keeps it while mounted, so that text
 * typed just before a 401 is still saved for that user.
 */
export const getDraftService = () => (dispatch, getState, services) =>
  services.session.getUserServices(selectUser(getState()).id).drafts;
