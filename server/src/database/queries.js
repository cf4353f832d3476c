const statementNames = new Map();

function getStatementName(text) {
  if (!statementNames.has(text)) statementNames.set(text, `stillspark_${statementNames.size}`);
  return statementNames.get(text);
}

/**
 * Wraps a pg pool or client. Every query runs as a prepared statement, so its `text` must be a
 * constant, with all values in `values`.
 */
export function createDatabase(queryable) {
  const runQuery = (text, values) =>
    queryable.query({ name: getStatementName(text), text, values });

  return {
    listRows: async (text, values) => (await runQuery(text, values)).rows,
    findRow: async (text, values) => (await runQuery(text, values)).rows[0] ?? null,
    /** Returns the number of affected rows. */
    runStatement: async (text, values) => (await runQuery(text, values)).rowCount,
  };
}

export async function runInTransaction(pool, runWork) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await runWork(createDatabase(client));
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    // Given an error, the pool closes the connection instead of reusing it.
    client.release(rollbackError);
  }
}
