import { calculateLevel } from './level.js';
import { getActivityDates, isContentKey, SPARK_AMOUNTS, sumSparks } from './sparks.js';
import {
  buildActivityRuns,
  calculateStreakDays,
  countActiveDays,
  countStreakBonuses,
} from './streak.js';

// A summary stands in for a history of spark events other than bonuses, so that progress is derived
// without reading years of events.
export const EMPTY_SPARK_SUMMARY = {
  // `{ sparkCount, eventCount }` for each YYYY-MM.
  monthTotals: {},
  runs: [],
  // The date of each step and article event, by dedupe key.
  contentDates: {},
};

const sumMonthTotals = (summary, field) =>
  Object.values(summary.monthTotals).reduce((total, monthTotal) => total + monthTotal[field], 0);

/** Returns the date of each step and article event in `summary` and `events`, by dedupe key. */
export function collectContentDates(summary, events) {
  const entries = events
    .filter((event) => isContentKey(event.dedupeKey))
    .map((event) => [event.dedupeKey, event.localDate]);
  return { ...summary.contentDates, ...Object.fromEntries(entries) };
}

/** Adds whole months to `summary`. Repeating a month changes nothing. */
export function summarizeSparkMonths(summary, eventsByMonth) {
  const events = Object.values(eventsByMonth).flat();
  const monthTotals = Object.entries(eventsByMonth).map(([month, monthEvents]) => [
    month,
    { sparkCount: sumSparks(monthEvents), eventCount: monthEvents.length },
  ]);
  return {
    monthTotals: { ...summary.monthTotals, ...Object.fromEntries(monthTotals) },
    runs: buildActivityRuns(getActivityDates(events), summary.runs),
    contentDates: collectContentDates(summary, events),
  };
}

/** Returns the number of events, bonuses included, that the server holds for this history. */
export function countSummaryEvents(summary) {
  return sumMonthTotals(summary, 'eventCount') + countStreakBonuses(summary.runs);
}

/** Derives progress from `summary` and the `pendingEvents` that it does not include. */
export function calculateProgress({ summary, pendingEvents, localDate }) {
  const runs = buildActivityRuns(getActivityDates(pendingEvents), summary.runs);
  const bonusSparkCount = countStreakBonuses(runs) * SPARK_AMOUNTS.streak;
  const sparkCount =
    sumMonthTotals(summary, 'sparkCount') + sumSparks(pendingEvents) + bonusSparkCount;
  return {
    sparkCount,
    level: calculateLevel(sparkCount),
    streakDays: calculateStreakDays(runs, localDate),
    activeDayCount: countActiveDays(runs),
  };
}
