// An entry point for child_process.fork: serves the in-memory API and sends `{ url }` to the parent.
import { createDevApi } from '@stillspark/dev/api/createDevApi.js';
import { createCoach } from '@stillspark/server';

process.on('disconnect', () => process.exit());

const api = await createDevApi(
  process.argv.includes('--real-coach') ? { coach: createCoach() } : {},
);
process.send({ url: await api.startListening() });
