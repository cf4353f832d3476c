import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';

import { runScript } from '../../support/commands.js';
import { createEmptyDatabase, REQUIRES_POSTGRES } from '../../support/postgres.js';

describe('npm run migrate', REQUIRES_POSTGRES, () => {
  let database;
  const runMigrate = () => runScript('migrate', { environment: { DATABASE_URL: database.url } });

  beforeEach(async () => (database = await createEmptyDatabase()));
  afterEach(() => database.drop());

  test('creates the tables', async () => {
    await runMigrate();

    assert.deepEqual(await database.runQuery('SELECT FROM users, graphile_worker.jobs'), []);
  });

  test('applies nothing the second time', async () => {
    await runMigrate();

    assert.equal((await runMigrate()).stdout, 'The database is up to date.\n');
  });
});
