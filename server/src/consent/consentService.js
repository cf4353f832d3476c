function applyDecision(user, decision, timestamp) {
  if (decision === 'grant') {
    return {
      ...user,
      consentState: 'granted',
      isConsentDeclined: false,
      consentPendingSince: null,
      consentGrantedAt: timestamp,
    };
  }
  return {
    ...user,
    consentState: 'pending',
    isConsentDeclined: true,
    consentPendingSince: user.consentPendingSince ?? timestamp,
  };
}

export function createConsentService(context) {
  const { repositories, rateLimits, clock, emailTokenService, mailQueue } = context;

  return {
    /** `decision` is 'grant' or 'decline'. Declining after a grant withdraws the consent. */
    async recordDecision({ token, decision }) {
      const userId = await emailTokenService.redeemToken(
        token,
        'consent',
        async (transaction, user) => {
          await transaction.users.update(
            applyDecision(user, decision, clock.getNow().toISOString()),
          );
          await transaction.emailTokens.deleteByPurposes(user.id, ['consent']);
          return user.id;
        },
      );
      if (decision === 'grant') await mailQueue.enqueueMail('consent_granted', userId);
    },

    /** Sends one link for each account that names `guardianEmail`. */
    async requestConsentLinks(guardianEmail) {
      await rateLimits.mailRequests.enforceLimit(guardianEmail);
      for (const user of await repositories.users.listByGuardianEmail(guardianEmail)) {
        await mailQueue.enqueueMail('consent', user.id);
      }
    },
  };
}
