import { AppError } from '../services/appError.js';

/**
 * Defines a thunk that acts for the signed-in user. `run` receives
 * `{ dispatch, getState, services, user }` and then the thunk's arguments; `user` holds that user's
 * services. Once the user has signed out, `dispatch` and `getState` throw `session_closed`, so a
 * late response never reaches the state of the next user.
 */
export function defineUserThunk(run) {
  return (...thunkArguments) =>
    async (dispatch, getState, services) => {
      const userId = services.session.getCurrentUserId();
      if (userId === null) throw new AppError('session_closed');

      const requireSameUser = (storeFunction) => (action) => {
        if (services.session.getCurrentUserId() !== userId) throw new AppError('session_closed');
        return storeFunction(action);
      };
      const context = {
        dispatch: requireSameUser(dispatch),
        getState: requireSameUser(getState),
        services,
        user: services.session.getUserServices(userId),
      };
      return run(context, ...thunkArguments);
    };
}
