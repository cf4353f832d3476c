import { defineTable } from '../database/table.js';

const userTable = defineTable('users', [
  'id',
  'email',
  'isEmailVerified',
  'passwordHash',
  'birthYear',
  'country',
  'consentState',
  'guardianEmail',
  'isConsentDeclined',
  'consentPendingSince',
  'consentGrantedAt',
  'consentRequiredUntil',
  'focusAreas',
  'reminderTime',
  'timezone',
  'backupKey',
  'createdAt',
]);

const SELECT_USERS = `SELECT ${userTable.selectList} FROM users`;

export function createUserRepository({ findRow, listRows, runStatement }) {
  return {
    /** Returns false when another user has the e-mail address. */
    async insert(user) {
      const sql = `${userTable.insertSql} ON CONFLICT (email) DO NOTHING`;
      return (await runStatement(sql, userTable.getValues(user))) > 0;
    },

    /** Returns false when another user has the e-mail address; the transaction must then end. */
    async update(user) {
      try {
        await runStatement(`${userTable.updateSql} WHERE id = $1`, userTable.getValues(user));
        return true;
      } catch (error) {
        if (error.constraint === 'users_email_key') return false;
        throw error;
      }
    },

    findById: (userId) => findRow(`${SELECT_USERS} WHERE id = $1`, [userId]),
    findByIdForUpdate: (userId) => findRow(`${SELECT_USERS} WHERE id = $1 FOR UPDATE`, [userId]),
    findByEmail: (email) => findRow(`${SELECT_USERS} WHERE email = $1`, [email]),
    listByGuardianEmail: (email) => listRows(`${SELECT_USERS} WHERE guardian_email = $1`, [email]),

    /** Every other table's rows for the user go with it, by ON DELETE CASCADE. */
    deleteById: (userId) => runStatement('DELETE FROM users WHERE id = $1', [userId]),

    deletePendingBefore: (cutoff) =>
      runStatement('DELETE FROM users WHERE consent_pending_since <= $1', [cutoff]),

    clearExpiredConsentRequirements: (cutoff) =>
      runStatement(
        `UPDATE users
         SET consent_state = 'not_needed', guardian_email = NULL, is_consent_declined = false,
             consent_pending_since = NULL, consent_granted_at = NULL, consent_required_until = NULL
         WHERE consent_required_until <= $1`,
        [cutoff],
      ),
  };
}
