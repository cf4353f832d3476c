import { listDates, MOODS } from '@stillspark/core';

// Coordinates are percentages of the plot, so the chart needs no measured size.

// Leaves room for the dots of the first and the last day.
const HORIZONTAL_INSET = 4;

/** Each mood has a row of equal height, the highest mood at the top. Returns the row's centre. */
export const getMoodY = (mood) => ((MOODS.length - mood + 0.5) * 100) / MOODS.length;

/** Returns a point for each date that has a mood, and a segment between consecutive such dates. */
export function buildChartGeometry(range, dailyMoods) {
  const dates = listDates(range);
  const dayWidth = (100 - 2 * HORIZONTAL_INSET) / (dates.length - 1);
  const points = dates.map((date, index) => {
    const mood = dailyMoods[date];
    return mood ? { date, mood, x: HORIZONTAL_INSET + index * dayWidth, y: getMoodY(mood) } : null;
  });
  const segments = points
    .map((end, index) => ({ start: points[index - 1], end }))
    .filter(({ start, end }) => start && end);
  return { points: points.filter(Boolean), segments };
}
