import { defineTable } from '../database/table.js';
import { entitlementTable } from '../entitlement/entitlementRepository.js';

const sessionTable = defineTable('sessions', ['tokenHash', 'userId', 'createdAt', 'lastUsedAt']);
const userTable = defineTable('users', ['id', 'consentState', 'timezone', 'createdAt']);

const FIND_CALLER = `
  SELECT sessions.created_at AS "signedInAt", sessions.last_used_at AS "lastUsedAt",
         ${userTable.selectList}, ${entitlementTable.selectList}
  FROM sessions
  JOIN users ON users.id = sessions.user_id
  LEFT JOIN entitlements ON entitlements.user_id = sessions.user_id
  WHERE sessions.token_hash = $1`;

const LIST_TIMES = `
  SELECT created_at AS "createdAt", last_used_at AS "lastUsedAt"
  FROM sessions WHERE user_id = $1 ORDER BY created_at`;

export function createSessionRepository({ findRow, listRows, runStatement }) {
  return {
    insert: (session) => runStatement(sessionTable.insertSql, sessionTable.getValues(session)),

    async findCaller(tokenHash) {
      const row = await findRow(FIND_CALLER, [tokenHash]);
      if (!row) return null;
      return {
        session: { tokenHash, createdAt: row.signedInAt, lastUsedAt: row.lastUsedAt },
        user: userTable.extractRecord(row),
        entitlement: row.userId === null ? null : entitlementTable.extractRecord(row),
      };
    },

    listTimesByUserId: (userId) => listRows(LIST_TIMES, [userId]),

    updateLastUse: (tokenHash, lastUsedAt) =>
      runStatement('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [
        tokenHash,
        lastUsedAt,
      ]),

    deleteByHash: (tokenHash) =>
      runStatement('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]),

    deleteByUserId: (userId, { exceptTokenHash = null } = {}) =>
      runStatement('DELETE FROM sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2', [
        userId,
        exceptTokenHash,
      ]),

    deleteUnusedSince: (cutoff) =>
      runStatement('DELETE FROM sessions WHERE last_used_at <= $1', [cutoff]),
  };
}
