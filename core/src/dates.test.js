import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addDays,
  countDaysBetween,
  getMonthRange,
  getWeekday,
  isLocalDate,
  listDates,
  toLocalDate,
} from './dates.js';

test('toLocalDate uses the calendar date of the device', () => {
  assert.equal(toLocalDate(new Date(2027, 2, 1, 23, 59)), '2027-03-01');
});

test('addDays crosses a leap day', () => {
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
});

test('countDaysBetween counts a 25-hour day as one', () => {
  assert.equal(countDaysBetween('2027-10-31', '2027-11-01'), 1);
});

test('getWeekday returns 0 for a Sunday', () => {
  assert.equal(getWeekday('2027-03-07'), 0);
});

test('getMonthRange ends February of a leap year on the 29th', () => {
  assert.deepEqual(getMonthRange('2028-02-10'), { startDate: '2028-02-01', endDate: '2028-02-29' });
});

test('listDates includes both ends', () => {
  assert.deepEqual(listDates({ startDate: '2027-12-31', endDate: '2028-01-01' }), [
    '2027-12-31',
    '2028-01-01',
  ]);
});

for (const value of ['2027-02-30', '2027-3-1', '2027-03-01T00:00', '', null]) {
  test(`isLocalDate rejects ${JSON.stringify(value)}`, () => {
    assert.equal(isLocalDate(value), false);
  });
}
