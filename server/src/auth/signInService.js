import { runWithUserLock } from '../account/userLock.js';
import { ApiError } from '../apiError.js';
import { verifyPassword } from './passwords.js';

export function createSignInService(context) {
  const { repositories, rateLimits, emailTokenService, mailQueue, sessionService } = context;

  return {
    async signInWithPassword({ email, password }) {
      // Counted first and refunded on success, so that parallel guesses cannot exceed the limit.
      await rateLimits.failedPasswords.enforceLimit(email);
      const user = await repositories.users.findByEmail(email);
      const isMatch = await verifyPassword(password, user?.passwordHash);
      if (!isMatch) throw new ApiError('invalid_credentials');
      await rateLimits.failedPasswords.refundUse(email);

      const lock = { repositories, userId: user.id, missingUserCode: 'invalid_credentials' };
      return runWithUserLock(lock, (transaction, lockedUser) => {
        // The password can be changed or cleared while its hash is being verified.
        if (lockedUser.passwordHash !== user.passwordHash)
          throw new ApiError('invalid_credentials');
        return sessionService.startSession(transaction, lockedUser);
      });
    },

    async signInWithLink({ email, linkToken }) {
      // A link to someone else's account must not sign a phone in, and a typo must not consume it.
      const tokenUser = await emailTokenService.getTokenUser(linkToken, 'sign_in');
      if (tokenUser.email !== email) throw new ApiError('invalid_token');
      await rateLimits.failedPasswords.resetUses(email);

      return emailTokenService.redeemToken(linkToken, 'sign_in', async (transaction, user) => {
        if (user.isEmailVerified) return sessionService.startSession(transaction, user);

        // Whoever registered this address never proved that they own it, so they lose access.
        const verifiedUser = { ...user, isEmailVerified: true, passwordHash: null };
        await transaction.users.update(verifiedUser);
        await transaction.sessions.deleteByUserId(user.id);
        return sessionService.startSession(transaction, verifiedUser);
      });
    },

    requestSignInLink: (email) => mailQueue.requestMailByEmail('sign_in', email),
  };
}
