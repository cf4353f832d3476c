// A local date is a calendar date in the form YYYY-MM-DD, so string order is chronological order.
// Arithmetic on it runs in UTC, where every day has 24 hours.

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formatUtcDate = (timestamp) => new Date(timestamp).toISOString().slice(0, 10);

/** Returns the local date of the Date `instant` in the time zone of the running device. */
export function toLocalDate(instant) {
  return formatUtcDate(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()));
}

/** Returns true when `value` is a YYYY-MM-DD string that names an existing calendar date. */
export function isLocalDate(value) {
  const timestamp = Date.parse(value);
  return !Number.isNaN(timestamp) && formatUtcDate(timestamp) === value;
}

/** Returns true when `value` is a 24-hour time in the form HH:mm. */
export function isTimeOfDay(value) {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

export function addDays(localDate, dayCount) {
  return formatUtcDate(Date.parse(localDate) + dayCount * DAY_MS);
}

/** Returns the number of days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the day of the week, from 0 (Sunday) to 6 (Saturday). */
export function getWeekday(localDate) {
  return new Date(localDate).getUTCDay();
}

/** Returns the first and the last date of the month that contains `localDate`. */
export function getMonthRange(localDate) {
  const [year, month] = localDate.split('-').map(Number);
  return {
    startDate: formatUtcDate(Date.UTC(year, month - 1, 1)),
    endDate: formatUtcDate(Date.UTC(year, month, 0)),
  };
}

/** Returns every date from `startDate` to `endDate`, both included. */
export function listDates({ startDate, endDate }) {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}
