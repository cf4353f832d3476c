import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLocalTimeReader } from './localTime.js';

test('midnight is hour 0 of the new date', () => {
  const localTime = createLocalTimeReader('Europe/Berlin')(new Date('2027-03-01T23:00:00Z'));

  assert.deepEqual(localTime, { localDate: '2027-03-02', localHour: 0 });
});

test('an evening west of UTC is on the earlier date', () => {
  const localTime = createLocalTimeReader('America/Los_Angeles')(new Date('2027-03-02T06:00:00Z'));

  assert.deepEqual(localTime, { localDate: '2027-03-01', localHour: 22 });
});
