import { serializeAccount, serializeConsent } from './serializers.js';

/** Returns every record that the server holds about `user`, apart from credentials. */
export async function exportUserData({ repositories, clock }, user) {
  const entitlement = await repositories.entitlements.findByUserId(user.id);
  return {
    ...serializeAccount({ user, entitlement }, clock.getNow()),
    consent: serializeConsent(user),
    signIns: await repositories.sessions.listTimesByUserId(user.id),
    sparkEvents: await repositories.sparkEvents.listByUserId(user.id),
    coachUsage: await repositories.coachRequests.listDailyUsage(user.id),
  };
}

export function createDataRightsService({ repositories, clock, emailTokenService, mailQueue }) {
  return {
    exportData: (user) => exportUserData({ repositories, clock }, user),

    deleteAccount: (userId) => repositories.users.deleteById(userId),

    requestDeletionLink: (email) => mailQueue.requestMailByEmail('delete_account', email),

    deleteAccountByLink(token) {
      return emailTokenService.redeemToken(token, 'delete_account', (transaction, user) =>
        transaction.users.deleteById(user.id),
      );
    },
  };
}
