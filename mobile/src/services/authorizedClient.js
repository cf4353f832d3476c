import { AppError } from './appError.js';

/** Sends requests with one user's session token, and calls `onUnauthorized` when it is invalid. */
export function createAuthorizedClient({ sendPublicRequest, secureStorage, onUnauthorized }) {
  const readSessionToken = () => secureStorage.readValue('sessionToken');
  const saveSessionToken = (sessionToken) => secureStorage.writeValue('sessionToken', sessionToken);
  let renewal = Promise.resolve();

  /** Stores the token from the promise `signInRequest`, and resolves to its account. */
  function renewSession(signInRequest) {
    const result = signInRequest.then(async ({ sessionToken, ...account }) => {
      await saveSessionToken(sessionToken);
      return account;
    });
    renewal = result.catch(() => {});
    return result;
  }

  /** A renewal can revoke the old token before its response arrives, so this waits for it. */
  async function isCurrentToken(sessionToken) {
    await renewal;
    return sessionToken === (await readSessionToken());
  }

  async function sendRequest(method, path, body) {
    const sessionToken = await readSessionToken();
    try {
      if (sessionToken === null) throw new AppError('unauthorized', { status: 401 });
      return await sendPublicRequest(method, path, { body, sessionToken });
    } catch (error) {
      // A late 401 for a token that a new sign-in has replaced says nothing about the new session.
      if (error.status === 401 && (await isCurrentToken(sessionToken))) {
        await onUnauthorized();
      }
      throw error;
    }
  }

  return {
    sendRequest,
    readSessionToken,
    saveSessionToken,
    renewSession,
    removeSessionToken: () => secureStorage.removeValue('sessionToken'),
  };
}
