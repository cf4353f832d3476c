export function calculateMean(values) {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

/** Returns the mean mood of each date in `records`, which are `{ date, mood }`. */
export function calculateDailyMoods(records) {
  const moodsByDate = {};
  for (const { date, mood } of records) {
    moodsByDate[date] = [...(moodsByDate[date] ?? []), mood];
  }
  return Object.fromEntries(
    Object.entries(moodsByDate).map(([date, moods]) => [date, calculateMean(moods)]),
  );
}
