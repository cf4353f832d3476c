import { DAY_MS, HOUR_MS } from '@stillspark/core';

import { serializeAccount } from '../account/serializers.js';
import { ApiError } from '../apiError.js';
import { generateSecret, hashSecret } from '../secrets.js';
import { getElapsedMs } from '../time.js';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Recording every use would add a write to every request.
const LAST_USE_RESOLUTION_MS = HOUR_MS;

export function createSessionService({ repositories, clock }) {
  return {
    /** Returns the response to a sign-in: the account and its new `sessionToken`. */
    async startSession(transaction, user) {
      const now = clock.getNow();
      const sessionToken = generateSecret();
      await transaction.sessions.insert({
        tokenHash: hashSecret(sessionToken),
        userId: user.id,
        createdAt: now.toISOString(),
        lastUsedAt: now.toISOString(),
      });
      const entitlement = await transaction.entitlements.findByUserId(user.id);
      return { ...serializeAccount({ user, entitlement }, now), sessionToken };
    },

    /**
     * Returns the caller, `{ session, user, entitlement }`, or throws `unauthorized`. Every request
     * runs this, so `user` has only `id`, `consentState`, `timezone` and `createdAt`.
     */
    async authenticateToken(sessionToken) {
      const now = clock.getNow();
      const tokenHash = hashSecret(sessionToken);
      const caller = await repositories.sessions.findCaller(tokenHash);
      if (!caller) throw new ApiError('unauthorized');

      const idleMs = getElapsedMs(caller.session.lastUsedAt, now);
      if (idleMs >= SESSION_IDLE_TIMEOUT_MS) throw new ApiError('unauthorized');
      if (idleMs >= LAST_USE_RESOLUTION_MS) {
        await repositories.sessions.updateLastUse(tokenHash, now.toISOString());
      }
      return caller;
    },

    endSession: (session) => repositories.sessions.deleteByHash(session.tokenHash),
  };
}
