import { defineTable } from '../database/table.js';

const { selectList, getValues } = defineTable('pending_mails', [
  'id',
  'userId',
  'mailType',
  'expiresAt',
]);

export function createPendingMailRepository({ findRow, runStatement }) {
  return {
    /** Inserts nothing when the user has just been deleted. */
    insert: (pendingMail) =>
      runStatement(
        `INSERT INTO pending_mails (id, user_id, mail_type, expires_at)
         SELECT $1, id, $3, $4 FROM users WHERE id = $2 FOR KEY SHARE`,
        getValues(pendingMail),
      ),

    findById: (id) => findRow(`SELECT ${selectList} FROM pending_mails WHERE id = $1`, [id]),

    deleteById: (id) => runStatement('DELETE FROM pending_mails WHERE id = $1', [id]),

    deleteExpired: (cutoff) =>
      runStatement('DELETE FROM pending_mails WHERE expires_at <= $1', [cutoff]),
  };
}
