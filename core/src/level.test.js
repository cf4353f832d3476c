import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  calculateLevel,
  calculateLevelFraction,
  countSparksToLevel,
  isRewardUnlocked,
} from './level.js';

test('calculateLevel rises at each multiple of 100 sparks', () => {
  assert.deepEqual([0, 99, 100, 250].map(calculateLevel), [1, 1, 2, 3]);
});

test('countSparksToLevel returns the distance to the start of the level', () => {
  assert.equal(countSparksToLevel(145, 3), 55);
});

test('a reward unlocks at its required level', () => {
  assert.deepEqual(
    [1, 2, 3].map((level) => isRewardUnlocked({ levelRequired: 2 }, level)),
    [false, true, true],
  );
});

test('calculateLevelFraction counts only the sparks of the current level', () => {
  assert.equal(calculateLevelFraction(105), 0.05);
});
