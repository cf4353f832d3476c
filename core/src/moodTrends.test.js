import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { calculateMoodByTag, summarizeDailyMoods } from './moodTrends.js';

const buildEntries = (tag, moods) => moods.map((mood) => ({ mood, tags: [tag] }));
const listTags = (entries) => calculateMoodByTag(entries).map(({ tag }) => tag);

describe('summarizeDailyMoods', () => {
  test('returns null without moods', () => {
    assert.equal(summarizeDailyMoods({}), null);
  });

  test('rounds to whole moods', () => {
    const summary = summarizeDailyMoods({ '2027-03-01': 1.5, '2027-03-02': 3, '2027-03-05': 4.7 });

    assert.deepEqual(summary, { dayCount: 3, meanMood: 3, minMood: 2, maxMood: 5 });
  });
});

describe('calculateMoodByTag', () => {
  test('omits a tag with two entries', () => {
    assert.deepEqual(calculateMoodByTag(buildEntries('school', [1, 2])), []);
  });

  test('returns the mean of a tag with three entries', () => {
    assert.deepEqual(calculateMoodByTag(buildEntries('school', [1, 2, 3])), [
      { tag: 'school', entryCount: 3, meanMood: 2 },
    ]);
  });

  test('puts the highest mean first', () => {
    const entries = [...buildEntries('sleep', [1, 2, 2, 2]), ...buildEntries('band', [4, 5, 4])];

    assert.deepEqual(listTags(entries), ['band', 'sleep']);
  });

  test('keeps the five most used tags', () => {
    const frequentEntries = [...'abcde'].flatMap((tag) => buildEntries(tag, [3, 3, 3, 3]));
    const entries = [...buildEntries('rare', [5, 5, 5]), ...frequentEntries];

    assert.deepEqual(listTags(entries), ['a', 'b', 'c', 'd', 'e']);
  });
});
