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
      const now = clock.now();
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

    /** Returns `{ session, user, entitlement }`, or throws `unauthorized`. */
    async authenticateToken(sessionToken) {
      const now = clock.now();
      const tokenHash = hashSecret(sessionToken);
      const account = await repositories.sessions.findAccount(tokenHash);
      if (!account) throw new ApiError('unauthorized');

      const idleMs = getElapsedMs(account.session.lastUsedAt, now);
      if (idleMs >= SESSION_IDLE_TIMEOUT_MS) throw new ApiError('unauthorized');
      if (idleMs >= LAST_USE_RESOLUTION_MS) {
        await repositories.sessions.updateLastUse(tokenHash, now.toISOString());
      }
      return account;
    },

    endSession: (session) => repositories.sessions.deleteByHash(session.tokenHash),
  };
}
