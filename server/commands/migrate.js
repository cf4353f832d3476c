import { applyMigrations } from '../src/database/migrations.js';
import { runCommand } from '../src/runCommand.js';
import { databaseVariables, readVariables } from '../src/settings.js';

await runCommand(async () => {
  const migrationNames = await applyMigrations(readVariables(databaseVariables).DATABASE_URL);
  for (const name of migrationNames) console.log(`Applied ${name}.`);
  console.log('The database is up to date.');
});
