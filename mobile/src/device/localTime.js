const FORMAT_OPTIONS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  hourCycle: 'h23',
};

/** Returns a function from a Date to `{ localDate, localHour }` in `timeZone`, by default the phone's. */
export function createLocalTimeReader(timeZone) {
  const dateTimeFormat = new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone });
  return function readLocalTime(instant) {
    const parts = dateTimeFormat.formatToParts(instant).map(({ type, value }) => [type, value]);
    const { year, month, day, hour } = Object.fromEntries(parts);
    return { localDate: `${year}-${month}-${day}`, localHour: Number(hour) };
  };
}
