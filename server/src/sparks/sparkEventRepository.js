import { defineTable } from '../database/table.js';

const { selectList, extractRecord } = defineTable('spark_events', [
  'id',
  'userId',
  'source',
  'amount',
  'dedupeKey',
  'localDate',
  'createdAt',
]);

// One statement, so that the summary and the events come from the same snapshot. The uploads are
// JSON because PostgreSQL would plan the statement again for every array.
const FIND_LEDGER = `
  SELECT users.spark_event_count AS "eventCount", users.activity_runs AS "activityRuns", events.*
  FROM users
  LEFT JOIN (
    SELECT DISTINCT matches.*
    FROM json_to_recordset($2) AS upload ("dedupeKey" text, "localDate" date), LATERAL (
      SELECT ${selectList} FROM spark_events
      WHERE user_id = $1 AND dedupe_key = upload."dedupeKey"
      UNION
      SELECT ${selectList} FROM spark_events
      WHERE user_id = $1 AND source = 'routine' AND local_date = upload."localDate"
    ) AS matches
  ) AS events ON true
  WHERE users.id = $1`;

const APPEND_TO_LEDGER = `
  WITH updated_user AS (
    UPDATE users
    SET spark_event_count = spark_event_count + json_array_length($3), activity_runs = $4
    WHERE id = $1 AND spark_event_count = $2
    RETURNING id
  )
  INSERT INTO spark_events (id, user_id, source, amount, dedupe_key, local_date, created_at)
  SELECT event.id, updated_user.id, source, amount, "dedupeKey", "localDate", "createdAt"
  FROM updated_user, json_to_recordset($3) AS event (
    id uuid, source text, amount integer, "dedupeKey" text, "localDate" date,
    "createdAt" timestamptz
  )`;

/** A user's ledger is their spark events with a summary: the event count and the activity runs. */
export function createSparkEventRepository({ listRows, runStatement }) {
  return {
    /** Returns the summary with the events that bear on `uploads`, or null for an unknown user. */
    async findLedger(userId, uploads) {
      const rows = await listRows(FIND_LEDGER, [userId, JSON.stringify(uploads)]);
      if (rows.length === 0) return null;

      const [{ eventCount, activityRuns }] = rows;
      const events = rows.filter((row) => row.id !== null).map(extractRecord);
      return { eventCount, activityRuns, events };
    },

    /** Writes nothing and returns false unless the ledger still has `expectedEventCount` events. */
    async appendToLedger(userId, { expectedEventCount, events, activityRuns }) {
      const rowCount = await runStatement(APPEND_TO_LEDGER, [
        userId,
        expectedEventCount,
        JSON.stringify(events),
        JSON.stringify(activityRuns),
      ]);
      return rowCount > 0;
    },

    listByUserId: (userId) =>
      listRows(`SELECT ${selectList} FROM spark_events WHERE user_id = $1 ORDER BY created_at`, [
        userId,
      ]),
  };
}
