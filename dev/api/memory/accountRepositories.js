import { CONSENT_NOT_NEEDED } from '@stillspark/server';

const isAtOrBefore = (timestamp, cutoff) => timestamp !== null && timestamp <= cutoff;

export function createUserRepository(tables) {
  const { users } = tables;
  const isEmailTaken = ({ id, email }) =>
    users.listWhere((user) => user.email === email && user.id !== id).length > 0;

  async function saveUser(user) {
    if (isEmailTaken(user)) return false;
    users.set(user.id, user);
    return true;
  }

  async function deleteById(userId) {
    users.delete(userId);
    for (const table of Object.values(tables)) table.deleteWhere((row) => row.userId === userId);
  }

  return {
    insert: saveUser,
    update: saveUser,
    deleteById,
    findById: async (userId) => users.findByKey(userId),
    findByIdForUpdate: async (userId) => users.findByKey(userId),
    findByEmail: async (email) => users.listWhere((user) => user.email === email)[0] ?? null,
    listByGuardianEmail: async (email) => users.listWhere((user) => user.guardianEmail === email),

    async clearExpiredConsentRequirements(cutoff) {
      const matches = users.listWhere((user) => isAtOrBefore(user.consentRequiredUntil, cutoff));
      for (const { id } of matches) users.updateByKey(id, CONSENT_NOT_NEEDED);
    },

    async deletePendingBefore(cutoff) {
      const matches = users.listWhere((user) => isAtOrBefore(user.consentPendingSince, cutoff));
      for (const { id } of matches) await deleteById(id);
    },
  };
}

export function createSessionRepository({ sessions, users, entitlements }) {
  return {
    insert: async (session) => sessions.set(session.tokenHash, session),

    async findCaller(tokenHash) {
      const session = sessions.findByKey(tokenHash);
      if (!session) return null;
      const { id, consentState, timezone, createdAt } = users.get(session.userId);
      const user = { id, consentState, timezone, createdAt };
      return { session, user, entitlement: entitlements.findByKey(id) };
    },

    listTimesByUserId: async (userId) =>
      sessions
        .listWhere((row) => row.userId === userId)
        .map(({ createdAt, lastUsedAt }) => ({ createdAt, lastUsedAt })),
    updateLastUse: async (tokenHash, lastUsedAt) => sessions.updateByKey(tokenHash, { lastUsedAt }),
    deleteByHash: async (tokenHash) => sessions.delete(tokenHash),
    deleteByUserId: async (userId, { exceptTokenHash } = {}) =>
      sessions.deleteWhere((row) => row.userId === userId && row.tokenHash !== exceptTokenHash),
    deleteUnusedSince: async (cutoff) => sessions.deleteWhere((row) => row.lastUsedAt <= cutoff),
  };
}

export function createEmailTokenRepository({ emailTokens }) {
  return {
    insert: async (token) => emailTokens.set(token.tokenHash, token),
    findByHash: async (tokenHash) => emailTokens.findByKey(tokenHash),
    deleteByHash: async (tokenHash) => emailTokens.delete(tokenHash),
    deleteByPurposes: async (userId, purposes) =>
      emailTokens.deleteWhere((row) => row.userId === userId && purposes.includes(row.purpose)),
    deleteExpired: async (cutoff) => emailTokens.deleteWhere((row) => row.expiresAt <= cutoff),
  };
}

export function createPendingMailRepository({ pendingMails }) {
  return {
    insert: async (pendingMail) => pendingMails.set(pendingMail.id, pendingMail),
    findById: async (id) => pendingMails.findByKey(id),
    deleteById: async (id) => pendingMails.delete(id),
    deleteExpired: async (cutoff) => pendingMails.deleteWhere((row) => row.expiresAt <= cutoff),
  };
}

export function createEntitlementRepository({ entitlements }) {
  return {
    findByUserId: async (userId) => entitlements.findByKey(userId),
    update: async (entitlement) => entitlements.updateByKey(entitlement.userId, entitlement),

    async insertIfAbsent(entitlement) {
      if (!entitlements.has(entitlement.userId)) entitlements.set(entitlement.userId, entitlement);
    },
  };
}
