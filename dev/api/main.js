// The development API: the real application and coach, on stand-ins for mail and billing.
import {
  applyMigrations,
  createCoach,
  createPool,
  createPostgresRepositories,
  runCommand,
} from '@stillspark/server';

import { testLogins } from '../testLogins.js';
import { createDevApi } from './createDevApi.js';
import { createMemoryRepositories } from './memory/createMemoryRepositories.js';
import { seedTestLogins } from './seedTestLogins.js';

async function createRepositories(databaseUrl) {
  if (!databaseUrl) return createMemoryRepositories();
  await applyMigrations(databaseUrl);
  return createPostgresRepositories(createPool(databaseUrl));
}

await runCommand(async () => {
  const databaseUrl = process.env.DATABASE_URL;
  const repositories = await createRepositories(databaseUrl);
  const api = await createDevApi({ repositories, coach: createCoach() });

  // Requests wait for the seed, which cannot start before the address for its mail links is known.
  let finishSeeding;
  const seeding = new Promise((resolve) => (finishSeeding = resolve));
  api.app.addHook('onRequest', () => seeding);
  const url = await api.startListening({
    host: process.env.HOST,
    port: Number(process.env.PORT ?? 3000),
    publicUrl: process.env.PUBLIC_URL,
  });
  await seedTestLogins(api);
  finishSeeding();

  console.log(`Stillspark API (${databaseUrl ? 'on PostgreSQL' : 'in memory'}): ${url}`);
  console.log('Test logins:');
  for (const { email, password, label } of testLogins) {
    console.log(`  ${email.padEnd(26)}${password}  ${label}`);
  }
});
