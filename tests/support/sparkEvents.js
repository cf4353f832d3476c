import { randomUUID } from 'node:crypto';

export function buildJournalEvent(localDate) {
  return { dedupeKey: `journal:${localDate}`, localDate };
}

export function buildRoutineEvent(localDate, routineId = randomUUID()) {
  return { dedupeKey: `routine:${routineId}:${localDate}`, localDate };
}

export function uploadEvents(client, events) {
  return client.post('/spark-events', { events });
}

export async function listEvents(client) {
  return (await client.get('/spark-events')).body.events;
}

export async function getSparkTotal(client) {
  return (await listEvents(client)).reduce((total, event) => total + event.amount, 0);
}
