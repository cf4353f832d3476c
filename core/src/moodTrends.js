export const MIN_ENTRIES_PER_TAG = 3;
const MAX_TAG_RESULTS = 5;

function calculateMean(values) {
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

/** Summarizes the result of `calculateDailyMoods` in whole moods. Returns null when it is empty. */
export function summarizeDailyMoods(dailyMoods) {
  const moods = Object.values(dailyMoods);
  if (moods.length === 0) return null;
  return {
    dayCount: moods.length,
    meanMood: Math.round(calculateMean(moods)),
    minMood: Math.round(Math.min(...moods)),
    maxMood: Math.round(Math.max(...moods)),
  };
}

/** Returns `{ tag, entryCount, meanMood }` for the most used tags, highest mean first. */
export function calculateMoodByTag(entries) {
  const tags = [...new Set(entries.flatMap((entry) => entry.tags))];
  return tags
    .map((tag) => {
      const moods = entries.filter((entry) => entry.tags.includes(tag)).map(({ mood }) => mood);
      return { tag, entryCount: moods.length, meanMood: calculateMean(moods) };
    })
    .filter(({ entryCount }) => entryCount >= MIN_ENTRIES_PER_TAG)
    .sort((first, second) => second.entryCount - first.entryCount)
    .slice(0, MAX_TAG_RESULTS)
    .sort((first, second) => second.meanMood - first.meanMood);
}
