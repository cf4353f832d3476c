import { runWithUserLock } from '../account/userLock.js';
import { ApiError } from '../apiError.js';
import { getRecipient, MAIL_TYPES } from '../mail/mailTypes.js';
import { generateSecret, hashSecret } from '../secrets.js';
import { getElapsedMs, getOffsetTimestamp } from '../time.js';

/** Single-use tokens for mail links. A token's `purpose` is the key of its mail in MAIL_TYPES. */
export function createEmailTokenService({ repositories, clock }) {
  async function getUnexpiredToken(token, purpose) {
    const record = await repositories.emailTokens.findByHash(hashSecret(token));
    if (record?.purpose !== purpose || getElapsedMs(record.expiresAt, clock.getNow()) >= 0) {
      throw new ApiError('invalid_token');
    }
    return record;
  }

  // An address can change while a mail to the old one is being sent.
  function assertCurrentRecipient(record, user) {
    if (!user || getRecipient(record.purpose, user) !== record.recipient) {
      throw new ApiError('invalid_token');
    }
  }

  return {
    async issueToken(user, purpose) {
      const token = generateSecret();
      await repositories.emailTokens.insert({
        tokenHash: hashSecret(token),
        userId: user.id,
        purpose,
        recipient: getRecipient(purpose, user),
        expiresAt: getOffsetTimestamp(clock.getNow(), MAIL_TYPES[purpose].lifetimeMs),
      });
      return token;
    },

    /** Returns the token's user without consuming the token, or throws `invalid_token`. */
    async getTokenUser(token, purpose) {
      const record = await getUnexpiredToken(token, purpose);
      const user = await repositories.users.findById(record.userId);
      assertCurrentRecipient(record, user);
      return user;
    },

    /** Consumes the token and runs `applyToken(transaction, user)` in the same transaction. */
    async redeemToken(token, purpose, applyToken) {
      const record = await getUnexpiredToken(token, purpose);
      const lock = { repositories, userId: record.userId, missingUserCode: 'invalid_token' };
      return runWithUserLock(lock, async (transaction, user) => {
        assertCurrentRecipient(record, user);
        const wasUnused = await transaction.emailTokens.deleteByHash(record.tokenHash);
        if (!wasUnused) throw new ApiError('invalid_token');
        return applyToken(transaction, user);
      });
    },
  };
}
