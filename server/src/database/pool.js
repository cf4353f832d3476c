import pg from 'pg';

const MAX_CONNECTIONS = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;
const { DATE, TIMESTAMPTZ } = pg.types.builtins;

/** Dates arrive as YYYY-MM-DD and timestamps as ISO strings, the forms that core expects. */
function createTypeParsers() {
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, (text) => text);
  types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return types;
}

/** Returns a pool that replaces lost connections, so that a process outlives a database restart. */
export function createPool(databaseUrl) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });
  // An 'error' event without a listener ends the process. It needs no handling beyond that: the
  // pool discards the connection, and a query that was using it rejects.
  const ignoreConnectionError = () => {};
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}
