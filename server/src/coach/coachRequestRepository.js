import { defineTable } from '../database/table.js';

const { insertSql, getValues } = defineTable('coach_requests', [
  'userId',
  'messageId',
  'localDate',
]);

const FIND_USAGE = `
  SELECT
    EXISTS (SELECT FROM coach_requests WHERE user_id = $1 AND message_id = $2) AS "isKnownMessage",
    count(*)::integer AS "messageCount"
  FROM coach_requests
  WHERE user_id = $1 AND local_date = $3`;

const LIST_DAILY_USAGE = `
  SELECT local_date AS "localDate", count(*)::integer AS "messageCount"
  FROM coach_requests
  WHERE user_id = $1
  GROUP BY local_date
  ORDER BY local_date`;

export function createCoachRequestRepository({ findRow, listRows, runStatement }) {
  return {
    insert: (coachRequest) => runStatement(insertSql, getValues(coachRequest)),
    findUsage: (coachRequest) => findRow(FIND_USAGE, getValues(coachRequest)),
    listDailyUsage: (userId) => listRows(LIST_DAILY_USAGE, [userId]),
    deleteBeforeDate: (localDate) =>
      runStatement('DELETE FROM coach_requests WHERE local_date < $1', [localDate]),
  };
}
