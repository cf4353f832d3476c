import { defineTable } from '../database/table.js';

const { selectList, insertSql, getValues } = defineTable('email_tokens', [
  'tokenHash',
  'userId',
  'purpose',
  'recipient',
  'expiresAt',
]);

export function createEmailTokenRepository({ findRow, runStatement }) {
  return {
    insert: (token) => runStatement(insertSql, getValues(token)),

    findByHash: (tokenHash) =>
      findRow(`SELECT ${selectList} FROM email_tokens WHERE token_hash = $1`, [tokenHash]),

    /** Returns false when the token was already gone. */
    deleteByHash: async (tokenHash) =>
      (await runStatement('DELETE FROM email_tokens WHERE token_hash = $1', [tokenHash])) > 0,

    deleteByPurposes: (userId, purposes) =>
      runStatement('DELETE FROM email_tokens WHERE user_id = $1 AND purpose = ANY($2)', [
        userId,
        purposes,
      ]),

    deleteExpired: (cutoff) =>
      runStatement('DELETE FROM email_tokens WHERE expires_at <= $1', [cutoff]),
  };
}
