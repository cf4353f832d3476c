import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getBreathingState } from './breathing.js';

describe('getBreathingState', () => {
  for (const [elapsedMs, field, expectedValue] of [
    [0, 'remainingSeconds', 60],
    [0, 'expansion', 0],
    [3999, 'phase', 'inhale'],
    [4000, 'phase', 'exhale'],
    [4000, 'expansion', 1],
    [9999, 'phase', 'exhale'],
    [10000, 'phase', 'inhale'],
    [10000, 'cycleIndex', 1],
    [59999, 'remainingSeconds', 1],
    [59999, 'isFinished', false],
    [60000, 'isFinished', true],
    [3600000, 'remainingSeconds', 0],
  ]) {
    test(`${field} is ${expectedValue} after ${elapsedMs} ms`, () => {
      assert.equal(getBreathingState(elapsedMs)[field], expectedValue);
    });
  }
});
