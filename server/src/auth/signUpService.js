import { randomUUID } from 'node:crypto';

import { ApiError } from '../apiError.js';
import { determineInitialConsent } from '../consent/initialConsent.js';
import { getRecipient } from '../mail/mailTypes.js';
import { generateSecret } from '../secrets.js';
import { hashPassword } from './passwords.js';

async function buildUser(signUp, now) {
  const consent = determineInitialConsent(signUp, now);
  return {
    id: randomUUID(),
    email: signUp.email,
    isEmailVerified: false,
    passwordHash: signUp.password ? await hashPassword(signUp.password) : null,
    birthYear: signUp.birthYear,
    country: signUp.country,
    ...consent,
    focusAreas: [],
    reminderTime: null,
    timezone: signUp.timezone,
    backupKey: generateSecret(),
    createdAt: now.toISOString(),
  };
}

export function createSignUpService(context) {
  const { repositories, rateLimits, clock, mailQueue, sessionService } = context;

  // The mail limit never refuses a sign-up: the mail task postpones a delivery that exceeds it.
  async function enqueueSignUpMail(mailType, user) {
    await rateLimits.mailRequests.recordUse(getRecipient(mailType, user));
    await mailQueue.enqueueMail(mailType, user.id);
  }

  return {
    /** Returns the account with a session, or null without a password: a link then signs in. */
    async createAccount(signUp) {
      const user = await buildUser(signUp, clock.getNow());
      const signedInAccount = await repositories.runInTransaction(async (transaction) => {
        const wasInserted = await transaction.users.insert(user);
        if (!wasInserted) throw new ApiError('email_taken', { field: 'email' });
        return signUp.password ? sessionService.startSession(transaction, user) : null;
      });

      await enqueueSignUpMail(signUp.password ? 'verify_email' : 'sign_in', user);
      if (user.consentState === 'pending') await enqueueSignUpMail('consent', user);
      return signedInAccount;
    },
  };
}
