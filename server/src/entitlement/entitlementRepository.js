import { defineTable } from '../database/table.js';

export const entitlementTable = defineTable('entitlements', [
  'userId',
  'plan',
  'trialEndsAt',
  'periodEndsAt',
  'willRenew',
  'introUsed',
]);

const { selectList, insertSql, updateSql, getValues } = entitlementTable;

export function createEntitlementRepository({ findRow, runStatement }) {
  return {
    insertIfAbsent: (entitlement) =>
      runStatement(`${insertSql} ON CONFLICT DO NOTHING`, getValues(entitlement)),

    update: (entitlement) =>
      runStatement(`${updateSql} WHERE user_id = $1`, getValues(entitlement)),

    findByUserId: (userId) =>
      findRow(`SELECT ${selectList} FROM entitlements WHERE user_id = $1`, [userId]),
  };
}
