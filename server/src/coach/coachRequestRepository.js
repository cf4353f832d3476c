const LIST_DAILY_USAGE = `
  SELECT local_date AS "localDate", count(*)::integer AS "messageCount"
  FROM coach_requests
  WHERE user_id = $1
  GROUP BY local_date
  ORDER BY local_date`;

export function createCoachRequestRepository({ findRow, listRows, runStatement }) {
  return {
    /** Returns true when the request is stored, now or from before. Takes the user's row lock. */
    async insertWithinLimit({ userId, messageId, localDate }, dailyLimit) {
      const sql = 'SELECT insert_coach_request(ROW($1, $2, $3), $4) AS "isStored"';
      return (await findRow(sql, [userId, messageId, localDate, dailyLimit])).isStored;
    },

    listDailyUsage: (userId) => listRows(LIST_DAILY_USAGE, [userId]),
    deleteBeforeDate: (localDate) =>
      runStatement('DELETE FROM coach_requests WHERE local_date < $1', [localDate]),
  };
}
