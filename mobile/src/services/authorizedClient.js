import { AppError } from './appError.js';

/** Sends requests with one user's session token, and calls `onUnauthorized` when it is invalid. */
export function createAuthorizedClient({ sendPublicRequest, secureStorage, onUnauthorized }) {
  const readSessionToken = () => secureStorage.readValue('sessionToken');

  async function sendRequest(method, path, body) {
    const sessionToken = await readSessionToken();
    try {
      if (sessionToken === null) throw new AppError('unauthorized', { status: 401 });
      return await sendPublicRequest(method, path, { body, sessionToken });
    } catch (error) {
      // A late 401 for a token that a new sign-in has replaced says nothing about the new session.
      if (error.status === 401 && sessionToken === (await readSessionToken())) {
        await onUnauthorized();
      }
      throw error;
    }
  }

  return {
    sendRequest,
    readSessionToken,
    saveSessionToken: (sessionToken) => secureStorage.writeValue('sessionToken', sessionToken),
    removeSessionToken: () => secureStorage.removeValue('sessionToken'),
  };
}
