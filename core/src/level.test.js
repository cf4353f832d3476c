import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateLevel, countSparksToLevel, isRewardUnlocked } from './level.js';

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
