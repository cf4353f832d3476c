import { createTrialEntitlement, MINUTE_MS } from '@stillspark/core';

import { ApiError } from '../apiError.js';
import { hashPassword } from '../auth/passwords.js';
import { assertGuardianEmailAllowed, assertSeparateMailboxes } from '../consent/guardianEmail.js';
import { getElapsedMs } from '../time.js';
import { serializeAccount } from './serializers.js';
import { runWithUserLock } from './userLock.js';

const RECENT_SIGN_IN_MS = 10 * MINUTE_MS;
const USER_TOKEN_PURPOSES = ['sign_in', 'verify_email', 'delete_account'];

const isChanged = (user, changes, field) => field in changes && changes[field] !== user[field];

const isCredentialChange = (user, changes) =>
  isChanged(user, changes, 'email') || 'password' in changes;

function assertChangesAllowed({ user, session }, changes, now) {
  const isRecentSignIn = getElapsedMs(session.createdAt, now) < RECENT_SIGN_IN_MS;
  if (isCredentialChange(user, changes) && !isRecentSignIn) {
    throw new ApiError('recent_signin_required');
  }
  if (changes.guardianEmail) assertGuardianEmailAllowed(user, changes.guardianEmail);
  const changedAddressField = changes.guardianEmail ? 'guardianEmail' : 'email';
  assertSeparateMailboxes({ ...user, ...changes }, changedAddressField);
}

/** An address that is sent unchanged requests its mail again. */
function listRequestedMails(user, { email, guardianEmail }) {
  const mails = [];
  if (email && (email !== user.email || !user.isEmailVerified)) {
    mails.push({ mailType: 'verify_email', recipient: email });
  }
  if (guardianEmail) mails.push({ mailType: 'consent', recipient: guardianEmail });
  return mails;
}

async function applyChanges(user, changes) {
  const { password, ...fields } = changes;
  const updatedUser = { ...user, ...fields };
  if (password) updatedUser.passwordHash = await hashPassword(password);
  if (isChanged(user, changes, 'email')) updatedUser.isEmailVerified = false;
  if (isChanged(user, changes, 'guardianEmail')) updatedUser.isConsentDeclined = false;
  return updatedUser;
}

async function revokeOutdatedAccess(transaction, { user, session }, changes) {
  if (isCredentialChange(user, changes)) {
    await transaction.sessions.deleteByUserId(user.id, { exceptTokenHash: session.tokenHash });
  }
  if (isChanged(user, changes, 'email')) {
    await transaction.emailTokens.deleteByPurposes(user.id, USER_TOKEN_PURPOSES);
  }
  if (isChanged(user, changes, 'guardianEmail')) {
    await transaction.emailTokens.deleteByPurposes(user.id, ['consent']);
  }
}

export function createAccountService(context) {
  const { repositories, rateLimits, clock, emailTokenService, mailQueue } = context;

  /** Returns the caller's complete user record. */
  async function getUser(caller) {
    const user = await repositories.users.findById(caller.user.id);
    if (!user) throw new ApiError('unauthorized');
    return user;
  }

  function saveChanges(caller, changes) {
    const { session } = caller;
    return runWithUserLock({ repositories, userId: caller.user.id }, async (transaction, user) => {
      // The session can be revoked, or consent granted, while this request waits for the lock.
      const isSignedIn = (await transaction.sessions.findCaller(session.tokenHash)) !== null;
      if (!isSignedIn) throw new ApiError('unauthorized');
      assertChangesAllowed({ user, session }, changes, clock.getNow());

      const updatedUser = await applyChanges(user, changes);
      const wasUpdated = await transaction.users.update(updatedUser);
      if (!wasUpdated) throw new ApiError('email_taken', { field: 'email' });
      await revokeOutdatedAccess(transaction, { user, session }, changes);
      return updatedUser;
    });
  }

  return {
    getUser,

    async getAccount(caller) {
      return serializeAccount({ ...caller, user: await getUser(caller) }, clock.getNow());
    },

    async updateAccount(caller, changes) {
      const user = await getUser(caller);
      // Checked before the mail limit as well, so that a refused request does not use it up.
      assertChangesAllowed({ user, session: caller.session }, changes, clock.getNow());
      const mails = listRequestedMails(user, changes);
      if (mails.length > 0) await rateLimits.addressChanges.enforceLimit(user.id);
      for (const { recipient } of mails) await rateLimits.mailRequests.enforceLimit(recipient);

      const updatedUser = await saveChanges(caller, changes);
      for (const { mailType } of mails) await mailQueue.enqueueMail(mailType, user.id);
      return serializeAccount({ ...caller, user: updatedUser }, clock.getNow());
    },

    /** Saves the preferences, and starts the trial unless the account has had one. */
    completeOnboarding(userId, preferences) {
      return runWithUserLock({ repositories, userId }, async (transaction, lockedUser) => {
        const user = { ...lockedUser, ...preferences };
        await transaction.users.update(user);
        await transaction.entitlements.insertIfAbsent(
          createTrialEntitlement(userId, clock.getNow()),
        );
        const entitlement = await transaction.entitlements.findByUserId(userId);
        return serializeAccount({ user, entitlement }, clock.getNow());
      });
    },

    async verifyEmail(caller, token) {
      const tokenUser = await emailTokenService.getTokenUser(token, 'verify_email');
      if (tokenUser.id !== caller.user.id) throw new ApiError('invalid_token');

      return emailTokenService.redeemToken(token, 'verify_email', async (transaction, user) => {
        const verifiedUser = { ...user, isEmailVerified: true };
        await transaction.users.update(verifiedUser);
        return serializeAccount({ ...caller, user: verifiedUser }, clock.getNow());
      });
    },
  };
}
