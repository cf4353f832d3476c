import { addDays, countDaysBetween } from './dates.js';

// A run is `{ startDate, endDate }`: consecutive dates with activity, both ends included.
// Lists of runs are in ascending order, and no two runs in a list overlap or touch.

const STREAK_BONUS_DAYS = 7;

const getRunLength = (run) => countDaysBetween(run.startDate, run.endDate) + 1;

/** Returns the runs that cover `existingRuns` and `activityDates`, which may be unordered. */
export function buildActivityRuns(activityDates, existingRuns = []) {
  if (activityDates.length === 0) return existingRuns;
  // Only the runs that reach the day before the earliest new date can change.
  const boundaryDate = addDays([...activityDates].sort()[0], -1);
  const earlierRuns = existingRuns.filter((run) => run.endDate < boundaryDate);
  const singleDayRuns = activityDates.map((date) => ({ startDate: date, endDate: date }));
  const sortedRuns = [...existingRuns.slice(earlierRuns.length), ...singleDayRuns].sort(
    (first, second) => (first.startDate < second.startDate ? -1 : 1),
  );

  const mergedRuns = [];
  for (const run of sortedRuns) {
    const previousRun = mergedRuns.at(-1);
    if (!previousRun || countDaysBetween(previousRun.endDate, run.startDate) > 1) {
      mergedRuns.push({ ...run });
    } else if (run.endDate > previousRun.endDate) {
      previousRun.endDate = run.endDate;
    }
  }
  return [...earlierRuns, ...mergedRuns];
}

/**
 * Returns the length of the current run. A run that ends yesterday still counts, and so does one
 * that ends after `localDate`, which happens after travelling west.
 */
export function calculateStreakDays(runs, localDate) {
  const yesterday = addDays(localDate, -1);
  const currentRun = runs.find((run) => run.endDate >= yesterday);
  return currentRun ? getRunLength(currentRun) : 0;
}

export function countActiveDays(runs) {
  return runs.reduce((total, run) => total + getRunLength(run), 0);
}

/** Returns N, where the earned bonuses have the dedupe keys streak:1 to streak:N. */
export function countStreakBonuses(runs) {
  return runs.reduce((total, run) => total + Math.floor(getRunLength(run) / STREAK_BONUS_DAYS), 0);
}
