/**
 * Returns the `updatedAt` for a change to `record` at the Date `now`. It is later than the previous
 * one even if the clock has been set back, or a restore would replace the change with older text.
 */
export function getUpdateTimestamp(record, now) {
  const earliestTimestamp = record.updatedAt ? Date.parse(record.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTimestamp)).toISOString();
}
