import { testLogins } from '../testLogins.js';
import { createDevApi } from './createDevApi.js';
import { seedTestLogins } from './seedTestLogins.js';

const api = await createDevApi();
const url = await api.startListening({
  host: process.env.HOST,
  port: Number(process.env.PORT ?? 3000),
  publicUrl: process.env.PUBLIC_URL,
});
await seedTestLogins(api);

console.log(`Stillspark API (in memory): ${url}`);
console.log('Test logins:');
for (const { email, password, label } of testLogins) {
  console.log(`  ${email.padEnd(26)}${password}  ${label}`);
}
