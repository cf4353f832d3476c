import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getPinDelayMs, getPinResetDelayMs } from './appLock.js';

describe('getPinDelayMs', () => {
  const expectedDelays = { 4: 0, 5: 60000, 6: 300000, 7: 900000, 8: 3600000, 50: 3600000 };
  for (const [count, expectedDelayMs] of Object.entries(expectedDelays)) {
    test(`returns ${expectedDelayMs} after ${count} failed attempts`, () => {
      const lock = { failedAttemptCount: Number(count), lastFailureTimestamp: 0 };

      assert.equal(getPinDelayMs(lock, 0), expectedDelayMs);
    });
  }

  test('subtracts the time since the last failure', () => {
    assert.equal(getPinDelayMs({ failedAttemptCount: 5, lastFailureTimestamp: 0 }, 45000), 15000);
  });

  test('returns 0 for a failure recorded far in the future', () => {
    const lock = { failedAttemptCount: 8, lastFailureTimestamp: Date.parse('2035-01-01') };

    assert.equal(getPinDelayMs(lock, Date.parse('2027-03-01')), 0);
  });
});

describe('getPinResetDelayMs', () => {
  const lock = { resetRequestTimestamp: Date.parse('2027-03-01T18:00Z') };

  test('returns the rest of 24 hours', () => {
    assert.equal(getPinResetDelayMs(lock, Date.parse('2027-03-02T17:59Z')), 60000);
  });

  test('returns 0 after 24 hours', () => {
    assert.equal(getPinResetDelayMs(lock, Date.parse('2027-03-02T18:00Z')), 0);
  });

  test('returns 24 hours for a timestamp before the request', () => {
    assert.equal(getPinResetDelayMs(lock, Date.parse('2027-03-01T17:59Z')), 86400000);
  });
});
