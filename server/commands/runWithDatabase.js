import { createPostgresRepositories } from '../src/database/createPostgresRepositories.js';
import { assertMigrated } from '../src/database/migrations.js';
import { createPool } from '../src/database/pool.js';
import { databaseVariables, readVariables } from '../src/settings.js';
import { systemClock } from '../src/time.js';

/** Runs `runWork({ repositories, clock })` on DATABASE_URL and returns its result. */
export async function runWithDatabase(runWork) {
  const pool = createPool(readVariables(databaseVariables).DATABASE_URL);
  try {
    await assertMigrated(pool);
    return await runWork({ repositories: createPostgresRepositories(pool), clock: systemClock });
  } finally {
    await pool.end();
  }
}
