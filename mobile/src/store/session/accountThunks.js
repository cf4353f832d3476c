import { AppError, ignoreAppError } from '../../services/appError.js';
import { defineUserThunk } from '../defineUserThunk.js';
import { accountReceived, selectEntitlement, selectUser } from './sessionSlice.js';

/** Shows and caches an `{ user, entitlement }` from the server. */
export const applyAccount = defineUserThunk(async ({ dispatch, getState, services }, account) => {
  // A response from the user's previous session can arrive during a sign-in, before the lock has loaded.
  if (selectUser(getState()) === null) throw new AppError('session_closed');
  dispatch(accountReceived(account));
  // The server has made the change, so it must not be reported as failed. The next sync caches it.
  await services.session.saveAccount(account).catch(ignoreAppError);
});

export const updateAccount = defineUserThunk(async ({ dispatch, user }, changes) => {
  await dispatch(applyAccount(await user.account.updateAccount(changes)));
});

/** Fetches the account, and tells the server when the phone's time zone has changed. */
export const refreshAccount = defineUserThunk(async ({ dispatch, getState, services, user }) => {
  const stateBeforeRequest = getState();
  const account = await user.account.fetchAccount();
  // A change made while the request was under way, such as a purchase, is newer than its response.
  const isStale = [selectUser, selectEntitlement].some(
    (selectPart) => selectPart(getState()) !== selectPart(stateBeforeRequest),
  );
  if (isStale) return;
  await dispatch(applyAccount(account));
  const timezone = services.device.clock.getTimezone();
  if (account.user.timezone !== timezone) await dispatch(updateAccount({ timezone }));
});
