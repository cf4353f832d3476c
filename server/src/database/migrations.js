import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies the pending migrations, the job queue's included, and returns the names of our own. */
export async function applyMigrations(databaseUrl) {
  const migrations = await runMigrations({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
  await migrateJobQueue({ connectionString: databaseUrl });
  return migrations.map((migration) => migration.name);
}

async function listAppliedMigrations(pool) {
  const { rows: tables } = await pool.query(`SELECT to_regclass('migrations') AS name`);
  if (tables[0].name === null) return [];
  const { rows } = await pool.query('SELECT name FROM migrations');
  return rows.map((row) => row.name);
}

export async function assertMigrated(pool) {
  const appliedNames = await listAppliedMigrations(pool);
  const pendingNames = (await readdir(MIGRATION_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.basename(fileName, '.sql'))
    .filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(`Pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate".`);
  }
}
