// Constructing a formatter costs about fifty times as much as using one.
const formattersByTimeZone = new Map();

function getDateFormatter(timeZone) {
  // Zone names are case-insensitive; folding them bounds the size of the cache.
  const cacheKey = timeZone.toLowerCase();
  if (!formattersByTimeZone.has(cacheKey)) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    formattersByTimeZone.set(cacheKey, new Intl.DateTimeFormat('en-US', options));
  }
  return formattersByTimeZone.get(cacheKey);
}

export const systemClock = { getNow: () => new Date() };

export function isTimeZone(timeZone) {
  try {
    getDateFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the calendar date of the Date `instant` in the IANA zone `timeZone`, as YYYY-MM-DD. */
export function getDateInTimeZone(instant, timeZone) {
  const [month, day, year] = getDateFormatter(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the ISO timestamp `offsetMs` after the Date `instant`. */
export function getOffsetTimestamp(instant, offsetMs) {
  return new Date(instant.getTime() + offsetMs).toISOString();
}

/** Returns the milliseconds from the ISO `timestamp` to the Date `now`. */
export function getElapsedMs(timestamp, now) {
  return now.getTime() - Date.parse(timestamp);
}
