import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { listDates } from './dates.js';
import { buildActivityRuns, calculateStreakDays, countStreakBonuses } from './streak.js';

const listMarchDates = (firstDay, lastDay) =>
  listDates({ startDate: `2027-03-${firstDay}`, endDate: `2027-03-${lastDay}` });

describe('buildActivityRuns', () => {
  test('joins two runs when a late date fills the gap', () => {
    const runs = buildActivityRuns(['2027-03-03', '2027-03-01']);

    assert.deepEqual(buildActivityRuns(['2027-03-02'], runs), [
      { startDate: '2027-03-01', endDate: '2027-03-03' },
    ]);
  });
});

describe('calculateStreakDays', () => {
  const runs = buildActivityRuns(listMarchDates('02', '04'));

  for (const [situation, localDate, expectedDays] of [
    ['ends today', '2027-03-04', 3],
    ['ended yesterday', '2027-03-05', 3],
    ['ended two days ago', '2027-03-06', 0],
    ['ends tomorrow after a zone change', '2027-03-03', 3],
  ]) {
    test(`returns ${expectedDays} for a three-day run that ${situation}`, () => {
      assert.equal(calculateStreakDays(runs, localDate), expectedDays);
    });
  }
});

describe('countStreakBonuses', () => {
  test('counts each complete block of seven days', () => {
    assert.equal(countStreakBonuses(buildActivityRuns(listMarchDates('01', '20'))), 2);
  });

  test('does not add up separate runs', () => {
    const dates = [...listMarchDates('01', '06'), ...listMarchDates('08', '13')];

    assert.equal(countStreakBonuses(buildActivityRuns(dates)), 0);
  });
});
