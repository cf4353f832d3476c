import { randomBytes } from 'node:crypto';

import { applyMigrations } from '@stillspark/server';
import pg from 'pg';

const SERVER_URL = process.env.TEST_DATABASE_URL;

/** Options for `describe` that report a suite as skipped when there is no PostgreSQL server. */
export const REQUIRES_POSTGRES = { skip: !SERVER_URL && 'TEST_DATABASE_URL is not set' };

async function runQuery(databaseUrl, text, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Returns the text of every row of every table, the job queue's included. */
async function dumpRows(databaseUrl) {
  const tables = await runQuery(
    databaseUrl,
    `SELECT table_to_xml(format('%I.%I', schemaname, tablename), false, false, '') AS content
     FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  return tables.map((table) => table.content).join('\n');
}

/** Creates a throwaway database without tables on the server of TEST_DATABASE_URL. */
export async function createEmptyDatabase() {
  if (!SERVER_URL) throw new Error('TEST_DATABASE_URL is not set.');
  const name = `stillspark_test_${randomBytes(8).toString('hex')}`;
  await runQuery(SERVER_URL, `CREATE DATABASE ${name}`);
  const { href: url } = Object.assign(new URL(SERVER_URL), { pathname: name });

  return {
    url,
    runQuery: (text, values) => runQuery(url, text, values),
    dumpRows: () => dumpRows(url),
    drop: () => runQuery(SERVER_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export async function createMigratedDatabase() {
  const database = await createEmptyDatabase();
  await applyMigrations(database.url);
  return database;
}
