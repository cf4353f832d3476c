import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { listRoutinesForDate } from './routines.js';

const SUNDAY = '2027-03-07';

describe('listRoutinesForDate', () => {
  test('treats day 0 as Sunday', () => {
    const routines = [
      { days: [0], enabled: true },
      { days: [1, 6], enabled: true },
    ];

    assert.deepEqual(listRoutinesForDate(routines, SUNDAY), [{ days: [0], enabled: true }]);
  });

  test('excludes a disabled routine', () => {
    assert.deepEqual(listRoutinesForDate([{ days: [0], enabled: false }], SUNDAY), []);
  });
});
