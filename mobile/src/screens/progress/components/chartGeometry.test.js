import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildChartGeometry } from './chartGeometry.js';

const RANGE = { startDate: '2027-03-01', endDate: '2027-03-05' };
const DAILY_MOODS = { '2027-03-01': 5, '2027-03-02': 2.5, '2027-03-05': 1 };

describe('buildChartGeometry', () => {
  test('places a point for each date that has a mood', () => {
    const { points } = buildChartGeometry(RANGE, DAILY_MOODS);

    assert.deepEqual(points, [
      { date: '2027-03-01', mood: 5, x: 4, y: 10 },
      { date: '2027-03-02', mood: 2.5, x: 27, y: 60 },
      { date: '2027-03-05', mood: 1, x: 96, y: 90 },
    ]);
  });

  test('draws no segment across a date without a mood', () => {
    const { segments } = buildChartGeometry(RANGE, DAILY_MOODS);

    assert.deepEqual(
      segments.map(({ start, end }) => [start.date, end.date]),
      [['2027-03-01', '2027-03-02']],
    );
  });
});
