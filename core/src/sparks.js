import { addDays } from './dates.js';

export const SPARK_AMOUNTS = { step: 10, journal: 5, article: 5, routine: 3, streak: 20 };
export const MAX_ROUTINE_AWARDS_PER_DATE = 10;
export const MAX_SPARK_EVENTS_PER_REQUEST = 200;

const ACTIVITY_SOURCES = ['step', 'journal', 'routine'];
const CONTENT_SOURCES = ['step', 'article'];

// A dedupe key is the source followed by these fields, joined with colons.
const KEY_FIELDS = new Map([
  ['journal', ['date']],
  ['step', ['courseId', 'stepId']],
  ['article', ['articleId']],
  ['routine', ['routineId', 'date']],
  ['streak', ['bonusNumber']],
]);

/** Returns, for example, 'journal:2027-03-04' for ('journal', { date: '2027-03-04' }). */
export function buildDedupeKey(source, fields) {
  return [source, ...KEY_FIELDS.get(source).map((fieldName) => fields[fieldName])].join(':');
}

/** Returns `{ source, ...fields }`, or null when `dedupeKey` is malformed. */
export function parseDedupeKey(dedupeKey) {
  const [source, ...values] = dedupeKey.split(':');
  const fieldNames = KEY_FIELDS.get(source);
  if (fieldNames?.length !== values.length || values.includes('')) return null;
  const fields = fieldNames.map((fieldName, index) => [fieldName, values[index]]);
  return { source, ...Object.fromEntries(fields) };
}

export function getSparkSource(dedupeKey) {
  return dedupeKey.slice(0, dedupeKey.indexOf(':'));
}

/** Returns true when `dedupeKey` names a step or an article. */
export function isContentKey(dedupeKey) {
  return CONTENT_SOURCES.includes(getSparkSource(dedupeKey));
}

export function getSparkAmount(dedupeKey) {
  return SPARK_AMOUNTS[getSparkSource(dedupeKey)];
}

/** Sums events of the form `{ dedupeKey }`. A repeated key counts once. */
export function sumSparks(events) {
  const dedupeKeys = new Set(events.map((event) => event.dedupeKey));
  return [...dedupeKeys].reduce((total, dedupeKey) => total + getSparkAmount(dedupeKey), 0);
}

/** Returns the distinct dates with a step, a journal entry or a routine tick. */
export function getActivityDates(events) {
  const activityEvents = events.filter((event) =>
    ACTIVITY_SOURCES.includes(getSparkSource(event.dedupeKey)),
  );
  return [...new Set(activityEvents.map((event) => event.localDate))];
}

/**
 * Returns the code under which the server rejects an uploaded event, or null when it is well formed.
 * One day of tolerance on each side covers a device in another time zone.
 */
export function findSparkEventError({ dedupeKey, localDate }, { signUpDate, currentDate }) {
  const parsedKey = parseDedupeKey(dedupeKey);
  if (parsedKey === null || parsedKey.source === 'streak') return 'invalid_key';
  if ('date' in parsedKey && parsedKey.date !== localDate) return 'date_mismatch';
  const isInRange = localDate >= addDays(signUpDate, -1) && localDate <= addDays(currentDate, 1);
  return isInRange ? null : 'date_out_of_range';
}
