import { ignoreAppError } from './appError.js';
import { createTaskQueue } from './taskQueue.js';
import { createUserServices } from './userServices.js';

const INITIAL_STATE = {
  // The signed-in `{ user, entitlement }`. It lives in the key-value store, which uninstalling
  // clears, so a token that the iOS keychain kept is never used after a reinstall.
  account: null,
  // `{ id, email }` of users whose session the server ended and whose writing is still here.
  expiredUsers: [],
  // Ids of users whose data must still leave the phone, and whose account must still be deleted.
  pendingErasureIds: [],
  pendingDeletionIds: [],
};

const removeId = (ids, userId) => ids.filter((id) => id !== userId);
const removeUser = (users, userId) => users.filter((user) => user.id !== userId);

/** Records who is signed in on this phone, and hands out the services of each user. */
export function createSessionService({ device, storage, sendPublicRequest }) {
  const enqueueTask = createTaskQueue();
  const enqueueErasure = createTaskQueue();
  const servicesByUserId = new Map();
  let state = INITIAL_STATE;
  let unauthorizedHandler;

  const getCurrentUserId = () => state.account?.user.id ?? null;

  const updateState = (getChanges) =>
    enqueueTask(async () => {
      const nextState = { ...state, ...getChanges() };
      await storage.writeValue('session', nextState);
      state = nextState;
    });

  function getUserServices(userId) {
    if (!servicesByUserId.has(userId)) {
      const onUnauthorized = async () => {
        if (userId === getCurrentUserId()) await unauthorizedHandler();
      };
      const services = createUserServices(userId, { device, sendPublicRequest, onUnauthorized });
      servicesByUserId.set(userId, services);
    }
    return servicesByUserId.get(userId);
  }

  const loadSession = () =>
    enqueueTask(async () => {
      state = (await storage.readValue('session')) ?? INITIAL_STATE;
    });

  async function startSession({ sessionToken, ...account }) {
    await getUserServices(account.user.id).client.saveSessionToken(sessionToken);
    await updateState(() => ({
      account,
      expiredUsers: removeUser(state.expiredUsers, account.user.id),
    }));
  }

  const saveAccount = (account) =>
    updateState(() => (account.user.id === getCurrentUserId() ? { account } : {}));

  /** The sign-out is stored by now, so it must not fail here. A token that remains is never used. */
  const discardSessionToken = (userId) =>
    getUserServices(userId).client.removeSessionToken().catch(ignoreAppError);

  /** Signs out after a 401. The user's data and queues stay for the next sign-in. */
  async function expireSession() {
    const { id, email } = state.account.user;
    await updateState(() => {
      // An erasure that was stored meanwhile must not get its address back on the phone.
      if (id !== getCurrentUserId()) return {};
      return {
        account: null,
        expiredUsers: [{ id, email }, ...removeUser(state.expiredUsers, id)],
      };
    });
    await discardSessionToken(id);
  }

  /** Records the request in one write, so that it survives an interruption. */
  const requestErasure = (userId, { shouldDeleteAccount }) =>
    updateState(() => ({
      account: userId === getCurrentUserId() ? null : state.account,
      expiredUsers: removeUser(state.expiredUsers, userId),
      pendingErasureIds: [...state.pendingErasureIds, userId],
      pendingDeletionIds: state.pendingDeletionIds.concat(shouldDeleteAccount ? [userId] : []),
    }));

  /** Signs out without waiting for the network. Offline, the server's session ends by disuse. */
  async function endSession({ shouldErase }) {
    const userId = getCurrentUserId();
    const sessionToken = await getUserServices(userId).client.readSessionToken();
    if (shouldErase) await requestErasure(userId, { shouldDeleteAccount: false });
    else await updateState(() => ({ account: null }));
    await discardSessionToken(userId);
    sendPublicRequest('POST', '/auth/signout', { sessionToken }).catch(ignoreAppError);
  }

  /** Runs one at a time, so that no erasure is still under way when its user signs in again. */
  const completeErasures = () =>
    enqueueErasure(async () => {
      for (const userId of state.pendingErasureIds) {
        await getUserServices(userId).eraseStorage();
        servicesByUserId.delete(userId);
        await updateState(() => ({ pendingErasureIds: removeId(state.pendingErasureIds, userId) }));
      }
    });

  async function completeDeletions() {
    for (const userId of state.pendingDeletionIds) {
      const { client } = getUserServices(userId);
      await client.sendRequest('DELETE', '/account').catch((error) => {
        // A 401 follows a deletion whose response was lost.
        if (error.status !== 401) throw error;
      });
      await client.removeSessionToken();
      await updateState(() => ({ pendingDeletionIds: removeId(state.pendingDeletionIds, userId) }));
    }
  }

  return {
    getState: () => state,
    getCurrentUserId,
    getUserServices,
    setUnauthorizedHandler: (handler) => {
      unauthorizedHandler = handler;
    },
    loadSession,
    startSession,
    saveAccount,
    expireSession,
    endSession,
    requestErasure,
    completeErasures,
    completeDeletions,
  };
}
