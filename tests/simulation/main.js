// Usage: npm run simulate -- <seedCount> [firstSeed]
import { createSimulatedServer } from './environment/server.js';
import { runSimulation } from './runSimulation.js';

const PRINTED_EVENT_COUNT = 12;
const PROGRESS_INTERVAL = 25;

function printFailure(seed, { events, error }) {
  console.log(`Seed ${seed} failed: ${error.stack}\nIts last events:`);
  for (const { timestamp, phoneName, type, detail } of events.slice(-PRINTED_EVENT_COUNT)) {
    console.log(`  ${new Date(timestamp).toISOString()} phone ${phoneName}: ${type} ${detail}`);
  }
  console.log(`Repeat it with: npm run simulate -- 1 ${seed}\n`);
}

const [seedCount, firstSeed = 1] = process.argv.slice(2).map(Number);
if (!Number.isInteger(seedCount) || seedCount < 1 || !Number.isInteger(firstSeed)) {
  console.error('Usage: npm run simulate -- <seedCount> [firstSeed]');
  process.exit(2);
}

const server = await createSimulatedServer();
const eventCounts = {};
let failureCount = 0;
for (let runCount = 1; runCount <= seedCount; runCount += 1) {
  const seed = firstSeed + runCount - 1;
  const result = await runSimulation(server, seed);
  for (const { type } of result.events) eventCounts[type] = (eventCounts[type] ?? 0) + 1;
  if (result.error !== null) {
    failureCount += 1;
    printFailure(seed, result);
  }
  if (runCount % PROGRESS_INTERVAL === 0) console.log(`${runCount} of ${seedCount} seeds run`);
}
await server.stopServer();

const countTexts = Object.entries(eventCounts).map(([type, count]) => `${type} ${count}`);
console.log(`Events: ${countTexts.sort().join(', ')}`);
console.log(`${seedCount} seeds from ${firstSeed}: ${failureCount} failed`);
process.exitCode = failureCount === 0 ? 0 : 1;
